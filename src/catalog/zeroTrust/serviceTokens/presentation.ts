import { millisecondsInDay } from 'date-fns/constants';

import { parseGoDuration } from '../../../core/access/goDuration';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime } from '../../../i18n/format';
import type { ServiceToken } from '../../../services/provider/serviceTokens';
import type { ExplainedStatus } from '../../shared';

const t = getTranslator('serviceTokens');
const tZeroTrust = getTranslator('zeroTrust');

export const DEFAULT_DURATION = '8760h';

const EXPIRY_WARNING_MS = 30 * millisecondsInDay;
const STATE_TONES = {
  active: 'success',
  expiring: 'warning',
  expired: 'danger',
  disabled: 'neutral',
  leaked: 'danger',
} as const;

function getRemainingMs(token: ServiceToken): number {
  return (Date.parse(token.expires_at ?? '') || Infinity) - Date.now();
}

export function isLeaked(token: ServiceToken): boolean {
  return token.enabled === false && Boolean(token.leak_reported_at);
}

function getState(token: ServiceToken): keyof typeof STATE_TONES {
  if (token.enabled === false) {
    return isLeaked(token) ? 'leaked' : 'disabled';
  }
  if (getRemainingMs(token) <= 0) {
    return 'expired';
  }
  return getRemainingMs(token) < EXPIRY_WARNING_MS ? 'expiring' : 'active';
}

export function describeTokenStatus(token: ServiceToken): ExplainedStatus {
  const state = getState(token);
  return {
    label: t(`statuses.${state}`),
    tone: STATE_TONES[state],
    explanation: t(`explanations.${state}`),
  };
}

export function getRemainingRatio(token: ServiceToken): number {
  const seconds = parseGoDuration(token.duration ?? DEFAULT_DURATION);
  return seconds ? getRemainingMs(token) / (seconds * 1000) : 1;
}

export function formatExpiry(token: ServiceToken): string {
  if (!token.expires_at) {
    return tZeroTrust('forever');
  }
  return t(getRemainingMs(token) > 0 ? 'expires' : 'expired', {
    time: formatRelativeTime(token.expires_at),
  });
}

export function formatLastUse({ last_seen_at: lastSeenAt }: ServiceToken): string {
  return lastSeenAt ? t('lastUsed', { time: formatRelativeTime(lastSeenAt) }) : t('neverUsed');
}
