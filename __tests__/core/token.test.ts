import fc from 'fast-check';

import { detectTokenFormat } from '../../src/core/token/detectTokenFormat';
import { normalizeToken } from '../../src/core/token/normalizeToken';
import { TOKEN_TEMPLATE_URL } from '../../src/core/token/tokenTemplateUrl';

const TOKEN = 'cfut_'.padEnd(53, 'Ab1');

test.each([
  `${TOKEN}\n`,
  `  ${TOKEN}  `,
  `"${TOKEN}"`,
  `“${TOKEN}”`,
  `\`${TOKEN}\``,
  `Bearer ${TOKEN}`,
  `"Authorization: bearer ${TOKEN}"`,
  `export CLOUDFLARE_API_TOKEN='${TOKEN}'\r\n`,
  `\uFEFF${TOKEN}\u200B`,
  `${TOKEN.slice(0, 20)}\n${TOKEN.slice(20)}`,
])('extracts the token from %j', input => {
  expect(normalizeToken(input)).toBe(TOKEN);
});

test('leaves any bare token unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{1,80}$/), token => {
      expect(normalizeToken(token)).toBe(token);
    }),
    { seed: 1 },
  );
});

test.each([
  [TOKEN, 'user'],
  ['cfat_short', 'account'],
  ['Legacy-token_'.padEnd(40, 'x'), 'legacy'],
  ['cfk_'.padEnd(52, 'a'), 'globalApiKey'],
  ['0a'.repeat(18) + 'f', 'globalApiKey'],
  ['', 'malformed'],
  ['tökén', 'malformed'],
  ['https://example.com/?a', 'malformed'],
])('detects the format of %j as %s', (token, format) => {
  expect(detectTokenFormat(token)).toBe(format);
});

test('fills the six main permissions into the token template', () => {
  const permissionGroupKeys = JSON.parse(
    new URL(TOKEN_TEMPLATE_URL).searchParams.get('permissionGroupKeys'),
  );

  expect(permissionGroupKeys).toEqual([
    { key: 'zone', type: 'read' },
    { key: 'dns', type: 'edit' },
    { key: 'cache', type: 'purge' },
    { key: 'zone_settings', type: 'edit' },
    { key: 'analytics', type: 'read' },
    { key: 'firewall_services', type: 'edit' },
  ]);
});
