import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useProviderQuery,
  useScopeNames,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatOnOff } from '../../../i18n/format';
import type { Member } from '../../../services/provider/members';
import {
  definePage,
  DeleteResourceRow,
  ResourceDetail,
  useOpenPage,
  type MainAction,
} from '../../shared';
import { useFormatResourceScope } from '../useFormatResourceScope';
import { buildRemovalConfirmation } from './changes';
import { memberFormPage } from './MemberForm';
import {
  describeMemberStatus,
  formatResourceGroups,
  formatRoles,
  getMemberEmail,
  listAllowPolicies,
} from './presentation';
import { membersQuery } from './queries';

const t = getTranslator('members');
const tCommon = getTranslator('common');
const tScopes = getTranslator('resourceScopes');

function MemberAccess({ scope, member }: { scope: AccountScope; member: Member }): ReactElement {
  const openPage = useOpenPage();
  const formatScope = useFormatResourceScope(scope);
  const { accountName } = useScopeNames(scope);
  return (
    <Section title={t('access')}>
      <RowGroup>
        {member.policies?.map((policy, index) => (
          <ListRow
            key={index}
            title={formatRoles(policy.permission_groups)}
            subtitle={formatResourceGroups(policy.resource_groups, formatScope)}
            status={
              policy.access === 'deny' ? { label: tScopes('denied'), tone: 'danger' } : undefined
            }
            onPress={
              policy.access === 'deny'
                ? undefined
                : () => openPage(memberFormPage, { scope, member, policy })
            }
          />
        ))}
        {(Boolean(member.roles?.length) || !member.policies?.length) && (
          <ListRow title={formatRoles(member.roles)} subtitle={accountName} />
        )}
      </RowGroup>
    </Section>
  );
}

function MemberDetail({
  scope,
  memberId,
}: {
  scope: AccountScope;
  memberId: string;
}): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const { accountName } = useScopeNames(scope);
  useScreenTitle(t('detailTitle'));

  // With several policies, each row opens the form for its own.
  function getMainAction(member: Member): MainAction | undefined {
    const [policy, ...otherPolicies] = listAllowPolicies(member);
    return otherPolicies.length > 0
      ? undefined
      : {
          label: t('edit'),
          permission: 'accountSettings.edit',
          onPress: () => openPage(memberFormPage, { scope, member, policy }),
        };
  }

  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(membersQuery, scope)}
      selectResource={members => members.find(({ id }) => id === memberId)}
      getMainAction={getMainAction}
    >
      {member => (
        <>
          <ResourceHeading
            icon={UserRound}
            title={getMemberEmail(member)}
            status={describeMemberStatus(member)}
            caption={
              [member.user?.first_name, member.user?.last_name].join(' ').trim() || undefined
            }
            explanation={describeMemberStatus(member).explanation}
          />
          <MemberAccess scope={scope} member={member} />
          <Section title={tCommon('details')}>
            <RowGroup>
              <ValueRow
                label={t('fields.email')}
                value={getMemberEmail(member)}
                onCopy={copyToClipboard}
              />
              {member.status === 'accepted' && (
                <ValueRow
                  label={t('fields.twoFactor')}
                  value={formatOnOff(member.user?.two_factor_authentication_enabled)}
                />
              )}
            </RowGroup>
          </Section>
          <ChangeSection>
            <DeleteResourceRow {...buildRemovalConfirmation(scope, member, accountName)} />
          </ChangeSection>
        </>
      )}
    </ResourceDetail>
  );
}

export const memberDetailPage = definePage('memberDetail', MemberDetail);
