import { coversHostname } from '../../../core/access/destination';
import type { AccountScope, ZoneScope } from '../../../core/scope/providerScope';
import { getTunnelDnsStatus, type TunnelDnsStatus } from '../../../core/tunnel/tunnelDns';
import { findZoneForHostname } from '../../../core/zone/zone';
import { useAccountZones, useOptionalProviderQuery, type QueryResult } from '../../../hooks';
import type { AccessApplication } from '../../../services/provider/accessApplications';
import { dnsRecordsQuery } from '../../../store/dns/dnsRecordsQuery';
import { listAddresses } from '../../zeroTrust/accessApplications/presentation';
import { accessApplicationsQuery } from '../../zeroTrust/accessApplications/queries';

interface HostnameChecks {
  /** Undefined while the zone's records are unknown. */
  dns: { status: TunnelDnsStatus; scope: ZoneScope } | undefined;
  /** `null` when no Access application covers the hostname, and undefined while that is unknown. */
  application: AccessApplication | null | undefined;
  queries: QueryResult[];
}

export function useHostnameChecks(
  scope: AccountScope,
  tunnelId: string,
  hostname: string,
): HostnameChecks {
  const zone = findZoneForHostname(useAccountZones(scope), hostname);
  const zoneScope = zone && { ...scope, zoneId: zone.id };
  const records = useOptionalProviderQuery(dnsRecordsQuery, zoneScope ?? null);
  const applications = useOptionalProviderQuery(accessApplicationsQuery, scope);
  // A bookmark has a domain, but protects nothing.
  const application = applications.data?.find(
    candidate =>
      candidate.type !== 'bookmark' &&
      listAddresses(candidate).some(address => coversHostname(address, hostname)),
  );
  return {
    dns: zoneScope &&
      records.data && {
        status: getTunnelDnsStatus(records.data, hostname, tunnelId),
        scope: zoneScope,
      },
    application: application ?? (applications.data && !applications.isPartial ? null : undefined),
    queries: [records, applications],
  };
}
