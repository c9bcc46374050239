import { requireResource } from '../../core/errors/providerError';
import { encodePath, listAllPages, type ListOptions, type ProviderClient } from './client';

export interface IpAccessRuleInput {
  mode: string;
  configuration: { target: string; value: string };
  notes?: string | null;
}

export interface IpAccessRule extends IpAccessRuleInput {
  id: string;
  /** A zone's list includes the rules of its account and its owner. */
  scope?: { type?: string } | null;
  created_on?: string | null;
  modified_on?: string | null;
}

function getRulesPath(zoneId: string): string {
  return encodePath`/zones/${zoneId}/firewall/access_rules/rules`;
}

export function listIpAccessRules(
  client: ProviderClient,
  zoneId: string,
  options?: ListOptions<IpAccessRule>,
): Promise<IpAccessRule[]> {
  return listAllPages(client, getRulesPath(zoneId), { ...options, pageSize: 500 });
}

// The API has no operation that reads one zone-level rule.
export async function getIpAccessRule(
  client: ProviderClient,
  zoneId: string,
  ruleId: string,
): Promise<IpAccessRule> {
  return requireResource((await listIpAccessRules(client, zoneId)).find(({ id }) => id === ruleId));
}

export function createIpAccessRule(
  client: ProviderClient,
  zoneId: string,
  input: IpAccessRuleInput,
): Promise<IpAccessRule> {
  return client.post(getRulesPath(zoneId), input);
}

export function updateIpAccessRule(
  client: ProviderClient,
  zoneId: string,
  ruleId: string,
  { mode, notes }: Pick<IpAccessRuleInput, 'mode' | 'notes'>,
): Promise<IpAccessRule> {
  return client.patch(getRulesPath(zoneId) + encodePath`/${ruleId}`, { mode, notes });
}

// Any other `cascade` value deletes the matching rules of other zones too.
export function deleteIpAccessRule(
  client: ProviderClient,
  zoneId: string,
  ruleId: string,
): Promise<unknown> {
  return client.delete(getRulesPath(zoneId) + encodePath`/${ruleId}`, { cascade: 'none' });
}
