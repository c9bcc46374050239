import { encodePath, type ProviderClient } from './client';

export interface GatewayRuleInput {
  name: string;
  action: string;
  enabled?: boolean;
  description?: string | null;
  filters?: string[] | null;
  /** Rules of one filter run in ascending order. */
  precedence?: number;
  traffic?: string | null;
  identity?: string | null;
  device_posture?: string | null;
}

export interface GatewayRule extends GatewayRuleInput {
  id: string;
  /** Time ranges by weekday (`mon`), and `time_zone`. */
  schedule?: Partial<Record<string, string>> | null;
  expiration?: { expires_at?: string; expired?: boolean } | null;
  rule_settings?: { block_reason?: string | null } | null;
  read_only?: boolean;
  sharable?: boolean;
  source_account?: string;
  version?: number;
  warning_status?: string | null;
  created_at?: string | null;
  updated_at?: string | null;
  deleted_at?: string | null;
}

function getRulesPath(accountId: string): string {
  return encodePath`/accounts/${accountId}/gateway/rules`;
}

// `rule_settings` can hold header values, which must not enter the store.
export async function listGatewayRules(
  client: ProviderClient,
  accountId: string,
): Promise<GatewayRule[]> {
  const rules = await client.get<GatewayRule[] | null>(getRulesPath(accountId));
  return (rules ?? []).map(rule => ({
    ...rule,
    rule_settings: { block_reason: rule.rule_settings?.block_reason },
  }));
}

export function getGatewayRule(
  client: ProviderClient,
  accountId: string,
  ruleId: string,
): Promise<GatewayRule> {
  return client.get(getRulesPath(accountId) + encodePath`/${ruleId}`);
}

export function createGatewayRule(
  client: ProviderClient,
  accountId: string,
  input: GatewayRuleInput,
): Promise<GatewayRule> {
  return client.post(getRulesPath(accountId), input);
}

/** PUT replaces the rule, so every writable field of `current` is sent again. */
export function updateGatewayRule(
  client: ProviderClient,
  accountId: string,
  current: GatewayRule,
  input: GatewayRuleInput,
): Promise<GatewayRule> {
  const {
    id,
    read_only,
    sharable,
    source_account,
    version,
    warning_status,
    created_at,
    updated_at,
    deleted_at,
    ...writableFields
  } = current;
  return client.put(getRulesPath(accountId) + encodePath`/${id}`, { ...writableFields, ...input });
}

export function patchGatewayRule(
  client: ProviderClient,
  accountId: string,
  ruleId: string,
  fields: Pick<GatewayRuleInput, 'enabled' | 'precedence'>,
): Promise<GatewayRule> {
  return client.patch(getRulesPath(accountId) + encodePath`/${ruleId}`, fields);
}

export function deleteGatewayRule(
  client: ProviderClient,
  accountId: string,
  ruleId: string,
): Promise<unknown> {
  return client.delete(getRulesPath(accountId) + encodePath`/${ruleId}`);
}
