import pLimit from 'p-limit';

import type { ProviderClient, ResultInfo } from './providerClient';
import type { QueryParameters } from './transport';

// Android's HTTP stack sends at most five requests to one host at a time.
const MAX_CONCURRENT_PAGE_COUNT = 5;

export interface ListOptions<Item> {
  /** Receives the items loaded so far, when more pages follow. */
  onProgress?: (items: Item[]) => void;
}

interface PageListOptions<Item> extends ListOptions<Item> {
  pageSize: number;
  query?: QueryParameters;
}

interface CursorListOptions<Item> extends ListOptions<Item> {
  /** Includes the page size, whose parameter name differs by product. */
  query: QueryParameters;
}

interface Page<Item> {
  items: Item[];
  info: ResultInfo;
}

async function fetchPage<Item>(
  client: ProviderClient,
  path: string,
  query: QueryParameters,
): Promise<Page<Item>> {
  const envelope = await client.request<Item[] | null>({ method: 'GET', path, query });
  return { items: envelope.result ?? [], info: envelope.result_info ?? {} };
}

/** Loads every page: concurrently when the first one reports a total, and in sequence otherwise. */
export async function listAllPages<Item>(
  client: ProviderClient,
  path: string,
  { pageSize, query, onProgress }: PageListOptions<Item>,
): Promise<Item[]> {
  const fetchPageNumber = (page: number): Promise<Page<Item>> =>
    fetchPage(client, path, { ...query, page, per_page: pageSize });

  const { items, info } = await fetchPageNumber(1);
  // The server can cap the page size below `pageSize`.
  const actualPageSize = info.per_page || pageSize;
  const pageCount =
    info.total_pages ??
    (info.total_count === undefined ? null : Math.ceil(info.total_count / actualPageSize));
  if (pageCount === null ? items.length !== actualPageSize : pageCount <= 1) {
    return items;
  }
  onProgress?.(items);

  if (pageCount === null) {
    const pages = [items];
    while (pages.at(-1)?.length === actualPageSize) {
      pages.push((await fetchPageNumber(pages.length + 1)).items);
    }
    return pages.flat();
  }

  const limit = pLimit(MAX_CONCURRENT_PAGE_COUNT);
  const pageNumbers = Array.from({ length: pageCount - 1 }, (_, index) => index + 2);
  try {
    const pages = await limit.map(pageNumbers, fetchPageNumber);
    return [...items, ...pages.flatMap(page => page.items)];
  } finally {
    limit.clearQueue();
  }
}

/** Follows the cursor until it is empty. An empty page does not end the list. */
export async function listAllByCursor<Item>(
  client: ProviderClient,
  path: string,
  { query, onProgress }: CursorListOptions<Item>,
): Promise<Item[]> {
  let items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Item> = await fetchPage(client, path, { ...query, cursor });
    items = items.concat(page.items);
    cursor = page.info.cursor || page.info.cursors?.after || undefined;
    if (cursor !== undefined) {
      onProgress?.(items);
    }
  } while (cursor !== undefined);
  return items;
}
