import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { cacheProduct } from '../../../src/catalog/rules/cache/product';
import { firewallProduct } from '../../../src/catalog/rules/firewall/product';
import { pageRuleProduct } from '../../../src/catalog/rules/pageRules/product';
import {
  buildCreateChange,
  buildDeleteChange,
  buildMoveChange,
  buildToggleChange,
} from '../../../src/catalog/rules/shared/changes';
import { requestHeaderProduct } from '../../../src/catalog/rules/transforms/products';
import { findUndoHandler } from '../../../src/catalog/registry';
import { executeChange } from '../../../src/store/changes/executeChange';
import { createConnectionClient } from '../../../src/store/connections/connectionClient';
import { getWriteRequests } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';
import { getStoredRuleset, getWritableFields } from './storedRules';

const SECRET = 'shared-secret-123';
const BLOCK_RULE = { action: 'block', expression: 'not ssl' };
const HEADER_CONDITION = `any(http.request.headers["x-key"][*] eq "${SECRET}")`;
const HEADER_RULE = {
  action: 'rewrite',
  expression: 'true',
  action_parameters: { headers: { 'X-Key': { operation: 'set', value: SECRET } } },
};
const PAGE_RULE = {
  targets: [{ target: 'url', constraint: { operator: 'matches', value: 'example.com/new' } }],
  actions: [{ id: 'always_use_https' }],
};

