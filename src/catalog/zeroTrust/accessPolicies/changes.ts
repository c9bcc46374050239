import type { FormChange, MergeRemoteValues } from '../../../containers';
import { diffFieldValues } from '../../../core/change/fieldChanges';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  createAccessPolicy,
  deleteAccessPolicy,
  getAccessPolicy,
  replaceAccessPolicy,
  toWritablePolicy,
  type AccessPolicy,
  type AccessPolicyInput,
} from '../../../services/provider/accessPolicies';
import type { Change } from '../../../store/changes/change';
import { assertUnchanged, defineUndoHandler } from '../../../store/changes/undoHandler';
import { accessApplicationsQuery } from '../accessApplications/queries';
import { toFormValues, toPolicyInput, type PolicyFormValues } from './formValues';
import { describePolicy } from './presentation';
import { accessPoliciesQuery } from './queries';

const t = getTranslator('accessPolicies');

interface PolicyUpdate {
  policyId: string;
  before: AccessPolicyInput;
  after: AccessPolicyInput;
}

// An application's response embeds its policies.
const invalidates = [accessPoliciesQuery, accessApplicationsQuery];

export const policyUpdateUndo = defineUndoHandler(
  'accessPolicyUpdate',
  ({ policyId, before, after }: PolicyUpdate, { accountId }) => ({
    permission: 'accessPolicies.edit',
    invalidates,
    async sendRequest(client) {
      assertUnchanged(after, toWritablePolicy(await getAccessPolicy(client, accountId, policyId)));
      return replaceAccessPolicy(client, accountId, policyId, before);
    },
  }),
);

export function buildCreateChange(
  { accountId }: AccountScope,
  values: PolicyFormValues,
): FormChange {
  return {
    summary: t('activity.create', { name: values.name }),
    invalidates,
    sendRequest: client => createAccessPolicy(client, accountId, toPolicyInput(values)),
  };
}

export function buildUpdateChange(
  { accountId }: AccountScope,
  { id: policyId, name }: AccessPolicy,
  mergeRemoteValues: MergeRemoteValues<PolicyFormValues>,
): FormChange<PolicyUpdate> {
  return {
    summary: t('activity.update', { name }),
    invalidates,
    async sendRequest(client) {
      const before = toWritablePolicy(await getAccessPolicy(client, accountId, policyId));
      const input = toPolicyInput(mergeRemoteValues(toFormValues(before)), before);
      const after = toWritablePolicy(await replaceAccessPolicy(client, accountId, policyId, input));
      return { policyId, before, after };
    },
    createUndo: policyUpdateUndo.createRecord,
  };
}

export function buildDeleteChange(scope: AccountScope, policy: AccessPolicy): Change {
  return {
    scope,
    permission: 'accessPolicies.edit',
    summary: t('activity.delete', { name: policy.name }),
    fieldChanges: diffFieldValues(describePolicy(policy, []), []),
    invalidates,
    sendRequest: client => deleteAccessPolicy(client, scope.accountId, policy.id),
  };
}
