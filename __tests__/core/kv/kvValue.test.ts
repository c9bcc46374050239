import fc from 'fast-check';

import { decodeKvValue } from '../../../src/core/kv/kvValue';
import { normalizeLineEndings, restoreLineEndings } from '../../../src/core/kv/lineEndings';

test.each([
  [
    'UTF-8 with a byte order mark',
    Buffer.from('\uFEFFé\r\n'),
    { format: 'text', text: '\uFEFFé\r\n' },
  ],
  ['invalid UTF-8', Buffer.from([0xc3, 0x28]), { format: 'binary', text: 'c3 28' }],
  ['text with a NUL', Buffer.from('a\0'), { format: 'binary', text: '61 00' }],
])('decodes %s', (_description, bytes, expected) => {
  expect(decodeKvValue(bytes)).toMatchObject(expected);
});

test('keeps only a preview of 25 MiB, cut between characters', () => {
  const bytes = Buffer.concat([Buffer.from('a'), Buffer.alloc(25 * 1024 * 1024 - 1, '€')]);

  expect(decodeKvValue(bytes)).toEqual({
    format: 'largeText',
    byteCount: bytes.length,
    text: `a${'€'.repeat(199)}`,
  });
});

test('restores any mix of line endings around an edit', () => {
  const texts = fc
    .array(fc.constantFrom('a', 'b', '\r', '\n', '\r\n'))
    .map(parts => parts.join(''));

  fc.assert(
    fc.property(texts, texts, (head, tail) => {
      expect(
        restoreLineEndings(`${head}old${tail}`, normalizeLineEndings(`${head}new${tail}`)),
      ).toBe(`${head}new${tail}`);
    }),
    { seed: 1, numRuns: 200 },
  );
});
