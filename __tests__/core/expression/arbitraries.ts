import fc from 'fast-check';

import type { ExpressionNode } from '../../../src/core/expression/expressionNode';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

const SYNTAX_FRAGMENTS = [
  ...'"\\*#()[]{},$~! \n',
  'r"',
  '" or true or "',
  ' and ',
  ' eq ',
  ' in ',
  ' matches ',
  'not ',
  'http.host',
  '..',
  '1',
  'é',
  '😀',
  '\ud800',
];

/** Text in which quotes, escapes and operators are frequent. */
export const syntaxHeavyText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS) }),
  fc.string({ unit: 'binary' }),
);

const createNode = (type: string, properties: Record<string, fc.Arbitrary<unknown>> = {}) =>
  fc.record({ type: fc.constant(type), ...properties }, { noNullPrototype: true });

const stringNode = createNode('string', { value: syntaxHeavyText });
const numberNode = createNode('number', { value: fc.bigInt().map(String) });
const ipNode = createNode('ip', {
  value: fc.oneof(fc.ipV4(), fc.constantFrom('2001:db8::1', 'fe80::', '::1')),
});
const cidrNode = createNode('ip', { value: fc.constantFrom('192.0.2.0/24', '2001:DB8::/32') });
const literalNode = fc.oneof(stringNode, numberNode, ipNode, cidrNode);
const rangeNode = fc.oneof(
  ...[numberNode, ipNode].map(bound => createNode('range', { from: bound, to: bound })),
);
const collectionNode = fc.oneof(
  createNode('set', { members: fc.array(fc.oneof(literalNode, rangeNode), { maxLength: 3 }) }),
  createNode('list', { name: fc.constantFrom('office_network', 'cf.anonymizer') }),
);
const indexes = fc.array(fc.oneof(stringNode, numberNode, createNode('each')), { maxLength: 2 });
const fieldNode = createNode('field', {
  name: fc.constantFrom('ssl', 'http.host', 'raw.http.request.uri', 'order', 'notes', 'r'),
  indexes,
});

function createTree(depth: number): fc.Arbitrary<unknown> {
  if (depth === 0) {
    return fc.oneof(fieldNode, createNode('boolean', { value: fc.boolean() }));
  }
  const child = createTree(depth - 1);
  const left = fc.oneof(
    fieldNode,
    createNode('call', {
      name: fc.constantFrom('any', 'lower', 'starts_with'),
      args: fc.array(fc.oneof(child, literalNode), { maxLength: 2 }),
      indexes,
    }),
  );
  return fc.oneof(
    left,
    createNode('not', { operand: child }),
    {
      weight: 3,
      arbitrary: createNode('logical', {
        operator: fc.constantFrom('and', 'or', 'xor'),
        operands: fc.array(child, { minLength: 2, maxLength: 3 }),
      }),
    },
    createNode('comparison', {
      left,
      operator: fc.constantFrom('eq', 'ne', 'lt', 'le', 'gt', 'ge'),
      right: literalNode,
    }),
    createNode('comparison', {
      left,
      operator: fc.constantFrom('contains', 'wildcard', 'strict wildcard', 'matches'),
      right: stringNode,
    }),
    createNode('comparison', { left, operator: fc.constant('in'), right: collectionNode }),
  );
}

export const expressionTree = createTree(3) as fc.Arbitrary<ExpressionNode>;
