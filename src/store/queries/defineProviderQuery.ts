import type { BaseQueryFn, TypedUseQuery } from '@reduxjs/toolkit/query/react';

import { isConnectivityError, type ProviderError } from '../../core/errors/providerError';
import { writeCache } from '../persistence/cacheStorage';
import type { AppDispatch, AppThunk, RootState } from '../storeTypes';
import {
  getCacheKey,
  loadQuery,
  restoreSnapshot,
  type ProviderQueryDefinition,
  type QueryArgs,
} from './loadQuery';
import { providerApi } from './providerApi';
import { snapshotChanged, type Snapshot } from './snapshotsSlice';

const DEFAULT_STALE_AFTER_SECONDS = 30;

export interface QueryReference {
  name: string;
}

export interface ProviderQuery<Args extends QueryArgs, Data> extends QueryReference {
  permission: ProviderQueryDefinition<Args, Data>['permission'];
  staleAfterSeconds: number;
  /** Screens call it through `useProviderQuery`. */
  useQuery: TypedUseQuery<Snapshot<Data>, Args, BaseQueryFn<void, unknown, ProviderError>>;
  /** Selects the response or, until it arrives, the first pages or the copy on the device. */
  selectSnapshot: (state: RootState, args: Args) => Snapshot<Data> | undefined;
  /** Sends the read without subscribing, and resolves its data or its error. */
  refetch: (args: Args) => AppThunk<Promise<{ data?: Data; error?: ProviderError }>>;
  /** Loads the copy on the device, without a request. */
  restore: (args: Args) => AppThunk<Promise<void>>;
  /** Caches `data` as if a response had returned it. */
  setData: (args: Args, data: Data) => AppThunk<Promise<void>>;
}

function getQueryTag(queryName: string, connectionId: string): { type: 'Query'; id: string } {
  return { type: 'Query', id: `${connectionId}/${queryName}` };
}

/** Refetches the visible results of `queries` for `connectionId`, and drops the others. */
export function invalidateQueries(
  connectionId: string,
  queries: readonly QueryReference[],
): AppThunk {
  return dispatch => {
    dispatch(
      providerApi.util.invalidateTags(queries.map(({ name }) => getQueryTag(name, connectionId))),
    );
  };
}

/** Adds a read to `providerApi`. Call it at module level. */
export function defineProviderQuery<Args extends QueryArgs, Data>(
  definition: ProviderQueryDefinition<Args, Data>,
): ProviderQuery<Args, Data> {
  const { name, permission, isPersisted, structuralSharing } = definition;

  const { endpoints, util } = providerApi.injectEndpoints({
    // Fast Refresh evaluates the defining module again.
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.query<Snapshot<Data>, QueryArgs>({
        structuralSharing,
        serializeQueryArgs: ({ queryArgs }) => getCacheKey(name, queryArgs),
        providesTags: (_snapshot, error, { connectionId }) => [
          getQueryTag(name, connectionId),
          error && isConnectivityError(error) ? 'Unanswered' : null,
        ],
        queryFn(args, api) {
          const snapshot = selectSnapshot(api.getState() as RootState, args);
          const hasData = snapshot !== undefined && !snapshot.isPartial;
          return (api.dispatch as AppDispatch)(loadQuery(definition, args as Args, hasData));
        },
        async onQueryStarted(args, { dispatch, getState, queryFulfilled }) {
          const [{ status }] = await Promise.allSettled([queryFulfilled]);
          const cacheKey = getCacheKey(name, args);
          const snapshot = (getState() as RootState).snapshots[cacheKey];
          // After a failure the stored copy stays, but an incomplete list must not pass as whole.
          if (snapshot !== undefined && (status === 'fulfilled' || snapshot.isPartial)) {
            dispatch(snapshotChanged({ cacheKey, snapshot: undefined }));
          }
        },
      }),
    }),
  });
  const endpoint = endpoints[name] as (typeof endpoints)[string];

  function selectSnapshot(state: RootState, args: QueryArgs): Snapshot<Data> | undefined {
    const cacheKey = getCacheKey(name, args);
    return (state.providerApi.queries[cacheKey]?.data ?? state.snapshots[cacheKey]) as
      Snapshot<Data> | undefined;
  }

  return {
    name,
    permission,
    staleAfterSeconds: definition.staleAfterSeconds ?? DEFAULT_STALE_AFTER_SECONDS,
    useQuery: endpoint.useQuery as ProviderQuery<Args, Data>['useQuery'],
    selectSnapshot,
    refetch: args => async dispatch => {
      const result = await dispatch(
        endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
      );
      return result.isError
        ? { error: result.error as ProviderError }
        : { data: result.data?.data };
    },
    restore: args => restoreSnapshot(getCacheKey(name, args)),
    setData:
      (args, data) =>
      async (dispatch, _getState, { services, storage }) => {
        const snapshot = { data, fetchedAt: services.clock.getTime() };
        dispatch(util.upsertQueryEntries([{ endpointName: name, arg: args, value: snapshot }]));
        if (isPersisted) {
          await writeCache(storage, getCacheKey(name, args), snapshot);
        }
      },
  };
}
