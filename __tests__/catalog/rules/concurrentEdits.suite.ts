import { cacheForm } from '../../../src/catalog/rules/cache/form';
import { firewallForm } from '../../../src/catalog/rules/firewall/form';
import { originForm } from '../../../src/catalog/rules/origin/form';
import { pageRuleForm } from '../../../src/catalog/rules/pageRules/form';
import { rateLimitForm } from '../../../src/catalog/rules/rateLimits/form';
import { redirectForm } from '../../../src/catalog/rules/redirects/form';
import { INDEPENDENT_FIELD_NAMES } from '../../../src/catalog/rules/shared/ruleProduct';
import { responseHeaderForm } from '../../../src/catalog/rules/transforms/headerForms';
import { urlRewriteForm } from '../../../src/catalog/rules/transforms/urlRewriteForm';
import { mergeEdits } from '../../../src/core/change/mergeEdits';
import { createConditionDraft } from '../../../src/core/expression/conditionDraft';
import { getStoredRuleset } from './storedRules';

const ZONE = { name: 'example.com', displayName: 'example.com', plan: 'pro' };
const FIREWALL_RULE = { action: 'managed_challenge', expression: 'not ssl' };
const createTargets = value => [{ target: 'url', constraint: { operator: 'matches', value } }];
const PAGE_RULE = {
  targets: createTargets('example.com/old'),
  actions: [{ id: 'forwarding_url', value: { url: 'https://example.com/new', status_code: 302 } }],
};

function mergeConcurrentEdits(form, rule, edits, remoteFields) {
  const baseValues = form.readValues(rule, ZONE);
  const remoteRule = { ...rule, ...remoteFields };
  const { hasConflict, preferringEdits, preferringRemote } = mergeEdits(
    baseValues,
    form.createSchema(ZONE).parse({ ...baseValues, ...edits }),
    form.readValues(remoteRule, ZONE),
    INDEPENDENT_FIELD_NAMES,
  );
  return {
    hasConflict,
    preferringEdits: form.applyValues(remoteRule, preferringEdits, ZONE),
    preferringRemote: form.applyValues(remoteRule, preferringRemote, ZONE),
  };
}

export function describeConcurrentEdits(provider) {
  describe('concurrent edits', () => {
    test.each([
      [
        'action',
        'condition',
        firewallForm,
        FIREWALL_RULE,
        { action: 'block' },
        { expression: 'true' },
      ],
      [
        'condition',
        'action',
        firewallForm,
        FIREWALL_RULE,
        { condition: createConditionDraft('true') },
        { action: 'block' },
      ],
      [
        'action',
        'pattern',
        pageRuleForm,
        PAGE_RULE,
        { statusCode: 301 },
        { targets: createTargets('example.com/*') },
      ],
      [
        'pattern',
        'action',
        pageRuleForm,
        PAGE_RULE,
        { urlPattern: 'example.com/*' },
        { actions: [{ id: 'always_use_https' }] },
      ],
    ])(
      'an edited %s conflicts with a remote %s',
      (_local, _remote, form, rule, edits, remoteFields) => {
        expect(mergeConcurrentEdits(form, rule, edits, remoteFields).hasConflict).toBe(true);
      },
    );

    test('each resolution takes the condition and the action from one version', () => {
      expect(
        mergeConcurrentEdits(
          firewallForm,
          FIREWALL_RULE,
          { action: 'block' },
          { expression: 'true' },
        ),
      ).toMatchObject({
        preferringEdits: { action: 'block', expression: 'not ssl' },
        preferringRemote: { action: 'managed_challenge', expression: 'true' },
      });
    });

    test.each([
      ['http_request_firewall_custom', firewallForm],
      ['http_ratelimit', rateLimitForm],
      ['http_request_cache_settings', cacheForm],
      ['http_request_dynamic_redirect', redirectForm],
      ['http_response_headers_transform', responseHeaderForm],
      ['http_request_transform', urlRewriteForm],
      ['http_request_origin', originForm],
    ])('a rename in %s merges with a remote condition', (phase, form) => {
      const [rule] = getStoredRuleset(provider, phase).rules;

      expect(
        mergeConcurrentEdits(form, rule, { name: 'Renamed' }, { expression: 'not ssl' }),
      ).toMatchObject({
        hasConflict: false,
        preferringEdits: { description: 'Renamed', expression: 'not ssl' },
      });
    });
  });
}
