import type { ZoneScope } from '../../core/scope/providerScope';
import { listTopUrls } from '../../services/provider/topUrls';
import { defineProviderQuery } from '../queries/defineProviderQuery';

export const topUrlsQuery = defineProviderQuery({
  name: 'topUrls',
  permission: 'analytics.read',
  staleAfterSeconds: 300,
  fetch: (client, { zoneId }: ZoneScope) => listTopUrls(client, zoneId, Date.now()),
});
