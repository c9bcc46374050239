import { catchErrorKinds } from '../../core/errors/providerError';
import type { Rule, RuleDefinition, Ruleset, RulesetPhase } from '../../core/rules/rule';
import { encodePath, type ProviderClient } from './client';
import type { RuleEditor } from './ruleEditor';

interface RulesetResponse {
  id: string;
  rules?:
    | (Omit<Rule, 'action' | 'expression'> & {
        action?: string | null;
        expression?: string | null;
      })[]
    | null;
}

function toRuleset(response: RulesetResponse | null): Ruleset {
  const rules = (response?.rules ?? []).map(rule => ({
    ...rule,
    action: rule.action ?? '',
    expression: rule.expression ?? '',
  }));
  return { id: response?.id ?? null, rules };
}

export function getEntryPointPath(zoneId: string, phase: RulesetPhase): string {
  return encodePath`/zones/${zoneId}/rulesets/phases/${phase}/entrypoint`;
}

export async function getRuleset(
  client: ProviderClient,
  zoneId: string,
  phase: RulesetPhase,
): Promise<Ruleset> {
  const request = client.get<RulesetResponse>(getEntryPointPath(zoneId, phase));
  return toRuleset(await catchErrorKinds(request, 'notFound'));
}

/** With `isDryRun`, the provider validates each write and saves nothing. */
export async function loadRulesetEditor(
  client: ProviderClient,
  zoneId: string,
  phase: RulesetPhase,
  { isDryRun }: { isDryRun?: true } = {},
): Promise<RuleEditor<RuleDefinition>> {
  const { id: rulesetId, rules } = await getRuleset(client, zoneId, phase);
  const query = { dry_run: isDryRun };
  const rulesetsPath = encodePath`/zones/${zoneId}/rulesets`;
  const getRulesPath = (): string => rulesetsPath + encodePath`/${rulesetId ?? ''}/rules`;
  const getRulePath = (ruleId: string): string => getRulesPath() + encodePath`/${ruleId}`;

  function postRule(
    definition: RuleDefinition,
    nextRule: Rule | undefined,
  ): Promise<RulesetResponse | null> {
    // PUT on the entry point would create the ruleset too, but it replaces every existing rule.
    if (rulesetId === null) {
      return client.post(
        rulesetsPath,
        { name: 'default', kind: 'zone', phase, rules: [definition] },
        query,
      );
    }
    const position = nextRule && { before: nextRule.id };
    return client.post(getRulesPath(), { ...definition, position }, query);
  }

  return {
    rules,
    async createRule(definition, index = rules.length) {
      const ruleset = toRuleset(await postRule(definition, rules[index]));
      const addedRules = ruleset.rules.filter(({ id }) => !rules.some(rule => rule.id === id));
      // The response is the whole ruleset, so a concurrent addition makes the new rule ambiguous.
      return addedRules.length === 1 ? addedRules[0] : undefined;
    },
    // Despite its method, the request replaces the rule, so `definition` must be complete.
    async updateRule(ruleId, definition) {
      const ruleset = toRuleset(await client.patch(getRulePath(ruleId), definition, query));
      return ruleset.rules.find(({ id }) => id === ruleId);
    },
    moveRule: (ruleId, index) =>
      client.patch(getRulePath(ruleId), { position: { index: index + 1 } }, query),
    deleteRule: ruleId => client.delete(getRulePath(ruleId), undefined, query),
  };
}
