import type { ZoneScope } from '../../../core/scope/providerScope';
import { listHealthChecks, type HealthCheck } from '../../../services/provider/healthChecks';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

export const healthChecksQuery = defineProviderQuery<ZoneScope, HealthCheck[]>({
  name: 'healthChecks',
  permission: 'healthChecks.read',
  fetch: (client, { zoneId }, options) => listHealthChecks(client, zoneId, options),
});
