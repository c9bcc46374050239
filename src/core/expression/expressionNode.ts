export const MAX_EXPRESSION_LENGTH = 4096;

/** In ascending order of precedence. */
export const LOGICAL_OPERATORS = ['or', 'xor', 'and'] as const;

export const COMPARISON_OPERATORS = [
  'eq',
  'ne',
  'lt',
  'le',
  'gt',
  'ge',
  'contains',
  'wildcard',
  'strict wildcard',
  'matches',
  'in',
] as const;

export type ComparisonOperator = (typeof COMPARISON_OPERATORS)[number];

/** A string is decoded. A number keeps its source text, because it can exceed 53 bits. */
export interface LiteralNode {
  type: 'string' | 'number' | 'ip';
  value: string;
}

export type SetMember = LiteralNode | { type: 'range'; from: LiteralNode; to: LiteralNode };

export type ValueNode =
  LiteralNode | { type: 'set'; members: SetMember[] } | { type: 'list'; name: string };

/** `each` is `[*]`. */
export type IndexNode = LiteralNode | { type: 'each' };

export type OperandNode =
  | { type: 'field'; name: string; indexes: IndexNode[] }
  | { type: 'call'; name: string; args: ArgumentNode[]; indexes: IndexNode[] };

export interface ComparisonNode {
  type: 'comparison';
  operator: ComparisonOperator;
  left: OperandNode;
  right: ValueNode;
}

export type ExpressionNode =
  | { type: 'logical'; operator: (typeof LOGICAL_OPERATORS)[number]; operands: ExpressionNode[] }
  | { type: 'not'; operand: ExpressionNode }
  | { type: 'boolean'; value: boolean }
  | ComparisonNode
  | OperandNode;

export type ArgumentNode = ExpressionNode | LiteralNode;
