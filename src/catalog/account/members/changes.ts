import type { ChangeConfirmation, FormChange, MergeRemoteValues } from '../../../containers';
import { ProviderRequestError } from '../../../core/errors/providerError';
import type { AccountScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import {
  deleteMember,
  getMember,
  inviteMember,
  replaceMemberPolicies,
  type Member,
  type MemberPolicy,
} from '../../../services/provider/members';
import { toGrantValues, toMemberPolicy, type MemberValues } from './formValues';
import { formatMemberRoles, getMemberEmail, listAllowPolicies } from './presentation';
import { membersQuery } from './queries';

const t = getTranslator('members');

const invalidates = [membersQuery];

export function buildInviteChange({ accountId }: AccountScope, values: MemberValues): FormChange {
  return {
    summary: t('activity.create', { email: values.email }),
    invalidates,
    sendRequest: client => inviteMember(client, accountId, values.email, toMemberPolicy(values)),
  };
}

/** Edits `policy`, or adds the first allow policy without it. Other policies are sent unchanged. */
export function buildAccessChange(
  { accountId }: AccountScope,
  member: Member,
  policy: MemberPolicy | undefined,
  mergeRemoteValues: MergeRemoteValues<MemberValues>,
): FormChange {
  return {
    summary: t('activity.update', { email: getMemberEmail(member) }),
    invalidates,
    async sendRequest(client) {
      const remoteMember = await getMember(client, accountId, member.id);
      const allowPolicies = listAllowPolicies(remoteMember);
      // A remote edit gives every policy a new id, after which only a sole policy is identifiable.
      const isSolePolicy = allowPolicies.length === 1 && listAllowPolicies(member).length === 1;
      const remotePolicy =
        policy && allowPolicies.find(({ id }) => isSolePolicy || id === policy.id);
      // PUT drops the deprecated roles, and the review has warned only of those in `member`.
      const hasUnreviewedRole = (remoteMember.roles ?? []).some(
        ({ id }) => !member.roles?.some(role => role.id === id),
      );
      // Without `policy`, a remote policy is either unreviewed or the result of a lost response.
      const hasPolicyConflict = policy ? !remotePolicy : allowPolicies.length > 0;
      if (hasPolicyConflict || hasUnreviewedRole) {
        throw new ProviderRequestError({ kind: 'conflict' });
      }
      return replaceMemberPolicies(client, accountId, member.id, [
        { ...remotePolicy, ...toMemberPolicy(mergeRemoteValues(toGrantValues(remotePolicy))) },
        ...(remoteMember.policies ?? []).filter(otherPolicy => otherPolicy !== remotePolicy),
      ]);
    },
  };
}

export function buildRemovalConfirmation(
  scope: AccountScope,
  member: Member,
  accountName: string,
): ChangeConfirmation {
  const email = getMemberEmail(member);
  const operation = member.status === 'pending' ? 'withdraw' : 'remove';
  return {
    title: t(`${operation}.title`, { email }),
    message: t(`${operation}.message`, { accountName }),
    warning: operation === 'remove' ? t('lockoutWarning') : undefined,
    confirmLabel: t(`${operation}.action`),
    change: {
      scope,
      permission: 'accountSettings.edit',
      summary: t('activity.delete', { email }),
      fieldChanges: [{ label: t('fields.roles'), before: formatMemberRoles(member) }],
      invalidates,
      sendRequest: client => deleteMember(client, scope.accountId, member.id),
    },
    successMessage: t(`${operation}.done`),
  };
}
