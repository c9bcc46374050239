import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppServices } from '../services/appServices';
import { createChunkedStorage } from '../services/storage/chunkedStorage';
import { deleteExportedFiles } from './activity/exportActivity';
import {
  startConnectivityListeners,
  subscribeToConnectivity,
} from './connectivity/connectivityListeners';
import { subscribeToBilling } from './entitlement/subscribeToBilling';
import { subscribeToAppLock } from './lock/lockThunks';
import {
  startNotificationListeners,
  subscribeToNotificationPresses,
} from './notifications/notificationListeners';
import {
  readStoredPermissions,
  startPermissionPersistence,
} from './permissions/permissionPersistence';
import { deleteOrphanedTokens } from './persistence/storageCleanup';
import { storageWriteFailed } from './persistence/storageStatusSlice';
import { createPersistedReducer, readUserData } from './persistence/userData';
import { providerApi } from './queries/providerApi';
import { permissionsRestored } from './permissions/permissionsSlice';
import type { AppDispatch, RootState, StoreDependencies } from './storeTypes';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export interface StoreHandle {
  store: AppStore;
  /** Ends the device subscriptions and background work, and writes pending state. */
  close: () => Promise<void>;
}

/** Resolves a rehydrated store. Rejects without writing when the user data is unreadable. */
export async function createAppStore(services: AppServices): Promise<StoreHandle> {
  const storage = createChunkedStorage(services.keyValueStorage);
  const dependencies: StoreDependencies = { services, storage, flushUserData };
  const userData = await readUserData(storage);
  const permissions = await readStoredPermissions(storage);

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: createPersistedReducer(storage, userData, (): void => {
      store.dispatch(storageWriteFailed());
    }),
    middleware: getDefaultMiddleware =>
      // Both checks traverse the whole state, which holds up to 35,000 DNS records.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(providerApi.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

  let onRehydrated: () => void;
  const rehydration = new Promise<void>(resolve => {
    onRehydrated = resolve;
  });
  const persistor = persistStore(store, null, () => onRehydrated());
  await rehydration;
  store.dispatch(permissionsRestored(permissions));
  void store.dispatch(deleteExportedFiles());

  async function flushUserData(): Promise<boolean> {
    const { writeFailureCount } = store.getState().storageStatus;
    await persistor.flush();
    return store.getState().storageStatus.writeFailureCount === writeFailureCount;
  }

  void store.dispatch(deleteOrphanedTokens());
  startConnectivityListeners(listenerMiddleware.startListening);
  startNotificationListeners(listenerMiddleware.startListening);
  startPermissionPersistence(listenerMiddleware.startListening);
  const subscriptions = [
    store.dispatch(subscribeToAppLock()),
    store.dispatch(subscribeToNotificationPresses()),
    store.dispatch(subscribeToConnectivity()),
    store.dispatch(subscribeToBilling()),
  ];

  return {
    store,
    async close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      listenerMiddleware.clearListeners();
      store.dispatch(providerApi.util.resetApiState());
      await persistor.flush();
      persistor.pause();
    },
  };
}
