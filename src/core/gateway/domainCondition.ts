import type { ComparisonNode, ExpressionNode } from '../expression/expressionNode';
import { parseExpression } from '../expression/parseExpression';
import { extractHostname } from '../network/hostname';

/** Returns the comparison of a whole field, or of `field[*]` inside `any()`. */
export function unwrapComparison(node: ExpressionNode): ComparisonNode | null {
  const isQuantified = node.type === 'call' && node.name === 'any';
  const candidate = isQuantified ? node.args[0] : node;
  if (
    candidate?.type !== 'comparison' ||
    candidate.left.indexes.some(({ type }) => type !== 'each')
  ) {
    return null;
  }
  // `any(… != …)` is true as soon as one element differs, so it is not the negation of `any(… == …)`.
  return isQuantified && candidate.operator === 'ne' ? null : candidate;
}

/** Accepts a URL or `*.example.com` too, since a domain condition covers every subdomain. */
export function normalizeDomain(token: string): string | null {
  const domain = extractHostname(token.replace(/^\*?\./, ''));
  return domain?.includes('.') ? domain : null;
}

/** `domains` must be normalized, so they need no escaping. */
export function buildDomainCondition(domains: readonly string[]): string {
  const literals = domains.map(domain => `"${domain}"`).join(' ');
  return `any(dns.domains[*] ${domains.length === 1 ? `== ${literals}` : `in {${literals}}`})`;
}

/** Returns `null` unless `buildDomainCondition` can write an equivalent of `source`. */
export function parseDomainCondition(source: string): string[] | null {
  const node = parseExpression(source);
  const comparison = node && unwrapComparison(node);
  if (comparison?.left.name !== 'dns.domains' || !['eq', 'in'].includes(comparison.operator)) {
    return null;
  }
  const members = comparison.right.type === 'set' ? comparison.right.members : [comparison.right];
  const domains = members.flatMap(member =>
    member.type === 'string' && normalizeDomain(member.value) === member.value ? member.value : [],
  );
  return domains.length > 0 && domains.length === members.length ? domains : null;
}
