import { screen } from '@testing-library/react-native';

import { getWriteRequests, skipContractCheck } from '../../support/fakeProvider';
import { fill, press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { addRule, editRule, saveRule } from './screenActions';
import { getStoredRuleset, getWritableFields } from './storedRules';

export function describeFirewallRules(provider) {
  const renderItem = options => renderWorkspaceItem(provider, 'waf-custom-rules', options);

  describe('firewall rules', () => {
    test('lists a rule with its position, status, sentence and action', async () => {
      await renderItem();

      expect(await screen.findByRole('button', { name: /Old crawler/ })).toHaveTextContent(
        '4Old crawlerOffWhen the user agent contains examplebotBlock',
      );
    });

    test('shows nested logic as an outline', async () => {
      await renderItem();

      await press(/Guard the order API/);

      expect(
        screen.getAllByText(/^(All|Any) of these$/).map(({ children }) => children[0]),
      ).toEqual(['All of these', 'Any of these', 'All of these']);
    });

    test('shows a rule with an unknown action and missing fields', async () => {
      skipContractCheck();
      getStoredRuleset(provider).rules = [
        {
          id: 'a',
          action: 'slow_down',
          description: null,
          expression: null,
          action_parameters: null,
        },
      ];
      await renderItem();

      await press(/Unnamed rule/);

      expect(screen.getByText('Slow down')).toBeOnTheScreen();
    });

    test('adds a rule after the list failed to load, and replaces none', async () => {
      provider.injectFault({ type: 'serverError', pathPattern: 'entrypoint', count: 1 });
      const existingRules = getStoredRuleset(provider).rules;
      await renderItem();
      await screen.findByText('Cloudflare is having trouble');
      expect(screen.queryByRole('button', { name: 'Add rule' })).toBeNull();

      await press('Retry');
      await addRule(/Allow my office/);
      await fill('IP address value', '192.0.2.1');
      await press('Next');
      await saveRule(provider);

      expect(getStoredRuleset(provider).rules).toEqual([
        expect.objectContaining({
          expression: '(ip.src eq 192.0.2.1)',
          action: 'skip',
          action_parameters: { ruleset: 'current' },
        }),
        ...existingRules,
      ]);
    });

    test('sends an untouched condition byte for byte after switching editors', async () => {
      const storedRule = getStoredRuleset(provider).rules[2];
      await renderItem();
      await editRule(/No XML-RPC/);

      await press('Edit as expression');
      await press('Edit in the builder');
      await press('Next');
      await fill('Rule name', 'Legacy API');

      expect(await saveRule(provider)).toEqual({
        ...getWritableFields(storedRule),
        description: 'Legacy API',
      });
    });

    test('fills the list picker from the account', async () => {
      await renderItem();
      await editRule(/Office/);

      await select('Comparison', 'is in the list');
      await select('IP list', /office/);
      await press('Next');

      expect((await saveRule(provider)).expression).toMatch(/^\(ip\.src in \$office\w*\)$/);
    });

    test('reviews with a dry run that is not an activity entry', async () => {
      const { getActivityEntries } = await renderItem();
      await editRule(/Guard the order API/);

      await press('All requests', 'tab');
      await press('Next');
      await press('Review');

      expect(await screen.findByText(/no invalid settings/)).toBeOnTheScreen();
      expect(screen.getByText(/^This blocks every request/)).toBeOnTheScreen();
      expect(screen.getByText('Custom block response')).toBeOnTheScreen();
      expect(provider.requests.at(-1)).toMatchObject({
        method: 'PATCH',
        query: { dry_run: 'true' },
      });
      expect([...getWriteRequests(provider), ...getActivityEntries()]).toEqual([]);
    });

    test('returns to a rejected expression with the reason', async () => {
      await renderItem();
      await editRule(/Guard the order API/);
      await fill('Expression', 'http.path eq "/"');
      await press('Next');
      await press('Review');
      await screen.findByText('Cloudflare won’t accept this rule');

      await press('Save rule');

      expect(await screen.findByLabelText('Expression')).toHaveDisplayValue('http.path eq "/"');
      expect(screen.getByText(/unknown identifier/)).toBeOnTheScreen();
    });

    test('shows both versions of a condition that changed remotely', async () => {
      await renderItem();
      await editRule(/No XML-RPC/);
      await fill('Path value', '/mine');
      getStoredRuleset(provider).rules[2].expression = 'http.request.uri.path eq "/theirs"';

      await press('Next');
      await press('Review');
      await press('Save rule');

      await screen.findByText('Keep mine');
      expect(screen.getByText('/theirs')).toBeOnTheScreen();
      expect(screen.getByText('/mine')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('blocks a top network of the security events', async () => {
      await renderWorkspaceItem(provider, 'security-events');
      await press('Networks', 'tab');

      await press(/^Block or challenge this network/);
      await press('Next');

      expect(await saveRule(provider)).toMatchObject({
        action: 'block',
        expression: expect.stringMatching(/^\(ip\.src\.asnum eq \d+\)$/),
      });
    });

    test('duplicates a rule without its ref', async () => {
      const storedRule = getStoredRuleset(provider).rules[0];
      await renderItem();
      await press(/Office/);

      await press('Duplicate');
      await press('Next');

      expect(await saveRule(provider)).toEqual({
        ...getWritableFields(storedRule),
        ref: undefined,
        description: 'Copy of Office',
      });
    });

    test('moves a rule to the chosen position', async () => {
      await renderItem();
      await press(/No XML-RPC/);

      await press('Change position');
      await press('1. Before “Office”', 'radio');
      await press('Move rule');

      expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
    });

    test('deletes a rule after a confirmation that names it', async () => {
      await renderItem();
      await press(/No XML-RPC/);

      await press('Delete rule');
      await screen.findByText('Delete “No XML-RPC”?');
      await press('Delete rule');

      expect(await screen.findByText('4 rules, in order')).toBeOnTheScreen();
    });
  });
}
