import { cacheProduct } from '../../../src/catalog/rules/cache/product';
import { firewallProduct } from '../../../src/catalog/rules/firewall/product';
import { redirectProduct } from '../../../src/catalog/rules/redirects/product';

const ZONE = { name: 'example.com', displayName: 'example.com', plan: 'pro' };
const SAME_PATH_ON_WWW = { expression: 'concat("https://www.example.com", http.request.uri.path)' };

const hasWarning = (product, definition, text) =>
  product.getWarnings(definition, ZONE).join().includes(text);

export function describeWarnings() {
  describe('warnings', () => {
    test.each([
      ['true', true],
      ['starts_with(http.request.uri.path, "/")', true],
      ['http.request.full_uri wildcard "*"', true],
      ['http.request.uri.path matches ".*"', true],
      ['ip.src in {0.0.0.0/0}', true],
      ['http.host eq "www.example.com"', true],
      ['ip.src.country ne "DE" or ip.src.country ne "FR"', true],
      ['ssl or not ssl', true],
      ['http.request.uri.path eq "/"', false],
      ['ip.src.country ne "DE"', false],
      ['http.user_agent ne ""', false],
      ['not cf.client.bot', false],
      ['true and cf.unknown_field', false],
    ])('reports that blocking %s blocks everything: %s', (expression, expected) => {
      expect(
        hasWarning(firewallProduct, { action: 'block', expression }, 'blocks every request'),
      ).toBe(expected);
    });

    test.each([
      ['true', SAME_PATH_ON_WWW, true],
      ['http.host contains "example.com"', SAME_PATH_ON_WWW, true],
      ['starts_with(http.request.uri.path, "/docs")', SAME_PATH_ON_WWW, true],
      ['starts_with(http.request.uri.path, "/docs")', { value: '/docs/start' }, true],
      ['ip.src.country eq "DE"', { value: 'https://example.com/de' }, true],
      [
        'http.request.full_uri wildcard "https://*example.com/*"',
        {
          expression:
            'wildcard_replace(http.request.full_uri, "https://*example.com/*", "https://www.example.com/${2}")',
        },
        true,
      ],
      ['http.host eq "example.com"', SAME_PATH_ON_WWW, false],
      ['http.host eq "shop.example.com"', { value: '/closed' }, true],
      ['not ssl', SAME_PATH_ON_WWW, false],
      ['http.request.uri.path eq "/docs"', { value: '/docs/start' }, false],
      ['true', { value: 'https://example.net/' }, false],
    ])('reports that redirecting %s to %j loops: %s', (expression, target, expected) => {
      const definition = { expression, action_parameters: { from_value: { target_url: target } } };

      expect(hasWarning(redirectProduct, definition, 'endless loop')).toBe(expected);
    });

    test.each([
      ['true', true],
      ['http.request.uri.path.extension in {"css" "html"}', true],
      ['http.request.uri.path.extension in {"css" "js"}', false],
    ])('reports that a fixed cache time for %s covers pages: %s', (expression, expected) => {
      const definition = {
        expression,
        action_parameters: { cache: true, edge_ttl: { mode: 'override_origin', default: 7200 } },
      };

      expect(hasWarning(cacheProduct, definition, 'signed-in')).toBe(expected);
    });
  });
}
