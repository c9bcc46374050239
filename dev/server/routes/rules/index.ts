import type { RouteApp } from '../../http/context';
import { rulesetRoutes } from './rulesets';

export const rulesRouteApps: RouteApp[] = [rulesetRoutes];
