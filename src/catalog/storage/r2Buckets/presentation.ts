import Snowflake from 'lucide-react-native/icons/snowflake';
import Zap from 'lucide-react-native/icons/zap';

import type { Option, Status } from '../../../components';
import { getTranslator } from '../../../i18n';
import { formatList, formatUnknownValue } from '../../../i18n/format';
import type { R2Domain } from '../../../services/provider/r2Buckets';
import { describeOnOffStatus, findOptionLabel } from '../../shared';

const t = getTranslator('r2Buckets');

const FAILED_DOMAIN_STATES = ['deactivated', 'blocked', 'error'];

export const STORAGE_CLASS_OPTIONS: Option[] = (['Standard', 'InfrequentAccess'] as const).map(
  value => ({
    value,
    label: t(`storageClasses.${value}.label`),
    description: t(`storageClasses.${value}.description`),
    icon: value === 'Standard' ? Zap : Snowflake,
  }),
);

export function formatStorageClass(storageClass: string | null | undefined): string {
  return findOptionLabel(STORAGE_CLASS_OPTIONS, storageClass) ?? formatUnknownValue(storageClass);
}

export function getR2DomainStatus({ enabled, status }: R2Domain): Status {
  const states = status ? [status.ownership ?? '', status.ssl ?? ''] : [];
  if (!enabled || states.every(state => state === 'active')) {
    return describeOnOffStatus(enabled);
  }
  return states.some(state => FAILED_DOMAIN_STATES.includes(state))
    ? { label: t('access.failed'), tone: 'danger' }
    : { label: t('access.pending'), tone: 'warning' };
}

/** Returns an empty string when no domain is enabled. */
export function formatEnabledDomains(domains: readonly R2Domain[]): string {
  return formatList(domains.filter(({ enabled }) => enabled).map(({ domain }) => domain));
}

/** A bucket is reported as private only once both kinds of domain are known to be off. */
export function describeBucketAccess(
  managedDomain: R2Domain | undefined,
  customDomains: R2Domain[] | undefined,
): { status?: Status; explanation?: string } {
  const domains = formatEnabledDomains((customDomains ?? []).concat(managedDomain ?? []));
  if (domains !== '') {
    return {
      status: { label: t('access.public'), tone: 'warning' },
      explanation: t('access.publicExplanation', { domains }),
    };
  }
  return managedDomain && customDomains
    ? {
        status: { label: t('access.private'), tone: 'success' },
        explanation: t('access.privateExplanation'),
      }
    : {};
}
