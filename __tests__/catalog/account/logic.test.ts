import { accountMembers } from '../../../dev/server/routes/account/memberFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { formatAuditSentence } from '../../../src/catalog/account/auditLogs/presentation';
import { buildAccessChange } from '../../../src/catalog/account/members/changes';
import {
  createAlertSchema,
  toAlertValues,
} from '../../../src/catalog/account/notificationPolicies/formValues';
import { getMonthlyTotals } from '../../../src/core/billing/monthlyTotals';
import { getTokenProtection } from '../../../src/core/token/tokenProtection';
import { executeChange } from '../../../src/store/changes/executeChange';
import { setUpFakeProvider } from '../../support/fakeProvider';
import { createSession } from '../../support/testStore';

const provider = setUpFakeProvider();

test.each([
  ['Create DNS Record', 'Someone created a DNS record'],
  ['ROLL API TOKEN', 'Someone rolled an API token'],
  ['update_zone_settings', 'Someone updated the zone settings'],
  ['Delete a namespace', 'Someone deleted a namespace'],
  ['LOGIN', 'Someone ran “Login”'],
  [null, 'Someone ran “Unknown”'],
])('formats the audit description %j', (description, expected) => {
  expect(formatAuditSentence({ id: '1', action: { description } })).toBe(expected);
});

test.each([
  ['second', 'user', 'connected'],
  ['other', 'user', null],
  ['other', 'account', 'unidentified'],
] as const)('protects the token %s of kind %s as %s', (tokenId, kind, expected) => {
  const connections = [
    { tokenId: 'first', tokenKind: 'user' },
    { tokenId: 'second', tokenKind: 'user' },
    { tokenId: null, tokenKind: 'account' },
  ] as const;

  expect(getTokenProtection(connections, kind, tokenId)).toBe(expected);
});

test('totals monthly charges per currency', () => {
  const charge = { state: 'Paid', price: 30, currency: 'USD', frequency: 'quarterly' };

  const totals = getMonthlyTotals([
    charge,
    charge,
    { ...charge, currency: 'EUR' },
    { ...charge, state: 'Cancelled' },
    { ...charge, price: null },
  ]);

  expect(Object.fromEntries(totals)).toEqual({ USD: 20, EUR: 10 });
});

test.each([
  ['role', 'billing@example.com'],
  ['policy', 'ops@example.com'],
])(
  'reports a conflict for a %s that a member gained after the form opened',
  async (_grant, email) => {
    const { store, scope } = await createSession(provider);
    const { id } = accountMembers
      .get(provider.state, scope.accountId)
      .find(member => member.email === email);
    const change = buildAccessChange(scope, { id, email }, undefined, () => ({
      email,
      roleIds: ['role'],
      resourceGroupIds: ['group'],
    }));

    const outcome = await store.dispatch(
      executeChange({ ...change, scope, permission: 'accountSettings.edit' }),
    );

    expect(outcome).toMatchObject({ error: { kind: 'conflict' } });
    expect(getWriteRequests(provider)).toEqual([]);
  },
);

test.each([
  [{}, true],
  [{ zones: ['zone'] }, false],
])(
  'validates an empty required filter of an alert that has the filters %j as %s',
  (filters, expected) => {
    const types = [{ type: 'origin', filter_options: [{ Key: 'zones', Range: '1-n' }] }];
    const policy = {
      id: '1',
      alert_type: 'origin',
      filters,
      mechanisms: { email: [{ id: 'ops@example.com' }] },
    };

    const result = createAlertSchema(types, policy).safeParse({
      ...toAlertValues(policy),
      filters: {},
    });

    expect(result.success).toBe(expected);
  },
);
