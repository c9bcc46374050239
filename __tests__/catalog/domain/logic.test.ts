import fc from 'fast-check';

import { registrationUpdateState } from '../../../dev/server/routes/domain/registrations';
import { zones } from '../../../dev/server/state/zones';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import {
  createEmailRuleSchema,
  NEW_RULE_VALUES,
  toEmailRuleInput,
} from '../../../src/catalog/domain/emailRouting/formValues';
import { buildAutoRenewConfirmation } from '../../../src/catalog/domain/registrations/changes';
import { searchCatalog } from '../../../src/catalog/searchCatalog';
import { normalizeEmailAddress, parseLocalPart } from '../../../src/core/network/emailAddress';
import { parseZoneName } from '../../../src/core/zone/parseZoneName';
import { deleteZone } from '../../../src/services/provider/zoneLifecycle';
import { executeChange } from '../../../src/store/changes/executeChange';
import { createConnectionClient } from '../../../src/store/connections/connectionClient';
import { setUpFakeProvider } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';

const provider = setUpFakeProvider();

test.each([
  [' Example.COM. ', 'example.com'],
  ['https://www.example.com:8443/shop?at=10:30', 'example.com'],
  ['https://Bücher.example/', 'xn--bcher-kva.example'],
  ['www.example', 'www.example'],
  ['localhost', null],
  ['203.0.113.7', null],
  ['team@example.com', null],
])('parses the zone name %j', (text, expected) => {
  expect(parseZoneName(text)).toBe(expected);
});

test.each([
  [' Hello ', 'hello'],
  ['mailto:hello@example.com', 'hello'],
  ['Sales <sales@EXAMPLE.com>', 'sales'],
  ['hello@example.net', null],
  ['two words', null],
  ['*', null],
  ['', null],
])('parses the local part %j', (text, expected) => {
  expect(parseLocalPart(text, 'example.com')).toBe(expected);
});

test.each([parseZoneName, normalizeEmailAddress])('%p accepts its own output', parseText => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.emailAddress()), text => {
      const output = parseText(text);
      expect(output && parseText(output)).toBe(output);
    }),
    { seed: 9, numRuns: 100 },
  );
});

test.each([
  ['succeeded', 1, { status: 'success' }],
  ['failed', 1, { error: { message: 'The registry rejected the update.' } }],
  ['action_required', 1, { error: { message: expect.stringContaining('needs something') } }],
  ['blocked', 10, { error: { isOutcomeUnknown: true } }],
])('stops polling an auto-renew update that is %s', async (workflowState, pollCount, expected) => {
  const { store, scope } = await createSession(provider);
  registrationUpdateState.set(provider.state, workflowState);
  const { change } = buildAutoRenewConfirmation(
    scope,
    { domain_name: 'studio.example', auto_renew: false },
    { sleep: () => Promise.resolve() },
  );

  expect(await store.dispatch(executeChange(change))).toMatchObject(expected);

  expect(getWriteRequests(provider)).toEqual([
    {
      method: 'PATCH',
      path: `/accounts/${scope.accountId}/registrar/registrations/studio.example`,
      body: { auto_renew: true },
    },
  ]);
  expect(provider.requests.filter(({ path }) => path.endsWith('/update-status'))).toHaveLength(
    pollCount,
  );
});

test.each([
  ['ssl', 'edge-certificates'],
  ['add site', 'create-zone'],
  ['renew', 'domain-registrations'],
  ['who changed', 'audit-logs'],
  ['invite', 'members'],
  ['billing', 'subscriptions'],
])('finds "%s" among the first results of the catalog', (searchText, itemKey) => {
  expect(
    searchCatalog(searchText)
      .slice(0, 3)
      .map(({ key }) => key),
  ).toContain(itemKey);
});

test.each([
  [true, 'fulfilled'],
  [false, 'rejected'],
])('settles a zone deletion whose response is lost (applied: %s)', async (isApplied, expected) => {
  const { store, scope } = await createSession(provider);
  const { client } = store.dispatch(createConnectionClient(scope.connectionId));
  provider.injectFault({ type: 'droppedConnection', method: 'DELETE' });
  zones.get(provider.state, scope.accountId).splice(0, isApplied ? 1 : 0);

  const [{ status }] = await Promise.allSettled([deleteZone(client, scope.zoneId)]);

  expect(status).toBe(expected);
});

test.each(['Sales', 'büro'])('keeps the existing local part %j in an edit', localPart => {
  const values = { ...NEW_RULE_VALUES, localPart, action: 'drop' };

  expect(createEmailRuleSchema('example.com', [], localPart).parse(values)).toEqual(values);
});

test('keeps the domain of the remote email rule', () => {
  const matchers = [{ type: 'literal', field: 'to', value: 'sales@eu.example.com' }];

  const input = toEmailRuleInput({ ...NEW_RULE_VALUES, localPart: 'sales' }, 'example.com', {
    matchers,
  });

  expect(input.matchers).toEqual(matchers);
});
