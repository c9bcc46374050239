import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listAlertPolicies,
  listAlertTypes,
  listSentAlerts,
  type AlertPolicy,
  type AlertType,
  type SentAlert,
} from '../../../services/provider/notificationPolicies';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

const permission = 'notifications.read';

export const alertPoliciesQuery = defineProviderQuery<AccountScope, AlertPolicy[]>({
  name: 'alertPolicies',
  permission,
  fetch: (client, { accountId }) => listAlertPolicies(client, accountId),
});

export const alertTypesQuery = defineProviderQuery<AccountScope, AlertType[]>({
  name: 'alertTypes',
  permission,
  staleAfterSeconds: 3600,
  fetch: (client, { accountId }) => listAlertTypes(client, accountId),
});

export const sentAlertsQuery = defineProviderQuery<AccountScope, SentAlert[]>({
  name: 'sentAlerts',
  permission,
  fetch: (client, { accountId }, options) => listSentAlerts(client, accountId, options),
});
