import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistedState } from 'redux-persist';

import type { ChunkedStorage } from '../../services/storage/chunkedStorage';
import { rootReducer } from '../rootReducer';
import type { RootState } from '../storeTypes';

const STORAGE_KEY = 'userData';
const FORMAT_VERSION = 1;
const PERSISTED_SLICES: (keyof RootState)[] = [
  'connections',
  'entitlement',
  'pins',
  'preferences',
  'savedPurges',
  'zoneChoices',
];

/** Resolves `undefined` on a first launch. Rejects when the data is unreadable or too new. */
export async function readUserData(storage: ChunkedStorage): Promise<PersistedState> {
  const userData = (await getStoredState({ key: STORAGE_KEY, storage })) as PersistedState;
  if (userData !== undefined && userData._persist.version > FORMAT_VERSION) {
    throw new Error(
      `Stored format version ${userData._persist.version} is newer than supported version ${FORMAT_VERSION}`,
    );
  }
  return userData;
}

/**
 * Rehydrates from `userData`, which the caller has already read: after a read error or a timeout of
 * its own, redux-persist would start empty and overwrite the stored state.
 */
export function createPersistedReducer(
  storage: ChunkedStorage,
  userData: PersistedState,
  onWriteFailure: () => void,
): Reducer<RootState> {
  return persistReducer(
    {
      key: STORAGE_KEY,
      version: FORMAT_VERSION,
      storage,
      whitelist: PERSISTED_SLICES,
      timeout: 0,
      getStoredState: () => Promise.resolve(userData),
      writeFailHandler: onWriteFailure,
    },
    rootReducer,
  ) as unknown as Reducer<RootState>;
}
