import type {
  ArgumentNode,
  ComparisonNode,
  ExpressionNode,
  LiteralNode,
  SetMember,
} from './expressionNode';
import {
  canIgnoreCase,
  FIELD_IDS,
  FIELDS,
  getFieldOperators,
  isTextField,
  type FieldId,
  type Predicate,
  type PredicateOperator,
} from './predicate';
import { parseWildcard } from './wildcard';

/** A comparison or a function call, before its operand is known to be a field with words. */
interface OperandTest {
  operand: ArgumentNode;
  operator: PredicateOperator;
  literals: LiteralNode[];
  isNegated?: boolean;
  ignoresCase?: boolean;
}

// A shape has `x` for each segment that is not empty.
const OPERATORS_BY_WILDCARD_SHAPE: Partial<Record<string, PredicateOperator>> = {
  x: 'is',
  'x*': 'startsWith',
  '*x': 'endsWith',
  '*x*': 'contains',
};

function getCallArguments(node: ArgumentNode, name: string, argumentCount: number): ArgumentNode[] {
  const isMatch = node.type === 'call' && node.name === name && node.indexes.length === 0;
  return isMatch && node.args.length === argumentCount ? node.args : [];
}

function flattenRange(member: SetMember): LiteralNode {
  return member.type === 'range'
    ? { type: member.from.type, value: `${member.from.value}..${member.to.value}` }
    : member;
}

function readWildcardTest({ left, operator }: ComparisonNode, pattern: string): OperandTest | null {
  const segments = parseWildcard(pattern);
  if (segments === null) {
    return null;
  }
  const literalOperator =
    OPERATORS_BY_WILDCARD_SHAPE[segments.map(segment => segment && 'x').join('*')];
  // The `pattern` operator has no spelling for a literal asterisk.
  if (literalOperator === undefined && segments.some(segment => segment.includes('*'))) {
    return null;
  }
  return {
    operand: left,
    operator: literalOperator ?? 'pattern',
    literals: [{ type: 'string', value: segments.join(literalOperator ? '' : '*') }],
    ignoresCase: operator === 'wildcard',
  };
}

function readComparisonTest(node: ComparisonNode): OperandTest | null {
  const { left: operand, operator, right } = node;
  if (right.type === 'list') {
    return { operand, operator: 'inList', literals: [{ type: 'ip', value: right.name }] };
  }
  if (right.type === 'set') {
    const literals = right.members.map(flattenRange);
    return literals.length > 0 ? { operand, operator: 'oneOf', literals } : null;
  }
  switch (operator) {
    case 'eq':
    case 'ne':
      return { operand, operator: 'is', literals: [right], isNegated: operator === 'ne' };
    case 'wildcard':
    case 'strict wildcard':
      return readWildcardTest(node, right.value);
    case 'matches':
      return { operand, operator: 'regex', literals: [right] };
    case 'in':
      return null;
    default:
      return { operand, operator, literals: [right] };
  }
}

function readAffixTest(
  node: ArgumentNode,
  functionName: string,
  operator: PredicateOperator,
): OperandTest | null {
  const [operand, affix] = getCallArguments(node, functionName, 2);
  return operand && affix?.type === 'string' ? { operand, operator, literals: [affix] } : null;
}

function readTest(node: ArgumentNode): OperandTest | null {
  return node.type === 'comparison'
    ? readComparisonTest(node)
    : (readAffixTest(node, 'starts_with', 'startsWith') ??
        readAffixTest(node, 'ends_with', 'endsWith'));
}

/** A lowercase country code matches nothing and `010` is octal, so words for them would mislead. */
function isLiteralOfField({ type, value }: LiteralNode, field: FieldId): boolean {
  switch (FIELDS[field].kind) {
    case 'text':
    case 'map':
      return type === 'string';
    case 'choice':
      return type === 'string' && /^[A-Z][A-Z\d]+$/.test(value);
    case 'number':
      return type === 'number' && !/\b0\w|-/.test(value);
    case 'ip':
      return type === 'ip';
    case 'boolean':
      return false;
  }
}

/** `indexTypes` lists the indexes that the field must have, such as `string,each` for `["a"][*]`. */
function toPredicate(test: OperandTest, indexTypes: string): Predicate | null {
  const [lowercasedOperand] = getCallArguments(test.operand, 'lower', 1);
  const operand = lowercasedOperand ?? test.operand;
  if (operand.type !== 'field' || operand.indexes.map(({ type }) => type).join() !== indexTypes) {
    return null;
  }
  const field = FIELD_IDS.find(id => FIELDS[id].names.some(name => name === operand.name));
  if (field === undefined || !test.literals.every(literal => isLiteralOfField(literal, field))) {
    return null;
  }
  const [keyIndex] = operand.indexes;
  const predicate: Predicate = {
    field,
    key: keyIndex?.type === 'string' ? keyIndex.value : '',
    operator: test.operator === 'oneOf' && !isTextField(field) ? 'is' : test.operator,
    isNegated: test.isNegated ?? false,
    ignoresCase: test.ignoresCase === true || lowercasedOperand !== undefined,
    values: test.literals.map(({ value }) => value),
  };
  // Header names and the result of `lower()` never contain an uppercase letter.
  const isUnsatisfiable =
    (field === 'header' && /[A-Z]/.test(predicate.key)) ||
    (lowercasedOperand !== undefined && /[A-Z]/.test(predicate.values.join()));
  const isWellFormed =
    (FIELDS[field].kind === 'map') === (predicate.key !== '') &&
    (FIELDS[field].kind === 'map') === (indexTypes !== '') &&
    getFieldOperators(field).includes(predicate.operator) &&
    (!predicate.ignoresCase || canIgnoreCase(predicate));
  return isWellFormed && !isUnsatisfiable ? predicate : null;
}

// The length of a missing entry is missing too, so `ge 0` tests presence just as `gt 0` does.
function readPresencePredicate({ left, operator, right }: ComparisonNode): Predicate | null {
  const [operand] = getCallArguments(left, 'len', 1);
  const isPresenceTest =
    (operator === 'gt' || operator === 'ge') && right.type === 'number' && right.value === '0';
  return operand && isPresenceTest
    ? toPredicate({ operand, operator: 'exists', literals: [] }, 'string')
    : null;
}

/** Returns `null` unless a predicate has exactly the meaning of `node`. */
export function readPredicate(node: ExpressionNode): Predicate | null {
  if (node.type === 'not') {
    const predicate = readPredicate(node.operand);
    return predicate && { ...predicate, isNegated: !predicate.isNegated };
  }
  if (node.type === 'field') {
    const predicate = toPredicate({ operand: node, operator: 'is', literals: [] }, '');
    return predicate && FIELDS[predicate.field].kind === 'boolean' ? predicate : null;
  }
  const [quantifiedNode] = getCallArguments(node, 'any', 1);
  const test = readTest(quantifiedNode ?? node);
  if (quantifiedNode !== undefined) {
    // `any(… ne …)` is false for a missing header, so it is not the negation of `any(… eq …)`.
    return test && !test.isNegated ? toPredicate(test, 'string,each') : null;
  }
  const presencePredicate = node.type === 'comparison' ? readPresencePredicate(node) : null;
  return presencePredicate ?? (test && toPredicate(test, ''));
}
