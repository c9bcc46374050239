import { z } from 'zod';

import { createNormalizedTextSchema } from '../../../containers';
import { parseLocalPart } from '../../../core/network/emailAddress';
import { formatHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import type { EmailRule, EmailRuleInput } from '../../../services/provider/emailRouting';

const t = getTranslator('emailRouting');

export interface EmailRuleValues {
  localPart: string;
  /** `keep` stands for actions that the form cannot express, such as a Worker. */
  action: 'forward' | 'drop' | 'keep';
  destination: string;
  enabled: boolean;
}

export const NEW_RULE_VALUES: EmailRuleValues = {
  localPart: '',
  action: 'forward',
  destination: '',
  enabled: true,
};

/**
 * `domain` is `null` for the catch-all rule, which has no address. `currentLocalPart` is accepted
 * without normalization, so that editing another field leaves the address as it is.
 */
export function createEmailRuleSchema(
  domain: string | null,
  otherRules: readonly EmailRule[],
  currentLocalPart?: string,
): z.ZodType<EmailRuleValues, EmailRuleValues> {
  const usedAddresses = otherRules.map(rule => rule.matchers?.[0]?.value?.toLowerCase());
  return z
    .object({
      localPart:
        domain === null
          ? z.string()
          : createNormalizedTextSchema(
              text => (text === currentLocalPart ? text : parseLocalPart(text, domain)),
              t('form.invalidAddress', { zoneName: formatHostname(domain) }),
            ).refine(
              localPart =>
                localPart === currentLocalPart || !usedAddresses.includes(`${localPart}@${domain}`),
              t('form.duplicate'),
            ),
      action: z.enum(['forward', 'drop', 'keep']),
      destination: z.string(),
      enabled: z.boolean(),
    })
    .refine(({ action, destination }) => action !== 'forward' || destination !== '', {
      path: ['destination'],
      error: t('form.missingDestination'),
    });
}

export function toEmailRuleValues({ matchers, actions, enabled }: EmailRuleInput): EmailRuleValues {
  const action = actions?.length === 1 ? actions[0] : undefined;
  const destination =
    action?.type === 'forward' && action.value?.length === 1 ? action.value[0] : undefined;
  const otherAction = action?.type === 'drop' ? 'drop' : 'keep';
  return {
    localPart: matchers?.[0]?.value?.split('@')[0] ?? '',
    action: destination === undefined ? otherAction : 'forward',
    destination: destination ?? '',
    enabled: enabled ?? false,
  };
}

export function toEmailRuleInput(
  { localPart, action, destination, enabled }: EmailRuleValues,
  domain: string | null,
  rule?: EmailRuleInput,
): EmailRuleInput {
  const [matcher, ...otherMatchers] = rule?.matchers ?? [];
  // `rule` can have moved to another subdomain since the form opened.
  const ruleDomain = matcher?.value?.split('@')[1];
  const sameTypeAction = rule?.actions?.find(({ type }) => type === action);
  return {
    enabled,
    matchers:
      domain === null
        ? [{ type: 'all' }]
        : [
            {
              ...matcher,
              type: 'literal',
              field: 'to',
              value: `${localPart}@${ruleDomain ?? domain}`,
            },
            ...otherMatchers,
          ],
    actions:
      action === 'keep'
        ? rule?.actions
        : [
            {
              ...sameTypeAction,
              type: action,
              value: action === 'forward' ? [destination] : undefined,
            },
          ],
  };
}
