import Timer from 'lucide-react-native/icons/timer';

import { matchesEveryRequest } from '../../../core/expression/evaluateOutline';
import { buildOutline } from '../../../core/expression/outline';
import type { RuleDefinition } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { formatDuration, formatNumber } from '../../../i18n/format';
import { findMitigation } from '../shared/mitigations';
import { describeUnknownAction } from '../shared/presentation';
import type { ActionDescription } from '../shared/ruleProduct';
import { defineRulesetProduct } from '../shared/rulesetProduct';

const t = getTranslator('ruleActions');

// The provider requires `cf.colo.id`: each data center counts by itself.
export const DEFAULT_CHARACTERISTICS = ['cf.colo.id', 'ip.src'];

const TYPICAL_PAGE_REQUEST_COUNT = 100;
const SHOWN_PATHS = [
  'ratelimit.period',
  'ratelimit.requests_per_period',
  'ratelimit.mitigation_timeout',
];

function isCountedByIp({ ratelimit }: RuleDefinition): boolean {
  return [...(ratelimit?.characteristics ?? [])].sort().join() === DEFAULT_CHARACTERISTICS.join();
}

function formatRate({ ratelimit }: RuleDefinition): string {
  const count = ratelimit?.requests_per_period;
  const period = formatDuration(ratelimit?.period ?? 0);
  return count
    ? t('rateLimit.rate', { count, requestCount: formatNumber(count), period })
    : t('rateLimit.scoreRate', { period });
}

function describeAction(definition: RuleDefinition): ActionDescription {
  const mitigation = findMitigation(definition.action);
  if (mitigation === undefined || !definition.ratelimit) {
    return describeUnknownAction(definition.action);
  }
  const { verb, label } = mitigation;
  const rate = formatRate(definition);
  const timeoutSeconds = definition.ratelimit.mitigation_timeout;
  const duration = timeoutSeconds ? formatDuration(timeoutSeconds) : '';
  // With a `counting_expression`, the rule's condition selects only what is mitigated.
  const countingExpression = definition.ratelimit.counting_expression || definition.expression;
  const scopeKey =
    countingExpression === definition.expression ? 'countedRequests' : 'mitigatedRequests';
  return {
    ...mitigation,
    label: duration ? t('rateLimit.timedLabel', { action: label, duration }) : label,
    description: undefined,
    detail: t('rateLimit.detail', { rate }),
    fields: [
      { label: t('rateLimit.limit'), value: rate },
      {
        label: t('rateLimit.countedBy'),
        value: isCountedByIp(definition) ? t('rateLimit.ipAddress') : '',
      },
    ],
    emphasis: [verb, rate, duration],
    formatEffect: requests =>
      t(duration ? 'rateLimit.timedEffect' : 'rateLimit.effect', {
        verb,
        rate,
        duration,
        scope: t(`rateLimit.${scopeKey}`, { requests }),
      }),
  };
}

export const rateLimitProduct = defineRulesetProduct({
  id: 'rateLimit',
  phase: 'http_ratelimit',
  icon: Timer,
  quotas: { free: 1, pro: 2, business: 5 },
  getShownPaths: definition =>
    isCountedByIp(definition) ? [...SHOWN_PATHS, 'ratelimit.characteristics'] : SHOWN_PATHS,
  describeAction,
  getWarnings: ({ expression, ratelimit }, zone) => [
    (ratelimit?.requests_per_period ?? Infinity) < TYPICAL_PAGE_REQUEST_COUNT &&
      matchesEveryRequest(buildOutline(expression), { hostname: zone.name }) &&
      t('rateLimit.broadWarning'),
  ],
});
