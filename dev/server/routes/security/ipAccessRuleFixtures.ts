import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone } from '../../state/zones';

export const IP_ACCESS_MODES = [
  'block',
  'challenge',
  'whitelist',
  'js_challenge',
  'managed_challenge',
] as const;

type IpAccessMode = (typeof IP_ACCESS_MODES)[number];

export interface IpAccessRule {
  id: string;
  mode: IpAccessMode;
  allowed_modes: IpAccessMode[];
  configuration: { target: 'ip' | 'ip6' | 'ip_range' | 'asn' | 'country'; value: string };
  notes: string;
  created_on: string;
  modified_on: string;
}

type IpAccessRuleFields = Pick<IpAccessRule, 'mode' | 'configuration' | 'notes'>;

export function createIpAccessRule(
  id: string,
  fields: IpAccessRuleFields,
  createdOn = getTimestamp(),
): IpAccessRule {
  return {
    id,
    ...fields,
    allowed_modes: [...IP_ACCESS_MODES],
    created_on: createdOn,
    modified_on: createdOn,
  };
}

// A function, so that no two zones or tests share a mutable object.
function createFixtures(): IpAccessRuleFields[] {
  return [
    {
      mode: 'block',
      configuration: { target: 'ip', value: '198.51.100.23' },
      notes: 'Repeated login attempts',
    },
    {
      mode: 'block',
      configuration: { target: 'ip6', value: '2001:db8:4f::9' },
      notes: 'Comment spam',
    },
    {
      mode: 'managed_challenge',
      configuration: { target: 'asn', value: 'AS64500' },
      notes: 'Hosting network that scrapes prices',
    },
    { mode: 'managed_challenge', configuration: { target: 'country', value: 'AQ' }, notes: '' },
    {
      mode: 'whitelist',
      configuration: { target: 'ip_range', value: '192.0.2.0/24' },
      notes: 'Office network',
    },
  ];
}

/** Keyed by zone id, newest first. Zones that are not active have no rules. */
export const ipAccessRules = defineCollection((zoneId, state): IpAccessRule[] => {
  if (getZone(state, zoneId).status !== 'active') {
    return [];
  }
  return createFixtures().map((fields, index) => {
    const createdOn = getTimestamp({ days: -2 - index * 19 });
    return createIpAccessRule(deriveId('ipAccessRule', zoneId, index), fields, createdOn);
  });
});
