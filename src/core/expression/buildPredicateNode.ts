import type {
  ArgumentNode,
  ComparisonOperator,
  ExpressionNode,
  IndexNode,
  LiteralNode,
  OperandNode,
  SetMember,
  ValueNode,
} from './expressionNode';
import { FIELDS, type Predicate } from './predicate';
import { parseUnquotedMember } from './tokenize';
import { serializeWildcard } from './wildcard';

function createString(value: string): LiteralNode {
  return { type: 'string', value };
}

function createCall(name: string, ...args: ArgumentNode[]): OperandNode {
  return { type: 'call', name, args, indexes: [] };
}

function createComparison(
  left: OperandNode,
  operator: ComparisonOperator,
  right: ValueNode,
): ExpressionNode {
  return { type: 'comparison', operator, left, right };
}

function getWildcardSegments({ operator, values: [value = ''] }: Predicate): string[] {
  switch (operator) {
    case 'pattern':
      return value.split(/\*+/);
    case 'startsWith':
      return [value, ''];
    case 'endsWith':
      return ['', value];
    case 'contains':
      return ['', value, ''];
    default:
      return [value];
  }
}

function buildEqualityTest(
  operand: OperandNode,
  { field, operator, values }: Predicate,
): ExpressionNode {
  const isUnquoted = FIELDS[field].kind === 'ip' || FIELDS[field].kind === 'number';
  const members = values.map(
    (value): SetMember => (isUnquoted ? parseUnquotedMember(value) : null) ?? createString(value),
  );
  const [member] = members;
  // The provider accepts a range or a CIDR block only in a set.
  const isSingleValue =
    members.length === 1 &&
    member &&
    member.type !== 'range' &&
    !(member.type === 'ip' && member.value.includes('/'));
  return operator === 'is' && isSingleValue
    ? createComparison(operand, 'eq', member)
    : createComparison(operand, 'in', { type: 'set', members });
}

function buildTest(operand: OperandNode, predicate: Predicate): ExpressionNode {
  const { operator, ignoresCase } = predicate;
  const [value = ''] = predicate.values;
  if (ignoresCase || operator === 'pattern') {
    const pattern = createString(serializeWildcard(getWildcardSegments(predicate)));
    return createComparison(operand, ignoresCase ? 'wildcard' : 'strict wildcard', pattern);
  }
  switch (operator) {
    case 'is':
    case 'oneOf':
      return buildEqualityTest(operand, predicate);
    case 'startsWith':
      return createCall('starts_with', operand, createString(value));
    case 'endsWith':
      return createCall('ends_with', operand, createString(value));
    case 'contains':
      return createComparison(operand, 'contains', createString(value));
    case 'regex':
      return createComparison(operand, 'matches', createString(value));
    case 'inList':
      return createComparison(operand, 'in', { type: 'list', name: value });
    case 'exists':
      return createComparison(createCall('len', operand), 'gt', { type: 'number', value: '0' });
    default:
      return createComparison(operand, operator, { type: 'number', value });
  }
}

function buildAffirmativeNode(predicate: Predicate): ExpressionNode {
  const { kind, names } = FIELDS[predicate.field];
  const createField = (...indexes: IndexNode[]): OperandNode => ({
    type: 'field',
    name: names[0],
    indexes,
  });
  if (kind === 'boolean') {
    return createField();
  }
  if (kind !== 'map') {
    return buildTest(createField(), predicate);
  }
  const key = createString(predicate.key);
  return predicate.operator === 'exists'
    ? buildTest(createField(key), predicate)
    : createCall('any', buildTest(createField(key, { type: 'each' }), predicate));
}

/** Uses the spellings of the provider's own rule builder. */
export function buildPredicateNode(predicate: Predicate): ExpressionNode {
  const node = buildAffirmativeNode(predicate);
  if (!predicate.isNegated) {
    return node;
  }
  return node.type === 'comparison' && node.operator === 'eq'
    ? { ...node, operator: 'ne' }
    : { type: 'not', operand: node };
}
