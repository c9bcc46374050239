import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery, useScreenTitle } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatRelativeTime, formatUnknownValue, joinDetails } from '../../../i18n/format';
import type { SentAlert } from '../../../services/provider/notificationPolicies';
import { definePage, ResourceList, sortByNewest } from '../../shared';
import { getAlertName } from './presentation';
import { sentAlertsQuery } from './queries';

const t = getTranslator('notificationPolicies');

export const NEWEST_ALERT_FIRST = sortByNewest<SentAlert>(alert => alert.sent);

const SORT_ORDERS = [NEWEST_ALERT_FIRST];

function formatDestination({ mechanism, mechanism_type: type }: SentAlert): string | undefined {
  if (type === 'email') {
    return mechanism;
  }
  return type === 'pagerduty' ? t('pagerDuty') : formatUnknownValue(type);
}

// The body of some alert types is JSON.
function formatMessage(alert: SentAlert): string {
  const body = alert.alert_body?.trim();
  return body && !/^[[{]/.test(body) ? body : getAlertName(alert);
}

export function SentAlertRow({ alert }: { alert: SentAlert }): ReactElement {
  return (
    <ListRow
      title={formatMessage(alert)}
      subtitle={joinDetails(formatRelativeTime(alert.sent), formatDestination(alert))}
      maxLineCount={4}
    />
  );
}

function SentAlertList({ scope }: { scope: AccountScope }): ReactElement {
  useScreenTitle(t('history.title'));
  return (
    <ResourceList
      scope={scope}
      query={useProviderQuery(sentAlertsQuery, scope)}
      getKey={alert => alert.id}
      getSummary={alerts => t('history.summary', { count: alerts.length })}
      getSearchText={alert =>
        joinDetails(alert.name, formatMessage(alert), formatDestination(alert))
      }
      sortOrders={SORT_ORDERS}
      renderRow={alert => <SentAlertRow alert={alert} />}
      emptyState={{ icon: Send, title: t('history.emptyTitle'), message: t('history.empty') }}
    />
  );
}

export const sentAlertListPage = definePage('sentAlertList', SentAlertList);
