import {
  normalizeDnsRecord,
  toReplacementInput,
  toRestoreInput,
} from '../../../src/core/dns/normalizeDnsRecord';
import { checkFormValues } from '../../../src/screens/dns/checkFormValues';
import { NEW_RECORD_VALUES, toFormValues } from '../../../src/screens/dns/formValues';

const zone = { name: 'example.com', displayName: 'example.com', plan: 'free' };
const otherRecords = [
  { type: 'A', name: 'api.example.com', content: '192.0.2.20' },
  { type: 'CNAME', name: 'shop.example.com', content: 'stores.example.net' },
  { type: 'NS', name: 'lab.example.com', content: 'ns1.example.net' },
  { type: 'TXT', name: 'example.com', content: 'v=spf1 -all' },
];
const CNAME = { type: 'CNAME', content: 'host.example.net' };

function checkNewRecord(overrides) {
  const values = { ...NEW_RECORD_VALUES, name: 'new', content: '192.0.2.1', ...overrides };
  return checkFormValues(values, { zone, otherRecords });
}

test.each([
  [{ name: 'API', content: '192.0.2.20' }, 'content', /identical record/],
  [{ type: 'TXT', name: '@', content: '"v=spf1 -all"' }, 'content', /identical record/],
  [{ ...CNAME, name: 'api' }, 'name', /record of type A/],
  [{ name: 'shop' }, 'name', /record of type CNAME/],
  [{ name: 'lab' }, 'name', /NS records/],
  [{ comment: 'a'.repeat(101) }, 'comment', /Free plan/],
  [{ proxied: false, ttl: '1.5' }, 'ttl', /60–86400/],
  [{ type: 'MX', content: 'mail.example.com', priority: '' }, 'priority', /0–65535/],
])('flags %j', (overrides, field, expectedMessage) => {
  expect(checkNewRecord(overrides).errors).toEqual({
    [field]: expect.objectContaining({ message: expect.stringMatching(expectedMessage) }),
  });
});

test.each([
  { name: 'api' },
  { ...CNAME, name: '@' },
  { type: 'NS', name: 'lab', content: 'ns2.example.net' },
])('lets %j share its name', overrides => {
  expect(checkNewRecord(overrides)).toEqual(expect.objectContaining({ errors: {}, warnings: [] }));
});

test.each([
  [{ proxied: false }, /becomes public/],
  [{ ...CNAME, name: 's1._domainkey' }, /only with the proxy off/],
  [{ type: 'TXT', name: 'shop' }, /CNAME should be alone/],
])('warns about %j', (overrides, expectedWarning) => {
  expect(checkNewRecord(overrides).warnings).toEqual([expect.stringMatching(expectedWarning)]);
});

test.each([
  ['', true],
  ['192.0.', true],
  ['300', false],
  ['192.0.2.1.', false],
  ['host', false],
])('the address %j can still become valid: %s', (content, isIncomplete) => {
  expect(checkNewRecord({ content }).errors.content).toEqual({
    message: 'Invalid IPv4',
    isIncomplete,
  });
});

test.each([
  ['a TTL of 30 seconds', { ttl: 30 }],
  ['a literal asterisk', { name: 'a.*.example.com' }],
  ['a doubled zone name', { name: 'www.example.com.example.com' }],
  ['3,000 characters of text', { type: 'TXT', content: `"${'a'.repeat(3000)}"` }],
  ['unquoted text', { type: 'TXT', content: 'v=spf1 -all' }],
  ['an unknown CAA tag', { type: 'CAA', data: { flags: 0, tag: 'contactphone', value: '+1 555' } }],
])('an existing record with %s opens valid and unedited', (_description, overrides) => {
  const record = normalizeDnsRecord(
    {
      type: 'A',
      name: 'old.example.com',
      content: '192.0.2.1',
      ttl: 1,
      proxied: false,
      ...overrides,
    },
    zone.name,
  );
  const savedValues = toFormValues(record, zone.name);

  expect(checkFormValues(savedValues, { zone, otherRecords, savedValues })).toEqual({
    record,
    errors: {},
    warnings: [],
  });
});

test.each([
  ['CNAME', ' @ '],
  ['MX', '10 @'],
])('expands the %s target %j to the name of the zone', (type, content) => {
  expect(checkNewRecord({ type, content }).record.answer.content).toBe('example.com');
});

describe('a record with private routing', () => {
  const record = {
    type: 'A',
    name: 'app.example.com',
    content: '192.0.2.1',
    private_routing: true,
  };

  test('is restored with it', () => {
    expect(toRestoreInput(record).private_routing).toBe(true);
  });

  test.each([
    [{ type: 'AAAA', content: '2001:db8::1' }, true],
    [CNAME, undefined],
  ])('is replaced by %j with private_routing %s', (overrides, expected) => {
    expect(toReplacementInput(record, checkNewRecord(overrides).record).private_routing).toBe(
      expected,
    );
  });
});
