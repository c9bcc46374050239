import { gatewayRules } from '../../../dev/server/routes/zeroTrust/gatewayRuleFixtures';
import * as ruleChanges from '../../../src/catalog/zeroTrust/gatewayRules/changes';
import { describeConditions } from '../../../src/catalog/zeroTrust/gatewayRules/describeCondition';
import { gatewayRulesQuery } from '../../../src/catalog/zeroTrust/gatewayRules/queries';
import { executeChange } from '../../../src/store/changes/executeChange';
import { getWriteRequests } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';
import { ACCOUNT_PATH, applyEdits, findFixture, sendChange } from '../../support/accountItems';

export function describeGatewayRuleChanges(provider) {
  describe('Gateway rules', () => {
    const getRule = (name = 'Streaming at work') => findFixture(provider, gatewayRules, name);
    const getPath = rule => `${ACCOUNT_PATH}/gateway/rules/${rule.id}`;
    const sendRuleChange = buildChange => sendChange(provider, 'zeroTrust.edit', buildChange);

    test.each([
      ['sends the precedence while the order is unchanged', 0, undefined, [{ precedence: 1 }]],
      ['is refused after a remote change to the order', 1, 'conflict', []],
    ])('a move %s', async (_description, precedenceOffset, errorKind, expectedBodies) => {
      const { store, scope } = await createSession(provider);
      const { data: rules } = await store.dispatch(gatewayRulesQuery.refetch(scope));
      getRule('Partner tools').precedence += precedenceOffset;

      const outcome = await store.dispatch(
        executeChange(ruleChanges.buildMoveUpChange(scope, getRule(), 1, rules)),
      );

      expect(outcome.error?.kind).toBe(errorKind);
      expect(getWriteRequests(provider).map(({ body }) => body)).toEqual(expectedBodies);
    });

    test.each([
      [
        'Streaming at work',
        { domains: 'a.example\nb.example' },
        { traffic: 'any(dns.domains[*] in {"a.example" "b.example"})' },
      ],
      ['Paste site uploads', { action: 'allow' }, { action: 'allow' }],
    ])(
      'an edit of %s keeps every field that the form does not show',
      async (name, edits, expectedFields) => {
        const rule = Object.assign(getRule(name), { future_option: 1 });

        await sendRuleChange(scope =>
          ruleChanges.buildUpdateChange(scope, rule, applyEdits(edits)),
        );

        const readOnlyFields = {
          id: undefined,
          version: undefined,
          created_at: undefined,
          updated_at: undefined,
        };
        expect(getWriteRequests(provider)).toEqual([
          {
            method: 'PUT',
            path: getPath(rule),
            body: { ...rule, ...readOnlyFields, ...expectedFields },
          },
        ]);
      },
    );

    test('turns a rule off with PATCH, and undo turns it on', async () => {
      const { undoChange } = await sendRuleChange(scope =>
        ruleChanges.buildToggleChange(scope, getRule(), false),
      );
      await undoChange(ruleChanges.ruleToggleUndo);

      expect(getWriteRequests(provider)).toEqual(
        [false, true].map(enabled => ({
          method: 'PATCH',
          path: getPath(getRule()),
          body: { enabled },
        })),
      );
    });

    test('deletes a rule', async () => {
      const rule = getRule();

      await sendRuleChange(scope => ruleChanges.buildDeleteChange(scope, rule));

      expect(getWriteRequests(provider)).toEqual([{ method: 'DELETE', path: getPath(rule) }]);
    });

    test.each([
      [['not(identity.email in {"ops@example.com"})'], 'the user is not ops@example.com'],
      [['not(dns.fqdn != "a.example")'], 'the hostname is a.example'],
      [['net.dst.port in {25 8000..8080}'], 'the destination port is 25 or 8000 to 8080'],
      [['any(dns.content_category[*] in {2 67})'], 'the content category is one of 2 chosen'],
      [
        ['any(dns.domains[*] in $0e4a1d3c-7b1f-4c55-9a43-2f6f1c0b9d11)'],
        'the domain is in a saved list',
      ],
      [
        ['dns.fqdn == "a.example" or dns.fqdn == "b.example"', 'identity.groups.name == "Sales"'],
        '(the hostname is a.example or the hostname is b.example) and the user’s group is Sales',
      ],
      [['any(identity.groups.name[*] != "Sales")'], 'a custom condition matches'],
      [
        ['any(dns.security_category[*] in {117 187})'],
        'the security risk is malware or compromised domain',
      ],
      [['future.field == 1'], 'a custom condition matches'],
      [['((('], 'a custom condition matches'],
    ])('describes %j', (sources, expectedText) => {
      expect(describeConditions(sources).text).toBe(expectedText);
    });
  });
}
