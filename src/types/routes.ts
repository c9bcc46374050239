import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ConnectionScope } from '../core/scope/providerScope';
import type { ZoneTab } from '../core/zone/zone';
import type { DnsRoutes } from './dnsRoutes';
import type { PurgeRoutes } from './purgeRoutes';
import type { SettingsRoutes } from './settingsRoutes';

export type TabName = 'DashboardTab' | 'ZonesTab' | 'ProductsTab' | 'ActivityTab' | 'SettingsTab';

interface WorkspacePageParams {
  pageName: string;
  props: object;
}

/** Every screen. Each tab can push any detail screen, so a name is enough to navigate. */
export type ScreenRoutes = DnsRoutes &
  PurgeRoutes &
  SettingsRoutes & {
    Dashboard: undefined;
    ZoneList: undefined;
    Catalog: undefined;
    ZoneDetail: { zoneId: string; screen?: ZoneTab };
    Permissions: undefined;
    WorkspaceItem: { itemKey: string };
    WorkspacePage: WorkspacePageParams;
    WorkspaceForm: WorkspacePageParams;
    AddConnection: undefined;
    ReplaceToken: ConnectionScope;
    AddZoneById: undefined;
  };

export type TabRoutes = Record<TabName, NavigatorScreenParams<ScreenRoutes> | undefined>;

export type AppRoutes = ScreenRoutes & {
  Onboarding: undefined;
  Main: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export type ScreenComponents = { [Name in keyof ScreenRoutes]?: ComponentType<ScreenProps<Name>> };
