import { cacheForm } from '../../../src/catalog/rules/cache/form';
import { changeField } from '../../../src/catalog/rules/conditions/rowOptions';
import { firewallForm } from '../../../src/catalog/rules/firewall/form';
import { originForm } from '../../../src/catalog/rules/origin/form';
import { rateLimitForm } from '../../../src/catalog/rules/rateLimits/form';
import { redirectForm } from '../../../src/catalog/rules/redirects/form';
import { responseHeaderForm } from '../../../src/catalog/rules/transforms/headerForms';
import { urlRewriteForm } from '../../../src/catalog/rules/transforms/urlRewriteForm';
import { createConditionRow } from '../../../src/core/expression/conditionRow';
import { getStoredRuleset } from './storedRules';

const ZONE = { name: 'example.com', displayName: 'example.com', plan: 'pro' };

function parseEdits(form, base, edits) {
  return form.createSchema(ZONE).safeParse({ ...form.readValues(base, ZONE), ...edits });
}

function applyEdits(form, base, edits) {
  return form.applyValues(base, parseEdits(form, base, edits).data, ZONE);
}

const createBase = form => ({ ...form.createBlankDefinition(ZONE), expression: 'true' });
const createHeader = (name, text = 'a') => ({ name, text, operation: 'set', isExpression: false });

export function describeFormValues(provider) {
  describe('form values', () => {
    test.each([
      ['http_request_firewall_custom', firewallForm],
      ['http_ratelimit', rateLimitForm],
      ['http_request_cache_settings', cacheForm],
      ['http_request_dynamic_redirect', redirectForm],
      ['http_response_headers_transform', responseHeaderForm],
      ['http_request_transform', urlRewriteForm],
      ['http_request_origin', originForm],
    ])('changes only the description when a rule of %s is renamed', (phase, form) => {
      const { rules } = getStoredRuleset(provider, phase);

      expect(rules.map(rule => applyEdits(form, rule, { name: 'Renamed' }))).toEqual(
        rules.map(rule => ({ ...rule, description: 'Renamed' })),
      );
    });

    test('drops the parameters and the logging option of a replaced action', () => {
      const [skipRule] = getStoredRuleset(provider).rules;

      expect(applyEdits(firewallForm, skipRule, { action: 'block' })).toEqual({
        ...skipRule,
        action: 'block',
        action_parameters: undefined,
        logging: undefined,
      });
    });

    test('sends no mitigation timeout for a challenge below Enterprise', () => {
      expect(
        applyEdits(rateLimitForm, createBase(rateLimitForm), { action: 'managed_challenge' })
          .ratelimit.mitigation_timeout,
      ).toBe(0);
    });

    test('keeps the comparison of a row whose field changes', () => {
      const row = createConditionRow('path', {
        operator: 'contains',
        isNegated: true,
        text: '/api',
      });

      expect(changeField(row, 'fullUrl')).toEqual({ ...row, field: 'fullUrl' });
    });

    test('omits an empty origin', () => {
      const [portRule] = getStoredRuleset(provider, 'http_request_origin').rules;

      expect(
        applyEdits(originForm, portRule, { port: '', serverName: 'App.example.com' })
          .action_parameters,
      ).toEqual({ sni: { value: 'app.example.com' } });
    });

    test.each([
      [
        'protectAdmin',
        firewallForm,
        { expression: '(http.request.uri.path wildcard "/admin*")', action: 'managed_challenge' },
      ],
      [
        'wwwToApex',
        redirectForm,
        {
          expression: '(http.host eq "www.example.com")',
          action_parameters: {
            from_value: {
              target_url: { expression: 'concat("https://example.com", http.request.uri.path)' },
            },
          },
        },
      ],
      [
        'apexToWww',
        redirectForm,
        {
          expression: '(http.host eq "example.com")',
          action_parameters: {
            from_value: {
              target_url: {
                expression: 'concat("https://www.example.com", http.request.uri.path)',
              },
            },
          },
        },
      ],
      [
        'cacheStaticFiles',
        cacheForm,
        {
          expression: expect.stringContaining('extension in {"css" "js"'),
          action_parameters: {
            cache: true,
            edge_ttl: { mode: 'override_origin', default: 604_800 },
          },
        },
      ],
      [
        'securityHeaders',
        responseHeaderForm,
        {
          expression: 'true',
          action_parameters: {
            headers: { 'X-Content-Type-Options': { operation: 'set', value: 'nosniff' } },
          },
        },
      ],
    ])('builds a complete rule from the %s template', (templateId, form, expected) => {
      const template = form.templates.find(({ id }) => id === templateId);

      expect(
        applyEdits(form, form.createBlankDefinition(ZONE), template.createValues(ZONE)),
      ).toMatchObject(expected);
    });

    test.each([
      ['Choose what to skip', firewallForm, { action: 'skip', skipTargets: [] }],
      [
        'Use at most 4,096 characters',
        firewallForm,
        { condition: { mode: 'text', groups: [], text: 'ssl'.padEnd(4097) } },
      ],
      [
        'This rule already changes that header',
        responseHeaderForm,
        { headers: [createHeader('X-A'), createHeader('x-a')] },
      ],
      [
        'Headers that start with cf- belong to Cloudflare',
        responseHeaderForm,
        { headers: [createHeader('CF-Ray')] },
      ],
      [
        'A header value is a single line',
        responseHeaderForm,
        { headers: [createHeader('X-A', 'a\r\nX-B: b')] },
      ],
      ['Replace the path, the query or both', urlRewriteForm, { path: { mode: 'keep', text: '' } }],
      ['This can’t be empty', originForm, {}],
    ])('reports "%s"', (message, form, edits) => {
      expect(parseEdits(form, createBase(form), edits).error.issues).toMatchObject([{ message }]);
    });
  });
}
