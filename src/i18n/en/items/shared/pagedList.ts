export const pagedList = { loadMore: 'Load more', partialSummary: 'First {{itemCount}}' } as const;
