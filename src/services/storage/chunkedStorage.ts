import pLimit from 'p-limit';

import type { KeyValueStorage } from '../appServices';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so each chunk stays under 1 MB. Android
// cannot read back a value of about 2 MB.
const MAX_CHUNK_LENGTH = 300_000;

/** String storage without a size limit. It is also a redux-persist storage engine. */
export interface ChunkedStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const lastIndex = start + MAX_CHUNK_LENGTH - 1;
    // Half a surrogate pair does not survive the conversion to UTF-8.
    const splitsSurrogatePair = (value.codePointAt(lastIndex) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? lastIndex : lastIndex + 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

// `key` holds the chunk count. Chunk keys have their own prefix, so `listKeys` never reports them.
function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `chunk/${index}/${key}`);
}

export function createChunkedStorage(storage: KeyValueStorage): ChunkedStorage {
  // Each operation makes several storage calls, which must not interleave.
  const runExclusively = pLimit(1);

  async function readValue(key: string): Promise<string | null> {
    const chunkCount = await storage.getItem(key);
    if (chunkCount === null) {
      return null;
    }
    const chunkKeys = getChunkKeys(key, Number(chunkCount));
    const chunks = await Promise.all(chunkKeys.map(chunkKey => storage.getItem(chunkKey)));
    if (!/^\d+$/.test(chunkCount) || chunks.includes(null)) {
      throw new Error(`Stored value for key "${key}" is incomplete`);
    }
    return chunks.join('');
  }

  async function getStoredChunkKeys(key: string): Promise<string[]> {
    return getChunkKeys(key, Number(await storage.getItem(key)));
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const previousChunkKeys = await getStoredChunkKeys(key);
    const chunks = splitIntoChunks(value);
    const chunkEntries = getChunkKeys(key, chunks.length).map(
      (chunkKey, index) => [chunkKey, chunks[index] ?? ''] as const,
    );
    await storage.setItems({ ...Object.fromEntries(chunkEntries), [key]: String(chunks.length) });
    if (previousChunkKeys.length > chunks.length) {
      await storage.removeItems(previousChunkKeys.slice(chunks.length));
    }
  }

  return {
    getItem: key => runExclusively(readValue, key),
    setItem: (key, value) => runExclusively(writeValue, key, value),
    removeItem: key =>
      runExclusively(async () => storage.removeItems([key, ...(await getStoredChunkKeys(key))])),
    listKeys: prefix =>
      runExclusively(async () => (await storage.listKeys()).filter(key => key.startsWith(prefix))),
  };
}
