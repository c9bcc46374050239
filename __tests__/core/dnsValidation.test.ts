import fc from 'fast-check';

import { parseRecordName } from '../../src/core/dns/recordName';
import { getTxtValue, quoteTxtContent, unquoteTxtContent } from '../../src/core/dns/txtContent';
import { validateDnsRecord } from '../../src/core/dns/validateDnsRecord';

const DRAFT = { type: 'A', name: 'www', content: '192.0.2.1', ttl: 1, proxied: false };
const SRV = { type: 'SRV', name: '_sip._tcp' };
const PUBLIC_KEY = 'MIIBIjANBgkqhkiG9w0BAQEFAAOCAQ8A'.repeat(12);

const validateDraft = overrides => validateDnsRecord({ ...DRAFT, ...overrides }, 'example.com');

describe('validateDnsRecord', () => {
  test.each([
    { content: ' 192.0.2.1\n' },
    { type: 'AAAA', content: '2001:DB8::1', proxied: true },
    { type: 'CNAME', content: '_check.validation.example.net' },
    { type: 'CNAME', content: 'Bücher.example.', proxied: true, ttl: 300 },
    { type: 'MX', content: 'mail.example.com', priority: 0 },
    { type: 'MX', content: 'mail.example.com', priority: 65_535 },
    { type: 'MX', content: '.', priority: 0 },
    { type: 'NS', content: 'ns1.example.net' },
    { ...SRV, content: '0 0 5060 sip.example.com' },
    { ...SRV, content: '5 5060 sip.example.com', priority: 10 },
    { type: 'CAA', content: '0 issue "ca.example.net; account=7"' },
    { type: 'CAA', content: '0 issuewild ";"' },
    { type: 'CAA', content: '128 iodef "mailto:security@example.com"' },
    { ttl: 60 },
    { ttl: 86_400 },
  ])('accepts %j', overrides => {
    expect(validateDraft(overrides)).toEqual([]);
  });

  test.each([
    [{ content: '300.1.1.1' }, 'content', 'invalidIpv4'],
    [{ content: '192.0.2' }, 'content', 'invalidIpv4'],
    [{ content: '2001:db8::1' }, 'content', 'invalidIpv4'],
    [{ type: 'AAAA', content: '1::2::3' }, 'content', 'invalidIpv6'],
    [{ type: 'AAAA' }, 'content', 'invalidIpv6'],
    [{ type: 'CNAME' }, 'content', 'hostnameIsAddress'],
    [{ type: 'CNAME', content: 'https://example.net/' }, 'content', 'hostnameIsUrl'],
    [{ type: 'CNAME', content: 'two words' }, 'content', 'invalidHostname'],
    [{ type: 'CNAME', content: 'WWW.example.com.' }, 'content', 'cnameLoop'],
    [{ type: 'MX', content: 'mail.example.com' }, 'priority', 'invalidPriority'],
    [{ type: 'MX', content: 'mail.example.com', priority: 65_536 }, 'priority', 'invalidPriority'],
    [{ type: 'MX', content: 'mail.example.com', priority: 1.5 }, 'priority', 'invalidPriority'],
    [{ type: 'TXT', content: ' ' }, 'content', 'valueRequired'],
    [{ type: 'TXT', content: '"v=spf1 -all' }, 'content', 'unbalancedQuotes'],
    [{ type: 'TXT', proxied: true }, 'proxied', 'notProxiable'],
    [{ ...SRV, content: 'sip.example.com' }, 'content', 'invalidSrv'],
    [{ ...SRV, content: '0 0 70000 sip.example.com' }, 'port', 'invalidPort'],
    [{ type: 'SRV', content: '0 0 5060 sip.example.com' }, 'name', 'invalidServiceName'],
    [{ type: 'CAA', content: '256 issue "ca.example.net"' }, 'flags', 'invalidFlags'],
    [{ type: 'CAA', content: '0 iodef "security@example.com"' }, 'content', 'invalidReportUrl'],
    [{ type: 'PTR' }, 'type', 'unsupportedType'],
    [{ ttl: 59 }, 'ttl', 'invalidTtl'],
    [{ ttl: 86_401 }, 'ttl', 'invalidTtl'],
    [{ comment: 'two\nlines' }, 'comment', 'invalidComment'],
    [{ name: '' }, 'name', 'nameRequired'],
    [{ name: 'a..b' }, 'name', 'invalidName'],
    [{ name: 'a'.repeat(64) }, 'name', 'invalidName'],
    [{ name: 'shop.*' }, 'name', 'misplacedWildcard'],
    [{ name: 'www.example.net.' }, 'name', 'nameOutsideZone'],
  ])('rejects %j', (overrides, field, code) => {
    expect(validateDraft(overrides)).toEqual([{ field, code }]);
  });

  test('limits a TXT value to 2048 characters, without its quotes', () => {
    expect(validateDraft({ type: 'TXT', content: `"${'a'.repeat(2048)}"` })).toEqual([]);
    expect(validateDraft({ type: 'TXT', content: 'a'.repeat(2049) })).toEqual([
      { field: 'content', code: 'txtTooLong' },
    ]);
  });
});

