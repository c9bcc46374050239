import { catchErrorKinds } from '../../core/errors/providerError';
import type { Rule, RuleDefinition, Ruleset, RulesetPhase } from '../../core/rules/rule';
import { encodePath, type ProviderClient } from './client';

interface RulesetResponse {
  id: string;
  rules?: Rule[] | null;
}

export interface RulesetAddress {
  zoneId: string;
  phase: RulesetPhase;
  /** `null` only after the entry point has answered 404. */
  rulesetId: string | null;
}

export interface RuleAddress {
  zoneId: string;
  rulesetId: string;
  ruleId: string;
}

/** An empty `before` is the first position, and an empty `after` the last. */
export type RulePosition = { before: string } | { after: string };

interface WriteOptions {
  /** Validates without saving. The resolved ruleset is then empty. */
  isDryRun?: boolean;
}

function toRuleset(response: RulesetResponse | null): Ruleset {
  return { id: response?.id ?? null, rules: response?.rules ?? [] };
}

function getRulePath({ zoneId, rulesetId, ruleId }: RuleAddress): string {
  return encodePath`/zones/${zoneId}/rulesets/${rulesetId}/rules/${ruleId}`;
}

export async function getRuleset(
  client: ProviderClient,
  zoneId: string,
  phase: RulesetPhase,
): Promise<Ruleset> {
  const path = encodePath`/zones/${zoneId}/rulesets/phases/${phase}/entrypoint`;
  return toRuleset(await catchErrorKinds(client.get<RulesetResponse>(path), 'notFound'));
}

// PUT on the entry point would also create a missing ruleset, but it replaces every existing rule.
export async function createRule(
  client: ProviderClient,
  { zoneId, phase, rulesetId }: RulesetAddress,
  definition: RuleDefinition,
  { isDryRun, position }: WriteOptions & { position?: RulePosition } = {},
): Promise<Ruleset> {
  const query = { dry_run: isDryRun };
  if (rulesetId === null) {
    const body = { name: 'default', kind: 'zone', phase, rules: [definition] };
    return toRuleset(await client.post(encodePath`/zones/${zoneId}/rulesets`, body, query));
  }
  const path = encodePath`/zones/${zoneId}/rulesets/${rulesetId}/rules`;
  return toRuleset(await client.post(path, { ...definition, position }, query));
}

/** Despite its method, the request replaces the rule, so `definition` must be complete. */
export async function updateRule(
  client: ProviderClient,
  address: RuleAddress,
  definition: RuleDefinition,
  { isDryRun }: WriteOptions = {},
): Promise<Ruleset> {
  return toRuleset(await client.patch(getRulePath(address), definition, { dry_run: isDryRun }));
}

export async function moveRule(
  client: ProviderClient,
  address: RuleAddress,
  position: RulePosition,
): Promise<Ruleset> {
  return toRuleset(await client.patch(getRulePath(address), { position }));
}

export async function deleteRule(client: ProviderClient, address: RuleAddress): Promise<Ruleset> {
  return toRuleset(await client.delete(getRulePath(address)));
}
