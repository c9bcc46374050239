import { useMemo } from 'react';

import type { AccountScope, ProviderScope, ZoneScope } from '../core/scope/providerScope';
import type { Zone } from '../core/zone/zone';
import {
  selectAccountZones,
  selectCatalogZone,
  selectCurrentAccountId,
  selectZone,
} from '../store/zones/zoneSelectors';
import { useAppSelector } from './useStore';

/** Returns an empty id in the one render between deleting the last connection and onboarding. */
export function useConnectionId(): string {
  return useAppSelector(state => state.connections.activeConnectionId ?? '');
}

export function useAccountScope(): AccountScope {
  const connectionId = useConnectionId();
  const accountId = useAppSelector(state => selectCurrentAccountId(state, connectionId));
  return useMemo(() => ({ connectionId, accountId }), [connectionId, accountId]);
}

/** Returns the current account and, where it has zones, the zone chosen for the catalog. */
export function useCatalogScope(): ProviderScope {
  const { connectionId, accountId } = useAccountScope();
  const zoneId = useAppSelector(state => selectCatalogZone(state, connectionId, accountId)?.id);
  return useMemo(() => ({ connectionId, accountId, zoneId }), [connectionId, accountId, zoneId]);
}

/** `zone` must belong to the active connection. */
export function useZoneScope({ id: zoneId, accountId }: Zone): ZoneScope {
  const connectionId = useConnectionId();
  return useMemo(() => ({ connectionId, accountId, zoneId }), [connectionId, accountId, zoneId]);
}

export function useZone({ connectionId, zoneId }: ProviderScope): Zone | undefined {
  return useAppSelector(state => selectZone(state, connectionId, zoneId));
}

export function useAccountZones({ connectionId, accountId }: AccountScope): Zone[] {
  return useAppSelector(state => selectAccountZones(state, connectionId, accountId));
}
