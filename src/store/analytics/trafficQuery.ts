import { getTrafficWindow, type TrafficRange } from '../../core/analytics/traffic';
import type { ZoneScope } from '../../core/scope/providerScope';
import { getTraffic } from '../../services/provider/traffic';
import { defineProviderQuery } from '../queries/defineProviderQuery';

export const trafficQuery = defineProviderQuery({
  name: 'traffic',
  permission: 'analytics.read',
  isPersisted: true,
  staleAfterSeconds: 60,
  fetch: (client, { zoneId, range }: ZoneScope & { range: TrafficRange }) =>
    getTraffic(client, zoneId, getTrafficWindow(range, Date.now())),
});
