import type { ProviderClient } from './client';
import type { QueryParameters } from './client/transport';

// Bounds the requests of one call when a long run of deleted keys yields only empty pages.
const MAX_EMPTY_PAGE_COUNT = 20;

/** One page of a list that is too large to load whole. */
export interface CursorPage<Item> {
  items: Item[];
  /** Absent on the last page. */
  nextCursor?: string;
}

/** Reads one page of a page-numbered list, whose cursor is the page number. */
export async function getNumberedPage<Result>(
  client: ProviderClient,
  path: string,
  { cursor = '1', ...query }: QueryParameters & { cursor?: string },
): Promise<{ result: Result; nextCursor?: string }> {
  const page = Number(cursor);
  const { result, result_info } = await client.request<Result>({
    method: 'GET',
    path,
    query: { ...query, page },
  });
  return {
    result,
    nextCursor: page < (result_info?.total_pages ?? 0) ? String(page + 1) : undefined,
  };
}

/** Follows the cursor past empty pages, which do not end a list. */
export async function skipEmptyPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<CursorPage<Item>>,
  cursor: string | undefined,
): Promise<CursorPage<Item>> {
  let page = await fetchPage(cursor);
  let emptyPageCount = 1;
  while (
    page.items.length === 0 &&
    page.nextCursor !== undefined &&
    emptyPageCount < MAX_EMPTY_PAGE_COUNT
  ) {
    page = await fetchPage(page.nextCursor);
    emptyPageCount += 1;
  }
  return page;
}
