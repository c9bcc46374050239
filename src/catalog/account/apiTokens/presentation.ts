import type { TokenProtection } from '../../../core/token/tokenProtection';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import type { ApiToken } from '../../../services/provider/apiTokens';
import { defineStatuses, getDaysLeft, type StatusDescription } from '../../shared';

const t = getTranslator('apiTokens');

const WARNING_DAY_COUNT = 14;

const describeStatus = defineStatuses(
  {
    active: 'success',
    connected: 'accent',
    expiring: 'warning',
    scheduled: 'neutral',
    disabled: 'neutral',
    expired: 'danger',
  },
  (key, part) => t(`statuses.${key}.${part}`),
);

export function describeApiTokenStatus(
  token: ApiToken,
  protection: TokenProtection | null = null,
): StatusDescription {
  if (token.status !== 'active') {
    return describeStatus(token.status);
  }
  const daysLeft = getDaysLeft(token.expires_on);
  if (daysLeft <= WARNING_DAY_COUNT) {
    return describeStatus(daysLeft > 0 ? 'expiring' : 'expired');
  }
  if (Date.parse(token.not_before ?? '') > Date.now()) {
    return describeStatus('scheduled');
  }
  return describeStatus(protection === 'connected' ? 'connected' : 'active');
}

export function getApiTokenName({ name }: ApiToken): string {
  return name || t('detailTitle');
}

export function formatApiTokenUse({ last_used_on: lastUsedOn }: ApiToken): string {
  return lastUsedOn ? t('lastUsed', { time: formatRelativeTime(lastUsedOn) }) : t('neverUsed');
}