export function describeChanges(provider) {
  async function openProduct(product) {
    const { store, scope, getActivityEntries } = await createSession(provider);
    const { client } = store.dispatch(createConnectionClient(scope.connectionId));
    const listRules = async () => (await product.loadEditor(client, scope.zoneId)).rules;
    const sendChange = change => store.dispatch(executeChange(change));
    return {
      target: { product, scope },
      rules: await listRules(),
      listRules,
      sendChange,
      getActivityEntries,
      undoEntry(entry = getActivityEntries()[0]) {
        const { kind, payload } = JSON.parse(JSON.stringify(entry.undo));
        return sendChange({
          scope,
          summary: 'Undo',
          ...findUndoHandler(kind).createRequest(payload, scope),
        });
      },
    };
  }

  describe('ruleset changes', () => {
    test.each(['serverError', 'htmlGateway', 'malformedJson', 'forbidden'])(
      'sends no write when reading the rules fails with %s',
      async type => {
        const { target, sendChange } = await openProduct(firewallProduct);
        provider.injectFault({ type, pathPattern: 'entrypoint' });

        const outcome = await sendChange(buildCreateChange(target, BLOCK_RULE));

        expect(outcome.status).toBe('failure');
        expect(getWriteRequests(provider)).toEqual([]);
      },
    );

    test('creates a ruleset only after a 404', async () => {
      const { target, sendChange } = await openProduct(requestHeaderProduct);

      await sendChange(buildCreateChange(target, HEADER_RULE));
      await sendChange(buildCreateChange(target, HEADER_RULE));

      const phase = 'http_request_late_transform';
      const path = `/zones/${ZONE_IDS.exampleCom}/rulesets`;
      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'POST',
          path,
          body: { name: 'default', kind: 'zone', phase, rules: [HEADER_RULE] },
        },
        {
          method: 'POST',
          path: `${path}/${getStoredRuleset(provider, phase).id}/rules`,
          body: HEADER_RULE,
        },
      ]);
    });

    test('keeps every other field of the fresh rule in a toggle', async () => {
      const { target, rules, sendChange } = await openProduct(firewallProduct);
      const storedRule = Object.assign(getStoredRuleset(provider).rules[0], {
        ref: 'terraform_office',
        description: 'Renamed elsewhere',
      });

      await sendChange(buildToggleChange(target, rules[0]));

      expect(getWriteRequests(provider)[0].body).toEqual({
        ...getWritableFields(storedRule),
        enabled: false,
      });
    });

    test('refuses to turn on a rule whose condition has changed', async () => {
      const storedRule = Object.assign(getStoredRuleset(provider).rules[1], { enabled: false });
      const { target, rules, sendChange } = await openProduct(firewallProduct);
      storedRule.expression = 'true';

      const outcome = await sendChange(buildToggleChange(target, rules[1]));

      expect(outcome.error.kind).toBe('conflict');
    });

    test('moves a rule with its position alone', async () => {
      const { target, rules, sendChange } = await openProduct(firewallProduct);

      await sendChange(buildMoveChange(target, rules, rules[0], 2));

      expect(getWriteRequests(provider)[0].body).toEqual({ position: { index: 3 } });
    });

    test('refuses a move when the order has changed', async () => {
      const { target, rules, sendChange } = await openProduct(firewallProduct);
      getStoredRuleset(provider).rules.reverse();

      const outcome = await sendChange(buildMoveChange(target, rules, rules[0], 2));

      expect(outcome.error.kind).toBe('conflict');
    });

    test('toggles a page rule with its status alone', async () => {
      const { target, rules, sendChange } = await openProduct(pageRuleProduct);

      await sendChange(buildToggleChange(target, rules[0]));

      expect(getWriteRequests(provider)[0].body).toEqual({ status: 'disabled' });
    });
  });

  describe.each([
    ['a firewall rule', firewallProduct, BLOCK_RULE],
    ['a page rule', pageRuleProduct, PAGE_RULE],
  ])('undo for %s', (_name, product, newDefinition) => {
    const operations = [
      ['a creation', ({ target }) => buildCreateChange(target, newDefinition, 0)],
      ['a toggle', ({ target, rules }) => buildToggleChange(target, rules[0])],
      ['a move', ({ target, rules }) => buildMoveChange(target, rules, rules[0], 2)],
      ['a deletion', ({ target, rules }) => buildDeleteChange(target, rules[1])],
    ];

    test.each(operations)(
      'restores the rules and their order after %s',
      async (_operation, buildChange) => {
        const context = await openProduct(product);
        const expected = context.rules.map(product.toDefinition);
        await context.sendChange(buildChange(context));
        expect((await context.listRules()).map(product.toDefinition)).not.toEqual(expected);

        await context.undoEntry();

        expect((await context.listRules()).map(product.toDefinition)).toEqual(expected);
      },
    );

    test.each(operations.slice(0, 2))(
      'is refused when the rule has changed since %s',
      async (_operation, buildChange) => {
        const context = await openProduct(product);
        await context.sendChange(buildChange(context));
        await context.sendChange(buildToggleChange(context.target, (await context.listRules())[0]));

        const outcome = await context.undoEntry(context.getActivityEntries()[1]);

        expect(outcome.error.kind).toBe('conflict');
      },
    );

    test.each(operations.slice(2))(
      'is refused when %s is already reverted',
      async (_operation, buildChange) => {
        const context = await openProduct(product);
        await context.sendChange(buildChange(context));
        await context.undoEntry();

        const outcome = await context.undoEntry(context.getActivityEntries()[1]);

        expect(outcome.error.kind).toBe('conflict');
      },
    );
  });

  describe('header and cookie values', () => {
    test.each([
      ['a header action', requestHeaderProduct, HEADER_RULE],
      ['a header condition', firewallProduct, { action: 'block', expression: HEADER_CONDITION }],
      [
        'a cookie condition',
        cacheProduct,
        {
          action: 'set_cache_settings',
          action_parameters: { cache: false },
          expression: `http.cookie contains "${SECRET}"`,
        },
      ],
    ])('stores no value and no undo for %s', async (_name, product, definition) => {
      const { target, sendChange, listRules, getActivityEntries } = await openProduct(product);

      await sendChange(buildCreateChange(target, definition));
      const rule = (await listRules()).at(-1);
      await sendChange(buildToggleChange(target, rule));
      await sendChange(buildDeleteChange(target, rule));

      expect(getActivityEntries().map(({ result, undo }) => ({ result, undo }))).toEqual(
        Array(3).fill({ result: 'success' }),
      );
      expect(JSON.stringify(getActivityEntries())).not.toContain(SECRET);
    });

    test('stores no value that only the fresh rule has', async () => {
      const { target, rules, sendChange, getActivityEntries } = await openProduct(firewallProduct);
      getStoredRuleset(provider).rules[0].expression = HEADER_CONDITION;

      await sendChange(buildToggleChange(target, rules[0]));

      expect(JSON.stringify(getActivityEntries())).not.toContain(SECRET);
    });

    test('returns the provider message for display', async () => {
      const { target, sendChange } = await openProduct(firewallProduct);

      const outcome = await sendChange(
        buildCreateChange(target, { action: 'block', expression: `${HEADER_CONDITION} and` }),
      );

      expect(outcome.error.message).toContain(HEADER_CONDITION);
    });

    test('stores no provider message that quotes the value', async () => {
      const { target, sendChange, getActivityEntries } = await openProduct(firewallProduct);

      await sendChange(
        buildCreateChange(target, { action: 'block', expression: `${HEADER_CONDITION} and` }),
      );

      expect(JSON.stringify(provider.requests.at(-1).responseBody)).toContain(SECRET);
      expect(JSON.stringify(getActivityEntries())).not.toContain(SECRET);
    });
  });
}
