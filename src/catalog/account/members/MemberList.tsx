import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ListRow, type Status } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import type { Member } from '../../../services/provider/members';
import { ResourceList, sortByStatus, sortByText, useOpenPage } from '../../shared';
import { memberDetailPage } from './MemberDetail';
import { memberFormPage } from './MemberForm';
import { describeMemberStatus, formatMemberRoles, getMemberEmail } from './presentation';
import { membersQuery } from './queries';

const t = getTranslator('members');

const SORT_ORDERS = [
  sortByText(getMemberEmail, t('fields.email')),
  sortByStatus(describeMemberStatus),
];

// An address needs the row's width, so only a member who is not simply active has a badge.
function getRowStatus(member: Member): Status | undefined {
  const status = describeMemberStatus(member);
  return status.tone === 'success' ? undefined : status;
}

export function MemberList({ scope }: { scope: AccountScope }): ReactElement {
  const openPage = useOpenPage();
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(membersQuery, scope)}
      getKey={member => member.id}
      getSummary={members => t('summary', { count: members.length })}
      getSearchText={member =>
        joinDetails(
          getMemberEmail(member),
          member.user?.first_name,
          member.user?.last_name,
          formatMemberRoles(member),
        )
      }
      sortOrders={SORT_ORDERS}
      renderRow={member => (
        <ListRow
          title={getMemberEmail(member)}
          subtitle={formatMemberRoles(member)}
          maxLineCount={2}
          status={getRowStatus(member)}
          onPress={() => openPage(memberDetailPage, { scope, memberId: member.id })}
        />
      )}
      emptyState={{ icon: Users, title: t('empty.title'), message: t('empty.message') }}
      mainAction={{
        label: t('invite'),
        permission: 'accountSettings.edit',
        onPress: () => openPage(memberFormPage, { scope }),
      }}
    />
  );
}
