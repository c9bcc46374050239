import type { ChunkedStorage } from '../../services/storage/chunkedStorage';
import { readCache, writeCache } from '../persistence/cacheStorage';
import type { StartListening } from '../storeTypes';
import type { PermissionsState } from './permissionsSlice';

const CACHE_KEY = 'permissions';

export async function readStoredPermissions(storage: ChunkedStorage): Promise<PermissionsState> {
  return (await readCache<PermissionsState>(storage, CACHE_KEY)) ?? {};
}

export function startPermissionPersistence(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.permissions !== previousState.permissions,
    async effect(_action, { extra, getState }) {
      await writeCache(extra.storage, CACHE_KEY, getState().permissions);
    },
  });
}
