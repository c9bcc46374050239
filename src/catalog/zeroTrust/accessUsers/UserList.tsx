import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { AccessUser } from '../../../services/provider/accessUsers';
import { ResourceList, sortByNewest, sortByText, useOpenPage, type SortOrder } from '../../shared';
import { describeSeat, formatLastLogin, formatUser } from './presentation';
import { accessUsersQuery } from './queries';
import { userDetailPage } from './UserDetail';

const t = getTranslator('accessUsers');

const SORT_ORDERS: SortOrder<AccessUser>[] = [
  sortByNewest(user => user.last_successful_login, t('sortByLastLogin')),
  sortByText(formatUser, t('fields.email')),
];

export function UserList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(accessUsersQuery, scope)}
      getKey={user => user.id}
      getSummary={users => t('summary', { count: users.length })}
      getSearchText={user => joinDetails(user.email, user.name)}
      sortOrders={SORT_ORDERS}
      renderRow={user => (
        <ListRow
          title={formatUser(user)}
          subtitle={formatLastLogin(user)}
          status={describeSeat(user)}
          maxLineCount={1}
          onPress={() => openPage(userDetailPage, { scope, userId: user.id })}
        />
      )}
      emptyState={{ icon: UsersRound, title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
