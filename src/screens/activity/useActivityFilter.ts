import { useMemo } from 'react';

import { EMPTY_FILTER, type ActivityFilter } from '../../core/activity/filterActivity';
import { useListFilter } from '../../hooks';

/** Returns the log's filter, and a function that changes some of its fields. */
export function useActivityFilter(): [ActivityFilter, (fields: Partial<ActivityFilter>) => void] {
  const [filterJson, setFilterJson] = useListFilter(
    'activity/filter',
    JSON.stringify(EMPTY_FILTER),
  );
  const filter = useMemo(() => JSON.parse(filterJson) as ActivityFilter, [filterJson]);

  return [filter, fields => setFilterJson(JSON.stringify({ ...filter, ...fields }))];
}
