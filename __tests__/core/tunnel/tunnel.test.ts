import fc from 'fast-check';

import { insertIngressRule } from '../../../src/core/tunnel/ingress';
import { buildService, splitService } from '../../../src/core/tunnel/originService';
import { resolvePublicHostname } from '../../../src/core/tunnel/publicHostname';
import { getTunnelDnsStatus } from '../../../src/core/tunnel/tunnelDns';

test.each([
  [' Wiki ', 'wiki.example.com'],
  ['wiki.example.com.', 'wiki.example.com'],
  ['wiki.example.net', 'wiki.example.net'],
  ['https://other.example/', 'other.example'],
  ['@', 'example.com'],
  ['*', '*.example.com'],
  ['bücher', 'xn--bcher-kva.example.com'],
  ['', null],
  ['wiki/docs', null],
])('resolves the hostname %j', (input, expected) => {
  expect(resolvePublicHostname(input, 'example.com', ['example.com', 'example.net'])).toBe(
    expected,
  );
});

test.each([
  ['http', ' localhost:8080 ', 'http://localhost:8080'],
  ['http', 'HTTPS://10.0.0.5:8443/', 'https://10.0.0.5:8443'],
  ['ssh', '[2001:DB8::1]:22', 'ssh://[2001:db8::1]:22'],
  ['other', 'unix:/run/app.sock', 'unix:/run/app.sock'],
  ['other', 'localhost:445', null],
  ['http', 'localhost:8080/admin', null],
  ['http', 'localhost:70000', null],
  ['http', '8080', null],
] as const)('builds the %s service %j', (protocol, address, expected) => {
  expect(buildService({ protocol, address })).toBe(expected);
});

test('rebuilds a service from its parts', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('http', 'https', 'tcp', 'smb'),
      fc.ipV4(),
      fc.integer({ min: 1, max: 65_535 }),
      (scheme, host, port) => {
        const service = `${scheme}://${host}:${port}`;
        expect(buildService(splitService(service))).toBe(service);
      },
    ),
    { seed: 9, numRuns: 50 },
  );
});

test.each([
  ['the same hostname without a path', { hostname: 'app.example.com', path: '^/api' }, 0],
  ['a wildcard that covers it', { hostname: 'new.example.com' }, 1],
  ['the catch-all', { hostname: 'example.net' }, 2],
])('inserts a rule before %s', (_description, matcher, expectedIndex) => {
  const service = 'http://localhost';
  const rules = [
    { hostname: 'app.example.com', service },
    { hostname: '*.example.com', service },
    { service },
  ];
  const newRule = { ...matcher, service };

  expect(insertIngressRule(rules, newRule).indexOf(newRule)).toBe(expectedIndex);
});

test.each([
  ['linked', [{}]],
  ['linked', [{ name: '*.example.com' }]],
  ['elsewhere', [{ proxied: false }]],
  ['elsewhere', [{ name: '*.example.com' }, { type: 'A', content: '192.0.2.1' }]],
  ['missing', [{ type: 'TXT' }]],
])('the DNS status is %s for %j', (expected, overrides) => {
  const records = overrides.map(fields => ({
    type: 'CNAME',
    name: 'app.example.com',
    content: 'id.cfargotunnel.com',
    proxied: true,
    ...fields,
  }));

  expect(getTunnelDnsStatus(records, 'app.example.com', 'id')).toBe(expected);
});
