import {
  COMPARISON_OPERATORS,
  LOGICAL_OPERATORS,
  MAX_EXPRESSION_LENGTH,
  type ArgumentNode,
  type ComparisonOperator,
  type ExpressionNode,
  type IndexNode,
  type LiteralNode,
  type OperandNode,
  type SetMember,
  type ValueNode,
} from './expressionNode';
import { ExpressionSyntaxError, tokenizeExpression, type Token } from './tokenize';

// A recursive descent parser. Each function removes the tokens that it reads from `tokens`.

const MAX_NESTING_DEPTH = 50;
const STRING_OPERATORS: ComparisonOperator[] = [
  'contains',
  'wildcard',
  'strict wildcard',
  'matches',
];

function isSymbol(token: Token | undefined, symbol: string): boolean {
  return token?.type === 'symbol' && token.value === symbol;
}

function isLiteral(token: Token | undefined): token is LiteralNode {
  return token?.type === 'string' || token?.type === 'number' || token?.type === 'ip';
}

function acceptSymbol(tokens: Token[], symbol: string): boolean {
  const isPresent = isSymbol(tokens[0], symbol);
  if (isPresent) {
    tokens.shift();
  }
  return isPresent;
}

function expectSymbol(tokens: Token[], symbol: string): void {
  if (!acceptSymbol(tokens, symbol)) {
    throw new ExpressionSyntaxError(`Expected "${symbol}"`);
  }
}

function parseLiteral(
  tokens: Token[],
  allowedTypes: LiteralNode['type'][] = ['string', 'number', 'ip'],
): LiteralNode {
  const token = tokens.shift();
  if (!isLiteral(token) || !allowedTypes.includes(token.type)) {
    throw new ExpressionSyntaxError(`Expected a literal of type ${allowedTypes.join(' or ')}`);
  }
  return token;
}

function parseCollection(tokens: Token[]): ValueNode {
  const [firstToken] = tokens;
  if (firstToken?.type === 'list') {
    tokens.shift();
    return { type: 'list', name: firstToken.value };
  }
  expectSymbol(tokens, '{');
  const members: SetMember[] = [];
  while (!acceptSymbol(tokens, '}')) {
    const token = tokens.shift();
    if (!isLiteral(token) && token?.type !== 'range') {
      throw new ExpressionSyntaxError('Expected a literal or a range');
    }
    members.push(token);
  }
  return { type: 'set', members };
}

function parseArguments(tokens: Token[], depth: number): ArgumentNode[] {
  const args: ArgumentNode[] = [];
  while (!acceptSymbol(tokens, ')')) {
    if (args.length > 0) {
      expectSymbol(tokens, ',');
    }
    args.push(isLiteral(tokens[0]) ? parseLiteral(tokens) : parseLogical(tokens, depth));
  }
  return args;
}

function parseIndexes(tokens: Token[]): IndexNode[] {
  const indexes: IndexNode[] = [];
  while (acceptSymbol(tokens, '[')) {
    indexes.push(
      acceptSymbol(tokens, '*') ? { type: 'each' } : parseLiteral(tokens, ['string', 'number']),
    );
    expectSymbol(tokens, ']');
  }
  return indexes;
}

function parseOperand(tokens: Token[], depth: number): OperandNode {
  const token = tokens.shift();
  if (token?.type !== 'identifier') {
    throw new ExpressionSyntaxError('Expected a field or a function');
  }
  if (!acceptSymbol(tokens, '(')) {
    return { type: 'field', name: token.value, indexes: parseIndexes(tokens) };
  }
  const args = parseArguments(tokens, depth + 1);
  return { type: 'call', name: token.value, args, indexes: parseIndexes(tokens) };
}

function parseComparisonOperator(tokens: Token[]): ComparisonOperator | undefined {
  if (acceptSymbol(tokens, 'strict')) {
    expectSymbol(tokens, 'wildcard');
    return 'strict wildcard';
  }
  return COMPARISON_OPERATORS.find(operator => acceptSymbol(tokens, operator));
}

function parseComparison(tokens: Token[], depth: number): ExpressionNode {
  const left = parseOperand(tokens, depth);
  const operator = parseComparisonOperator(tokens);
  if (operator === undefined) {
    return left;
  }
  if (operator === 'in') {
    return { type: 'comparison', operator, left, right: parseCollection(tokens) };
  }
  const right = parseLiteral(tokens, STRING_OPERATORS.includes(operator) ? ['string'] : undefined);
  return { type: 'comparison', operator, left, right };
}

function parseUnary(tokens: Token[], depth: number): ExpressionNode {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ExpressionSyntaxError(`Nesting depth exceeds ${MAX_NESTING_DEPTH}`);
  }
  if (acceptSymbol(tokens, 'not')) {
    // `not (…)` is one level, which its parenthesis counts.
    const operandDepth = isSymbol(tokens[0], '(') ? depth : depth + 1;
    return { type: 'not', operand: parseUnary(tokens, operandDepth) };
  }
  if (acceptSymbol(tokens, '(')) {
    const node = parseLogical(tokens, depth + 1);
    expectSymbol(tokens, ')');
    return node;
  }
  const value = [true, false].find(constant => acceptSymbol(tokens, String(constant)));
  return value === undefined ? parseComparison(tokens, depth) : { type: 'boolean', value };
}

function parseLogical(tokens: Token[], depth: number, precedence = 0): ExpressionNode {
  const operator = LOGICAL_OPERATORS[precedence];
  if (operator === undefined) {
    return parseUnary(tokens, depth);
  }
  const firstOperand = parseLogical(tokens, depth, precedence + 1);
  const operands = [firstOperand];
  while (acceptSymbol(tokens, operator)) {
    operands.push(parseLogical(tokens, depth, precedence + 1));
  }
  return operands.length === 1 ? firstOperand : { type: 'logical', operator, operands };
}

/** Returns `null` unless the tree has exactly the meaning of `source`. Field names are not checked. */
export function parseExpression(source: string): ExpressionNode | null {
  if (source.length > MAX_EXPRESSION_LENGTH) {
    return null;
  }
  try {
    const tokens = tokenizeExpression(source);
    const node = parseLogical(tokens, 0);
    return tokens.length === 0 ? node : null;
  } catch (error) {
    if (error instanceof ExpressionSyntaxError) {
      return null;
    }
    throw error;
  }
}
