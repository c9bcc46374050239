import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export type AlertFilters = Record<string, string[]>;

type Recipients = { id: string }[] | null;

export interface AlertPolicyInput {
  name?: string;
  description?: string;
  alert_type?: string;
  enabled?: boolean;
  mechanisms?: { email?: Recipients; webhooks?: Recipients; pagerduty?: Recipients } | null;
  filters?: AlertFilters | null;
}

export interface AlertPolicy extends AlertPolicyInput {
  id: string;
}

export interface AlertFilterOption {
  Key: string;
  /** The allowed number of values, such as `0-1` or `1-n`. */
  Range?: string;
  AvailableValues?: { ID: string; Description?: string }[] | null;
}

export interface AlertType {
  type: string;
  display_name?: string;
  description?: string;
  filter_options?: AlertFilterOption[] | null;
}

export interface SentAlert {
  id: string;
  name?: string;
  alert_body?: string;
  mechanism?: string;
  mechanism_type?: string;
  policy_id?: string;
  sent?: string;
}

function getAlertingPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/alerting/v3`;
}

function getPolicyPath(accountId: string, policyId: string): string {
  return getAlertingPath(accountId) + encodePath`/policies/${policyId}`;
}

export async function listAlertPolicies(
  client: ProviderClient,
  accountId: string,
): Promise<AlertPolicy[]> {
  return (await client.get<AlertPolicy[] | null>(`${getAlertingPath(accountId)}/policies`)) ?? [];
}

export function createAlertPolicy(
  client: ProviderClient,
  accountId: string,
  input: AlertPolicyInput,
): Promise<unknown> {
  return client.post(`${getAlertingPath(accountId)}/policies`, input);
}

/** Merges the result of `getEdits` into a fresh copy, so that no mechanism or filter is lost. */
export async function updateAlertPolicy(
  client: ProviderClient,
  accountId: string,
  policyId: string,
  getEdits: (policy: AlertPolicy) => AlertPolicyInput,
): Promise<unknown> {
  const path = getPolicyPath(accountId, policyId);
  const policy = await client.get<AlertPolicy>(path);
  return client.put(path, {
    ...policy,
    ...getEdits(policy),
    id: undefined,
    created: undefined,
    modified: undefined,
  });
}

export function deleteAlertPolicy(
  client: ProviderClient,
  accountId: string,
  policyId: string,
): Promise<unknown> {
  return client.delete(getPolicyPath(accountId, policyId));
}

export function sendTestAlert(
  client: ProviderClient,
  accountId: string,
  policyId: string,
): Promise<unknown> {
  return client.post(`${getPolicyPath(accountId, policyId)}/test`, {});
}

export async function listAlertTypes(
  client: ProviderClient,
  accountId: string,
): Promise<AlertType[]> {
  const typesByProduct = await client.get<Record<string, AlertType[] | null> | null>(
    `${getAlertingPath(accountId)}/available_alerts`,
  );
  return Object.values(typesByProduct ?? {}).flatMap(types => types ?? []);
}

export function listSentAlerts(
  client: ProviderClient,
  accountId: string,
  options?: ListOptions<SentAlert>,
): Promise<SentAlert[]> {
  return listAllPages(client, `${getAlertingPath(accountId)}/history`, {
    ...options,
    pageSize: 1000,
  });
}
