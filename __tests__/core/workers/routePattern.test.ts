import fc from 'fast-check';

import { parseRoutePattern, serializeRoutePattern } from '../../../src/core/workers/routePattern';

test.each([
  ['Example.com', 'example.com/'],
  ['example.com*', 'example.com/*'],
  [' HTTPS://WWW.example.com/API/*\u200B', 'https://www.example.com/API/*'],
  ['*example.com/*', '*example.com/*'],
  ['*.bücher.example.com/a', '*.xn--bcher-kva.example.com/a'],
])('normalizes %j', (input, expected) => {
  expect(serializeRoutePattern(parseRoutePattern(input, 'example.com'))).toBe(expected);
});

test.each([
  ['', 'invalidHostname'],
  ['/api/*', 'invalidHostname'],
  ['notexample.com/*', 'outsideZone'],
  ['example.com/?a=1', 'hasQuery'],
  ['example.com/*.jpg', 'infixWildcard'],
  ['example.com/a example.com/b', 'hasWhitespace'],
])('rejects %j with %s', (input, expected) => {
  expect(parseRoutePattern(input, 'example.com')).toBe(expected);
});

test('parses its own output to the same pattern', () => {
  const inputs = fc.array(fc.constantFrom('https://', '*', '.', '/', 'example.com', 'A', 'ü'), {
    maxLength: 6,
  });
  const patterns = inputs
    .map(parts => parseRoutePattern(parts.join('')))
    .filter(result => typeof result !== 'string');

  fc.assert(
    fc.property(patterns, pattern => {
      expect(parseRoutePattern(serializeRoutePattern(pattern))).toEqual(pattern);
    }),
    { seed: 1, numRuns: 100 },
  );
});
