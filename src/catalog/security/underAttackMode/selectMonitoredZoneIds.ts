import type { AccountScope } from '../../../core/scope/providerScope';
import type { RootState } from '../../../store/storeTypes';
import { selectZone } from '../../../store/zones/zoneSelectors';

const MAX_RECENT_ZONE_COUNT = 3;
const MAX_ENABLED_ZONE_COUNT = 20;

/**
 * Selects the zones whose security level the Dashboard reads. Each costs a request, so they are the
 * recently used ones and those where this app turned Under Attack mode on.
 */
export function selectMonitoredZoneIds(
  state: RootState,
  { connectionId, accountId }: AccountScope,
): string[] {
  const choices = state.zoneChoices[connectionId];
  if (choices === undefined) {
    return [];
  }
  const isInAccount = (zoneId: string | undefined): zoneId is string =>
    selectZone(state, connectionId, zoneId)?.accountId === accountId;
  const enabledZoneIds = Object.keys(choices.zones)
    .filter(zoneId => choices.zones[zoneId]?.securityLevelBeforeUnderAttack !== undefined)
    .filter(isInAccount)
    .slice(-MAX_ENABLED_ZONE_COUNT);
  const recentZoneIds = [...new Set([choices.catalogZoneIds[accountId], ...choices.recentZoneIds])]
    .filter(isInAccount)
    .slice(0, MAX_RECENT_ZONE_COUNT);
  return [...new Set([...enabledZoneIds, ...recentZoneIds])];
}
