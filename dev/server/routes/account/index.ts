import type { RouteApp } from '../../http/context';
import { alertRoutes } from './alerts';
import { apiTokenRoutes } from './apiTokens';
import { auditLogRoutes } from './auditLogs';
import { memberRoutes } from './members';
import { subscriptionRoutes } from './subscriptions';

export const accountRouteApps: RouteApp[] = [
  alertRoutes,
  apiTokenRoutes,
  auditLogRoutes,
  memberRoutes,
  subscriptionRoutes,
];
