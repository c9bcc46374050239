import type { AppServices } from '../../services/appServices';
import { selectConnections } from '../connections/connectionsSlice';
import type { AppThunk } from '../storeTypes';

// iOS keeps Keychain entries across a reinstall, and an interrupted save leaves one behind.
function deleteOrphanedTokens(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { tokenStorage } }) => {
    const storedRefs = await tokenStorage.listTokenRefs();
    const usedRefs = selectConnections(getState()).map(({ tokenRef }) => tokenRef);
    const orphanedRefs = storedRefs.filter(tokenRef => !usedRefs.includes(tokenRef));
    await Promise.all(orphanedRefs.map(tokenRef => tokenStorage.deleteToken(tokenRef)));
  };
}

/** Deletes unreferenced tokens and exported reports. It never rejects: the next launch retries. */
export function deleteOrphanedData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileSharing } }) => {
    await Promise.allSettled([
      dispatch(deleteOrphanedTokens()),
      fileSharing.deleteTemporaryFiles(),
    ]);
  };
}

/**
 * Deletes everything that the app has stored. No store may be open. The App Lock preference goes
 * last, so that a failure never leaves a token without its lock.
 */
export async function deleteStoredData({
  tokenStorage,
  fileSharing,
  keyValueStorage,
}: AppServices): Promise<void> {
  const tokenRefs = await tokenStorage.listTokenRefs();
  await Promise.all(tokenRefs.map(tokenRef => tokenStorage.deleteToken(tokenRef)));
  await fileSharing.deleteTemporaryFiles();
  await keyValueStorage.removeItems(await keyValueStorage.listKeys());
}
