import { toProviderError, type ProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import type { ConnectionScope, ProviderScope } from '../../core/scope/providerScope';
import type { ProviderClient } from '../../services/provider/client';
import { createConnectionClient } from '../connections/connectionClient';
import { recordPermissionOutcome } from '../permissions/recordPermissionOutcome';
import { readCache, writeCache } from '../persistence/cacheStorage';
import type { AppThunk } from '../storeTypes';
import { snapshotChanged, type Snapshot } from './snapshotsSlice';

export type QueryArgs = ConnectionScope & Partial<ProviderScope>;

export interface ProviderQueryDefinition<Args extends QueryArgs, Data> {
  /** Unique across the app. */
  name: string;
  /** Each response updates the check of this permission. */
  permission: Permission | null;
  /** `args` appear in actions and cache keys, so they must hold no secret. */
  fetch: (
    client: ProviderClient,
    args: Args,
    options: { onProgress: (data: NoInfer<Data>) => void },
  ) => Promise<Data>;
  /** Keeps a copy on the device for offline use. Not for secrets or workspace responses. */
  isPersisted?: boolean;
  /** Opening a screen refetches data older than this. Defaults to 30. */
  staleAfterSeconds?: number;
  /** Turn it off for very large lists. Defaults to `true`. */
  structuralSharing?: boolean;
}

export function getCacheKey(queryName: string, { connectionId, ...otherArgs }: QueryArgs): string {
  return `${connectionId}/${queryName}/${JSON.stringify(Object.entries(otherArgs).sort())}`;
}

export function restoreSnapshot(cacheKey: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const snapshot = await readCache<Snapshot>(storage, cacheKey);
    if (snapshot !== null) {
      dispatch(snapshotChanged({ cacheKey, snapshot }));
    }
  };
}

/** Runs one read. Without `hasData`, it publishes a snapshot to show while the read is in flight. */
export function loadQuery<Args extends QueryArgs, Data>(
  { name, permission, fetch, isPersisted = false }: ProviderQueryDefinition<Args, Data>,
  args: Args,
  hasData: boolean,
): AppThunk<Promise<{ data: Snapshot<Data> } | { error: ProviderError }>> {
  return async (dispatch, _getState, { services, storage }) => {
    const { connectionId, accountId, zoneId } = args;
    const { client, isTokenCurrent } = dispatch(createConnectionClient(connectionId));
    const cacheKey = getCacheKey(name, args);
    const restoration = isPersisted && !hasData ? dispatch(restoreSnapshot(cacheKey)) : undefined;

    function onProgress(data: Data): void {
      if (!hasData && !isPersisted && isTokenCurrent()) {
        const snapshot = { data, fetchedAt: services.clock.getTime(), isPartial: true };
        dispatch(snapshotChanged({ cacheKey, snapshot }));
      }
    }

    function recordOutcome(error: ProviderError | null): void {
      if (permission !== null && accountId !== undefined && isTokenCurrent()) {
        dispatch(recordPermissionOutcome({ connectionId, accountId, zoneId }, permission, error));
      }
    }

    try {
      const snapshot = {
        data: await fetch(client, args, { onProgress }),
        fetchedAt: services.clock.getTime(),
      };
      recordOutcome(null);
      if (isPersisted && isTokenCurrent()) {
        void writeCache(storage, cacheKey, snapshot);
      }
      return { data: snapshot };
    } catch (caughtError) {
      const error = toProviderError(caughtError);
      recordOutcome(error);
      return { error };
    } finally {
      // An offline read fails at once; without this its error would show before the stored copy.
      await restoration;
    }
  };
}
