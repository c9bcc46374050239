import Layers from 'lucide-react-native/icons/layers';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useCopyToClipboard, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import {
  ConfirmationRow,
  definePage,
  DeleteResourceRow,
  RelatedSection,
  ResourceDetail,
  useOpenPage,
} from '../../shared';
import { tunnelRoutesQuery } from '../tunnelRoutes/queries';
import { RouteRow } from '../tunnelRoutes/RouteRow';
import { buildDeleteChange, buildMakeDefaultChange } from './changes';
import { describeNetworkStatus, filterNetworkRoutes, formatRouteCount } from './presentation';
import { virtualNetworksQuery } from './queries';
import { virtualNetworkFormPage } from './VirtualNetworkForm';

const t = getTranslator('virtualNetworks');
const tCommon = getTranslator('common');

function VirtualNetworkDetail({
  scope,
  networkId,
}: {
  scope: AccountScope;
  networkId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const routes = useProviderQuery(tunnelRoutesQuery, scope);
  const networkRoutes = filterNetworkRoutes(routes.data ?? [], networkId);
  const routesReason = networkRoutes.length > 0 ? t('remove.hasRoutes') : undefined;
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(virtualNetworksQuery, scope)}
      otherQueries={[routes]}
      selectResource={networks => networks.find(({ id }) => id === networkId)}
      getMainAction={network => ({
        label: t('edit'),
        permission: 'networks.edit',
        onPress: () => openPage(virtualNetworkFormPage, { scope, network }),
      })}
    >
      {network => (
        <>
          <ResourceHeading
            icon={Layers}
            title={network.name}
            status={describeNetworkStatus(network)}
            caption={formatRouteCount(routes.data, networkId)}
            explanation={t(
              network.is_default_network ? 'explanations.default' : 'explanations.other',
            )}
          />
          <RelatedSection title={t('routes')} query={routes} emptyMessage={t('noRoutes')}>
            {() =>
              networkRoutes.map(route => <RouteRow key={route.id} scope={scope} route={route} />)
            }
          </RelatedSection>
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow label={t('comment')} value={network.comment} />
              <ValueRow label={tCommon('created')} value={formatDate(network.created_at)} />
              <ValueRow
                label={t('networkId')}
                value={network.id}
                isMonospace
                onCopy={copyToClipboard}
              />
            </RowGroup>
          </Section>
          <ChangeSection>
            {!network.is_default_network && (
              <ConfirmationRow
                confirmation={{
                  icon: Star,
                  title: t('makeDefault.title', { name: network.name }),
                  message: t('makeDefault.message'),
                  warning: t('makeDefault.warning'),
                  confirmLabel: t('makeDefault.action'),
                  change: buildMakeDefaultChange(scope, network),
                  successMessage: t('makeDefault.done'),
                }}
              />
            )}
            <DeleteResourceRow
              title={t('remove.title', { name: network.name })}
              message={t('remove.message')}
              disabledReason={network.is_default_network ? t('remove.isDefault') : routesReason}
              confirmLabel={t('remove.action')}
              change={buildDeleteChange(scope, network)}
              successMessage={t('remove.done')}
            />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const virtualNetworkDetailPage = definePage('virtualNetworkDetail', VirtualNetworkDetail);
