import Globe from 'lucide-react-native/icons/globe';
import { useMemo, type ReactElement } from 'react';

import { ListRow, RowGroup, Section, usePane } from '../../components';
import { formatZonePlan, getZoneStatus } from '../../containers';
import { needsAttention, type Zone } from '../../core/zone/zone';
import { useAppNavigation, useAppSelector, useConnectionId } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { selectRecentZoneIds } from '../../store/zones/zoneChoicesSlice';
import { Sparkline } from '../analytics/Sparkline';
import { useHourlyRequests } from '../analytics/useHourlyRequests';

const t = getTranslator('dashboard');
const tAnalytics = getTranslator('analytics');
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

function formatRequestTotal(hourlyRequests: readonly number[]): string {
  const count = hourlyRequests.reduce((total, requests) => total + requests, 0);
  return tAnalytics('dailyRequests', { count, total: formatCount(count) });
}

function ZoneRow({ zone }: { zone: Zone }): ReactElement {
  const navigation = useAppNavigation();
  const hourlyRequests = useHourlyRequests(zone);
  return (
    <ListRow
      icon={Globe}
      iconTone={getZoneStatus(zone).tone}
      title={zone.displayName}
      subtitle={hourlyRequests ? formatRequestTotal(hourlyRequests) : describeZone(zone)}
      maxLineCount={2}
      trailing={hourlyRequests && <Sparkline hourlyRequests={hourlyRequests} />}
      hasChevron={hourlyRequests === undefined}
      onPress={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}
    />
  );
}

export function ZonesSection({
  zones,
  onSeeAll,
}: {
  zones: readonly Zone[];
  onSeeAll: () => void;
}): ReactElement {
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
          <ZoneRow key={zone.id} zone={zone} />
        ))}
      </RowGroup>
    </Section>
  );
}
