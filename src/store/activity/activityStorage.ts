import { MAX_ACTIVITY_ENTRY_COUNT, type ActivityEntry } from '../../core/activity/activityEntry';
import type { ChunkedStorage } from '../../services/storage/chunkedStorage';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'activity/';
// A change rewrites one page instead of the whole log.
export const PAGE_SIZE = 200;

interface StoredPage {
  version: number;
  entries: ActivityEntry[];
}

function getPageIndex(entry: ActivityEntry): number {
  return Math.floor(entry.sequenceNumber / PAGE_SIZE);
}

// A schema would be too slow for 10,000 entries on Hermes.
function hasRequiredFields({
  id,
  sequenceNumber,
  summary,
  at,
  fieldChanges,
}: ActivityEntry): boolean {
  return (
    [id, summary, at].every(field => typeof field === 'string') &&
    Number.isInteger(sequenceNumber) &&
    Array.isArray(fieldChanges)
  );
}

async function readPage(storage: ChunkedStorage, key: string): Promise<ActivityEntry[]> {
  const page = JSON.parse((await storage.getItem(key)) ?? 'null') as StoredPage | null;
  if (page?.version !== FORMAT_VERSION) {
    throw new Error(`Activity page "${key}" does not have format version ${FORMAT_VERSION}`);
  }
  if (!Array.isArray(page.entries) || !page.entries.every(hasRequiredFields)) {
    throw new Error(`Activity page "${key}" has malformed entries`);
  }
  return page.entries;
}

export async function removeUnreadablePages(storage: ChunkedStorage): Promise<void> {
  const keys = await storage.listKeys(KEY_PREFIX);
  await Promise.all(keys.map(key => readPage(storage, key).catch(() => storage.removeItem(key))));
}

/** Resolves the entries newest first, and rejects when any page is unreadable. */
export async function readActivityEntries(storage: ChunkedStorage): Promise<ActivityEntry[]> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const pages = await Promise.all(keys.map(key => readPage(storage, key)));
  return pages
    .flat()
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber)
    .slice(0, MAX_ACTIVITY_ENTRY_COUNT);
}

/** Writes the page of `entries` that holds `changedEntry`, and removes the page that it expires. */
export async function writeActivityPage(
  storage: ChunkedStorage,
  entries: readonly ActivityEntry[],
  changedEntry: ActivityEntry,
): Promise<void> {
  const pageIndex = getPageIndex(changedEntry);
  const page: StoredPage = {
    version: FORMAT_VERSION,
    entries: entries.filter(entry => getPageIndex(entry) === pageIndex),
  };
  await storage.setItem(`${KEY_PREFIX}${pageIndex}`, JSON.stringify(page));

  const expiredPageIndex = pageIndex - MAX_ACTIVITY_ENTRY_COUNT / PAGE_SIZE - 1;
  if (expiredPageIndex >= 0) {
    await storage.removeItem(`${KEY_PREFIX}${expiredPageIndex}`);
  }
}
