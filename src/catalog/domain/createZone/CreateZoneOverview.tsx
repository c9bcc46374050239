import type { ReactElement } from 'react';

import { GradientCard, ListRow, NumberedSteps, RowGroup, Section, Text } from '../../../components';
import { getZoneStatus } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useAccountZones, useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { inventoryQuery } from '../../../store/zones/inventoryQuery';
import { ResourceDetail, useOpenPage } from '../../shared';
import { createZoneFormPage } from './CreateZoneForm';
import { zoneSetupPage } from './ZoneSetup';

const t = getTranslator('createZone');

export function CreateZoneOverview({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  const pendingZones = useAccountZones(scope).filter(
    ({ status }) => status === 'pending' || status === 'initializing',
  );
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(inventoryQuery, { connectionId: scope.connectionId })}
      selectResource={inventory => inventory}
      getMainAction={() => ({
        label: t('add'),
        permission: 'zone.edit',
        onPress: () => openPage(createZoneFormPage, { scope }),
      })}
    >
      {() => (
        <>
          <GradientCard>
            <Text role="heading" variant="heading" color="onGradient">
              {t('headline')}
            </Text>
            <Text variant="secondary" color="onGradientMuted">
              {t('introduction')}
            </Text>
          </GradientCard>
          <Section title={t('overview.title')}>
            <NumberedSteps
              steps={[t('overview.name'), t('overview.records'), t('overview.nameServers')]}
            />
          </Section>
          {pendingZones.length > 0 && (
            <Section title={t('unfinished')}>
              <RowGroup>
                {pendingZones.map(zone => (
                  <ListRow
                    key={zone.id}
                    title={zone.displayName}
                    status={getZoneStatus(zone)}
                    onPress={() =>
                      openPage(zoneSetupPage, { scope: { ...scope, zoneId: zone.id } })
                    }
                  />
                ))}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </ResourceDetail>
  );
}
