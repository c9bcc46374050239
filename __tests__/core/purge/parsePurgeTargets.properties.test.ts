import { URL } from 'node:url';

import fc from 'fast-check';

import { createPurgeParser, parsePurgeTargets } from '../../../src/core/purge/parsePurgeTargets';

fc.configureGlobal({ seed: 3, numRuns: 400 });

const CONTEXT = { zoneName: 'example.com', allowedHostnames: ['shop.example.org'] };
const FRAGMENTS = [
  ...['https://', 'http://', '//', 'example.com', 'www.example.com/', 'https://example.com/'],
  ...['example.net', 'shop.example.org', 'a', 'logo.png', ':8443', '%2e', '%', 'ü', '\u200B', '1.'],
  ...'///.,;|:@?#*=&\\()[]<>"\'`“” \t\n-',
];

const pastedText = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 14, size: 'max' }),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.webUrl({ withQueryParameters: true, withFragments: true }) },
);
const quotedPath = pastedText.map(text => `"/${text}"`);
const addressMode = fc.constantFrom('files', 'prefixes', 'hosts');
const anyMode = fc.oneof(addressMode, fc.constant('tags'));

const parseTargets = (mode, inputText) =>
  parsePurgeTargets({ ...CONTEXT, mode, inputText }).targets;

test('never throws', () => {
  fc.assert(
    fc.property(anyMode, pastedText, (mode, inputText) => {
      expect(() => parseTargets(mode, inputText)).not.toThrow();
    }),
  );
});

test('is idempotent', () => {
  fc.assert(
    fc.property(anyMode, fc.oneof(pastedText, quotedPath), (mode, inputText) => {
      const targets = parseTargets(mode, inputText);

      expect(parseTargets(mode, targets.join('\n'))).toEqual(targets);
    }),
  );
});

test('gives the same entries whatever it has parsed before', () => {
  const listText = fc
    .array(fc.constantFrom('URL,Status', 'Pages:', '/a,200', '/a', '/b /a', ''))
    .map(lines => lines.join('\n'));
  fc.assert(
    fc.property(anyMode, listText, listText, (mode, previousText, inputText) => {
      const parseEntries = createPurgeParser({ ...CONTEXT, mode });
      parseEntries(previousText);

      expect(parseEntries(inputText)).toEqual(createPurgeParser({ ...CONTEXT, mode })(inputText));
    }),
  );
});

test('never returns a host outside the zone and allowedHostnames', () => {
  fc.assert(
    fc.property(addressMode, pastedText, (mode, inputText) => {
      for (const target of parseTargets(mode, inputText)) {
        const { hostname } = new URL(mode === 'files' ? target : `https://${target}`);

        expect(hostname).toMatch(/(^|\.)example\.com$|^shop\.example\.org$/);
      }
    }),
  );
});

test('serializes a valid URL as the URL class of Node does', () => {
  const segment = fc.string({ unit: fc.constantFrom(..."aZ9-._~!$&'()+,;=:@ü") });
  fc.assert(
    fc.property(fc.array(segment, { maxLength: 4 }), segment, (segments, query) => {
      const url = `https://example.com/${segments.join('/')}?${query}v`;

      expect(parseTargets('files', url)).toEqual([new URL(url).href]);
    }),
  );
});
