import type { RouteApp } from '../../http/context';
import { dnsRecordRoutes } from './dnsRecords';

export const dnsRouteApps: RouteApp[] = [dnsRecordRoutes];
