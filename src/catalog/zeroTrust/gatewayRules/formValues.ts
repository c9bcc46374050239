import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../../../containers';
import { splitNormalizedValues } from '../../../core/access/pastedValues';
import { MAX_EXPRESSION_LENGTH } from '../../../core/expression/expressionNode';
import {
  buildDomainCondition,
  normalizeDomain,
  parseDomainCondition,
} from '../../../core/gateway/domainCondition';
import { getTranslator } from '../../../i18n';
import type { GatewayRuleInput } from '../../../services/provider/gatewayRules';
import { createValueListSchema } from '../../shared';

const t = getTranslator('gatewayRules');

export const ruleFormSchema = z.object({
  /** One per line, or `null` when the rule's traffic condition is not a list of domains. */
  domains: createValueListSchema(normalizeDomain, t('form.expectedDomain'))
    .min(1, t('form.missingDomain'))
    .refine(
      text => buildDomainCondition(splitNormalizedValues(text)).length <= MAX_EXPRESSION_LENGTH,
      t('form.tooManyDomains'),
    )
    .nullable(),
  action: z.string(),
  name: createRequiredTextSchema(255),
  description: createOptionalTextSchema(1000),
  isEnabled: z.boolean(),
});

export type RuleFormValues = z.infer<typeof ruleFormSchema>;

export const EMPTY_FORM_VALUES: RuleFormValues = {
  domains: '',
  action: 'block',
  name: '',
  description: '',
  isEnabled: true,
};

export function toFormValues(rule: GatewayRuleInput): RuleFormValues {
  return {
    domains: parseDomainCondition(rule.traffic ?? '')?.join('\n') ?? null,
    action: rule.action,
    name: rule.name,
    description: rule.description ?? '',
    isEnabled: rule.enabled ?? false,
  };
}

export function toRuleInput(
  { domains, isEnabled, ...fields }: RuleFormValues,
  current?: GatewayRuleInput,
): GatewayRuleInput {
  const keepsTraffic =
    domains === null || (current !== undefined && domains === toFormValues(current).domains);
  return {
    ...fields,
    enabled: isEnabled,
    filters: current?.filters ?? ['dns'],
    traffic: keepsTraffic ? current?.traffic : buildDomainCondition(splitNormalizedValues(domains)),
  };
}
