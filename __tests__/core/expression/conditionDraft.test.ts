import fc from 'fast-check';

import {
  compileDraft,
  convertDraftToText,
  createBuilderDraft,
  createConditionDraft,
} from '../../../src/core/expression/conditionDraft';
import { createConditionRow } from '../../../src/core/expression/conditionRow';
import { parseExpression } from '../../../src/core/expression/parseExpression';
import { serializeExpression } from '../../../src/core/expression/serializeExpression';
import { expressionTree, PROPERTY_OPTIONS, syntaxHeavyText } from './arbitraries';

const compileRow = (field, overrides) =>
  compileDraft(createBuilderDraft(createConditionRow(field, overrides)));

test('keeps any text in a value as that one value', () => {
  const rowArbitrary = fc
    .tuple(
      fc.constantFrom('is', 'startsWith', 'endsWith', 'contains'),
      fc.boolean(),
      fc.boolean(),
      syntaxHeavyText.filter(Boolean),
    )
    .map(([operator, isNegated, ignoresCase, text]) => ({
      operator,
      isNegated,
      ignoresCase,
      text,
    }));
  fc.assert(
    fc.property(rowArbitrary, overrides => {
      const rows = [
        createConditionRow('userAgent', overrides),
        createConditionRow('header', { ...overrides, key: 'accept' }),
        createConditionRow('path', { operator: 'regex', text: overrides.text }),
      ];
      const { expression } = compileDraft(createBuilderDraft(...rows));
      expect(createConditionDraft(expression).groups).toEqual([rows]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('compiles any text in a normalized field to one condition or an error', () => {
  const fieldArbitrary = fc.constantFrom(
    'path',
    'hostname',
    'fullUrl',
    'query',
    'extension',
    'referrer',
  );
  fc.assert(
    fc.property(
      fieldArbitrary,
      fc.constantFrom('is', 'oneOf', 'contains', 'pattern'),
      syntaxHeavyText,
      (field, operator, text) => {
        const { expression } = compileRow(field, { operator, text });
        expect(expression === null || parseExpression(expression).type === 'comparison').toBe(true);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns any untouched expression byte for byte', () => {
  const sourceArbitrary = fc.oneof(
    expressionTree.map(tree => ` ${serializeExpression(tree)}\n`),
    syntaxHeavyText.filter(text => text.trim() !== ''),
  );
  fc.assert(
    fc.property(sourceArbitrary, source => {
      expect(compileDraft(createConditionDraft(source)).expression).toBe(source);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps the bytes of an expression through the text mode and back', () => {
  const source = 'http.host=="example.com"  &&\n!ssl';

  const { text } = convertDraftToText(createConditionDraft(source));

  expect(createConditionDraft(text).mode).toBe('builder');
  expect(compileDraft(createConditionDraft(text)).expression).toBe(source);
});

test.each([
  'ip.geoip.country in {"DE"}',
  'http.host eq "UPPER.example.com"',
  'http.request.uri.query eq ""',
  'not http.referer eq " padded "',
  'lower(http.user_agent) contains "bot"',
  String.raw`http.request.uri.path wildcard "/a\\*b/*"`,
  'http.request.uri.path strict wildcard "/a/*/b"',
  String.raw`http.request.uri.path matches "\.php$"`,
  'ip.src in {192.0.2.7/24}',
  'not len(http.request.headers["x-key"]) >= 0',
])('leaves %s as it is when another condition is edited', condition => {
  const draft = createConditionDraft(`${condition} and ssl`);
  draft.groups[0][1].isNegated = true;

  expect(parseExpression(compileDraft(draft).expression)).toEqual(
    parseExpression(`${condition} and not ssl`),
  );
});

test.each([
  [
    'http.host in {"A.example.com" "*.example.com"}',
    { text: 'A.example.com, *.example.com, B.example.com' },
    'http.host in {"A.example.com" "*.example.com" "b.example.com"}',
  ],
  [
    'http.request.uri.path eq "/a b"',
    { operator: 'oneOf', text: '/a b\n/c d' },
    'http.request.uri.path in {"/a b" "/c%20d"}',
  ],
  [
    'http.request.uri.query contains " or "',
    { ignoresCase: true },
    'http.request.uri.query wildcard "* or *"',
  ],
  ['http.user_agent eq ""', { isNegated: true }, 'http.user_agent ne ""'],
])('keeps the untouched values of %s in an edited row', (source, edits, expected) => {
  const draft = createConditionDraft(source);
  Object.assign(draft.groups[0][0], edits);

  expect(compileDraft(draft).expression).toBe(`(${expected})`);
});

test.each([
  'ssl and (cf.client.bot or ip.src eq 192.0.2.1)',
  'ssl xor cf.client.bot',
  'not (ssl and cf.client.bot)',
  'any(http.request.headers["accept"][*] ne "a")',
  String.raw`http.request.uri.path wildcard r"/a\*/*/b"`,
  'http.host in {"a,b" "c"}',
  'cf.unknown_field eq 1',
  'http.host eq',
])('opens %s as text', source => {
  expect(createConditionDraft(source)).toMatchObject({ mode: 'text', text: source });
});

test.each([
  ['hostname', { text: ' https://WWW.Example.com/page ' }, 'http.host eq "www.example.com"'],
  [
    'hostname',
    { operator: 'oneOf', text: 'bücher.example,\nexample.com' },
    'http.host in {"xn--bcher-kva.example" "example.com"}',
  ],
  [
    'path',
    { text: 'https://example.com/über uns\n' },
    'http.request.uri.path eq "/%C3%BCber%20uns"',
  ],
  [
    'path',
    { operator: 'startsWith', ignoresCase: true, text: '/a*\\' },
    String.raw`http.request.uri.path wildcard "/a\\*\\\\*"`,
  ],
  [
    'path',
    { operator: 'pattern', text: '/a\\/**/b' },
    String.raw`http.request.uri.path strict wildcard "/a\\\\/*/b"`,
  ],
  ['fullUrl', { operator: 'endsWith', text: '.pdf' }, 'ends_with(http.request.full_uri, ".pdf")'],
  [
    'fullUrl',
    { text: 'HTTPS://Example.com', isNegated: true },
    'http.request.full_uri ne "https://example.com/"',
  ],
  [
    'fullUrl',
    { operator: 'startsWith', text: 'https://shop.' },
    'starts_with(http.request.full_uri, "https://shop.")',
  ],
  ['pathAndQuery', { text: 'https://example.com/a b?q=1' }, 'http.request.uri eq "/a%20b?q=1"'],
  ['query', { text: '?a=1' }, 'http.request.uri.query eq "a=1"'],
  [
    'extension',
    { operator: 'oneOf', text: '*.JPG, .png css' },
    'http.request.uri.path.extension in {"jpg" "png" "css"}',
  ],
  ['method', { text: 'GET, HEAD', isNegated: true }, 'not http.request.method in {"GET" "HEAD"}'],
  ['ip', { text: '\u200b203.0.113.7 ' }, 'ip.src eq 203.0.113.7'],
  ['ip', { text: '192.0.2.9/24' }, 'ip.src in {192.0.2.0/24}'],
  [
    'ip',
    { text: '2001:DB8::1; 192.0.2.1..192.0.2.5' },
    'ip.src in {2001:db8::1 192.0.2.1..192.0.2.5}',
  ],
  ['ip', { operator: 'inList', text: 'office' }, 'ip.src in $office'],
  ['continent', { text: 'EU' }, 'ip.src.continent eq "EU"'],
  ['asn', { text: 'AS64500, as 064501' }, 'ip.src.asnum in {64500 64501}'],
  ['header', { key: 'X-Key:', text: 'a' }, 'any(http.request.headers["x-key"][*] eq "a")'],
  ['header', { key: 'x-key', operator: 'exists' }, 'len(http.request.headers["x-key"]) gt 0'],
  ['verifiedBot', { isNegated: true }, 'not cf.client.bot'],
])('compiles %s %j', (field, overrides, expected) => {
  expect(compileRow(field, overrides).expression).toBe(`(${expected})`);
});

test.each([
  ['path', { text: ' ' }, 'missingValue'],
  ['path', { text: '/a\n/b' }, 'multilineValue'],
  ['path', { text: 'admin' }, 'invalidPath'],
  ['path', { text: '/search?q=1' }, 'queryInPath'],
  ['hostname', { text: '*.example.com' }, 'invalidHostname'],
  ['fullUrl', { text: 'example.com/a' }, 'invalidUrl'],
  ['ip', { text: '192.0.2.1} or true' }, 'invalidIp'],
  ['asn', { text: 'Example Telecom' }, 'invalidAsn'],
  ['pathAndQuery', { text: 'search?q=1' }, 'invalidPath'],
  ['country', {}, 'missingChoice'],
  ['header', { text: 'a' }, 'missingKey'],
  ['header', { key: 'x key', text: 'a' }, 'invalidHeaderName'],
])('rejects %s %j', (field, overrides, code) => {
  expect(compileRow(field, overrides)).toMatchObject({ expression: null, rowErrors: [[{ code }]] });
});

test('joins groups with or', () => {
  const [https, bot] = [createConditionRow('https'), createConditionRow('verifiedBot')];

  expect(
    compileDraft({ mode: 'builder', text: '', groups: [[https, bot], [bot]] }).expression,
  ).toBe('(ssl and cf.client.bot) or (cf.client.bot)');
});

test('leaves an empty row out of the text', () => {
  expect(
    convertDraftToText(createBuilderDraft(createConditionRow('https'), createConditionRow('path')))
      .text,
  ).toBe('(ssl)');
});

test('does not convert an invalid row to text', () => {
  expect(
    convertDraftToText(createBuilderDraft(createConditionRow('ip', { text: '192.0' }))),
  ).toBeNull();
});
