import { Buffer } from 'node:buffer';

import { createFakeKeyValueStorage } from '../../dev/fakes/fakeStorage';
import { createChunkedStorage } from '../../src/services/storage/chunkedStorage';

let keyValueStorage;
let storage;

beforeEach(() => {
  keyValueStorage = createFakeKeyValueStorage();
  storage = createChunkedStorage(keyValueStorage);
});

test('keeps every stored value under 1 MB', async () => {
  await storage.setItem('key', '語'.repeat(1_000_000));

  const byteCounts = [...keyValueStorage.entries.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('reads back text whose chunks went through UTF-8', async () => {
  const value = `a${'😀'.repeat(200_000)}`;
  await storage.setItem('key', value);

  keyValueStorage.entries.forEach((chunk, key) =>
    keyValueStorage.entries.set(key, Buffer.from(chunk).toString()),
  );

  expect((await storage.getItem('key')) === value).toBe(true);
});

test('removes the chunks that a shorter value no longer needs', async () => {
  await storage.setItem('key', 'a'.repeat(1_000_000));

  await storage.setItem('key', 'short');

  expect([...keyValueStorage.entries.keys()].sort()).toEqual(['chunk/0/key', 'key']);
});

test('rejects a value with a missing chunk', async () => {
  await storage.setItem('key', 'a'.repeat(400_000));
  keyValueStorage.entries.delete('chunk/1/key');

  await expect(storage.getItem('key')).rejects.toThrow('incomplete');
});