describe('parseRecordName', () => {
  test.each([
    ['@', 'example.com'],
    ['example.com', 'example.com'],
    [' WWW ', 'www.example.com'],
    ['www.', 'www.example.com'],
    ['www.Example.COM.', 'www.example.com'],
    ['\u200Bwww', 'www.example.com'],
    ['*', '*.example.com'],
    ['*.shop.example.com', '*.shop.example.com'],
    ['s1._domainkey.', 's1._domainkey.example.com'],
    ['Bücher', 'xn--bcher-kva.example.com'],
    ['2024', '2024.example.com'],
    ['myexample.com', 'myexample.com.example.com'],
  ])('expands %j to %s', (input, name) => {
    expect(parseRecordName(input, 'example.com')).toEqual({ name });
  });

  test('recognizes the Unicode spelling of an internationalized zone', () => {
    expect(parseRecordName('www.bücher.example', 'xn--bcher-kva.example')).toEqual({
      name: 'www.xn--bcher-kva.example',
    });
  });

  test('returns an error, or a name in the zone that parses to itself', () => {
    fc.assert(
      fc.property(fc.oneof(fc.domain(), fc.string(), fc.string({ unit: 'grapheme' })), input => {
        const { name, errorCode } = parseRecordName(input, 'example.com');
        fc.pre(errorCode === undefined);

        expect(name).toMatch(/(^|\.)example\.com$/);
        expect(parseRecordName(name, 'example.com')).toEqual({ name });
      }),
      { seed: 1 },
    );
  });
});

describe('TXT content', () => {
  test.each([
    ['v=spf1 -all', '"v=spf1 -all"'],
    [' "v=spf1 -all"\n', '"v=spf1 -all"'],
    ['“v=spf1 -all”', '"v=spf1 -all"'],
    ['v=spf1 mx\n  -all', '"v=spf1 mx -all"'],
    ['v=DMARC1\\; p=none', '"v=DMARC1; p=none"'],
    ['note="a b"', '"note=\\"a b\\""'],
    ['"path=/" "version=2"', '"path=/" "version=2"'],
    ['( "v=DKIM1; "\n  "p=abc" ) ; key mail', '"v=DKIM1; " "p=abc"'],
  ])('quotes %j as %s', (input, expected) => {
    expect(quoteTxtContent(input)).toBe(expected);
  });

  test('joins the wrapped lines of a DKIM key', () => {
    const wrappedKey = PUBLIC_KEY.replace(/.{64}/g, '$&\r\n');

    expect(quoteTxtContent(`v=DKIM1; p=${wrappedKey}`)).toBe(`"v=DKIM1; p=${PUBLIC_KEY}"`);
  });

  test('shows a value that the provider split as one text', () => {
    const content = `"${PUBLIC_KEY.slice(0, 255)}" "${PUBLIC_KEY.slice(255)}"`;

    expect(unquoteTxtContent(content)).toBe(PUBLIC_KEY);
  });

  test('keeps the value of any record that is opened and saved again', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('a', ' ', '"', '\\', ';', '(') }), value => {
        const content = `"${value.replace(/["\\]/g, '\\$&')}"`;

        expect(getTxtValue(quoteTxtContent(unquoteTxtContent(content)))).toBe(value);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
