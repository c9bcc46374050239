import type { AccountScope } from '../../core/scope/providerScope';
import { useAppDispatch, useProviderQuery, type QueryResult } from '../../hooks';
import {
  invalidateQueries,
  type ProviderQuery,
  type QueryReference,
} from '../../store/queries/defineProviderQuery';

/** For a list whose rows each read their own status: refreshing it refetches `rowQuery` too. */
export function useListWithRowQuery<Scope extends AccountScope, Data>(
  listQuery: ProviderQuery<Scope, Data>,
  scope: Scope,
  rowQuery: QueryReference,
): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const result = useProviderQuery(listQuery, scope);
  return {
    ...result,
    refetch() {
      dispatch(invalidateQueries(scope.connectionId, [rowQuery]));
      return result.refetch();
    },
  };
}
