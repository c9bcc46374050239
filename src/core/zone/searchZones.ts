import { extractHostname, isHostnameInZone } from '../network/hostname';
import { filterBySearchText } from '../text/search';
import type { Zone } from './zone';

/** Matches part of a name in either spelling, and a pasted URL or hostname that is inside a zone. */
export function searchZones(zones: readonly Zone[], searchText: string): readonly Zone[] {
  const nameMatches = filterBySearchText(
    zones,
    searchText.normalize(),
    zone => `${zone.displayName} ${zone.name}`,
  );
  const hostname = nameMatches.length === 0 ? extractHostname(searchText) : null;
  return hostname === null
    ? nameMatches
    : zones.filter(zone => isHostnameInZone(hostname, zone.name));
}
