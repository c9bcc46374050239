import { getTranslator } from '../../../i18n';
import { formatList } from '../../../i18n/format';
import type {
  Member,
  MemberPolicy,
  MemberRole,
  ResourceGroup,
} from '../../../services/provider/members';
import { defineStatuses, type StatusDescription } from '../../shared';
import type { FormatResourceScope } from '../useFormatResourceScope';

const t = getTranslator('members');
const tCommon = getTranslator('common');

const describeStatus = defineStatuses(
  { accepted: 'success', noTwoFactor: 'warning', pending: 'accent' },
  (key, part) => t(`statuses.${key}.${part}`),
);

export function describeMemberStatus({ status, user }: Member): StatusDescription {
  return describeStatus(
    status === 'accepted' && user?.two_factor_authentication_enabled === false
      ? 'noTwoFactor'
      : status,
  );
}

export function getMemberEmail({ email, user }: Member): string {
  return email ?? user?.email ?? tCommon('unknown');
}

export function listAllowPolicies({ policies }: Member): MemberPolicy[] {
  return policies?.filter(({ access }) => access !== 'deny') ?? [];
}

export function formatRoles(roles: readonly MemberRole[] | null | undefined): string {
  return (
    formatList([...new Set(roles?.map(({ name }) => name ?? tCommon('unknown')))]) || t('noRoles')
  );
}

export function formatMemberRoles(member: Member): string {
  return formatRoles([
    ...listAllowPolicies(member).flatMap(policy => policy.permission_groups ?? []),
    ...(member.roles ?? []),
  ]);
}

// The name of a group that the provider has generated is its resource key, so the scope comes first.
export function formatResourceGroups(
  groups: readonly ResourceGroup[] | null | undefined,
  formatScope: FormatResourceScope,
): string {
  return formatList(
    (groups ?? []).map(({ name, scope }) =>
      scope?.key === undefined
        ? (name ?? tCommon('unknown'))
        : formatScope(
            scope.key,
            scope.objects?.map(({ key }) => key),
          ),
    ),
  );
}
