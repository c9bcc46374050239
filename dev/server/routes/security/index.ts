import type { RouteApp } from '../../http/context';
import { ipAccessRuleRoutes } from './ipAccessRules';

export const securityRouteApps: RouteApp[] = [ipAccessRuleRoutes];
