import { screen } from '@testing-library/react-native';

import { gatewayRules } from '../../../dev/server/routes/zeroTrust/gatewayRuleFixtures';
import { getWriteRequests } from '../../support/fakeProvider';
import { fill, press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { ACCOUNT_PATH, findFixture } from '../../support/accountItems';
import { confirmAction, submitForm } from '../../support/changeInteractions';

const RULES_PATH = `${ACCOUNT_PATH}/gateway/rules`;

export function describeGatewayRules(provider) {
  const renderItem = () => renderWorkspaceItem(provider, 'gateway-rules');

  async function enterRule(domains) {
    await renderItem();
    await press('Add rule');
    await fill('Domains', domains);
    await press('Next');
    await fill('Name', 'Games');
  }

  describe('gateway-rules', () => {
    test('reads a shared rule as a sentence, and offers no change', async () => {
      await renderItem();

      await press(/Security threats/);

      expect(
        screen.getByText(
          'When the security risk is malware, phishing or spyware, block the request.',
        ),
      ).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /Edit rule|Delete rule|Turn off/ })).toBeNull();
    });

    test('blocks the domain of a pasted URL', async () => {
      await enterRule('https://Games.example/play');

      await submitForm('Save rule');

      await screen.findByText('Rule saved');
      const body = {
        name: 'Games',
        description: '',
        action: 'block',
        enabled: true,
        filters: ['dns'],
        traffic: 'any(dns.domains[*] == "games.example")',
      };
      expect(getWriteRequests(provider)).toEqual([{ method: 'POST', path: RULES_PATH, body }]);
    });

    test('warns before a rule blocks the API that the app needs', async () => {
      await enterRule('cloudflare.com');

      await press('Review');

      expect(await screen.findByText(/This blocks Cloudflare’s own API/)).toBeOnTheScreen();
    });

    test('moves a rule before the previous one', async () => {
      const { id } = findFixture(provider, gatewayRules, 'Streaming at work');
      await renderItem();
      await press(/Streaming at work/);

      await confirmAction('Move up', 'Move Streaming at work up?');

      await screen.findByText('DNS rule 2 of 3');
      expect(getWriteRequests(provider)).toEqual([
        { method: 'PATCH', path: `${RULES_PATH}/${id}`, body: { precedence: 1500 } },
      ]);
    });
  });
}
