import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import { ChangeSection } from '../../../containers';
import { useServices } from '../../../context/ServicesContext';
import { formatHostname } from '../../../core/network/hostname';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatDate, formatOnOff } from '../../../i18n/format';
import { ConfirmationRow, definePage, ExpiryCountdown, ResourceDetail } from '../../shared';
import { buildAutoRenewConfirmation } from './changes';
import { describeRegistrationStatus } from './presentation';
import { registrationQuery, registrationsQuery } from './queries';

const t = getTranslator('domainRegistrations');
const tCommon = getTranslator('common');

const TERM_DAY_COUNT = 365;

function RegistrationDetail({
  scope,
  domainName,
}: {
  scope: AccountScope;
  domainName: string;
}): ReactElement {
  const { clock } = useServices();
  const registrationResult = useProviderQuery(registrationQuery, { ...scope, domainName });
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={useProviderQuery(registrationsQuery, scope)}
      otherQueries={[registrationResult]}
      selectResource={registrations =>
        registrations.find(({ domain_name: name }) => name === domainName)
      }
    >
      {listedRegistration => {
        const registration = registrationResult.data ?? listedRegistration;
        const status = describeRegistrationStatus(registration);
        return (
          <>
            <ResourceHeading
              icon={CalendarClock}
              title={formatHostname(domainName)}
              status={status}
              explanation={status.explanation}
            />
            <ExpiryCountdown
              expiresAt={registration.expires_at}
              termDayCount={TERM_DAY_COUNT}
              tone={status.tone}
            />
            <Section title={tCommon('details')}>
              <RowGroup>
                <ValueRow
                  label={t('fields.autoRenew')}
                  value={formatOnOff(registration.auto_renew)}
                />
                <ValueRow label={t('fields.locked')} value={formatOnOff(registration.locked)} />
                <ValueRow
                  label={t('fields.privacy')}
                  value={formatOnOff(registration.privacy_mode === 'redaction')}
                />
                <ValueRow
                  label={t('fields.registered')}
                  value={formatDate(registration.created_at)}
                />
              </RowGroup>
            </Section>
            <ChangeSection>
              <ConfirmationRow
                confirmation={buildAutoRenewConfirmation(scope, registration, clock)}
              />
            </ChangeSection>
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const registrationDetailPage = definePage('domainRegistrationDetail', RegistrationDetail);
