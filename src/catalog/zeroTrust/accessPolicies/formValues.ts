import { z } from 'zod';

import { createRequiredTextSchema } from '../../../containers';
import {
  applyRuleGroup,
  toAccessRules,
  toRuleGroup,
  type AccessRule,
} from '../../../core/access/accessRules';
import { normalizeIdentity } from '../../../core/access/pastedValues';
import { parseAddressOrRange } from '../../../core/network/cidr';
import { getTranslator } from '../../../i18n';
import type { AccessPolicyInput } from '../../../services/provider/accessPolicies';
import { addFieldIssue, createValueListSchema } from '../../shared';
import { GROUP_NAMES } from './presentation';

const t = getTranslator('accessPolicies');

export const RULE_FIELDS = ['identities', 'ipRanges', 'countryCodes', 'serviceTokenIds'] as const;

export type RuleField = (typeof RULE_FIELDS)[number];

const MAIN_FIELDS_WITHOUT_SIGN_IN: Partial<Record<string, RuleField>> = {
  non_identity: 'serviceTokenIds',
  bypass: 'ipRanges',
};

/** Returns the field that a policy with `decision` usually matches by. */
export function getMainField(decision: string): RuleField {
  return MAIN_FIELDS_WITHOUT_SIGN_IN[decision] ?? 'identities';
}

export function requiresSignIn(decision: string): boolean {
  return getMainField(decision) === 'identities';
}

const ruleGroupSchema = z.object({
  isEveryone: z.boolean(),
  identities: createValueListSchema(normalizeIdentity, t('form.expectedIdentity')),
  ipRanges: createValueListSchema(
    token => parseAddressOrRange(token)?.cidr ?? null,
    t('form.expectedIpRange'),
  ),
  countryCodes: z.array(z.string()),
  serviceTokenIds: z.array(z.string()),
  otherRules: z.array(z.custom<AccessRule>()),
});

const accessSchema = z
  .object({
    decision: z.string(),
    include: ruleGroupSchema,
    require: ruleGroupSchema,
    exclude: ruleGroupSchema,
  })
  .superRefine((values, context) => {
    if (toAccessRules(values.include).length === 0) {
      addFieldIssue(context, ['include', getMainField(values.decision)], t('form.missingRule'));
    }
    for (const groupName of GROUP_NAMES) {
      if (!requiresSignIn(values.decision) && values[groupName].identities !== '') {
        addFieldIssue(context, [groupName, 'identities'], t('form.identityWithoutSignIn'));
      }
    }
    // Every `require` rule must match, and a request has one country and one token.
    for (const field of ['countryCodes', 'serviceTokenIds'] as const) {
      if (values.require[field].length > 1) {
        addFieldIssue(context, ['require', field], t('form.impossibleRequirement'));
      }
    }
  });

// `access` is one field, so that edits to different parts of it conflict instead of merging: a
// local change to Allow and a remote change to Everyone would otherwise admit everyone unreviewed.
export const policyFormSchema = z.object({
  name: createRequiredTextSchema(255),
  access: accessSchema,
});

export type PolicyFormValues = z.infer<typeof policyFormSchema>;

export function toFormValues(policy: AccessPolicyInput): PolicyFormValues {
  return {
    name: policy.name,
    access: {
      decision: policy.decision,
      include: toRuleGroup(policy.include),
      require: toRuleGroup(policy.require),
      exclude: toRuleGroup(policy.exclude),
    },
  };
}

/** Keeps the fields of `current` that the form does not show. */
export function toPolicyInput(
  { name, access }: PolicyFormValues,
  current?: AccessPolicyInput,
): AccessPolicyInput {
  return {
    ...current,
    name,
    decision: access.decision,
    include: applyRuleGroup(current?.include, access.include),
    require: applyRuleGroup(current?.require, access.require),
    exclude: applyRuleGroup(current?.exclude, access.exclude),
  };
}
