import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';

import { Banner, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useOptionalProviderQuery,
  useProviderQuery,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { definePage, RelatedSection, ResourceDetail, useOpenPage } from '../../shared';
import { hostnameFormPage } from '../tunnelHostnames/HostnameForm';
import { HostnameRow } from '../tunnelHostnames/HostnameRow';
import { tunnelHostnamesQuery } from '../tunnelHostnames/queries';
import { tunnelRoutesQuery } from '../tunnelRoutes/queries';
import { RouteRow } from '../tunnelRoutes/RouteRow';
import { ConnectorSections } from './ConnectorSections';
import { ConnectorSetup } from './ConnectorSetup';
import {
  describeTunnelStatus,
  explainTunnelStatus,
  formatUptime,
  isRemotelyManaged,
} from './presentation';
import { tunnelConnectorsQuery, tunnelsQuery } from './queries';
import { TunnelActions } from './TunnelActions';

const t = getTranslator('tunnels');
const tHostnames = getTranslator('tunnelHostnames');
const tCommon = getTranslator('common');

function TunnelDetail({
  scope,
  tunnelId,
}: {
  scope: AccountScope;
  tunnelId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const connectors = useProviderQuery(tunnelConnectorsQuery, { ...scope, tunnelId });
  const hostnames = useProviderQuery(tunnelHostnamesQuery, { ...scope, tunnelId });
  const routes = useOptionalProviderQuery(tunnelRoutesQuery, scope);
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(tunnelsQuery, scope)}
      otherQueries={[connectors, hostnames, routes]}
      selectResource={tunnels => tunnels.find(({ id }) => id === tunnelId)}
      getMainAction={tunnel =>
        isRemotelyManaged(tunnel)
          ? {
              label: tHostnames('add'),
              permission: 'tunnel.edit',
              onPress: () => openPage(hostnameFormPage, { scope, tunnel }),
            }
          : undefined
      }
    >
      {tunnel => (
        <>
          <ResourceHeading
            icon={Cable}
            title={tunnel.name}
            status={describeTunnelStatus(tunnel)}
            caption={formatUptime(tunnel)}
            explanation={explainTunnelStatus(tunnel, connectors.data)}
          />
          {tunnel.status === 'inactive' && <ConnectorSetup scope={scope} tunnel={tunnel} />}
          {isRemotelyManaged(tunnel) ? (
            <RelatedSection
              title={tHostnames('sectionTitle')}
              query={hostnames}
              emptyMessage={tHostnames('empty.message')}
            >
              {entries =>
                entries.map(({ rule, index }) => (
                  <HostnameRow key={index} scope={scope} tunnel={tunnel} rule={rule} />
                ))
              }
            </RelatedSection>
          ) : (
            <Section title={tHostnames('sectionTitle')}>
              <Banner tone="neutral" message={tHostnames('local.message')} />
            </Section>
          )}
          {tunnel.status !== 'inactive' && <ConnectorSections query={connectors} />}
          <RelatedSection title={t('routes')} query={routes}>
            {allRoutes =>
              allRoutes
                .filter(route => route.tunnel_id === tunnelId)
                .map(route => <RouteRow key={route.id} scope={scope} route={route} />)
            }
          </RelatedSection>
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow
                label={t('configuration.label')}
                value={t(
                  isRemotelyManaged(tunnel) ? 'configuration.cloudflare' : 'configuration.local',
                )}
              />
              <ValueRow label={tCommon('created')} value={formatDate(tunnel.created_at)} />
              <ValueRow
                label={t('tunnelId')}
                value={tunnel.id}
                isMonospace
                onCopy={copyToClipboard}
              />
            </RowGroup>
          </Section>
          {tunnel.status !== 'inactive' && <ConnectorSetup scope={scope} tunnel={tunnel} />}
          <TunnelActions scope={scope} tunnel={tunnel} connectors={connectors.data ?? []} />
        </>
      )}
    </ResourceDetail>
  );
}

export const tunnelDetailPage = definePage('tunnelDetail', TunnelDetail);
