import type { ZoneScope } from '../core/scope/providerScope';

export type DnsRoutes = {
  DnsRecordForm: { scope: ZoneScope; recordId?: string };
};
