import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useOptionalProviderQuery, useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { definePage, DeleteResourceRow, ResourceDetail, useOpenPage } from '../../shared';
import { tunnelsQuery } from '../tunnels/queries';
import { AddressRangeRows } from './AddressRangeRows';
import { buildDeleteChange } from './changes';
import { describeRouteStatus, formatAddressCount, getRouteNames } from './presentation';
import { tunnelRoutesQuery } from './queries';
import { routeFormPage } from './RouteForm';

const t = getTranslator('tunnelRoutes');
const tCommon = getTranslator('common');

function RouteDetail({ scope, routeId }: { scope: AccountScope; routeId: string }): ReactElement {
  const openPage = useOpenPage();
  const tunnels = useOptionalProviderQuery(tunnelsQuery, scope);
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(tunnelRoutesQuery, scope)}
      otherQueries={[tunnels]}
      selectResource={routes => routes.find(({ id }) => id === routeId)}
      getMainAction={route => ({
        label: t('edit'),
        permission: 'networks.edit',
        onPress: () => openPage(routeFormPage, { scope, route }),
      })}
    >
      {route => {
        const names = getRouteNames(route);
        const status = describeRouteStatus(route, tunnels.data);
        return (
          <>
            <ResourceHeading
              icon={Route}
              title={route.network}
              status={status}
              caption={formatAddressCount(route.network)}
              explanation={status?.tone === 'danger' ? t('unreachable', names) : t('effect', names)}
            />
            <Section title={t('addresses.title')}>
              <AddressRangeRows network={route.network} />
            </Section>
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow label={t('fields.tunnel')} value={names.tunnelName} />
                <ValueRow label={t('fields.virtualNetwork')} value={route.virtual_network_name} />
                <ValueRow label={t('fields.comment')} value={route.comment} />
                <ValueRow label={tCommon('created')} value={formatDate(route.created_at)} />
              </RowGroup>
            </Section>
            <ChangeSection>
              <DeleteResourceRow
                title={t('remove.title', names)}
                message={t('remove.message', names)}
                emphasis={[names.tunnelName]}
                confirmLabel={t('remove.action')}
                change={buildDeleteChange(scope, route)}
                successMessage={t('remove.done')}
              />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const routeDetailPage = definePage('tunnelRouteDetail', RouteDetail);
