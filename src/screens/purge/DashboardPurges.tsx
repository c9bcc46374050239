import type { ReactElement } from 'react';

import { RowGroup, Section } from '../../components';
import type { AccountScope } from '../../core/scope/providerScope';
import type { Zone } from '../../core/zone/zone';
import { useAccountZones, useAppNavigation, useAppSelector, useConnectionId } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatRelativeTime, joinDetails } from '../../i18n/format';
import { selectConnectionPurges } from '../../store/purge/recentPurges';
import { usePurgeFlow, type OpenStep } from './flow/usePurgeFlow';
import { formatPurgeSubject, getPurgeStatus } from './presentation';
import { PurgeShortcutRow } from './PurgeShortcutRow';
import { SavedPurgesSection } from './saved/SavedPurgesSection';
import { useSavedPurges } from './saved/useSavedPurges';

const t = getTranslator('purge');

function LatestPurgeSection({
  zones,
  openStep,
}: {
  zones: readonly Zone[];
  openStep: OpenStep;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const connectionId = useConnectionId();
  const attempts = useAppSelector(state => selectConnectionPurges(state, connectionId));
  const zonesById = new Map<string | undefined, Zone>(zones.map(zone => [zone.id, zone]));
  const attempt = attempts.find(({ zoneId }) => zonesById.has(zoneId));
  const zone = zonesById.get(attempt?.zoneId);
  if (attempt === undefined || zone === undefined) {
    return null;
  }
  const status = getPurgeStatus(attempt);
  return (
    <Section title={t('recent.latestTitle')} hasEditLabel>
      <RowGroup>
        <PurgeShortcutRow
          zone={zone}
          title={t('result.subtitle', {
            subject: formatPurgeSubject(attempt.purge),
            zoneName: zone.displayName,
          })}
          subtitle={joinDetails(t(`result.statuses.${status}`), formatRelativeTime(attempt.at))}
          onOpen={() => navigation.navigate('ZoneDetail', { zoneId: zone.id, screen: 'Cache' })}
          onPurge={() => openStep({ type: 'confirm', zone, request: attempt.purge })}
        />
      </RowGroup>
    </Section>
  );
}

/** The account's saved purges, or its latest purge when none is saved. */
export function DashboardPurges({ scope }: { scope: AccountScope }): ReactElement {
  const zones = useAccountZones(scope);
  const savedPurges = useSavedPurges(zones);
  const { openStep, sheet } = usePurgeFlow();
  return (
    <>
      {savedPurges.length > 0 ? (
        <SavedPurgesSection savedPurges={savedPurges} openStep={openStep} />
      ) : (
        <LatestPurgeSection zones={zones} openStep={openStep} />
      )}
      {sheet}
    </>
  );
}
