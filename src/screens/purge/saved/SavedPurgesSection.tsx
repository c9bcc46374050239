import { useState, type ReactElement } from 'react';

import { RowGroup, Section, TextButton } from '../../../components';
import { useAppNavigation, useZoneScope } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { OpenStep } from '../flow/usePurgeFlow';
import { formatPurgeOptions, formatPurgeSubject } from '../presentation';
import { PurgeShortcutRow } from '../PurgeShortcutRow';
import type { ZoneSavedPurge } from './useSavedPurges';

const t = getTranslator('purge');

const COLLAPSED_ROW_COUNT = 4;

function SavedPurgeRow({
  zone,
  savedPurge: { id, name, request },
  openStep,
}: ZoneSavedPurge & { openStep: OpenStep }): ReactElement {
  const navigation = useAppNavigation();
  const scope = useZoneScope(zone);
  return (
    <PurgeShortcutRow
      zone={zone}
      title={name}
      subtitle={joinDetails(
        zone.displayName,
        formatPurgeSubject(request),
        formatPurgeOptions(request),
      )}
      onOpen={() => navigation.navigate('SavedPurgeForm', { scope, savedPurgeId: id })}
      onPurge={() => openStep({ type: 'confirm', zone, request })}
    />
  );
}

export function SavedPurgesSection({
  savedPurges,
  openStep,
}: {
  savedPurges: readonly ZoneSavedPurge[];
  openStep: OpenStep;
}): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (savedPurges.length === 0) {
    return null;
  }
  const shownPurges = isExpanded ? savedPurges : savedPurges.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('saved.title')} hasEditLabel>
      <RowGroup>
        {shownPurges.map(item => (
          <SavedPurgeRow key={item.savedPurge.id} {...item} openStep={openStep} />
        ))}
        {shownPurges.length < savedPurges.length && (
          <TextButton
            label={t('saved.showAll', { total: savedPurges.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
