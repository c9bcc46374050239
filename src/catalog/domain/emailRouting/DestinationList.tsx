import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { definePage, ResourceList, useOpenPage } from '../../shared';
import { destinationFormPage } from './DestinationForm';
import { destinationsQuery } from './queries';

const t = getTranslator('emailRouting');

function DestinationList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  useScreenTitle(t('destinations.title'));
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(destinationsQuery, scope)}
      getKey={({ id }) => id}
      getSummary={destinations => t('destinations.summary', { count: destinations.length })}
      getSearchText={({ email }) => email}
      renderRow={({ email, verified }) => (
        <ListRow
          title={email}
          subtitle={
            verified
              ? t('destinations.verifiedOn', { date: formatDate(verified) })
              : t('destinations.pendingHint')
          }
          status={
            verified
              ? { label: t('destinations.verified'), tone: 'success' }
              : { label: t('destinations.pending'), tone: 'warning' }
          }
        />
      )}
      emptyState={{
        icon: Inbox,
        title: t('destinations.empty.title'),
        message: t('destinations.empty.message'),
      }}
      mainAction={{
        label: t('destinations.add'),
        permission: 'emailRoutingAddresses.edit',
        onPress: () => openPage(destinationFormPage, { scope }),
      }}
    />
  );
}

export const destinationListPage = definePage('emailDestinationList', DestinationList);
