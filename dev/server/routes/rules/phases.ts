import type { PlanId } from '../../state/zoneFixtures';

const STANDARD_QUOTAS = { free: 10, pro: 25, business: 50, enterprise: 300 };
const MITIGATIONS = ['block', 'challenge', 'js_challenge', 'managed_challenge', 'log'];
const TRANSFORM_PHASE = {
  permissionGroup: 'Zone Transform Rules',
  actions: ['rewrite'],
  quotas: STANDARD_QUOTAS,
} as const;

export const PHASES = {
  http_request_firewall_custom: {
    permissionGroup: 'Zone WAF',
    actions: [...MITIGATIONS, 'skip'],
    quotas: { free: 5, pro: 20, business: 100, enterprise: 1000 },
  },
  http_ratelimit: {
    permissionGroup: 'Zone WAF',
    actions: MITIGATIONS,
    quotas: { free: 1, pro: 2, business: 5, enterprise: 100 },
  },
  http_request_cache_settings: {
    permissionGroup: 'Cache Settings',
    actions: ['set_cache_settings'],
    quotas: STANDARD_QUOTAS,
  },
  http_request_dynamic_redirect: {
    permissionGroup: 'Dynamic URL Redirects',
    actions: ['redirect'],
    quotas: STANDARD_QUOTAS,
  },
  http_response_headers_transform: TRANSFORM_PHASE,
  http_request_late_transform: TRANSFORM_PHASE,
  http_request_transform: TRANSFORM_PHASE,
  http_request_origin: { permissionGroup: 'Origin', actions: ['route'], quotas: STANDARD_QUOTAS },
} as const satisfies Record<
  string,
  { permissionGroup: string; actions: readonly string[]; quotas: Record<PlanId, number> }
>;

export type Phase = keyof typeof PHASES;
