import isEqual from 'fast-deep-equal';

import type { PageRule, PageRuleDefinition } from '../../core/rules/pageRule';
import { isRuleEnabled } from '../../core/rules/rule';
import { encodePath, type ProviderClient } from './client';
import type { RuleEditor } from './ruleEditor';

interface PageRuleResponse {
  id: string;
  targets?: PageRule['targets'] | null;
  actions?: PageRule['actions'] | null;
  priority?: number | null;
  status?: string | null;
  modified_on?: string | null;
}

const LOWEST_PRIORITY = 1;

function toPageRule(response: PageRuleResponse): PageRule {
  return {
    id: response.id,
    targets: response.targets ?? [],
    actions: response.actions ?? [],
    priority: response.priority ?? LOWEST_PRIORITY,
    enabled: response.status === 'active',
    last_updated: response.modified_on,
  };
}

function getStatus(definition: PageRuleDefinition): string {
  return isRuleEnabled(definition) ? 'active' : 'disabled';
}

export function getPageRulesPath(zoneId: string): string {
  return encodePath`/zones/${zoneId}/pagerules`;
}

/** Resolves the rules in the order in which the provider tries them. */
export async function listPageRules(client: ProviderClient, zoneId: string): Promise<PageRule[]> {
  const responses = await client.get<PageRuleResponse[] | null>(getPageRulesPath(zoneId));
  return (responses ?? []).map(toPageRule).sort((left, right) => right.priority - left.priority);
}

// The provider renumbers the other rules around a written priority, so a move is one request.
export async function loadPageRuleEditor(
  client: ProviderClient,
  zoneId: string,
): Promise<RuleEditor<PageRuleDefinition>> {
  const rules = await listPageRules(client, zoneId);
  const getRulePath = (ruleId: string): string => getPageRulesPath(zoneId) + encodePath`/${ruleId}`;
  return {
    rules,
    async createRule(definition, index = rules.length) {
      const { targets, actions } = definition;
      const nextRule = rules[index];
      const priority = nextRule ? nextRule.priority + 1 : LOWEST_PRIORITY;
      const body = { targets, actions, priority, status: getStatus(definition) };
      return toPageRule(await client.post(getPageRulesPath(zoneId), body));
    },
    async updateRule(ruleId, definition) {
      const { targets, actions } = definition;
      const storedRule = rules.find(({ id }) => id === ruleId);
      // A toggle omits the settings, because the provider rejects some retired ones in a request.
      const isToggle = isEqual([targets, actions], [storedRule?.targets, storedRule?.actions]);
      const status = getStatus(definition);
      const body = isToggle ? { status } : { targets, actions, status };
      return toPageRule(await client.patch(getRulePath(ruleId), body));
    },
    moveRule: (ruleId, index) =>
      client.patch(getRulePath(ruleId), { priority: rules[index]?.priority ?? LOWEST_PRIORITY }),
    deleteRule: ruleId => client.delete(getRulePath(ruleId)),
  };
}
