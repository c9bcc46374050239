import type { LimitName } from '../core/entitlement/planLimits';

export type SettingsRoutes = {
  ActivityLog: undefined;
  ActivityEntry: { entryId: string };
  SettingsHome: undefined;
  Paywall: { limitName?: LimitName };
};
