import type { AccountScope } from '../../../core/scope/providerScope';
import {
  listMemberRoles,
  listMembers,
  listResourceGroups,
  type Member,
  type MemberRole,
  type ResourceGroup,
} from '../../../services/provider/members';
import { defineProviderQuery } from '../../../store/queries/defineProviderQuery';

const permission = 'accountSettings.read';

export const membersQuery = defineProviderQuery<AccountScope, Member[]>({
  name: 'members',
  permission,
  fetch: (client, { accountId }, options) => listMembers(client, accountId, options),
});

export const memberRolesQuery = defineProviderQuery<AccountScope, MemberRole[]>({
  name: 'memberRoles',
  permission,
  fetch: (client, { accountId }) => listMemberRoles(client, accountId),
});

export const resourceGroupsQuery = defineProviderQuery<AccountScope, ResourceGroup[]>({
  name: 'resourceGroups',
  permission,
  fetch: (client, { accountId }) => listResourceGroups(client, accountId),
});
