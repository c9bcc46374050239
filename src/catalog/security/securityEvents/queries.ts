import type { ZoneScope } from '../../../core/scope/providerScope';
import { getMaxEventRange, listSecurityEvents } from '../../../services/provider/securityEvents';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

/** Keeps a range inside the plan's retention despite latency and a device clock that runs behind. */
const RANGE_MARGIN_SECONDS = 120;

interface EventPageArgs extends ZoneScope {
  rangeSeconds: number;
  /** Defaults to the time of the request. */
  endTime?: number;
}

export const securityEventsQuery = defineProviderQuery({
  name: 'securityEvents',
  permission: 'analytics.read',
  fetch: (client, { zoneId, rangeSeconds, endTime = Date.now() }: EventPageArgs) =>
    listSecurityEvents(client, zoneId, {
      startTime: Date.now() - (rangeSeconds - RANGE_MARGIN_SECONDS) * 1000,
      endTime,
    }),
});

export const maxEventRangeQuery = defineProviderQuery({
  name: 'maxSecurityEventRange',
  // The `settings` node can answer without the permission, so it is no evidence of it.
  permission: null,
  staleAfterSeconds: 3600,
  fetch: (client, { zoneId }: ZoneScope) => getMaxEventRange(client, zoneId),
});
