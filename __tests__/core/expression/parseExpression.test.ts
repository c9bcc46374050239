import fc from 'fast-check';

import { parseExpression } from '../../../src/core/expression/parseExpression';
import { serializeExpression } from '../../../src/core/expression/serializeExpression';
import { expressionTree, PROPERTY_OPTIONS, syntaxHeavyText } from './arbitraries';

const nestInParentheses = (depth: number) => `${'('.repeat(depth)}ssl${')'.repeat(depth)}`;

test('parses a serialized tree to the same tree', () => {
  fc.assert(
    fc.property(expressionTree, tree => {
      const source = serializeExpression(tree);
      fc.pre(source.length <= 4096);
      expect(parseExpression(source)).toEqual(tree);
    }),
    PROPERTY_OPTIONS,
  );
});

test('never throws for arbitrary input', () => {
  fc.assert(
    fc.property(syntaxHeavyText, text => {
      expect(() => parseExpression(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test('never throws for a valid expression with text inserted', () => {
  fc.assert(
    fc.property(
      expressionTree.map(serializeExpression),
      syntaxHeavyText,
      fc.nat(80),
      (source, text, offset) => {
        expect(() =>
          parseExpression(source.slice(0, offset) + text + source.slice(offset)),
        ).not.toThrow();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['a==1&&!b||c^^d!=2', 'a eq 1 and not b or c xor d ne 2'],
  ['a<1 and a<=2 and a>3 and a>=4', 'a lt 1 and a le 2 and a gt 3 and a ge 4'],
  ['\r\n\t( ( a )\n or\tb )  and(c)', '(a or b) and c'],
  ['not(a or b)', 'not (a or b)'],
  ['a in{80  8000..8080}', 'a in {80 8000..8080}'],
  ['a in {::1 192.0.2.1..192.0.2.9 fe80::/10}', 'a in {::1 192.0.2.1..192.0.2.9 fe80::/10}'],
  ['a strict\n wildcard r"/x/*"', 'a strict wildcard "/x/*"'],
  ['any(lower(a [ "k" ][*])[*]=="v")', 'any(lower(a["k"][*])[*] eq "v")'],
  ['substring(a,-2) in $cf.list', 'substring(a, -2) in $cf.list'],
  [String.raw`a ~ "\.php$"`, String.raw`a matches r"\.php$"`],
])('reads %j as %j', (source, expected) => {
  expect(serializeExpression(parseExpression(source))).toBe(expected);
});

test('binds not, and, xor and or in that order', () => {
  expect(parseExpression('a or b xor not c eq 1 and d')).toEqual(
    parseExpression('a or (b xor ((not (c eq 1)) and d))'),
  );
});

test.each([
  [String.raw`a eq "x\"y\\z"`, String.raw`x"y\z`],
  [String.raw`a eq "\x41\101"`, 'AA'],
  [String.raw`a eq r"x\y"`, String.raw`x\y`],
  ['a eq r##"x"#y"##', 'x"#y'],
  [String.raw`a matches "x\"y\\z\d"`, String.raw`x"y\\z\d`],
  ['a matches "[^"]+"', '[^"]+'],
])('decodes the string in %s', (source, expected) => {
  expect(parseExpression(source)).toMatchObject({ right: { value: expected } });
});

test.each([
  '',
  'a and',
  'a b',
  '(a',
  'a)',
  'a EQ 1',
  'a eq',
  'a eq "x',
  'a eq “x”',
  String.raw`a eq "\n"`,
  String.raw`a eq "\xff"`,
  'a in {1, 2}',
  'a in {1',
  'a in "x"',
  'a eq {1}',
  'a eq 1..2',
  'a eq 192.0.2.256',
  'a in {192.0.2.0/33}',
  'a contains 1',
  'a strict "x"',
  'f(a,)',
  'a[]',
])('returns null for %j', source => {
  expect(parseExpression(source)).toBeNull();
});

test('accepts 4,096 characters and no more', () => {
  expect(parseExpression('ssl'.padEnd(4096))).not.toBeNull();
  expect(parseExpression('ssl'.padEnd(4097))).toBeNull();
});

test('accepts 50 levels of nesting and no more', () => {
  expect(parseExpression(nestInParentheses(50))).not.toBeNull();
  expect(parseExpression(nestInParentheses(51))).toBeNull();
});

test.each([
  ['negations', `${'!'.repeat(51)}ssl`],
  ['calls', `${'f('.repeat(51)}ssl${')'.repeat(51)}`],
])('counts %s as nesting', (_name, source) => {
  expect(parseExpression(source)).toBeNull();
});
