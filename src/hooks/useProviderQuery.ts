import { skipToken } from '@reduxjs/toolkit/query';

import type { ProviderError } from '../core/errors/providerError';
import type { Permission } from '../core/permissions/permission';
import type { ProviderScope } from '../core/scope/providerScope';
import { selectPermissionState } from '../store/permissions/permissionSelectors';
import type { ProviderQuery } from '../store/queries/defineProviderQuery';
import type { QueryArgs } from '../store/queries/loadQuery';
import { useAppDispatch, useAppSelector } from './useStore';

export interface QueryResult<Data = unknown> {
  /** Always belongs to the current arguments. A failed refresh keeps it. */
  data: Data | undefined;
  error: ProviderError | undefined;
  /** `data` holds only the first pages of a list. */
  isPartial: boolean;
  isFetching: boolean;
  fetchedAt: number | undefined;
  permission: Permission | null;
  refetch: () => Promise<void>;
}

/** Subscribes to a provider read. With `null` for `args`, nothing is requested. */
export function useProviderQuery<Args extends QueryArgs, Data>(
  query: ProviderQuery<Args, Data>,
  args: NoInfer<Args> | null,
  { pollingIntervalMs = 0 } = {},
): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const { error, isFetching } = query.useQuery(args ?? skipToken, {
    refetchOnMountOrArgChange: query.staleAfterSeconds,
    pollingInterval: pollingIntervalMs,
  });
  // RTK Query's `data` would keep the result of the previous arguments, such as another connection's.
  const snapshot = useAppSelector(state =>
    args === null ? undefined : query.selectSnapshot(state, args),
  );
  return {
    data: snapshot?.data,
    error: isFetching ? undefined : (error as ProviderError | undefined),
    isPartial: snapshot?.isPartial ?? false,
    isFetching,
    fetchedAt: snapshot?.fetchedAt,
    permission: query.permission,
    async refetch() {
      if (args !== null) {
        await dispatch(query.refetch(args));
      }
    },
  };
}

/** For a read that only enriches a screen: it is not sent when its permission is known to be denied. */
export function useOptionalProviderQuery<Args extends ProviderScope, Data>(
  query: ProviderQuery<Args, Data>,
  args: NoInfer<Args> | null,
): QueryResult<Data> {
  const { permission } = query;
  const isDenied = useAppSelector(
    state =>
      args !== null &&
      permission !== null &&
      selectPermissionState(state, args, permission).status === 'denied',
  );
  return useProviderQuery(query, isDenied ? null : args);
}
