import type { ProviderContext } from './context';
import { sendResult } from './envelope';
import { ApiError } from './errors';

interface PageSizeOptions {
  pageSizeParameter?: string;
  defaultPageSize?: number;
  /** A page size outside `minPageSize` to `maxPageSize` is rejected with a 400. */
  minPageSize?: number;
  maxPageSize?: number;
  /** Shortens pages without an error, whatever size was requested. */
  pageSizeCap?: number;
}

interface PageOptions extends PageSizeOptions {
  /** False for the endpoints whose `result_info` lacks `total_pages`. */
  hasTotalPages?: boolean;
}

interface Page<Item> {
  items: Item[];
  resultInfo: {
    page: number;
    per_page: number;
    count: number;
    total_count: number;
    total_pages?: number;
  };
}

interface CursorPage<Item> {
  items: Item[];
  /** `cursor` is empty on the last page. */
  resultInfo: { count: number; per_page: number; cursor: string };
}

function parseInteger(name: string, text: string, minimum: number, maximum = Infinity): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new ApiError(400, { code: 1001, message: `Invalid value for ${name}: ${text}` });
  }
  return value;
}

function getPageSize(context: ProviderContext, options: PageSizeOptions): number {
  const { pageSizeParameter = 'per_page', defaultPageSize = 20, minPageSize = 1 } = options;
  const text = context.req.query(pageSizeParameter) ?? String(defaultPageSize);
  const pageSize = parseInteger(pageSizeParameter, text, minPageSize, options.maxPageSize);
  return Math.min(pageSize, options.pageSizeCap ?? Infinity);
}

export function getPage<Item>(
  context: ProviderContext,
  allItems: readonly Item[],
  options: PageOptions = {},
): Page<Item> {
  const { hasTotalPages = true } = options;
  const pageSize = getPageSize(context, options);
  const page = parseInteger('page', context.req.query('page') ?? '1', 1);
  const items = allItems.slice((page - 1) * pageSize, page * pageSize);
  return {
    items,
    resultInfo: {
      page,
      per_page: pageSize,
      count: items.length,
      total_count: allItems.length,
      total_pages: hasTotalPages ? Math.ceil(allItems.length / pageSize) : undefined,
    },
  };
}

export function getCursorPage<Item>(
  context: ProviderContext,
  allItems: readonly Item[],
  options: PageSizeOptions = {},
): CursorPage<Item> {
  const pageSize = getPageSize(context, options);
  const decodedCursor = Buffer.from(context.req.query('cursor') ?? '', 'base64url').toString();
  const startIndex = decodedCursor === '' ? 0 : parseInteger('cursor', decodedCursor, 0);
  const endIndex = startIndex + pageSize;
  const items = allItems.slice(startIndex, endIndex);
  const cursor =
    endIndex < allItems.length ? Buffer.from(String(endIndex)).toString('base64url') : '';
  return { items, resultInfo: { count: items.length, per_page: pageSize, cursor } };
}

export function sendPage(
  context: ProviderContext,
  allItems: readonly unknown[],
  options?: PageOptions,
): Response {
  const { items, resultInfo } = getPage(context, allItems, options);
  return sendResult(context, items, { resultInfo });
}

export function sendCursorPage(
  context: ProviderContext,
  allItems: readonly unknown[],
  options?: PageSizeOptions,
): Response {
  const { items, resultInfo } = getCursorPage(context, allItems, options);
  return sendResult(context, items, { resultInfo });
}
