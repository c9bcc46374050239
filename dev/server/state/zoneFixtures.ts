import { ACCOUNT_IDS, ZONE_IDS } from '../fixtureIds';

export const ZONE_STATUSES = ['initializing', 'pending', 'active', 'moved'] as const;

export type ZoneStatus = (typeof ZONE_STATUSES)[number];
export type PlanId = 'free' | 'pro' | 'business' | 'enterprise';

export interface ZoneFixture {
  name: string;
  id?: string;
  status?: ZoneStatus;
  planId?: PlanId;
  paused?: boolean;
}

/** Names the zones site-0001.example, site-0002.example and so on, from `firstNumber`. */
export function createNumberedZoneFixtures(firstNumber: number, zoneCount: number): ZoneFixture[] {
  return Array.from({ length: zoneCount }, (_, index) => ({
    name: `site-${String(firstNumber + index).padStart(4, '0')}.example`,
  }));
}

export const ZONE_FIXTURES_BY_ACCOUNT: Record<string, ZoneFixture[]> = {
  [ACCOUNT_IDS.studio]: [
    { name: 'example.com', id: ZONE_IDS.exampleCom, planId: 'pro' },
    { name: 'example.net', id: ZONE_IDS.exampleNet, status: 'pending' },
    { name: 'example.org', id: ZONE_IDS.exampleOrg, status: 'moved' },
  ],
  [ACCOUNT_IDS.agency]: [
    { name: 'example.com', id: ZONE_IDS.agencyExampleCom, planId: 'pro' },
    { name: 'xn--bcher-kva.example', id: ZONE_IDS.internationalized },
    { name: 'docs.example', id: ZONE_IDS.business, planId: 'business' },
    { name: 'platform.example', id: ZONE_IDS.enterprise, planId: 'enterprise' },
    { name: 'shop.example', id: ZONE_IDS.paused, planId: 'pro', paused: true },
    { name: 'status.example' },
    { name: 'studio.example' },
    { name: 'journal.example', planId: 'pro' },
    { name: 'international-design-conference.example' },
    { name: 'launch.example', status: 'pending' },
    { name: 'portfolio.example', status: 'pending' },
    { name: 'legacy.example', status: 'moved' },
  ],
  [ACCOUNT_IDS.retail]: [
    { name: 'market.example', planId: 'business' },
    { name: 'outlet.example' },
  ],
  [ACCOUNT_IDS.large]: [
    { name: 'hosting.example', id: ZONE_IDS.large, planId: 'enterprise' },
    ...createNumberedZoneFixtures(2, 499),
  ],
};
