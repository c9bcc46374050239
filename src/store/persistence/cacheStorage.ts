import type { ChunkedStorage } from '../../services/storage/chunkedStorage';

// A release that changes a cached shape increments this, and the caches are rebuilt.
const CACHE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'cache/';

/** Resolves `null` for a missing, outdated or unreadable value: the next response rebuilds it. */
export async function readCache<Value>(
  storage: ChunkedStorage,
  key: string,
): Promise<Value | null> {
  try {
    const json = await storage.getItem(KEY_PREFIX + key);
    const stored = JSON.parse(json ?? 'null') as { version: number; value: Value } | null;
    return stored?.version === CACHE_FORMAT_VERSION ? stored.value : null;
  } catch {
    return null;
  }
}

/** Resolves whether the write succeeded. The cache is disposable, so a failure is not an error. */
export function writeCache(storage: ChunkedStorage, key: string, value: unknown): Promise<boolean> {
  const json = JSON.stringify({ version: CACHE_FORMAT_VERSION, value });
  return storage.setItem(KEY_PREFIX + key, json).then(
    () => true,
    () => false,
  );
}

export async function removeConnectionCaches(
  storage: ChunkedStorage,
  connectionId: string,
): Promise<void> {
  const keys = await storage.listKeys(`${KEY_PREFIX}${connectionId}/`);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}
