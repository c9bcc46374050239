import fc from 'fast-check';

import { normalizePageAddress } from '../../../src/core/network/pageAddress';

test.each([
  ['example.com', 'example.com/'],
  [' HTTPS://WWW.Example.com/Pricing?plan=1#faq\n', 'www.example.com/Pricing'],
  ['/tickets', 'example.com/tickets'],
  ['//cdn.example.com/a', 'cdn.example.com/a'],
  ['\u200Bbücher.example/café', 'xn--bcher-kva.example/caf%C3%A9'],
  ['example.com/logo@2x', 'example.com/logo@2x'],
  ['', null],
  ['example.com/shop/*', null],
  ['example.com:8443/', null],
  ['user@example.com/', null],
  ['ftp://example.com/', null],
  ['example.com/a example.com/b', null],
])('normalizes %j to %j', (input, expected) => {
  expect(normalizePageAddress(input, 'example.com')).toBe(expected);
});

test('normalization is idempotent', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.string().map(text => `example.com/${text}`),
      ),
      input => {
        const address = normalizePageAddress(input, 'example.com');

        expect(address && normalizePageAddress(address, 'example.com')).toBe(address);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
