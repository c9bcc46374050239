import { useIsFocused } from '@react-navigation/native';

import type { Zone } from '../../core/zone/zone';
import { useAppSelector, usePermissionState, useProviderQuery, useZoneScope } from '../../hooks';
import { hourlyRequestsQuery } from '../../store/analytics/hourlyRequestsQuery';

/**
 * Returns the requests of the last 24 hours, or `undefined` for a zone that has none to show. Only
 * a visible row of the focused screen loads them; any other row shows what is cached.
 */
export function useHourlyRequests(zone: Zone, isVisible = true): number[] | undefined {
  const scope = useZoneScope(zone);
  const isFocused = useIsFocused();
  const isDenied = usePermissionState(scope, 'analytics.read').status === 'denied';
  const isAvailable = zone.status === 'active' && !zone.paused && !isDenied;
  useProviderQuery(hourlyRequestsQuery, isAvailable && isVisible && isFocused ? scope : null);
  const snapshot = useAppSelector(state => hourlyRequestsQuery.selectSnapshot(state, scope));
  return isAvailable ? (snapshot?.data ?? undefined) : undefined;
}
