import type { ZoneScope } from '../core/scope/providerScope';

export type DnsRoutes = {
  DnsRecordDetail: { scope: ZoneScope; recordId: string };
  DnsRecordForm: {
    scope: ZoneScope;
    recordId?: string;
    /** The detail page under the form. A type change gives it the id of the new record. */
    detailRoute?: { routeKey: string; navigatorKey: string };
  };
};
