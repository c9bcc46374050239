import fc from 'fast-check';

import {
  extractHostname,
  formatHostname,
  isHostnameInZone,
  normalizeHostname,
} from '../../src/core/network/hostname';
import { parseIpAddress, parseIpRange } from '../../src/core/network/ipAddress';

describe('hostnames', () => {
  test.each([
    [' WWW.Example.COM. ', 'www.example.com'],
    ['Bücher.example', 'xn--bcher-kva.example'],
    ['BÜCHER.example', 'xn--bcher-kva.example'],
    ['bu\u0308cher.example', 'xn--bcher-kva.example'],
    ['_check.validation.example.net', '_check.validation.example.net'],
    ['example\u200B.com', 'example.com'],
  ])('normalizes %j', (input, hostname) => {
    expect(normalizeHostname(input)).toBe(hostname);
  });

  test.each([
    '',
    'a b.example',
    'a..example',
    '-a.example',
    '*.example.com',
    '192.0.2.1',
    'user@example.com',
    'example.com:8080',
    `${'a'.repeat(64)}.example`,
  ])('rejects %j', input => {
    expect(normalizeHostname(input)).toBeNull();
  });

  test('normalization is idempotent on arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.domain(), fc.string({ unit: 'grapheme' })), text => {
        const hostname = normalizeHostname(text);
        expect(hostname && normalizeHostname(hostname)).toBe(hostname);
      }),
      { seed: 1 },
    );
  });

  test('extracts the hostname of a pasted URL', () => {
    expect(extractHostname('HTTPS://Example.com/logo@2x.png')).toBe('example.com');
  });

  test('displays Punycode in Unicode', () => {
    expect(formatHostname('www.xn--bcher-kva.example')).toBe('www.bücher.example');
  });

  test('a shared suffix does not put a hostname in a zone', () => {
    expect(isHostnameInZone('notexample.com', 'example.com')).toBe(false);
  });
});

describe('IP addresses', () => {
  test.each(['300.1.1.1', '1.2.3', '010.0.0.1', '0x7f.0.0.1', '1::2::3', 'fe80::1%eth0'])(
    'rejects %j',
    input => {
      expect(parseIpAddress(input)).toBeNull();
    },
  );

  test('accepts every valid address', () => {
    fc.assert(
      fc.property(fc.oneof(fc.ipV4(), fc.ipV6()), address => {
        expect(parseIpAddress(address)).not.toBeNull();
      }),
      { seed: 1 },
    );
  });

  test('clears the host bits of a range', () => {
    expect(parseIpRange('203.0.113.7/24')).toEqual({
      version: 4,
      prefixLength: 24,
      cidr: '203.0.113.0/24',
    });
  });

  test.each(['203.0.113.0', '203.0.113.0/33', '203.0.113.0/24/1', '2001:db8::/129'])(
    'rejects the range %j',
    input => {
      expect(parseIpRange(input)).toBeNull();
    },
  );
});
