import type { ZoneScope } from '../../core/scope/providerScope';
import type { Zone } from '../../core/zone/zone';
import { getZone } from '../../services/provider/zones';
import { defineProviderQuery } from '../../store/queries/defineProviderQuery';

export const zoneDetailsQuery = defineProviderQuery<ZoneScope, Zone>({
  name: 'zoneDetails',
  permission: 'zone.read',
  fetch: (client, { zoneId }) => getZone(client, zoneId),
});
