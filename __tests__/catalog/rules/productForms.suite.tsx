import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { fill, press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { addRule, editRule, saveRule } from './screenActions';

export function describeProductForms(provider) {
  describe('product forms', () => {
    test('limits login attempts within the Free plan', async () => {
      await renderWorkspaceItem(provider, 'rate-limiting-rules', { zoneId: ZONE_IDS.exampleNet });

      await press(/Limit login attempts/);
      await press('Next');
      await fill('Requests allowed', '1,000');
      expect(screen.queryByRole('radio', { name: '1 minute' })).toBeNull();
      await press('Next');

      expect((await saveRule(provider)).rules[0].ratelimit).toEqual({
        characteristics: ['cf.colo.id', 'ip.src'],
        period: 10,
        requests_per_period: 1000,
        mitigation_timeout: 10,
      });
    });

    test('keeps the cache settings that the form does not show', async () => {
      await renderWorkspaceItem(provider, 'cache-rules');
      await editRule(/Static files/);

      await press('Next');
      await select('Time in Cloudflare’s cache', '7 days');

      expect((await saveRule(provider)).action_parameters).toEqual({
        cache: true,
        edge_ttl: {
          mode: 'override_origin',
          default: 604_800,
          status_code_ttl: [{ status_code: 404, value: 60 }],
        },
        browser_ttl: { mode: 'override_origin', default: 86_400 },
        serve_stale: { disable_stale_while_updating: false },
      });
    });

    test('redirects a moved page', async () => {
      await renderWorkspaceItem(provider, 'redirect-rules');
      await addRule(/Moved page/);

      await fill('Path value', 'https://example.com/team');
      await press('Next');
      await fill('New address', ' example.com/about ');
      await press('Next');

      expect(await saveRule(provider)).toEqual({
        description: 'Moved page',
        enabled: true,
        expression: '(http.request.uri.path eq "/team")',
        action: 'redirect',
        action_parameters: {
          from_value: {
            target_url: { value: 'https://example.com/about' },
            status_code: 301,
            preserve_query_string: true,
          },
        },
      });
    });

    test('sets a request header', async () => {
      await renderWorkspaceItem(provider, 'transform-rules');
      await press('Request', 'tab');
      await press('Add rule');

      await press('All requests', 'tab');
      await press('Next');
      await fill('Header name', 'X-Edge: ');
      await fill('Header value', 'on');

      const { phase, rules } = await saveRule(provider);
      expect(phase).toBe('http_request_late_transform');
      expect(rules[0]).toMatchObject({
        expression: 'true',
        action_parameters: { headers: { 'X-Edge': { operation: 'set', value: 'on' } } },
      });
    });

    test('removes the query in a URL rewrite', async () => {
      await renderWorkspaceItem(provider, 'transform-rules');
      await press('Rewrites', 'tab');
      await editRule(/Serve the feed/);

      await press('Next');
      await press('Replace', 'radio');

      expect((await saveRule(provider)).action_parameters).toEqual({
        uri: { path: { value: '/blog/feed.xml' }, query: { value: '' } },
      });
    });

    test('edits only the port of an origin rule below Enterprise', async () => {
      await renderWorkspaceItem(provider, 'origin-rules');
      await editRule(/API server/);
      await press('Next');

      await fill('Server port', '70000');
      await screen.findByText('Enter a whole number from 1 to 65,535');
      await fill('Server port', '8080');

      expect(screen.queryByLabelText('Host header')).toBeNull();
      expect((await saveRule(provider)).action_parameters).toEqual({ origin: { port: 8080 } });
    });

    test('keeps the page rule settings that the form does not show', async () => {
      await renderWorkspaceItem(provider, 'page-rules');
      await editRule(/downloads/);

      await press('Next');
      await press('Remove Time in Cloudflare’s cache');

      expect((await saveRule(provider)).actions).toEqual([
        { id: 'cache_level', value: 'cache_everything' },
        { id: 'cache_deception_armor', value: 'on' },
      ]);
    });

    test('creates an active forwarding page rule', async () => {
      await renderWorkspaceItem(provider, 'page-rules');
      await press('Add rule');

      await fill('URL pattern', '/old/*');
      await press('Next');
      await press('Forward', 'radio');
      await fill('New address', 'https://example.com/new/$1');

      expect(await saveRule(provider)).toEqual({
        targets: [
          { target: 'url', constraint: { operator: 'matches', value: 'example.com/old/*' } },
        ],
        actions: [
          { id: 'forwarding_url', value: { url: 'https://example.com/new/$1', status_code: 302 } },
        ],
        priority: 1,
        status: 'active',
      });
    });
  });
}
