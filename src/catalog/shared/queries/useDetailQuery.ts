import { useState } from 'react';

import { useAppSelector, useProviderQuery, useServices, type QueryResult } from '../../../hooks';
import type { ProviderQuery } from '../../../store/queries/defineProviderQuery';
import type { QueryArgs } from '../../../store/queries/loadQuery';

export const PROGRESS_POLLING_INTERVAL_MS = 5000;

/**
 * Reads one resource, and returns `rowData` until the response arrives, so that a detail page opens
 * at once. It polls while `isInProgress` holds.
 */
export function useDetailQuery<Args extends QueryArgs, Data>(
  query: ProviderQuery<Args, Data>,
  args: NoInfer<Args>,
  rowData: NoInfer<Data>,
  isInProgress?: (data: Data) => boolean,
): QueryResult<Data> & { data: Data } {
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getTime());
  const data = useAppSelector(state => query.selectSnapshot(state, args)?.data) ?? rowData;
  const result = useProviderQuery(query, args, {
    pollingIntervalMs: isInProgress?.(data) ? PROGRESS_POLLING_INTERVAL_MS : 0,
  });
  return { ...result, data, fetchedAt: result.fetchedAt ?? openedAt };
}
