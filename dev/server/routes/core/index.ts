import type { RouteApp } from '../../http/context';
import { accountRoutes } from './accounts';
import { activationCheckRoutes } from './activationCheck';
import { purgeRoutes } from './purge';
import { tokenDetailRoutes } from './tokenDetails';
import { zoneRoutes } from './zones';
import { zoneSettingRoutes } from './zoneSettings';

export const coreRouteApps: RouteApp[] = [
  accountRoutes,
  activationCheckRoutes,
  purgeRoutes,
  tokenDetailRoutes,
  zoneRoutes,
  zoneSettingRoutes,
];
