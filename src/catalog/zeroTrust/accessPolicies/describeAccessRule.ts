import AtSign from 'lucide-react-native/icons/at-sign';
import Earth from 'lucide-react-native/icons/earth';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Network from 'lucide-react-native/icons/network';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';

import type { LucideIcon } from '../../../components';
import type { AccessRule } from '../../../core/access/accessRules';
import { getTranslator } from '../../../i18n';
import { formatCountry } from '../../../i18n/countries';
import { formatList, formatUnknownValue } from '../../../i18n/format';
import type { ServiceToken } from '../../../services/provider/serviceTokens';

const t = getTranslator('accessPolicies');

const AUTH_METHODS = ['mfa', 'hwk', 'swk', 'otp', 'pwd', 'sms'] as const;

/** `valueKeys` name the readable properties of each kind. The other properties are ids. */
const RULE_KINDS = [
  { kind: 'email', icon: Mail, valueKeys: ['email'] },
  { kind: 'email_domain', icon: AtSign, valueKeys: ['domain'] },
  { kind: 'email_list', icon: Mail, valueKeys: [] },
  { kind: 'ip', icon: Network, valueKeys: ['ip'] },
  { kind: 'ip_list', icon: Network, valueKeys: [] },
  { kind: 'geo', icon: Earth, valueKeys: ['country_code'] },
  { kind: 'everyone', icon: Earth, valueKeys: [] },
  { kind: 'group', icon: Users, valueKeys: [] },
  { kind: 'azureAD', icon: Users, valueKeys: [] },
  { kind: 'github-organization', icon: Users, valueKeys: ['name', 'team'] },
  { kind: 'gsuite', icon: Users, valueKeys: ['email'] },
  { kind: 'okta', icon: Users, valueKeys: ['name'] },
  { kind: 'saml', icon: Users, valueKeys: ['attribute_name', 'attribute_value'] },
  { kind: 'oidc', icon: Users, valueKeys: ['claim_name', 'claim_value'] },
  { kind: 'cloudflare_account_member', icon: Users, valueKeys: [] },
  { kind: 'service_token', icon: KeyRound, valueKeys: ['token_id'] },
  { kind: 'service_token_tag', icon: KeyRound, valueKeys: ['key', 'value'] },
  { kind: 'any_valid_service_token', icon: KeyRound, valueKeys: [] },
  { kind: 'linked_app_token', icon: KeyRound, valueKeys: [] },
  { kind: 'certificate', icon: ShieldCheck, valueKeys: [] },
  { kind: 'common_name', icon: ShieldCheck, valueKeys: ['common_name'] },
  { kind: 'auth_method', icon: ShieldCheck, valueKeys: ['auth_method'] },
  { kind: 'auth_context', icon: ShieldCheck, valueKeys: [] },
  { kind: 'login_method', icon: ShieldCheck, valueKeys: [] },
  { kind: 'device_posture', icon: ShieldCheck, valueKeys: [] },
  { kind: 'external_evaluation', icon: ShieldCheck, valueKeys: ['evaluate_url'] },
  { kind: 'user_risk_score', icon: ShieldCheck, valueKeys: ['user_risk_score'] },
] as const;

export interface AccessRuleDescription {
  icon: LucideIcon;
  /** "Germany" */
  value: string;
  /** "in Germany" */
  condition: string;
  /** "anyone in Germany" */
  subject: string;
  /** "Anyone in Germany" */
  title: string;
}

function formatValue(kind: string, value: string, serviceTokens: readonly ServiceToken[]): string {
  const authMethod = AUTH_METHODS.find(method => method === value);
  switch (kind) {
    case 'email_domain':
      return `@${value}`;
    case 'geo':
      return formatCountry(value);
    case 'service_token':
      return serviceTokens.find(({ id }) => id === value)?.name ?? '';
    case 'auth_method':
      return authMethod ? t(`authMethods.${authMethod}`) : value.toUpperCase();
    default:
      return value;
  }
}

export function describeAccessRule(
  rule: AccessRule,
  serviceTokens: readonly ServiceToken[],
): AccessRuleDescription {
  const [kind = ''] = Object.keys(rule);
  const definition = RULE_KINDS.find(candidate => candidate.kind === kind);
  const parts = definition?.valueKeys.map(key =>
    formatList(
      [rule[kind]?.[key]].flat().filter(part => typeof part === 'string'),
      'or',
    ),
  );
  const value = parts
    ? formatValue(kind, parts.filter(Boolean).join(': '), serviceTokens)
    : formatUnknownValue(kind);
  const conditionKey = definition ? (`conditions.${definition.kind}` as const) : 'unknownCondition';
  const condition =
    kind === 'service_token' && value === ''
      ? t('unnamedServiceToken')
      : t(conditionKey, { value });
  const description = { icon: definition?.icon ?? ShieldCheck, value, condition };

  if (kind === 'email') {
    return { ...description, subject: value, title: value };
  }
  if (kind === 'everyone') {
    const subject = t('sentence.everyone');
    return { ...description, value: subject, subject, title: t('form.everyone') };
  }
  return {
    ...description,
    subject: t('sentence.anyone', { condition }),
    title: t('ruleTitle', { condition }),
  };
}
