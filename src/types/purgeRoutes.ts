import type { ZoneScope } from '../core/scope/providerScope';

export type PurgeRoutes = {
  SavedPurgeForm: { scope: ZoneScope; savedPurgeId: string };
  TopUrls: { scope: ZoneScope };
};
