import { formatHostname } from '../../../core/network/hostname';
import { getTranslator } from '../../../i18n';
import { formatUnknownValue } from '../../../i18n/format';
import type { CertificatePack } from '../../../services/provider/edgeCertificates';
import { defineStatuses, getDaysLeft, type StatusDescription } from '../../shared';

const t = getTranslator('edgeCertificates');

const DEFAULT_VALIDITY_DAYS = 90;
const MAX_WARNING_DAYS = 30;
// Cloudflare renews a certificate before this share of its validity is left.
const WARNING_RATIO = 0.15;
const ISSUING_STATUSES = ['initializing', 'pending_issuance', 'pending_deployment'];

const TYPE_LABELS: Partial<Record<string, string>> = {
  universal: t('types.universal'),
  advanced: t('types.advanced'),
  total_tls: t('types.totalTls'),
  sni_custom: t('types.custom'),
  mh_custom: t('types.custom'),
  legacy_custom: t('types.custom'),
};
const AUTHORITY_LABELS: Partial<Record<string, string>> = {
  google: t('authorities.google'),
  lets_encrypt: t('authorities.letsEncrypt'),
  ssl_com: t('authorities.sslCom'),
};

const describeStatus = defineStatuses(
  {
    active: 'success',
    expiring: 'warning',
    pending_validation: 'warning',
    issuing: 'accent',
    timedOut: 'danger',
    expired: 'danger',
    backup_issued: 'neutral',
  },
  (key, part) => t(`statuses.${key}.${part}`),
);

/** Returns the earliest expiry among the pack's certificates. */
export function getPackExpiry({ certificates }: CertificatePack): string | undefined {
  return certificates?.flatMap(certificate => certificate.expires_on ?? []).sort()[0];
}

export function getValidityDays(pack: CertificatePack): number {
  return pack.validity_days ?? DEFAULT_VALIDITY_DAYS;
}

export function describePackStatus(pack: CertificatePack): StatusDescription {
  const status = pack.status ?? '';
  const daysLeft = getDaysLeft(getPackExpiry(pack));
  if (
    status === 'active' &&
    daysLeft <= Math.min(getValidityDays(pack) * WARNING_RATIO, MAX_WARNING_DAYS)
  ) {
    return describeStatus(daysLeft > 0 ? 'expiring' : 'expired');
  }
  if (status.endsWith('_timed_out')) {
    return describeStatus('timedOut');
  }
  return describeStatus(ISSUING_STATUSES.includes(status) ? 'issuing' : status);
}

export function formatPackName({ hosts }: CertificatePack): string {
  // A pack can list a placeholder hostname of the provider first.
  const host = hosts?.find(name => !name.endsWith('.cloudflaressl.com'));
  return host === undefined ? t('detailTitle') : formatHostname(host);
}

export function formatPackType({ type }: CertificatePack): string {
  return TYPE_LABELS[type ?? ''] ?? formatUnknownValue(type);
}

export function formatAuthority({ certificate_authority: authority }: CertificatePack): string {
  return AUTHORITY_LABELS[authority ?? ''] ?? formatUnknownValue(authority);
}
