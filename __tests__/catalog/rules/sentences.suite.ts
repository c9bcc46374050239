import {
  describeConditionFields,
  formatCondition,
} from '../../../src/catalog/rules/conditions/sentences';
import { firewallProduct } from '../../../src/catalog/rules/firewall/product';
import { rateLimitProduct } from '../../../src/catalog/rules/rateLimits/product';
import { describeRuleEffect } from '../../../src/catalog/rules/shared/presentation';
import { joinSentenceParts } from '../../../src/core/expression/formatSentence';
import { buildOutline } from '../../../src/core/expression/outline';

export function describeSentences() {
  describe('sentences', () => {
    test.each([
      [
        'starts_with(http.request.uri.path, "/admin") and not ip.geoip.country in {"DE" "FR"}',
        'When the path starts with /admin and the country is not Germany or France',
      ],
      ['true', 'For every request'],
      ['ip.src in {203.0.113.0/24}', 'When the IP address is in 203.0.113.0/24'],
      ['!(ip.src in $office)', 'When the IP address is not in the list office'],
      [
        'ip.src.asnum in {64500 64510..64511}',
        'When the network is in AS64500 or AS64510 to AS64511',
      ],
      ['not ip.src.continent != "EU"', 'When the continent is Europe'],
      ['http.user_agent eq "a or b"', 'When the user agent is “a or b”'],
      ['http.user_agent eq ""', 'When the user agent is “”'],
      ['http.user_agent eq "<field>{{value}}$&"', 'When the user agent is <field>{{value}}$&'],
      [
        'http.host wildcard "*.example.com"',
        'When the hostname ends with .example.com in any letter case',
      ],
      [
        'any(http.request.headers["accept"][*] contains "json")',
        'When the accept header contains json',
      ],
      ['cf.threat_score >= 10', 'When the threat score is at least 10'],
      [
        'ssl or not cf.client.bot and http.request.method eq "POST"',
        'When the request uses HTTPS or (the visitor is not a verified bot and the method is POST)',
      ],
      [
        'not (ssl or cf.client.bot)',
        'When not (the request uses HTTPS or the visitor is a verified bot)',
      ],
      ['ssl and (a xor b)', 'When the request uses HTTPS and (a xor b)'],
    ])('reads %s', (expression, expected) => {
      expect(joinSentenceParts(formatCondition(buildOutline(expression)))).toBe(expected);
    });

    test.each([
      'cf.tls_client_auth.cert_verified',
      'ip.src.country eq "de"',
      'ip.src.asnum eq 010',
      'lower(http.host) eq "Example.com"',
      'upper(http.host) eq "A"',
      'any(http.request.headers["Accept"][*] eq "a")',
      'all(http.request.headers["accept"][*] eq "a")',
      'http.request.headers["accept"][0] ne "a"',
      'http.host in {}',
      'http.host eq',
    ])('shows %s as code', expression => {
      expect(formatCondition(buildOutline(expression)).at(-1)).toEqual({
        text: expression,
        style: 'code',
      });
    });

    test('mentions the skipped features that the form does not show', () => {
      const description = firewallProduct.describeRule({
        action: 'skip',
        expression: 'true',
        action_parameters: { ruleset: 'current', products: ['waf'] },
      });

      expect(describeRuleEffect(description).sentence).toBe(
        'Skip the remaining firewall rules and some security features for every request.',
      );
    });

    test.each([
      ['', 'counting every request'],
      [
        'http.response.code eq 401',
        'counted by a separate condition. This applies to every request',
      ],
    ])('describes a rate limit with the counting expression %j', (countingExpression, expected) => {
      const description = rateLimitProduct.describeRule({
        action: 'block',
        expression: 'true',
        ratelimit: { period: 60, requests_per_period: 5, counting_expression: countingExpression },
      });

      expect(describeRuleEffect(description).sentence).toBe(
        `Block visitors who go over 5 requests in 1 minute, ${expected}.`,
      );
    });

    test('gives each condition its own label on Review', () => {
      const outline = buildOutline('http.host ne "a" and http.host ne "b" or http.host ne "c"');

      expect(describeConditionFields(outline)).toEqual([
        { label: 'Hostname is not', value: 'a' },
        { label: 'Hostname is not (2)', value: 'b' },
        { label: 'Or, group 2: Hostname is not', value: 'c' },
      ]);
    });
  });
}
