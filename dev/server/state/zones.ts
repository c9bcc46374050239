import { USER_ID } from '../fixtureIds';
import { accounts, getAccount, type Account } from './accounts';
import { deriveId } from './ids';
import { defineCollection, type ProviderState } from './providerState';
import { getTimestamp } from './timestamps';
import {
  createNumberedZoneFixtures,
  ZONE_FIXTURES_BY_ACCOUNT,
  type PlanId,
  type ZoneFixture,
  type ZoneStatus,
} from './zoneFixtures';

interface ZonePlan {
  id: string;
  legacy_id: PlanId;
  name: string;
  price: number;
  currency: string;
}

export interface Zone {
  id: string;
  name: string;
  status: ZoneStatus;
  paused: boolean;
  type: 'full' | 'partial' | 'secondary' | 'internal';
  account: { id: string; name: string };
  owner: { id: string; type: string };
  plan: ZonePlan;
  name_servers: string[];
  original_name_servers: string[] | null;
  original_registrar: string | null;
  original_dnshost: string | null;
  meta: { page_rule_quota: number; phishing_detected: boolean };
  created_on: string;
  modified_on: string;
  activated_on: string | null;
}

const PLANS: Record<PlanId, { name: string; price: number; pageRuleQuota: number }> = {
  free: { name: 'Free Website', price: 0, pageRuleQuota: 3 },
  pro: { name: 'Pro Website', price: 25, pageRuleQuota: 20 },
  business: { name: 'Business Website', price: 250, pageRuleQuota: 50 },
  enterprise: { name: 'Enterprise Website', price: 0, pageRuleQuota: 125 },
};
const PLAN_ORDER: PlanId[] = ['free', 'pro', 'business', 'enterprise'];

/** Builds a zone without storing it. */
export function createZone(account: Account, fixture: ZoneFixture): Zone {
  const { name, status = 'active', planId = 'free', paused = false } = fixture;
  const { pageRuleQuota, ...plan } = PLANS[planId];
  const wasActivated = status === 'active' || status === 'moved';
  return {
    id: fixture.id ?? deriveId('zone', account.id, name),
    name,
    status,
    paused,
    type: 'full',
    account: { id: account.id, name: account.name },
    owner: { id: USER_ID, type: 'user' },
    plan: { ...plan, id: deriveId('plan', planId), legacy_id: planId, currency: 'USD' },
    name_servers: ['north.ns.provider.example', 'south.ns.provider.example'],
    original_name_servers: ['ns1.registrar.example', 'ns2.registrar.example'],
    original_registrar: 'Example Registrar',
    original_dnshost: null,
    meta: { page_rule_quota: pageRuleQuota, phishing_detected: false },
    created_on: getTimestamp({ days: wasActivated ? -640 : -2 }),
    modified_on: getTimestamp({ days: -2 }),
    activated_on: wasActivated ? getTimestamp({ days: -639 }) : null,
  };
}

/** Keyed by account id. */
export const zones = defineCollection((accountId, state) => {
  const account = getAccount(state, accountId);
  return (ZONE_FIXTURES_BY_ACCOUNT[accountId] ?? []).map(fixture => createZone(account, fixture));
});

export function findZone(state: ProviderState, zoneId: string): Zone | undefined {
  for (const account of accounts.get(state)) {
    const zone = zones.get(state, account.id).find(({ id }) => id === zoneId);
    if (zone) {
      return zone;
    }
  }
  return undefined;
}

export function getZone(state: ProviderState, zoneId: string): Zone {
  const zone = findZone(state, zoneId);
  if (!zone) {
    throw new Error(`No zone has zoneId "${zoneId}".`);
  }
  return zone;
}

export function hasPlan(zone: Zone, minimumPlanId: PlanId): boolean {
  return PLAN_ORDER.indexOf(zone.plan.legacy_id) >= PLAN_ORDER.indexOf(minimumPlanId);
}

/** Adds active zones, numbered so that an account's 53rd zone is site-0053.example. */
export function addZones(state: ProviderState, accountId: string, zoneCount: number): Zone[] {
  const account = getAccount(state, accountId);
  const existingZones = zones.get(state, accountId);
  const fixtures = createNumberedZoneFixtures(existingZones.length + 1, zoneCount);
  const addedZones = fixtures.map(fixture => createZone(account, fixture));
  zones.set(state, accountId, [...existingZones, ...addedZones]);
  return addedZones;
}
