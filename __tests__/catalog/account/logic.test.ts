import { formatAuditSentence } from '../../../src/catalog/account/auditLogs/presentation';
import { getMonthlyTotals } from '../../../src/core/billing/monthlyTotals';
import { getTokenProtection } from '../../../src/core/token/tokenProtection';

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
