/** A `map` field holds named lists of strings, such as the headers. */
type FieldKind = 'text' | 'map' | 'choice' | 'ip' | 'number' | 'boolean';

/** The fields that have words. The first of `names` is the current one, and the others are aliases. */
export const FIELDS = {
  path: { kind: 'text', names: ['http.request.uri.path'] },
  hostname: { kind: 'text', names: ['http.host'] },
  ip: { kind: 'ip', names: ['ip.src'] },
  country: { kind: 'choice', names: ['ip.src.country', 'ip.geoip.country'] },
  continent: { kind: 'choice', names: ['ip.src.continent', 'ip.geoip.continent'] },
  asn: { kind: 'number', names: ['ip.src.asnum', 'ip.geoip.asnum'] },
  fullUrl: { kind: 'text', names: ['http.request.full_uri'] },
  query: { kind: 'text', names: ['http.request.uri.query'] },
  extension: { kind: 'text', names: ['http.request.uri.path.extension'] },
  method: { kind: 'choice', names: ['http.request.method'] },
  userAgent: { kind: 'text', names: ['http.user_agent'] },
  referrer: { kind: 'text', names: ['http.referer'] },
  cookie: { kind: 'text', names: ['http.cookie'] },
  header: { kind: 'map', names: ['http.request.headers'] },
  verifiedBot: { kind: 'boolean', names: ['cf.client.bot', 'cf.bot_management.verified_bot'] },
  https: { kind: 'boolean', names: ['ssl'] },
  pathAndQuery: { kind: 'text', names: ['http.request.uri'] },
  queryParameter: { kind: 'map', names: ['http.request.uri.args'] },
  namedCookie: { kind: 'map', names: ['http.request.cookies'] },
  port: { kind: 'number', names: ['cf.edge.server_port'] },
  threatScore: { kind: 'number', names: ['cf.threat_score'] },
  botScore: { kind: 'number', names: ['cf.bot_management.score'] },
  attackScore: { kind: 'number', names: ['cf.waf.score'] },
} as const satisfies Record<string, { kind: FieldKind; names: readonly [string, ...string[]] }>;

export type FieldId = keyof typeof FIELDS;

export const FIELD_IDS = Object.keys(FIELDS) as FieldId[];

const TEXT_OPERATORS = [
  'is',
  'oneOf',
  'startsWith',
  'endsWith',
  'contains',
  'pattern',
  'regex',
] as const;

export type PredicateOperator =
  (typeof TEXT_OPERATORS)[number] | 'exists' | 'inList' | 'lt' | 'le' | 'gt' | 'ge';

const OPERATORS_BY_KIND: Record<FieldKind, readonly PredicateOperator[]> = {
  text: TEXT_OPERATORS,
  map: [...TEXT_OPERATORS, 'exists'],
  choice: ['is'],
  ip: ['is', 'inList'],
  number: ['is', 'lt', 'le', 'gt', 'ge'],
  boolean: ['is'],
};

/** One test of one field: what a sentence has words for, and what a row of the builder edits. */
export interface Predicate {
  field: FieldId;
  /** The header, cookie or parameter name of a `map` field. Empty for other fields. */
  key: string;
  operator: PredicateOperator;
  isNegated: boolean;
  ignoresCase: boolean;
  /** Alternatives, without escapes. Under `pattern`, and only there, `*` stands for any text. */
  values: string[];
}

export function getFieldOperators(field: FieldId): readonly PredicateOperator[] {
  return OPERATORS_BY_KIND[FIELDS[field].kind];
}

export function isTextField(field: FieldId): boolean {
  return FIELDS[field].kind === 'text' || FIELDS[field].kind === 'map';
}

export function canIgnoreCase({ field, operator }: Pick<Predicate, 'field' | 'operator'>): boolean {
  return isTextField(field) && !['oneOf', 'regex', 'exists'].includes(operator);
}
