import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactElement } from 'react';

import { ListRow, ResourceHeading, RowGroup, Section, ValueRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { AlertPolicy } from '../../../services/provider/notificationPolicies';
import { definePage, RelatedSection, ResourceDetail, useOpenPage } from '../../shared';
import { AlertActions } from './AlertActions';
import { alertFormPage } from './AlertForm';
import { describeFilters, omitEmptyFilters } from './filters';
import {
  describeAlertStatus,
  findAlertType,
  formatAlertType,
  getAlertName,
  listEmailRecipients,
  listOtherRecipients,
} from './presentation';
import { alertPoliciesQuery, alertTypesQuery, sentAlertsQuery } from './queries';
import { NEWEST_ALERT_FIRST, SentAlertRow } from './SentAlertList';
import { useFilterResources } from './useFilterResources';

const t = getTranslator('notificationPolicies');

const RECENT_ALERT_COUNT = 3;

function AlertDetail({ scope, policyId }: { scope: AccountScope; policyId: string }): ReactElement {
  const openPage = useOpenPage();
  const policies = useProviderQuery(alertPoliciesQuery, scope);
  const types = useProviderQuery(alertTypesQuery, scope);
  const sentAlerts = useProviderQuery(sentAlertsQuery, scope);
  const findPolicy = (list: AlertPolicy[] = []): AlertPolicy | undefined =>
    list.find(({ id }) => id === policyId);
  const resources = useFilterResources(scope, [
    findAlertType(types.data, findPolicy(policies.data)?.alert_type),
  ]);
  useScreenTitle(t('detailTitle'));
  return (
    <ResourceDetail
      scope={scope}
      query={policies}
      otherQueries={[types, sentAlerts]}
      selectResource={findPolicy}
      getMainAction={policy => ({
        label: t('edit'),
        permission: 'notifications.edit',
        // The alert types decide which steps the form has.
        isDisabled: types.data === undefined && types.error === undefined,
        onPress: () => openPage(alertFormPage, { scope, policy }),
      })}
    >
      {policy => {
        const type = findAlertType(types.data, policy.alert_type);
        const status = describeAlertStatus(policy);
        return (
          <>
            <ResourceHeading
              icon={policy.enabled ? Bell : BellOff}
              title={getAlertName(policy)}
              status={status}
              caption={policy.description || undefined}
              explanation={status.explanation}
            />
            <Section title={t('sections.trigger')}>
              <RowGroup>
                <ListRow title={formatAlertType(type)} subtitle={type.description} />
                {describeFilters(omitEmptyFilters(policy.filters), type, resources).map(
                  ({ label, value }) => (
                    <ValueRow key={label} label={label} value={value} />
                  ),
                )}
              </RowGroup>
            </Section>
            <Section title={t('sections.recipients')}>
              <RowGroup>
                {listEmailRecipients(policy).map(email => (
                  <ListRow key={email} icon={Mail} title={email} />
                ))}
                {listOtherRecipients(policy).map(recipient => (
                  <ListRow key={recipient} icon={Webhook} title={recipient} />
                ))}
              </RowGroup>
            </Section>
            <RelatedSection
              title={t('history.recent')}
              query={sentAlerts}
              emptyMessage={t('history.empty')}
            >
              {alerts =>
                alerts
                  .filter(alert => alert.policy_id === policyId)
                  .sort(NEWEST_ALERT_FIRST.compare)
                  .slice(0, RECENT_ALERT_COUNT)
                  .map(alert => <SentAlertRow key={alert.id} alert={alert} />)
              }
            </RelatedSection>
            <AlertActions scope={scope} policy={policy} />
          </>
        );
      }}
    </ResourceDetail>
  );
}

export const alertDetailPage = definePage('alertDetail', AlertDetail);
