// The allow-list: each entry corrects one place where the schema rejects what the API really
// sends or accepts. Add one only with evidence about the API; otherwise fix the app or the fake.

import type { Direction, JsonObject } from './openApiDocument';

export interface SchemaDefect {
  reason: string;
  directions: Direction[];
  pointers: string[];
  /** Keywords to set on each schema of `pointers`. An undefined value removes the keyword. */
  overrides: JsonObject;
}

const JSON_SCHEMA = 'content/application~1json/schema';
const RULESET_RESULT = `${JSON_SCHEMA}/allOf/1/properties/result`;
const AUDIT_PARAMETERS = '#/paths/~1accounts~1{account_id}~1logs~1audit/get/parameters';

export const SCHEMA_DEFECTS: SchemaDefect[] = [
  {
    reason: 'Only structured record types, such as SRV, have `data`.',
    directions: ['response'],
    pointers: ['#/components/schemas/dns-records_dns-record-response'],
    overrides: {
      required: ['name', 'type', 'content', 'proxied', 'ttl', 'settings', 'comment', 'tags'],
    },
  },
  {
    reason: 'A DNS record without a comment has `comment: null`.',
    directions: ['response'],
    pointers: ['#/components/schemas/dns-records_comment'],
    overrides: { nullable: true },
  },
  {
    reason: 'An empty ruleset has no `rules`.',
    directions: ['response'],
    pointers: [
      `#/components/responses/rulesets_Ruleset/${RULESET_RESULT}/allOf/1`,
      `#/components/responses/rulesets_RulesetOrDryRun/${RULESET_RESULT}/oneOf/0/allOf/1`,
    ],
    overrides: { required: ['name', 'kind', 'phase'] },
  },
  {
    reason: 'An R2 bucket list can lack `result_info`.',
    directions: ['response'],
    pointers: ['#/components/schemas/r2_v4_response_list/allOf/1'],
    overrides: { required: undefined },
  },
  {
    reason: "A tunnel's catch-all ingress rule has no `hostname`.",
    directions: ['request', 'response'],
    pointers: ['#/components/schemas/tunnel_ingressRule'],
    overrides: { required: ['service'] },
  },
  {
    reason: 'Deleting tunnel connections declares a null `result` that its envelope rejects.',
    directions: ['response'],
    pointers: ['#/components/schemas/tunnel_empty_response/allOf/0'],
    overrides: { $ref: undefined, required: ['success', 'errors', 'messages', 'result'] },
  },
  {
    reason: 'Audit `since` and `before` declare dates, but are documented to accept timestamps.',
    directions: ['request'],
    pointers: [`${AUDIT_PARAMETERS}/46/schema`, `${AUDIT_PARAMETERS}/47/schema`],
    overrides: { format: undefined, anyOf: [{ format: 'date' }, { format: 'date-time' }] },
  },
  {
    reason: "A Pages project's deployments are nullable in only one branch of their `allOf`.",
    directions: ['response'],
    pointers: ['#/components/schemas/pages_deployment'],
    overrides: { nullable: true },
  },
  {
    reason: 'An email destination documents a null `verified` until it is verified.',
    directions: ['response'],
    pointers: ['#/components/schemas/email_verified'],
    overrides: { nullable: true },
  },
];

/** Any endpoint can answer with this. An error schema that rejects it is not applied. */
export const STANDARD_ERROR_ENVELOPE = {
  success: false,
  errors: [{ code: 10000, message: 'Authentication error' }],
  messages: [],
  result: null,
};
