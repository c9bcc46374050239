import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';
import { getZone, hasPlan, type Zone } from '../../state/zones';
import type { Phase } from './phases';
import type { RuleFields } from './ruleValidation';

export interface Rule extends RuleFields {
  id: string;
  version: string;
  last_updated: string;
}

export interface Ruleset {
  id: string;
  name: string;
  kind: 'zone';
  phase: Phase;
  version: string;
  last_updated: string;
  rules: Rule[];
}

export function createRule(id: string, fields: RuleFields, lastUpdated = getTimestamp()): Rule {
  return { id, ref: id, enabled: true, ...fields, version: '1', last_updated: lastUpdated };
}

export function createRuleset(id: string, phase: Phase, rules: Rule[]): Ruleset {
  return {
    id,
    name: 'default',
    kind: 'zone',
    phase,
    version: '1',
    last_updated: getTimestamp(),
    rules,
  };
}

function createFirewallFixtures(): RuleFields[] {
  return [
    {
      description: 'Office',
      expression: '(ip.src in {203.0.113.0/24})',
      action: 'skip',
      action_parameters: { ruleset: 'current', products: ['bic', 'securityLevel'] },
      logging: { enabled: true },
    },
    {
      description: 'Protect admin',
      expression:
        '(starts_with(http.request.uri.path, "/admin") and not ip.geoip.country in {"DE" "FR"})',
      action: 'managed_challenge',
    },
    {
      description: 'No XML-RPC',
      expression: 'http.request.uri.path == "/xmlrpc.php"',
      action: 'block',
    },
    {
      description: 'Old crawler',
      expression: '(http.user_agent contains "examplebot")',
      action: 'block',
      enabled: false,
    },
    {
      description: 'Guard the order API',
      expression:
        'http.request.uri.path wildcard "/api/orders/*" and (ip.src.asnum in {64500 64501} or (http.request.method eq "DELETE" and not cf.tls_client_auth.cert_verified))',
      action: 'block',
      action_parameters: {
        response: {
          status_code: 403,
          content_type: 'application/json',
          content: '{"error":"denied"}',
        },
      },
    },
  ];
}

function createCacheFixtures(zone: Zone): RuleFields[] {
  const localizedPages = {
    description: 'Localized pages',
    expression: '(starts_with(http.request.uri.path, "/products/"))',
    action: 'set_cache_settings',
    action_parameters: {
      cache: true,
      cache_key: {
        custom_key: {
          header: { include: ['x-storefront'] },
          user: { device_type: true, geo: true },
        },
      },
    },
  };
  return [
    {
      description: 'Static files',
      expression: '(http.request.uri.path.extension in {"css" "js" "png" "woff2"})',
      action: 'set_cache_settings',
      action_parameters: {
        cache: true,
        edge_ttl: {
          mode: 'override_origin',
          default: 2_592_000,
          status_code_ttl: [{ status_code: 404, value: 60 }],
        },
        browser_ttl: { mode: 'override_origin', default: 86_400 },
        serve_stale: { disable_stale_while_updating: false },
      },
    },
    {
      description: 'Never cache the cart',
      expression:
        '(starts_with(http.request.uri.path, "/cart")) or (http.cookie contains "session_id=")',
      action: 'set_cache_settings',
      action_parameters: { cache: false },
    },
    ...(hasPlan(zone, 'enterprise') ? [localizedPages] : []),
  ];
}

function createRedirectFixtures({ name }: Zone): RuleFields[] {
  return [
    {
      description: 'Drop www',
      expression: `(http.host eq "www.${name}")`,
      action: 'redirect',
      action_parameters: {
        from_value: {
          target_url: { expression: `concat("https://${name}", http.request.uri.path)` },
          status_code: 301,
          preserve_query_string: true,
        },
      },
    },
    {
      description: 'Summer sale',
      expression: '(http.request.uri.path in {"/sale" "/summer"})',
      action: 'redirect',
      action_parameters: {
        from_value: { target_url: { value: `https://${name}/offers` }, status_code: 302 },
      },
      enabled: false,
    },
  ];
}

function createFixtures(zone: Zone): Partial<Record<Phase, RuleFields[]>> {
  return {
    http_request_firewall_custom: createFirewallFixtures(),
    http_request_cache_settings: createCacheFixtures(zone),
    http_request_dynamic_redirect: createRedirectFixtures(zone),
    http_ratelimit: [
      {
        description: 'Slow down search',
        expression: '(http.request.uri.path eq "/search")',
        action: 'block',
        ratelimit: {
          characteristics: ['cf.colo.id', 'ip.src'],
          period: 60,
          requests_per_period: 100,
          mitigation_timeout: 3600,
        },
      },
    ],
    http_response_headers_transform: [
      {
        description: 'Keep staging out of search',
        expression: `(http.host eq "staging.${zone.name}")`,
        action: 'rewrite',
        action_parameters: {
          headers: {
            'X-Robots-Tag': { operation: 'set', value: 'noindex' },
            'X-Powered-By': { operation: 'remove' },
          },
        },
      },
    ],
    http_request_transform: [
      {
        description: 'Serve the feed',
        expression: '(http.request.uri.path eq "/feed")',
        action: 'rewrite',
        action_parameters: { uri: { path: { value: '/blog/feed.xml' } } },
      },
    ],
    http_request_origin: [
      {
        description: 'API server',
        expression: `(http.host eq "api.${zone.name}")`,
        action: 'route',
        action_parameters: { origin: { port: 8443 } },
      },
    ],
  };
}

/** Keyed by zone id. Zones on the Free plan have no rulesets, so their entry points answer 404. */
export const rulesets = defineCollection((zoneId, state): Ruleset[] => {
  const zone = getZone(state, zoneId);
  return Object.entries(hasPlan(zone, 'pro') ? createFixtures(zone) : {}).map(([phase, fixtures]) =>
    createRuleset(
      deriveId('ruleset', zoneId, phase),
      phase as Phase,
      fixtures.map((fields, index) =>
        createRule(
          deriveId('rule', zoneId, phase, index),
          fields,
          getTimestamp({ days: -3 - index * 11 }),
        ),
      ),
    ),
  );
});
