import { isProxiableDnsType, type DnsRecord } from '../dns/dnsRecord';
import { isHostnameInZone } from '../network/hostname';
import { memoizeByText } from '../text/memoizeByText';
import { getSeverity, type PurgeEntry } from './purgeEntry';

/** Whether each record name, wildcards included, is proxied. */
type ProxyStatuses = ReadonlyMap<string, boolean>;

export interface ZoneDns {
  zoneName: string;
  /** `undefined` while the DNS records are not readable. */
  proxyStatuses: ProxyStatuses | undefined;
}

export function getProxyStatuses(
  records: readonly Pick<DnsRecord, 'type' | 'name' | 'proxied'>[],
): ProxyStatuses {
  const statuses = new Map<string, boolean>();
  for (const { type, name, proxied } of records) {
    if (isProxiableDnsType(type)) {
      // One proxied record makes the provider proxy every record of that name.
      statuses.set(name, proxied || statuses.get(name) === true);
    }
  }
  return statuses;
}

/** Returns why nothing can be cached for `hostname`. A custom hostname has no record in the zone. */
export function findDnsWarning(
  hostname: string,
  { zoneName, proxyStatuses }: ZoneDns,
): 'dnsOnly' | 'noDnsRecord' | undefined {
  if (proxyStatuses === undefined || !isHostnameInZone(hostname, zoneName)) {
    return undefined;
  }
  const labels = hostname.split('.');
  const wildcardNames = labels.map((_, index) => ['*', ...labels.slice(index + 1)].join('.'));
  const recordName = [hostname, ...wildcardNames].find(name => proxyStatuses.has(name));
  if (recordName === undefined) {
    return 'noDnsRecord';
  }
  return proxyStatuses.get(recordName) ? undefined : 'dnsOnly';
}

/** A DNS warning replaces a parser warning, because it means that the purge has no effect. */
export function addDnsWarnings(entries: readonly PurgeEntry[], zoneDns: ZoneDns): PurgeEntry[] {
  const findWarning = memoizeByText(hostname => findDnsWarning(hostname, zoneDns));
  return entries.map(entry => {
    const code = entry.hostname === undefined ? undefined : findWarning(entry.hostname);
    return code === undefined || entry.isDuplicate || getSeverity(entry) === 'error'
      ? entry
      : { ...entry, code };
  });
}

/** Returns the choices for the host of bare paths: the apex, `www` and every proxied hostname. */
export function listPathHostnames({ zoneName, proxyStatuses }: ZoneDns): string[] {
  const proxiedHostnames = [...(proxyStatuses ?? [])]
    .filter(([name, isProxied]) => isProxied && !name.includes('*'))
    .map(([name]) => name)
    .sort();
  return [...new Set([zoneName, `www.${zoneName}`, ...proxiedHostnames])];
}
