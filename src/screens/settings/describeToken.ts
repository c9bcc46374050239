import { millisecondsInDay } from 'date-fns/constants';

import type { Status } from '../../components';
import type { Connection } from '../../core/connection/connection';
import { getTranslator } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';

const t = getTranslator('settings');

const EXPIRY_WARNING_MS = 14 * millisecondsInDay;

export function describeToken(
  { tokenStatus, tokenExpiresAt }: Pick<Connection, 'tokenStatus' | 'tokenExpiresAt'>,
  currentTime: number,
): { status: Status; explanation?: string } {
  if (tokenStatus !== 'active') {
    return {
      status: { label: t(`connection.tokenStatus.${tokenStatus}`), tone: 'danger' },
      explanation: t(`connection.explanations.${tokenStatus}`),
    };
  }
  const remainingMs = tokenExpiresAt === null ? Infinity : Date.parse(tokenExpiresAt) - currentTime;
  if (remainingMs > EXPIRY_WARNING_MS) {
    return { status: { label: t('connection.tokenStatus.active'), tone: 'success' } };
  }
  // `tokenExpiresAt` was read when the token was entered, and its owner can extend it.
  const label =
    remainingMs > 0
      ? t('connection.tokenStatus.expiring', {
          time: formatRelativeTime(tokenExpiresAt, currentTime),
        })
      : t('connection.tokenStatus.pastExpiry');
  return { status: { label, tone: 'warning' }, explanation: t('connection.explanations.expiring') };
}
