import type { ExpressionNode } from './expressionNode';
import { parseExpression } from './parseExpression';
import type { Predicate } from './predicate';
import { readPredicate } from './readPredicate';
import { serializeExpression } from './serializeExpression';

interface OutlineGroup {
  type: 'group';
  operator: 'and' | 'or';
  isNegated: boolean;
  children: Outline[];
}

export interface OutlinePredicate {
  type: 'predicate';
  predicate: Predicate;
  /** The expression that `predicate` was read from. */
  source: string;
}

/** An expression as people read it. `code` is a part that has no words. */
export type Outline =
  | OutlineGroup
  | OutlinePredicate
  | { type: 'code'; source: string }
  | { type: 'constant'; value: boolean };

function splitOutline(outline: Outline, operator: OutlineGroup['operator']): Outline[] {
  const isJoined = outline.type === 'group' && outline.operator === operator && !outline.isNegated;
  return isJoined ? outline.children : [outline];
}

function toOutline(node: ExpressionNode): Outline {
  if (node.type === 'boolean') {
    return { type: 'constant', value: node.value };
  }
  if (node.type === 'logical' && node.operator !== 'xor') {
    const { operator } = node;
    const children = node.operands.flatMap(operand => splitOutline(toOutline(operand), operator));
    return { type: 'group', operator, isNegated: false, children };
  }
  const negatedOutline = node.type === 'not' ? toOutline(node.operand) : undefined;
  if (negatedOutline?.type === 'group') {
    return { ...negatedOutline, isNegated: !negatedOutline.isNegated };
  }
  if (negatedOutline?.type === 'constant') {
    return { type: 'constant', value: !negatedOutline.value };
  }
  const predicate = readPredicate(node);
  const source = serializeExpression(node);
  if (predicate !== null) {
    return { type: 'predicate', predicate, source };
  }
  return { type: 'code', source: node.type === 'logical' ? `(${source})` : source };
}

export function buildOutline(expression: string): Outline {
  const node = parseExpression(expression);
  return node === null ? { type: 'code', source: expression } : toOutline(node);
}

export function isUnconditional(outline: Outline): boolean {
  return outline.type === 'constant' && outline.value;
}

/** Returns the top two levels of `outline`: groups of "and", joined by "or". */
export function listAlternatives(outline: Outline): Outline[][] {
  return splitOutline(outline, 'or').map(alternative => splitOutline(alternative, 'and'));
}

export function listPredicates(outline: Outline): OutlinePredicate[] {
  if (outline.type === 'group') {
    return outline.children.flatMap(listPredicates);
  }
  return outline.type === 'predicate' ? [outline] : [];
}
