import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import { formatHostname } from '../../../core/network/hostname';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { DomainRegistration } from '../../../services/provider/registrations';
import {
  formatDaysLeft,
  ResourceList,
  sortByExpiry,
  sortByText,
  useOpenPage,
  type SortOrder,
} from '../../shared';
import { describeRegistrationStatus } from './presentation';
import { registrationsQuery } from './queries';
import { registrationDetailPage } from './RegistrationDetail';

const t = getTranslator('domainRegistrations');

const SORT_ORDERS: SortOrder<DomainRegistration>[] = [
  sortByExpiry(registration => registration.expires_at),
  sortByText(registration => formatHostname(registration.domain_name)),
];

export function RegistrationList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(registrationsQuery, scope)}
      getKey={registration => registration.domain_name}
      getSummary={registrations => t('summary', { count: registrations.length })}
      getSearchText={registration => formatHostname(registration.domain_name)}
      sortOrders={SORT_ORDERS}
      renderRow={registration => (
        <ListRow
          title={formatHostname(registration.domain_name)}
          subtitle={formatDaysLeft(registration.expires_at)}
          status={describeRegistrationStatus(registration)}
          onPress={() =>
            openPage(registrationDetailPage, { scope, domainName: registration.domain_name })
          }
        />
      )}
      emptyState={{ icon: CalendarClock, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
