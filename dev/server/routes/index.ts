import type { RouteApp } from '../http/context';
import { accountRouteApps } from './account';
import { coreRouteApps } from './core';
import { dnsRouteApps } from './dns';
import { domainRouteApps } from './domain';
import { graphqlRoutes } from './graphql/graphql';
import { networkingRouteApps } from './networking';
import { performanceRouteApps } from './performance';
import { rulesRouteApps } from './rules';
import { securityRouteApps } from './security';
import { storageRouteApps } from './storage';
import { trafficRouteApps } from './traffic';
import { workersRouteApps } from './workers';
import { zeroTrustRouteApps } from './zeroTrust';

// The first matching route answers. Categories are first, so that their literal paths
// (`/dns_records/export`) precede a core template (`/dns_records/:recordId`).
export const routeApps: RouteApp[] = [
  ...accountRouteApps,
  ...domainRouteApps,
  ...networkingRouteApps,
  ...performanceRouteApps,
  ...rulesRouteApps,
  ...securityRouteApps,
  ...storageRouteApps,
  ...trafficRouteApps,
  ...workersRouteApps,
  ...zeroTrustRouteApps,
  ...coreRouteApps,
  ...dnsRouteApps,
  graphqlRoutes,
];
