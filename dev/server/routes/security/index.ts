import type { RouteApp } from '../../http/context';
import { botManagementRoutes } from './botManagement';
import { ipAccessRuleRoutes } from './ipAccessRules';

export const securityRouteApps: RouteApp[] = [botManagementRoutes, ipAccessRuleRoutes];
