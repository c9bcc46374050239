import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { rulesets } from '../../../dev/server/routes/rules/rulesetFixtures';

export function getStoredRuleset(provider, phase = 'http_request_firewall_custom') {
  return rulesets.get(provider.state, ZONE_IDS.exampleCom).find(ruleset => ruleset.phase === phase);
}

export function getWritableFields(rule) {
  return { ...rule, id: undefined, version: undefined, last_updated: undefined };
}
