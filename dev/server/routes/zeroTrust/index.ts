import type { RouteApp } from '../../http/context';
import { accessApplicationRoutes } from './accessApplications';
import { accessPolicyRoutes } from './accessPolicies';
import { accessUserRoutes } from './accessUsers';
import { deviceRoutes } from './devices';
import { gatewayRuleRoutes } from './gatewayRules';
import { serviceTokenRoutes } from './serviceTokens';

export const zeroTrustRouteApps: RouteApp[] = [
  accessApplicationRoutes,
  accessPolicyRoutes,
  accessUserRoutes,
  deviceRoutes,
  gatewayRuleRoutes,
  serviceTokenRoutes,
];
