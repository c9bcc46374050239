import type { Permission } from '../../core/permissions/permission';
import type { Ruleset, RulesetPhase } from '../../core/rules/rule';
import type { ZoneScope } from '../../core/scope/providerScope';
import { getRuleset } from '../../services/provider/rulesets';
import { defineProviderQuery, type ProviderQuery } from '../queries/defineProviderQuery';

type RulesetQuery = ProviderQuery<ZoneScope, Ruleset> & { permission: Permission };

function defineRulesetQuery(phase: RulesetPhase, permission: Permission): RulesetQuery {
  const query = defineProviderQuery<ZoneScope, Ruleset>({
    name: `ruleset_${phase}`,
    permission,
    fetch: (client, { zoneId }) => getRuleset(client, zoneId, phase),
  });
  return { ...query, permission };
}

/** One query per phase, because each phase has its own permission. */
export const rulesetQueries: Record<RulesetPhase, RulesetQuery> = {
  http_request_firewall_custom: defineRulesetQuery('http_request_firewall_custom', 'zoneWaf.read'),
  http_ratelimit: defineRulesetQuery('http_ratelimit', 'zoneWaf.read'),
  http_request_cache_settings: defineRulesetQuery('http_request_cache_settings', 'cacheRules.read'),
  http_request_dynamic_redirect: defineRulesetQuery(
    'http_request_dynamic_redirect',
    'singleRedirect.read',
  ),
  http_response_headers_transform: defineRulesetQuery(
    'http_response_headers_transform',
    'transformRules.read',
  ),
  http_request_late_transform: defineRulesetQuery(
    'http_request_late_transform',
    'transformRules.read',
  ),
  http_request_transform: defineRulesetQuery('http_request_transform', 'transformRules.read'),
  http_request_origin: defineRulesetQuery('http_request_origin', 'originRules.read'),
};
