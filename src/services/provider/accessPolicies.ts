import type { AccessRule } from '../../core/access/accessRules';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface AccessPolicyInput {
  name: string;
  decision: string;
  include?: AccessRule[] | null;
  require?: AccessRule[] | null;
  exclude?: AccessRule[] | null;
}

export interface AccessPolicy extends AccessPolicyInput {
  id: string;
  session_duration?: string | null;
  approval_required?: boolean | null;
  purpose_justification_required?: boolean | null;
  isolation_required?: boolean | null;
  account_id?: string;
  reusable?: boolean;
  app_count?: number | null;
  created_at?: string | null;
  updated_at?: string | null;
}

function getPoliciesPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/access/policies`;
}

/** Removes the fields that the provider sets. Unknown fields remain, because PUT replaces the policy. */
export function toWritablePolicy({
  id,
  account_id,
  reusable,
  app_count,
  created_at,
  updated_at,
  ...input
}: AccessPolicy): AccessPolicyInput {
  return input;
}

export function listAccessPolicies(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<AccessPolicy>,
): Promise<AccessPolicy[]> {
  return listAllPages(client, getPoliciesPath(accountId), { ...options, pageSize: 1000 });
}

export function getAccessPolicy(
  client: ProviderClient,
  accountId: string,
  policyId: string,
): Promise<AccessPolicy> {
  return client.get(getPoliciesPath(accountId) + encodePath`/${policyId}`);
}

export function createAccessPolicy(
  client: ProviderClient,
  accountId: string,
  input: AccessPolicyInput,
): Promise<AccessPolicy> {
  return client.post(getPoliciesPath(accountId), input);
}

export function replaceAccessPolicy(
  client: ProviderClient,
  accountId: string,
  policyId: string,
  input: AccessPolicyInput,
): Promise<AccessPolicy> {
  return client.put(getPoliciesPath(accountId) + encodePath`/${policyId}`, input);
}

export function deleteAccessPolicy(
  client: ProviderClient,
  accountId: string,
  policyId: string,
): Promise<unknown> {
  return client.delete(getPoliciesPath(accountId) + encodePath`/${policyId}`);
}
