import type { RouteApp } from '../../http/context';
import { pageRuleRoutes } from './pageRules';
import { rulesetRoutes } from './rulesets';

export const rulesRouteApps: RouteApp[] = [rulesetRoutes, pageRuleRoutes];
