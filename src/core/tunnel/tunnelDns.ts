import type { DnsRecord } from '../dns/dnsRecord';
import { matchesHostnamePattern } from '../network/hostnamePattern';

export type TunnelDnsStatus = 'linked' | 'missing' | 'elsewhere';

export function getTunnelDnsTarget(tunnelId: string): string {
  return `${tunnelId}.cfargotunnel.com`;
}

/** A wildcard record applies only where `hostname` has no record of its own. */
export function getTunnelDnsStatus(
  records: readonly DnsRecord[],
  hostname: string,
  tunnelId: string,
): TunnelDnsStatus {
  const candidates = records.filter(
    ({ type, name }) =>
      ['A', 'AAAA', 'CNAME'].includes(type) && matchesHostnamePattern(hostname, name),
  );
  const ownRecords = candidates.filter(({ name }) => name === hostname);
  const isLinked = (ownRecords.length > 0 ? ownRecords : candidates).some(
    ({ content, proxied }) => proxied && content === getTunnelDnsTarget(tunnelId),
  );
  if (isLinked) {
    return 'linked';
  }
  return ownRecords.length > 0 ? 'elsewhere' : 'missing';
}
