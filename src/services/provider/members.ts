import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface MemberRole {
  id: string;
  name?: string;
  meta?: { description?: string } | null;
}

export interface ResourceGroup {
  id: string;
  name?: string;
  scope?: { key?: string; objects?: { key: string }[] | null } | null;
}

export interface MemberPolicy {
  id?: string;
  access?: string;
  permission_groups?: MemberRole[] | null;
  resource_groups?: ResourceGroup[] | null;
}

export interface Member {
  id: string;
  email?: string;
  status?: string;
  user?: {
    email?: string;
    first_name?: string | null;
    last_name?: string | null;
    two_factor_authentication_enabled?: boolean;
  } | null;
  policies?: MemberPolicy[] | null;
  /** Deprecated grants. A member can have roles, policies or both. */
  roles?: MemberRole[] | null;
}

const PAGE_SIZE = 50;

function getMemberPath(accountId: string, memberId: string): string {
  return encodePath`/accounts/${accountId}/members/${memberId}`;
}

// A request refers to groups by id only, and a policy's own id is read-only.
function toPolicyInput(policy: MemberPolicy): MemberPolicy {
  return {
    ...policy,
    id: undefined,
    permission_groups: policy.permission_groups?.map(({ id }) => ({ id })),
    resource_groups: policy.resource_groups?.map(({ id }) => ({ id })),
  };
}

export function listMembers(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<Member>,
): Promise<Member[]> {
  return listAllPages(client, encodePath`/accounts/${accountId}/members`, {
    ...options,
    pageSize: PAGE_SIZE,
  });
}

export function getMember(
  client: ProviderClient,
  accountId: string,
  memberId: string,
): Promise<Member> {
  return client.get(getMemberPath(accountId, memberId));
}

export function inviteMember(
  client: ProviderClient,
  accountId: string,
  email: string,
  policy: MemberPolicy,
): Promise<Member> {
  return client.post(encodePath`/accounts/${accountId}/members`, {
    email,
    policies: [toPolicyInput(policy)],
  });
}

/** Replaces every grant of the member, including the deprecated roles. */
export function replaceMemberPolicies(
  client: ProviderClient,
  accountId: string,
  memberId: string,
  policies: MemberPolicy[],
): Promise<Member> {
  return client.put(getMemberPath(accountId, memberId), { policies: policies.map(toPolicyInput) });
}

export function deleteMember(
  client: ProviderClient,
  accountId: string,
  memberId: string,
): Promise<unknown> {
  return client.delete(getMemberPath(accountId, memberId));
}

export function listMemberRoles(client: ProviderClient, accountId: string): Promise<MemberRole[]> {
  return listAllPages(client, encodePath`/accounts/${accountId}/iam/permission_groups`, {
    pageSize: PAGE_SIZE,
  });
}

export async function listResourceGroups(
  client: ProviderClient,
  accountId: string,
): Promise<ResourceGroup[]> {
  return (
    (await client.get<ResourceGroup[] | null>(
      encodePath`/accounts/${accountId}/iam/resource_groups`,
    )) ?? []
  );
}
