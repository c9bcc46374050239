import type { ComponentType } from 'react';

import type { Permission } from '../../core/permissions/permission';
import type { ZoneTab } from '../../core/zone/zone';
import { AnalyticsTab } from '../analytics/AnalyticsTab';
import { DnsTab } from '../dns/DnsTab';
import { CacheTab } from '../purge/CacheTab';
import { ZoneSettingsTab } from '../zoneSettings/ZoneSettingsTab';
import type { ZoneTabProps } from './zoneTabProps';

export const ZONE_TAB_NAMES: readonly ZoneTab[] = ['Dns', 'Analytics', 'Cache', 'Settings'];

export const ZONE_TABS: Record<
  ZoneTab,
  { permission: Permission; Component: ComponentType<ZoneTabProps> }
> = {
  Dns: { permission: 'dns.read', Component: DnsTab },
  Analytics: { permission: 'analytics.read', Component: AnalyticsTab },
  Cache: { permission: 'cachePurge.edit', Component: CacheTab },
  Settings: { permission: 'zoneSettings.read', Component: ZoneSettingsTab },
};
