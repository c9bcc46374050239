import fc from 'fast-check';

import { toAccessRules, toRuleGroup } from '../../../src/core/access/accessRules';
import { coversHostname, normalizeDestination } from '../../../src/core/access/destination';
import { parseGoDuration } from '../../../src/core/access/goDuration';
import { normalizeIdentity, parsePastedValues } from '../../../src/core/access/pastedValues';
import {
  buildDomainCondition,
  parseDomainCondition,
} from '../../../src/core/gateway/domainCondition';
import { findPrecedenceBefore } from '../../../src/core/gateway/precedence';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 50 };

test.each([
  ['ops@example.com,\r\nmailto:help@Example.com', ['ops@example.com', 'help@example.com'], []],
  [
    '"Desk, Front" <help@example.com>; Ops <ops@example.com>',
    ['help@example.com', 'ops@example.com'],
    [],
  ],
  ['*@example.com @example.com', ['@example.com'], []],
  ['ops@ example.com', [], ['ops@', 'example.com']],
  ['ops @example.com', ['@example.com'], ['ops']],
])('reads the identities of %j', (text, values, invalidTokens) => {
  expect(parsePastedValues(text, normalizeIdentity)).toEqual({ values, invalidTokens });
});

test('a rule group loses no rule and no property', () => {
  const rules = fc.oneof(
    fc.emailAddress().map(email => ({ email: { email } })),
    fc.emailAddress().map(email => ({ email: { email, verified: true } })),
    fc.domain().map(domain => ({ email_domain: { domain } })),
    fc.ipV4().map(ip => ({ ip: { ip: `${ip}/32` } })),
    fc.uuid().map(id => ({ group: { id } })),
  );
  const serializeRules = list => list.map(rule => JSON.stringify(rule)).sort();
  fc.assert(
    fc.property(fc.array(rules), list => {
      expect(serializeRules(toAccessRules(toRuleGroup(list)))).toEqual(serializeRules(list));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [' https://Wiki.example.com/ ', 'wiki.example.com'],
  ['*.example.com/Admin/*#top', '*.example.com/Admin/*'],
  ['wiki', null],
  ['example.com/two words', null],
])('normalizes the destination %j', (input, expected) => {
  expect(normalizeDestination(input)).toBe(expected);
});

test.each([
  ['wiki.example.com/*', true],
  ['*.example.com', true],
  ['*.com', false],
  ['example.com', false],
  ['wiki.example.com/admin', false],
])('%s covers wiki.example.com: %s', (destination, expected) => {
  expect(coversHostname(destination, 'wiki.example.com')).toBe(expected);
});

test.each([
  ['2h45m', 9900],
  ['500ms', 0.5],
  ['0s', 0],
  ['forever', null],
  ['', null],
])('parses the duration %j', (text, expected) => {
  expect(parseGoDuration(text)).toBe(expected);
});

test('reads back the domains of a Gateway condition', () => {
  const domains = fc.array(fc.stringMatching(/^[a-z]{1,12}\.example$/), { minLength: 1 });
  fc.assert(
    fc.property(domains, list => {
      expect(parseDomainCondition(buildDomainCondition(list))).toEqual(list);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  '',
  'any(dns.domains[*] != "a.example")',
  'not(any(dns.domains[*] == "a.example"))',
  'any(dns.domains[*] in $blocked)',
  'dns.domains[0] == "a.example"',
  'any(dns.domains[*] == "a.example") and dns.src_ip == 192.0.2.1',
])('does not treat %j as a list of domains', source => {
  expect(parseDomainCondition(source)).toBeNull();
});

test('finds no precedence between adjacent values', () => {
  expect(findPrecedenceBefore([4, 5], 5)).toBeNull();
});
