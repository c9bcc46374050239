import { getTranslator } from '../../../i18n';
import { formatList, formatRelativeTime } from '../../../i18n/format';
import type { AccessSession, AccessUser } from '../../../services/provider/accessUsers';
import type { ExplainedStatus } from '../../shared';

const t = getTranslator('accessUsers');
const tCommon = getTranslator('common');

export function formatUser({ email, name }: AccessUser): string {
  return email || name || tCommon('unknown');
}

export function describeSeat(user: AccessUser): ExplainedStatus {
  const state = user.access_seat || user.gateway_seat ? 'active' : 'inactive';
  return {
    label: t(`statuses.${state}`),
    tone: state === 'active' ? 'success' : 'neutral',
    explanation: t(`explanations.${state}`),
  };
}

export function formatLastLogin({ last_successful_login: lastLogin }: AccessUser): string {
  return lastLogin ? t('lastLogin', { time: formatRelativeTime(lastLogin) }) : t('neverSignedIn');
}

export function describeSession({ metadata, expiration }: AccessSession): {
  title: string;
  subtitle?: string;
} {
  const names = Object.values(metadata?.apps ?? {}).flatMap(app => app.name || app.hostname || []);
  return {
    title: formatList(names) || t('sessions.unknownApp'),
    subtitle: expiration
      ? t('sessions.ends', { time: formatRelativeTime(expiration * 1000) })
      : undefined,
  };
}
