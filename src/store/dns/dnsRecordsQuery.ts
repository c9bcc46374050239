import type { ZoneScope } from '../../core/scope/providerScope';
import { listDnsRecords } from '../../services/provider/dnsRecords';
import { defineProviderQuery } from '../queries/defineProviderQuery';

export const dnsRecordsQuery = defineProviderQuery({
  name: 'dnsRecords',
  permission: 'dns.read',
  isPersisted: true,
  structuralSharing: false,
  fetch: (client, { zoneId }: ZoneScope) => listDnsRecords(client, zoneId),
});
