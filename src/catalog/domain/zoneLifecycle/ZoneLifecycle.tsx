import CirclePause from 'lucide-react-native/icons/circle-pause';
import Globe from 'lucide-react-native/icons/globe';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import {
  ChangeSection,
  formatZonePlan,
  getZoneStatus,
  MissingPermissionNotice,
  type ChangeConfirmation,
} from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { Zone } from '../../../core/zone/zone';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { deleteZone, setZonePaused } from '../../../services/provider/zoneLifecycle';
import { inventoryQuery } from '../../../store/zones/inventoryQuery';
import { ConfirmationRow, DeleteResourceRow, ResourceDetail } from '../../shared';
import { zoneDetailsQuery } from '../zoneDetailsQuery';

const t = getTranslator('zoneLifecycle');

function buildPauseConfirmation(
  scope: ZoneScope,
  { paused, displayName: zoneName }: Zone,
): ChangeConfirmation {
  const operation = paused ? 'resume' : 'pause';
  return {
    title: t(`${operation}.title`, { zoneName }),
    message: t(`${operation}.message`, { zoneName }),
    emphasis: [zoneName],
    warning: paused ? undefined : t('pause.warning'),
    confirmLabel: t(`${operation}.action`),
    icon: paused ? Play : Pause,
    isDestructive: !paused,
    change: {
      scope,
      permission: 'zone.edit',
      summary: t(`${operation}.activity`, { zoneName }),
      invalidates: [inventoryQuery, zoneDetailsQuery],
      sendRequest: client => setZonePaused(client, scope.zoneId, !paused),
    },
    successMessage: t(`${operation}.done`),
  };
}

function explainStatus({ paused, status }: Zone): string | undefined {
  if (paused) {
    return t('explanations.paused');
  }
  if (status === 'unknown') {
    return undefined;
  }
  return t(status === 'active' ? 'explanations.active' : 'explanations.inactive');
}

// The row closes the screen on success, because the catalog then selects another zone.
function RemoveZoneRow({ scope, zoneName }: { scope: ZoneScope; zoneName: string }): ReactElement {
  return (
    <DeleteResourceRow
      title={t('remove.title', { zoneName })}
      message={t('remove.message', { zoneName })}
      emphasis={[zoneName]}
      warning={t('remove.warning')}
      typedName={zoneName}
      confirmLabel={t('remove.action', { zoneName })}
      change={{
        scope,
        permission: 'zone.edit',
        summary: t('remove.activity', { zoneName }),
        invalidates: [inventoryQuery],
        sendRequest: client => deleteZone(client, scope.zoneId),
      }}
      successMessage={t('remove.done', { zoneName })}
    />
  );
}

export function ZoneLifecycle({ scope }: { scope: ZoneScope }): ReactElement {
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(zoneDetailsQuery, scope)}
      selectResource={zone => zone}
    >
      {zone => (
        <>
          <ResourceHeading
            icon={zone.paused ? CirclePause : Globe}
            title={zone.displayName}
            status={getZoneStatus(zone)}
            caption={formatZonePlan(zone)}
            explanation={explainStatus(zone)}
          />
          <Section title={t('comparison.title')}>
            <RowGroup>
              <ValueRow label={t('comparison.dns')} value={t('comparison.working')} />
              <ValueRow label={t('comparison.proxy')} value={t('comparison.bypassed')} />
              <ValueRow label={t('comparison.certificates')} value={t('comparison.bypassed')} />
              <ValueRow label={t('comparison.origin')} value={t('comparison.exposed')} />
            </RowGroup>
          </Section>
          <ChangeSection>
            <ConfirmationRow
              confirmation={buildPauseConfirmation(scope, zone)}
              subtitle={t(zone.paused ? 'resume.hint' : 'pause.hint')}
            />
            <RemoveZoneRow scope={scope} zoneName={zone.displayName} />
          </ChangeSection>
          <MissingPermissionNotice scope={scope} permission="zone.edit" />
        </>
      )}
    </ResourceDetail>
  );
}
