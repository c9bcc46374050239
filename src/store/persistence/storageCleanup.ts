import type { AppServices } from '../../services/appServices';
import { selectConnections } from '../connections/connectionsSlice';
import type { AppThunk } from '../storeTypes';

/**
 * Deletes the tokens that no connection references: iOS keeps them across a reinstall, and an
 * interrupted save leaves one behind. Resolves whether it succeeded; the next launch tries again.
 */
export function deleteOrphanedTokens(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services: { tokenStorage } }) => {
    try {
      const storedRefs = await tokenStorage.listTokenRefs();
      const usedRefs = selectConnections(getState()).map(({ tokenRef }) => tokenRef);
      const orphanedRefs = storedRefs.filter(tokenRef => !usedRefs.includes(tokenRef));
      await Promise.all(orphanedRefs.map(tokenRef => tokenStorage.deleteToken(tokenRef)));
      return true;
    } catch {
      return false;
    }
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
