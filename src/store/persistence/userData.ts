import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, KEY_PREFIX, persistReducer, type PersistedState } from 'redux-persist';

import type { ChunkedStorage } from '../../services/storage/chunkedStorage';
import { rootReducer } from '../rootReducer';
import type { RootState } from '../storeTypes';
import { userDataSchema } from './userDataSchema';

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

/** Resolves `undefined` on a first launch. Rejects when the data is unreadable, malformed or too new. */
export async function readUserData(storage: ChunkedStorage): Promise<PersistedState> {
  const userData = (await getStoredState({ key: STORAGE_KEY, storage })) as PersistedState;
  if (userData === undefined) {
    // redux-persist reports an empty value, or chunks without their header, as no value.
    if ((await storage.listKeys('')).some(key => key.endsWith(KEY_PREFIX + STORAGE_KEY))) {
      throw new Error(`Stored value for key "${STORAGE_KEY}" is empty or incomplete`);
    }
    return undefined;
  }
  userDataSchema.parse(userData);
  if (userData._persist.version > FORMAT_VERSION) {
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
