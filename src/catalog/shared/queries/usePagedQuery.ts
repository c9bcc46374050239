import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { ProviderError } from '../../../core/errors/providerError';
import { useAppDispatch, useProviderQuery, type QueryResult } from '../../../hooks';
import type { CursorPage } from '../../../services/provider/cursorPage';
import type { ProviderQuery } from '../../../store/queries/defineProviderQuery';
import type { QueryArgs } from '../../../store/queries/loadQuery';

export interface PagedQueryResult<Item> extends QueryResult<readonly Item[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  nextPageError: ProviderError | undefined;
  loadNextPage: () => void;
  getKey: (item: Item) => string;
}

/** The pages after the first. */
interface Continuation<Item> {
  argsKey?: string;
  pages: CursorPage<Item>[];
  isLoading?: boolean;
  error?: ProviderError;
}

const EMPTY_CONTINUATION: Continuation<never> = { pages: [] };

/** Subscribes to the first page of a list, and loads the others on demand. `getKey` must be stable. */
export function usePagedQuery<Args extends QueryArgs & { cursor?: string }, Item>(
  query: ProviderQuery<Args, CursorPage<Item>>,
  args: NoInfer<Args>,
  getKey: (item: NoInfer<Item>) => string,
): PagedQueryResult<Item> {
  const dispatch = useAppDispatch();
  const firstPageQuery = useProviderQuery(query, args);
  const { data: firstPage, fetchedAt } = firstPageQuery;
  const argsKey = JSON.stringify(args);
  const [continuation, setContinuation] = useState<Continuation<Item>>(EMPTY_CONTINUATION);
  const {
    pages,
    isLoading = false,
    error,
  } = continuation.argsKey === argsKey ? continuation : EMPTY_CONTINUATION;
  const latestLoadNumber = useRef(0);

  async function loadPages(keptPages: CursorPage<Item>[], pageCount: number): Promise<void> {
    latestLoadNumber.current += 1;
    const loadNumber = latestLoadNumber.current;
    setContinuation({ argsKey, pages, isLoading: true });
    const loaded: Continuation<Item> = { argsKey, pages: [...keptPages] };
    let cursor = (keptPages.at(-1) ?? firstPage)?.nextCursor;
    while (cursor !== undefined && loaded.pages.length < pageCount) {
      const result = await dispatch(query.refetch({ ...args, cursor }));
      if (loadNumber !== latestLoadNumber.current) {
        return;
      }
      loaded.pages = loaded.pages.concat(result.data ?? []);
      loaded.error = result.error;
      cursor = result.data?.nextCursor;
    }
    setContinuation(loaded);
  }

  // A change shifts the page boundaries. The old pages stay meanwhile, to keep the scroll position.
  const reloadPages = useEffectEvent(() => {
    if (pages.length > 0 || isLoading) {
      void loadPages([], Math.max(pages.length, 1));
    }
  });
  useEffect(() => {
    reloadPages();
  }, [fetchedAt]);

  const data = useMemo(() => {
    const items = firstPage && [firstPage, ...pages].flatMap(page => page.items);
    return items && [...new Map(items.map(item => [getKey(item), item])).values()];
  }, [firstPage, getKey, pages]);
  const hasNextPage = (pages.at(-1) ?? firstPage)?.nextCursor !== undefined;

  return {
    ...firstPageQuery,
    data,
    getKey,
    hasNextPage,
    isLoadingNextPage: isLoading,
    nextPageError: error,
    loadNextPage() {
      if (hasNextPage && !isLoading) {
        void loadPages(pages, pages.length + 1);
      }
    },
  };
}
