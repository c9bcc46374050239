import type { RouteApp } from '../../http/context';
import { ruleListRoutes } from './ruleLists';

export const networkingRouteApps: RouteApp[] = [ruleListRoutes];
