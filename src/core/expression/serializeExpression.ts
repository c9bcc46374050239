import {
  LOGICAL_OPERATORS,
  type ComparisonNode,
  type ExpressionNode,
  type IndexNode,
  type SetMember,
  type ValueNode,
} from './expressionNode';

// A quoted regex has escaping rules of its own, and a raw string has none.
function quoteRegex(pattern: string): string {
  let delimiter = '';
  while (pattern.includes(`"${delimiter}`)) {
    delimiter += '#';
  }
  return `r${delimiter}"${pattern}"${delimiter}`;
}

function getPrecedence(node: ExpressionNode): number {
  return node.type === 'logical' ? LOGICAL_OPERATORS.indexOf(node.operator) : Infinity;
}

function serializeOperand(operand: ExpressionNode, parent: ExpressionNode): string {
  const needsParentheses =
    operand.type === 'logical' && getPrecedence(operand) <= getPrecedence(parent);
  return needsParentheses ? `(${serializeNode(operand)})` : serializeNode(operand);
}

function serializeComparison({ left, operator, right }: ComparisonNode): string {
  const isRegex = operator === 'matches' && right.type === 'string';
  return `${serializeNode(left)} ${operator} ${isRegex ? quoteRegex(right.value) : serializeNode(right)}`;
}

function serializeIndexes(indexes: IndexNode[]): string {
  return indexes.map(index => `[${serializeNode(index)}]`).join('');
}

function serializeNode(node: ExpressionNode | ValueNode | SetMember | IndexNode): string {
  switch (node.type) {
    case 'logical':
      return node.operands
        .map(operand => serializeOperand(operand, node))
        .join(` ${node.operator} `);
    case 'not':
      return `not ${serializeOperand(node.operand, node)}`;
    case 'comparison':
      return serializeComparison(node);
    case 'field':
      return node.name + serializeIndexes(node.indexes);
    case 'call':
      return `${node.name}(${node.args.map(serializeNode).join(', ')})${serializeIndexes(node.indexes)}`;
    case 'set':
      return `{${node.members.map(serializeNode).join(' ')}}`;
    case 'range':
      return `${node.from.value}..${node.to.value}`;
    case 'list':
      return `$${node.name}`;
    case 'each':
      return '*';
    case 'string':
      return `"${node.value.replace(/["\\]/g, '\\$&')}"`;
    case 'boolean':
    case 'number':
    case 'ip':
      return String(node.value);
  }
}

/** Uses the English operators, and only the parentheses that the tree needs. */
export function serializeExpression(node: ExpressionNode): string {
  return serializeNode(node);
}
