import type { QueryResult } from '../../../hooks';

/** Returns `query` with a `refetch` that repeats `otherQueries` too. */
export function linkRefetch<Data>(
  query: QueryResult<Data>,
  otherQueries: readonly QueryResult[],
): QueryResult<Data> {
  return {
    ...query,
    async refetch() {
      await Promise.all([query, ...otherQueries].map(result => result.refetch()));
    },
  };
}
