import type { ScopeFilter } from '../core/activity/filterActivity';
import type { LimitName } from '../core/entitlement/planLimits';
import type { ConnectionScope } from '../core/scope/providerScope';

export type SettingsRoutes = {
  ActivityLog: undefined;
  ActivityEntry: { entryId: string };
  ActivityExport: { initialFilter: ScopeFilter };
  SettingsHome: undefined;
  Connection: ConnectionScope;
  RenameConnection: ConnectionScope;
  Plan: undefined;
  About: undefined;
  Licenses: undefined;
  License: { packageName: string; version: string };
  Paywall: { limitName?: LimitName; isProLimitReached?: boolean };
};
