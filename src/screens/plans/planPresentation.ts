import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Entitlement } from '../../core/entitlement/entitlement';
import { getTranslator } from '../../i18n';
import { formatDate } from '../../i18n/format';

const t = getTranslator('paywall');

export function formatPlanStatus({ isPro, expiresAt }: Entitlement): string {
  if (expiresAt === null) {
    return t(isPro ? 'status.active' : 'status.free');
  }
  return t(isPro ? 'status.activeUntil' : 'status.endedOn', { date: formatDate(expiresAt) });
}

export function formatExportResetDate(currentTime: number): string {
  return formatDate(addMonths(startOfMonth(currentTime), 1).getTime());
}
