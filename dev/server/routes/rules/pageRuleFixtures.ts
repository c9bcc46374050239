import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone, hasPlan } from '../../state/zones';

export interface PageRule {
  id: string;
  targets: { target: 'url'; constraint: { operator: 'matches'; value: string } }[];
  actions: { id: string; value?: unknown }[];
  status: 'active' | 'disabled';
  created_on: string;
  modified_on: string;
}

function createFixture(
  zoneId: string,
  urlPattern: string,
  status: PageRule['status'],
  actions: PageRule['actions'],
): PageRule {
  return {
    id: deriveId('pageRule', zoneId, urlPattern),
    targets: [{ target: 'url', constraint: { operator: 'matches', value: urlPattern } }],
    actions,
    status,
    created_on: getTimestamp({ days: -420 }),
    modified_on: getTimestamp({ days: -96 }),
  };
}

/** Keyed by zone id, in ascending order of priority. Zones on the Free plan have no rules. */
export const pageRules = defineCollection((zoneId, state): PageRule[] => {
  const zone = getZone(state, zoneId);
  if (!hasPlan(zone, 'pro')) {
    return [];
  }
  return [
    createFixture(zoneId, `${zone.name}/preview/*`, 'disabled', [
      { id: 'cache_level', value: 'bypass' },
      { id: 'security_level', value: 'high' },
    ]),
    createFixture(zoneId, `*${zone.name}/downloads/*`, 'active', [
      { id: 'cache_level', value: 'cache_everything' },
      { id: 'edge_cache_ttl', value: 604_800 },
      { id: 'cache_deception_armor', value: 'on' },
    ]),
    createFixture(zoneId, `blog.${zone.name}/*`, 'active', [
      { id: 'forwarding_url', value: { url: `https://${zone.name}/blog/$1`, status_code: 301 } },
    ]),
  ];
});
