export type RulesetPhase =
  | 'http_request_firewall_custom'
  | 'http_ratelimit'
  | 'http_request_cache_settings'
  | 'http_request_dynamic_redirect'
  | 'http_response_headers_transform'
  | 'http_request_late_transform'
  | 'http_request_transform'
  | 'http_request_origin';

/** Holds either a fixed `value` or an `expression` that computes one. */
export interface ValueSource {
  value?: string;
  expression?: string;
}

export interface TtlSetting {
  mode?: string;
  /** In seconds. */
  default?: number;
}

interface CacheKey {
  cache_by_device_type?: boolean;
  custom_key?: {
    cookie?: { include?: string[]; check_presence?: string[] };
    header?: {
      include?: string[];
      check_presence?: string[];
      contains?: Record<string, string[]>;
      exclude_origin?: boolean;
    };
    user?: { device_type?: boolean; geo?: boolean; lang?: boolean };
  };
}

/** The parameters that the app reads. Every write keeps the others. */
export interface ActionParameters {
  [name: string]: unknown;
  cache?: boolean;
  cache_key?: CacheKey;
  edge_ttl?: TtlSetting;
  browser_ttl?: TtlSetting;
  from_value?: { target_url?: ValueSource; status_code?: number; preserve_query_string?: boolean };
  headers?: Record<string, ValueSource & { operation: string }>;
  uri?: { path?: ValueSource; query?: ValueSource };
  origin?: { host?: string; port?: number };
  host_header?: string;
  sni?: { value?: string };
  response?: { headers?: unknown[] };
  ruleset?: string;
  phases?: string[];
}

interface RateLimit {
  characteristics?: string[];
  period?: number;
  requests_per_period?: number;
  mitigation_timeout?: number;
  counting_expression?: string;
}

/** What the rules of a ruleset and page rules have in common. */
export interface BaseDefinition {
  /** Defaults to `true`. */
  enabled?: boolean;
}

export type StoredRule<Definition> = Definition & { id: string; last_updated?: string | null };

/** The writable fields of a rule. */
export interface RuleDefinition extends BaseDefinition {
  action: string;
  expression: string;
  description?: string | null;
  action_parameters?: ActionParameters | null;
  ratelimit?: RateLimit | null;
  logging?: { enabled: boolean };
  /** Unique within a ruleset. Terraform identifies a rule by it. */
  ref?: string;
}

export type Rule = StoredRule<RuleDefinition> & { version?: string; categories?: string[] };

export interface Ruleset {
  /** `null` when the zone has no ruleset for the phase yet. */
  id: string | null;
  /** In execution order. */
  rules: Rule[];
}

const HEADER_FIELD_PATTERN = /http\.(cookie|(request|response)\.(headers|cookies))/;

export function isRuleEnabled({ enabled }: BaseDefinition): boolean {
  return enabled !== false;
}

/** Removes the read-only fields, and keeps every field that the app does not know. */
export function toRuleDefinition(rule: Rule): RuleDefinition {
  const { id, version, last_updated, categories, ...definition } = rule;
  return definition;
}

/** A header or cookie value can be a credential, so such a rule is never stored on the device. */
export function hasHeaderValue(definition: RuleDefinition): boolean {
  const parameters = definition.action_parameters;
  return (
    // A text search also covers the expressions inside an action, and those that do not parse.
    HEADER_FIELD_PATTERN.test(JSON.stringify(definition)) ||
    Object.values(parameters?.headers ?? {}).some(({ operation }) => operation !== 'remove') ||
    Boolean(
      parameters?.host_header ??
      parameters?.response?.headers ??
      parameters?.cache_key?.custom_key?.header?.contains,
    )
  );
}
