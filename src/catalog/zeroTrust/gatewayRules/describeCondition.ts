import type { ExpressionNode, SetMember, ValueNode } from '../../../core/expression/expressionNode';
import { parseExpression } from '../../../core/expression/parseExpression';
import { unwrapComparison } from '../../../core/gateway/domainCondition';
import { formatHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import { formatCountry } from '../../../i18n/countries';
import { formatShortList } from '../../shared';

const t = getTranslator('gatewayRules');

// The DNS, HTTP and network filters spell the same subject with different prefixes.
const SUBJECT_PATTERNS = [
  ['domain', /^(dns|http\.request|http\.conn|net\.sni)\.domains$/],
  ['host', /^(dns\.fqdn|http\.request\.host|http\.conn\.hostname|net\.sni\.host)$/],
  ['url', /^http\.request\.uri$/],
  ['path', /^http\.request\.uri\.path$/],
  ['method', /^http\.request\.method$/],
  ['recordType', /^dns\.query_rtype$/],
  ['securityCategory', /\.security_category$/],
  ['contentCategory', /\.content_category$/],
  ['application', /^app\.ids$/],
  ['destinationIp', /^(net\.dst\.ip|http\.conn\.dst_ip|dns\.resolved_ips)$/],
  ['destinationPort', /^net\.dst\.port$/],
  ['destinationCountry', /\.dst(_ip)?\.geo\.country$/],
  ['sourceIp', /\.src[._]ip$/],
  ['sourceCountry', /\.src(_ip)?\.geo\.country$/],
  ['protocol', /^net\.protocol$/],
  ['location', /^dns\.location$/],
  ['email', /^identity\.(email|name)$/],
  ['group', /^identity\.groups\.(email|name)$/],
  ['postureCheck', /^device_posture\.checks\.passed$/],
] as const;

const SECURITY_CATEGORIES = new Map<string, string>([
  ['68', t('securityCategories.anonymizer')],
  ['80', t('securityCategories.botnet')],
  ['83', t('securityCategories.cryptomining')],
  ['117', t('securityCategories.malware')],
  ['131', t('securityCategories.phishing')],
  ['134', t('securityCategories.privateAddress')],
  ['151', t('securityCategories.spam')],
  ['153', t('securityCategories.spyware')],
  ['175', t('securityCategories.dnsTunneling')],
  ['176', t('securityCategories.generatedDomain')],
  ['178', t('securityCategories.brandEmbedding')],
  ['187', t('securityCategories.compromisedDomain')],
  ['188', t('securityCategories.unwantedSoftware')],
]);

type Subject = (typeof SUBJECT_PATTERNS)[number][0];

interface ConditionDescription {
  text: string;
  values: string[];
  /** `text` leaves out a part that has no wording. */
  isIncomplete: boolean;
}

const CUSTOM_CONDITION: ConditionDescription = {
  text: t('sentence.custom'),
  values: [],
  isIncomplete: true,
};

/** Returns `null` for an id that has no name. */
function formatMember(subject: Subject, member: SetMember): string | null {
  if (member.type === 'range') {
    return t('sentence.range', { from: member.from.value, to: member.to.value });
  }
  switch (subject) {
    case 'securityCategory':
      return SECURITY_CATEGORIES.get(member.value) ?? null;
    case 'contentCategory':
    case 'application':
    case 'location':
    case 'postureCheck':
      return null;
    case 'destinationCountry':
    case 'sourceCountry':
      return formatCountry(member.value);
    case 'domain':
    case 'host':
      return formatHostname(member.value);
    default:
      return member.value;
  }
}

function formatValues(subject: Subject, value: ValueNode): string[] {
  if (value.type === 'list') {
    return [t('sentence.savedList')];
  }
  const names = (value.type === 'set' ? value.members : [value]).map(member =>
    formatMember(subject, member),
  );
  return names.every(name => name !== null)
    ? names
    : [t('sentence.chosen', { count: names.length })];
}

function describeComparison(
  node: ExpressionNode,
  isNegated: boolean,
  maxValueCount: number,
): ConditionDescription {
  const comparison = unwrapComparison(node);
  const subject = SUBJECT_PATTERNS.find(([, pattern]) =>
    pattern.test(comparison?.left.name ?? ''),
  )?.[0];
  if (!comparison || !subject || !['eq', 'ne', 'in', 'matches'].includes(comparison.operator)) {
    return CUSTOM_CONDITION;
  }
  const { right } = comparison;
  const verb = comparison.operator === 'matches' ? 'matches' : 'is';
  const values =
    verb === 'matches' && right.type === 'string' ? [right.value] : formatValues(subject, right);
  const suffix = isNegated === (comparison.operator === 'ne') ? '' : 'Not';
  const text = t(`sentence.${verb}${suffix}`, {
    field: t(`subjects.${subject}`),
    value: formatShortList(values, 'or', maxValueCount),
  });
  return { text, values, isIncomplete: false };
}

/** `null` stands for an expression that could not be parsed. */
function describeOperands(
  operands: readonly (ExpressionNode | null)[],
  operator: 'and' | 'or',
  maxValueCount: number,
): ConditionDescription {
  const parts = operands.map(operand => {
    const part = operand ? describeNode(operand, maxValueCount) : CUSTOM_CONDITION;
    const isAmbiguous =
      operands.length > 1 && operand?.type === 'logical' && operand.operator !== operator;
    return isAmbiguous ? { ...part, text: `(${part.text})` } : part;
  });
  return {
    text: parts
      .map(({ text }) => text)
      .reduce((left, right) => t(`sentence.${operator}`, { left, right })),
    values: parts.flatMap(({ values }) => values),
    isIncomplete: parts.some(({ isIncomplete }) => isIncomplete),
  };
}

function describeNode(node: ExpressionNode, maxValueCount: number): ConditionDescription {
  if (node.type === 'logical') {
    return node.operator === 'xor'
      ? CUSTOM_CONDITION
      : describeOperands(node.operands, node.operator, maxValueCount);
  }
  if (node.type !== 'not') {
    return describeComparison(node, false, maxValueCount);
  }
  if (node.operand.type !== 'logical') {
    return describeComparison(node.operand, true, maxValueCount);
  }
  const operand = describeNode(node.operand, maxValueCount);
  return { ...operand, text: t('sentence.not', { condition: `(${operand.text})` }) };
}

// Gateway refers to a list by its UUID, and the parser accepts no hyphen in a list name.
function parseCondition(source: string): ExpressionNode | null {
  return parseExpression(source.replace(/ in \$[\da-f-]{36}/gi, ' in $list'));
}

/** Describes `sources`, all of which must match, in one clause. `sources` must not be empty. */
export function describeConditions(
  sources: readonly string[],
  maxValueCount = Infinity,
): ConditionDescription {
  return describeOperands(sources.map(parseCondition), 'and', maxValueCount);
}
