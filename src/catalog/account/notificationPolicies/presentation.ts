import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type {
  AlertPolicy,
  AlertPolicyInput,
  AlertType,
} from '../../../services/provider/notificationPolicies';
import { defineStatuses, formatShortList, type StatusDescription } from '../../shared';

const t = getTranslator('notificationPolicies');

const describeStatus = defineStatuses({ enabled: 'success', disabled: 'neutral' }, (key, part) =>
  t(`statuses.${key}.${part}`),
);

export function describeAlertStatus({ enabled }: AlertPolicy): StatusDescription {
  return describeStatus(enabled ? 'enabled' : 'disabled');
}

export function getAlertName({ name }: { name?: string }): string {
  return name || t('detailTitle');
}

export function findAlertType(types: readonly AlertType[] | undefined, type = ''): AlertType {
  return types?.find(candidate => candidate.type === type) ?? { type };
}

export function formatAlertType({ display_name: displayName, type }: AlertType): string {
  return displayName ?? formatUnknownValue(type);
}

export function listEmailRecipients({ mechanisms }: AlertPolicyInput): string[] {
  return mechanisms?.email?.map(({ id }) => id) ?? [];
}

export function listOtherRecipients({ mechanisms }: AlertPolicyInput): string[] {
  const webhookCount = mechanisms?.webhooks?.length ?? 0;
  return [
    ...(webhookCount > 0 ? [t('webhooks', { count: webhookCount })] : []),
    ...(mechanisms?.pagerduty?.length ? [t('pagerDuty')] : []),
  ];
}

export function formatRecipients(policy: AlertPolicyInput): string {
  return formatShortList([...listEmailRecipients(policy), ...listOtherRecipients(policy)], 'and');
}
