import type { RouteApp } from '../../http/context';
import { accountRoutes } from './accounts';
import { purgeRoutes } from './purge';
import { tokenDetailRoutes } from './tokenDetails';
import { zoneRoutes } from './zones';
import { zoneSettingRoutes } from './zoneSettings';

export const coreRouteApps: RouteApp[] = [
  accountRoutes,
  purgeRoutes,
  tokenDetailRoutes,
  zoneRoutes,
  zoneSettingRoutes,
];
