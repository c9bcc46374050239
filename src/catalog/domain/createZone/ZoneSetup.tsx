import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { Banner, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ActivationCheck, getZoneStatus } from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { Zone } from '../../../core/zone/zone';
import {
  useCopyToClipboard,
  useOptionalProviderQuery,
  useProviderQuery,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { dnsRecordsQuery } from '../../../store/dns/dnsRecordsQuery';
import { definePage, ResourceDetail } from '../../shared';
import { zoneDetailsQuery } from '../zoneDetailsQuery';
import { RecordScan } from './RecordScan';

const t = getTranslator('createZone');

export function ZoneSetupSteps({ scope, zone }: { scope: ZoneScope; zone: Zone }): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  const recordCount = useOptionalProviderQuery(dnsRecordsQuery, scope).data?.length;
  const heading = { icon: Globe, title: zone.displayName, status: getZoneStatus(zone) };
  if (zone.status === 'active') {
    return <ResourceHeading {...heading} explanation={t('active')} />;
  }
  return (
    <>
      <ResourceHeading
        {...heading}
        caption={recordCount === undefined ? undefined : t('records.count', { count: recordCount })}
      />
      <Section title={t('records.title')} footnote={t('records.hint')}>
        <RecordScan scope={scope} zone={zone} />
      </Section>
      <Section title={t('nameServers.title')} footnote={t('nameServers.hint')}>
        {recordCount === 0 && <Banner tone="warning" message={t('nameServers.noRecords')} />}
        <RowGroup>
          {zone.nameServers.map((nameServer, index) => (
            <ValueRow
              key={nameServer}
              label={t('nameServers.label', { number: index + 1 })}
              value={nameServer}
              isMonospace
              onCopy={copyToClipboard}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('activation.title')} footnote={t('activation.hint')}>
        <ActivationCheck scope={scope} zone={zone} />
      </Section>
    </>
  );
}

function ZoneSetup({ scope }: { scope: ZoneScope }): ReactElement {
  useScreenTitle(t('setupTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(zoneDetailsQuery, scope)}
      selectResource={zone => zone}
    >
      {zone => <ZoneSetupSteps scope={scope} zone={zone} />}
    </ResourceDetail>
  );
}

export const zoneSetupPage = definePage('zoneSetup', ZoneSetup);
