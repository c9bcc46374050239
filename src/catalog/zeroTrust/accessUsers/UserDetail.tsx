import AppWindow from 'lucide-react-native/icons/app-window';
import ShieldX from 'lucide-react-native/icons/shield-x';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import {
  useCopyToClipboard,
  useOptionalProviderQuery,
  useProviderQuery,
  useScreenTitle,
} from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatNumber, formatRelativeTime } from '../../../i18n/format';
import { definePage, RelatedSection, ResourceDetail, useOpenPage } from '../../shared';
import { DeviceRow } from '../devices/DeviceRow';
import { formatLastSeen } from '../devices/presentation';
import { devicesQuery } from '../devices/queries';
import { describeSeat, describeSession, formatLastLogin, formatUser } from './presentation';
import { accessUsersQuery, failedLoginsQuery, userSessionsQuery } from './queries';
import { revocationFormPage } from './RevocationForm';

const t = getTranslator('accessUsers');

function UserDetail({ scope, userId }: { scope: AccountScope; userId: string }): ReactElement {
  const openPage = useOpenPage();
  const copyToClipboard = useCopyToClipboard();
  const users = useProviderQuery(accessUsersQuery, scope);
  const sessions = useProviderQuery(userSessionsQuery, { ...scope, userId });
  const failedLogins = useProviderQuery(failedLoginsQuery, { ...scope, userId });
  const currentUser = users.data?.find(({ id }) => id === userId);
  const devices = useOptionalProviderQuery(
    devicesQuery,
    currentUser?.email ? { ...scope, userEmail: currentUser.email } : null,
  );
  useScreenTitle(t('detailTitle'));

  return (
    <ResourceDetail
      scope={scope}
      query={users}
      otherQueries={[sessions, failedLogins, devices]}
      selectResource={() => currentUser}
      getMainAction={user => ({
        label: t('revoke.action'),
        permission: 'accessOrganizations.edit',
        isDisabled: !user.email,
        onPress: () => openPage(revocationFormPage, { scope, user }),
      })}
    >
      {user => (
        <>
          <ResourceHeading
            icon={UserRound}
            title={user.name || formatUser(user)}
            status={describeSeat(user)}
            caption={formatLastLogin(user)}
            explanation={describeSeat(user).explanation}
            explanationTone="accent"
          />
          <RelatedSection
            title={t('sessions.title')}
            query={sessions}
            emptyMessage={t('sessions.none')}
          >
            {items =>
              items.map((session, index) => (
                <ListRow key={index} icon={AppWindow} {...describeSession(session)} />
              ))
            }
          </RelatedSection>
          <RelatedSection
            title={t('failedLogins.title')}
            query={failedLogins}
            emptyMessage={t('failedLogins.none')}
          >
            {items =>
              items.map(({ metadata }, index) => (
                <ListRow
                  key={index}
                  icon={ShieldX}
                  iconTone="danger"
                  title={metadata?.app_name || t('failedLogins.unknownApp')}
                  subtitle={formatRelativeTime(metadata?.datetime)}
                />
              ))
            }
          </RelatedSection>
          <RelatedSection title={t('devices')} query={devices}>
            {items =>
              items.map(device => (
                <DeviceRow
                  key={device.id}
                  scope={scope}
                  device={device}
                  subtitle={formatLastSeen(device)}
                />
              ))
            }
          </RelatedSection>
          <Section title={t('profile')}>
            <RowGroup>
              <ValueRow label={t('fields.email')} value={user.email} onCopy={copyToClipboard} />
              <ValueRow
                label={t('fields.deviceCount')}
                value={formatNumber(user.active_device_count ?? 0)}
              />
              <ValueRow label={t('fields.firstSeen')} value={formatDate(user.created_at)} />
            </RowGroup>
          </Section>
        </>
      )}
    </ResourceDetail>
  );
}

export const userDetailPage = definePage('accessUserDetail', UserDetail);
