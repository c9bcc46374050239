import type { Status } from '../../../components';
import type { FieldValue } from '../../../core/change/fieldChanges';
import { formatHostname } from '../../../core/network/hostname';
import type { IngressRule } from '../../../core/tunnel/ingress';
import type { TunnelDnsStatus } from '../../../core/tunnel/tunnelDns';
import { getTranslator } from '../../../i18n';
import type { Tunnel } from '../../../services/provider/tunnels';
import { isConnected } from '../tunnels/presentation';

const t = getTranslator('tunnelHostnames');

export function formatRuleHostname({ hostname }: Pick<IngressRule, 'hostname'>): string {
  return hostname ? formatHostname(hostname) : t('anyHostname');
}

/** Includes the path, because several rules can share a hostname. */
export function formatRuleName(rule: IngressRule): string {
  return rule.path ? `${formatRuleHostname(rule)} (${rule.path})` : formatRuleHostname(rule);
}

/** Returns an empty string for a service that does not use TLS. */
export function formatCertificateCheck({ service, originRequest }: IngressRule): string {
  if (!service.startsWith('https://')) {
    return '';
  }
  return t(originRequest?.noTLSVerify ? 'certificate.unverified' : 'certificate.verified');
}

export function describeReachability(
  tunnel: Tunnel,
  { service }: IngressRule,
  dnsStatus: TunnelDnsStatus | undefined,
): { status: Status; explanation: string } {
  if (!isConnected(tunnel)) {
    return {
      status: { label: t('statuses.disconnected'), tone: 'danger' },
      explanation: t('explanations.disconnected'),
    };
  }
  if (dnsStatus === 'missing' || dnsStatus === 'elsewhere') {
    return {
      status: { label: t('statuses.needsDns'), tone: 'warning' },
      explanation: t(`explanations.${dnsStatus}`),
    };
  }
  return {
    status: { label: t('statuses.connected'), tone: 'success' },
    explanation: t('explanations.connected', { service }),
  };
}

export function describeRule(rule: IngressRule): FieldValue[] {
  return [
    { label: t('fields.hostname'), value: formatRuleHostname(rule) },
    { label: t('fields.path'), value: rule.path ?? '' },
    { label: t('fields.service'), value: rule.service },
    { label: t('fields.certificate'), value: formatCertificateCheck(rule) },
  ];
}
