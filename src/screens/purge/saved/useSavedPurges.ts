import isEqual from 'fast-deep-equal';

import type { PurgeRequest } from '../../../core/purge/purgeRequest';
import type { Zone } from '../../../core/zone/zone';
import { useAppSelector, useConnectionId } from '../../../hooks';
import { selectSavedPurges, type SavedPurge } from '../../../store/purge/savedPurgesSlice';

export interface ZoneSavedPurge {
  zone: Zone;
  savedPurge: SavedPurge;
}

/** Returns the active connection's saved purges that belong to one of `zones`. */
export function useSavedPurges(zones: readonly Zone[]): ZoneSavedPurge[] {
  const connectionId = useConnectionId();
  return useAppSelector(selectSavedPurges).flatMap(savedPurge => {
    const zone = zones.find(({ id }) => id === savedPurge.zoneId);
    return zone && savedPurge.connectionId === connectionId ? { zone, savedPurge } : [];
  });
}

export function useIsPurgeSaved(zone: Zone, request: PurgeRequest): boolean {
  return useSavedPurges([zone]).some(({ savedPurge }) => isEqual(savedPurge.request, request));
}
