import type { ZoneScope } from '../core/scope/providerScope';

export type PurgeRoutes = {
  TopUrls: { scope: ZoneScope };
};
