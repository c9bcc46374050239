import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { botConfigurations } from '../../../dev/server/routes/security/botManagement';
import { isSettingOffered } from '../../../src/catalog/security/botProtection/botSettingGroup';
import { getWriteRequests } from '../../support/fakeProvider';
import { press } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { saveSettings } from './settingInteractions';

export function describeBotProtection(provider) {
  describe('bot-protection', () => {
    test('shows only the fields of the zone’s plan', async () => {
      await renderWorkspaceItem(provider, 'bot-protection');

      expect(await screen.findByText('Bad bots are challenged')).toBeOnTheScreen();
      expect(screen.getByText('Definite bots')).toBeOnTheScreen();
      expect(screen.queryByText(/Bot Fight Mode|Likely bots/)).toBeNull();
    });

    test('sends Bot Fight Mode with enable_js and every writable field', async () => {
      const zoneId = ZONE_IDS.exampleNet;
      botConfigurations.get(provider.state, zoneId).ai_agents = { muse: 'block' };
      await renderWorkspaceItem(provider, 'bot-protection', { zoneId });
      await press('Change settings');
      await press('Bot Fight Mode', 'switch');
      await press('Next');
      await press('AI Labyrinth', 'switch');
      await press('Review');
      await screen.findByText(/A firewall rule can’t exempt them/);

      await saveSettings();

      expect(getWriteRequests(provider)).toEqual([
        {
          method: 'PUT',
          path: `/zones/${zoneId}/bot_management`,
          body: {
            fight_mode: true,
            enable_js: true,
            ai_agents: { muse: 'block' },
            ai_training: 'block',
            ai_search: 'disabled',
            ai_user: 'disabled',
            ai_bots_protection: 'disabled',
            bot_preference_sync_enabled: true,
            is_robots_txt_managed: false,
            crawler_protection: 'enabled',
          },
        },
      ]);
    });

    test.each([
      [{ ai_bots_protection: 'block' }, true],
      [{ ai_bots_protection: 'block', ai_training: 'block' }, false],
      [{ ai_bots_protection: null }, false],
    ])('offers a deprecated field only without its successor: %j', (configuration, expected) => {
      expect(isSettingOffered(configuration, 'ai_bots_protection')).toBe(expected);
    });
  });
}
