import type { RouteApp } from '../../http/context';
import { certificateRoutes } from './certificates';
import { dnssecRoutes } from './dnssec';
import { emailRoutingRoutes } from './emailRouting';
import { registrationRoutes } from './registrations';
import { zoneLifecycleRoutes } from './zoneLifecycle';

export const domainRouteApps: RouteApp[] = [
  certificateRoutes,
  dnssecRoutes,
  emailRoutingRoutes,
  registrationRoutes,
  zoneLifecycleRoutes,
];
