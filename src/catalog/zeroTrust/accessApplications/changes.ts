import type { FormChange, MergeRemoteValues } from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createAccessApplication,
  deleteAccessApplication,
  getAccessApplication,
  revokeApplicationSessions,
  updateAccessApplication,
  type AccessApplication,
} from '../../../services/provider/accessApplications';
import type { Change } from '../../../store/changes/change';
import { accessPoliciesQuery } from '../accessPolicies/queries';
import { userSessionsQuery } from '../accessUsers/queries';
import { toApplicationInput, toFormValues, type ApplicationFormValues } from './formValues';
import { formatApplicationName } from './presentation';
import { accessApplicationsQuery } from './queries';

const t = getTranslator('accessApplications');

// A policy's response counts its applications.
const invalidates = [accessApplicationsQuery, accessPoliciesQuery];

export function buildCreateChange(
  { accountId }: AccountScope,
  values: ApplicationFormValues,
): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates,
    sendRequest: client => createAccessApplication(client, accountId, toApplicationInput(values)),
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  application: AccessApplication,
  mergeRemoteValues: MergeRemoteValues<ApplicationFormValues>,
): FormChange {
  return {
    summary: t('activity.update', { name: formatApplicationName(application) }),
    invalidates,
    async sendRequest(client) {
      const current = await getAccessApplication(client, accountId, application.id);
      const input = toApplicationInput(mergeRemoteValues(toFormValues(current)), current);
      return updateAccessApplication(client, accountId, current, input);
    },
  };
}

export function buildRevokeChange(scope: AccountScope, application: AccessApplication): Change {
  return {
    scope,
    permission: 'accessApps.edit',
    summary: t('activity.revoke', { name: formatApplicationName(application) }),
    invalidates: [userSessionsQuery],
    sendRequest: client => revokeApplicationSessions(client, scope.accountId, application.id),
  };
}

export function buildDeleteChange(scope: AccountScope, application: AccessApplication): Change {
  return {
    scope,
    permission: 'accessApps.edit',
    summary: t('activity.delete', { name: formatApplicationName(application) }),
    invalidates,
    sendRequest: client => deleteAccessApplication(client, scope.accountId, application.id),
  };
}
