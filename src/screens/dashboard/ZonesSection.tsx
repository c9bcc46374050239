import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactElement } from 'react';

import { ListRow, RowGroup, Section, usePane } from '../../components';
import { formatZonePlan, getZoneStatus } from '../../containers';
import { needsAttention, type Zone } from '../../core/zone/zone';
import { useAppNavigation, useAppSelector, useConnectionId } from '../../hooks';
import { getTranslator } from '../../i18n';
import { selectRecentZoneIds } from '../../store/zones/zoneChoicesSlice';

const t = getTranslator('dashboard');
const tZones = getTranslator('zones');

const MAX_RECENT_ZONE_COUNT = 3;
const MAX_ZONE_COUNTS = { narrow: 6, wide: 9 };

/** Returns the recently opened zones, then those that need attention, then the rest. */
function rankZones(zones: readonly Zone[], recentZoneIds: readonly string[] = []): Zone[] {
  const recentZones = recentZoneIds.flatMap(zoneId => zones.find(zone => zone.id === zoneId) ?? []);
  const firstHealthyZone = zones.filter(zone => !needsAttention(zone)).slice(0, 1);
  const leadingZones =
    recentZones.length > 0 ? recentZones.slice(0, MAX_RECENT_ZONE_COUNT) : firstHealthyZone;
  return [...new Set([...leadingZones, ...zones.filter(needsAttention), ...zones])];
}

function describeZone(zone: Zone): string {
  if (zone.status !== 'active' && zone.status !== 'unknown') {
    return tZones(`attention.${zone.status}`);
  }
  return zone.paused ? tZones('attention.paused') : formatZonePlan(zone);
}

export function ZonesSection({
  zones,
  onSeeAll,
}: {
  zones: readonly Zone[];
  onSeeAll: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const connectionId = useConnectionId();
  const recentZoneIds = useAppSelector(state => selectRecentZoneIds(state, connectionId));
  const maxZoneCount = MAX_ZONE_COUNTS[usePane().isWide ? 'wide' : 'narrow'];
  const shownZones = useMemo(
    () => rankZones(zones, recentZoneIds).slice(0, maxZoneCount),
    [maxZoneCount, recentZoneIds, zones],
  );
  return (
    <Section title={t('zones')} action={{ label: t('seeAll'), onPress: onSeeAll }}>
      <RowGroup>
        {shownZones.map(zone => (
          <ListRow
            key={zone.id}
            icon={Globe}
            iconTone={getZoneStatus(zone).tone}
            title={zone.displayName}
            subtitle={describeZone(zone)}
            maxLineCount={2}
            onPress={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
