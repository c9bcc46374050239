import { fireEvent, screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { getTimestamp } from '../../../dev/server/state/timestamps';
import { selectZoneChoices } from '../../../src/store/zones/zoneChoicesSlice';
import { getWriteRequests } from '../../support/fakeProvider';
import { press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { getStoredSetting, undoNewestChange } from './helpers';

const SETTINGS_PATH = `/zones/${ZONE_IDS.exampleCom}/settings`;
const FAILURE_REASON = 'The request could not be completed';

const findSwitch = name => screen.findByRole('switch', { name });

export function describeZoneSettings(provider) {
  const renderSettings = options => renderWorkspaceItem(provider, 'zone-settings', options);

  describe('Zone Settings', () => {
    test('saves a choice when it is made, and can undo it', async () => {
      const session = await renderSettings();

      await select('Minimum TLS', '1.3');
      await screen.findByText('Minimum TLS: 1.3');
      await undoNewestChange(session);

      expect(getWriteRequests(provider)).toEqual(
        ['1.3', '1.2'].map(value => ({
          method: 'PATCH',
          path: `${SETTINGS_PATH}/min_tls_version`,
          body: { value },
        })),
      );
      expect(await screen.findByLabelText('Minimum TLS, 1.2')).toBeOnTheScreen();
    });

    test('shows a change at once, and rolls it back with the reason', async () => {
      provider.injectFault({ type: 'unsuccessful', method: 'PATCH' });
      await renderSettings();
      const control = await findSwitch('Brotli');

      fireEvent.press(control);
      expect(control).not.toBeChecked();

      expect(await screen.findByText(FAILURE_REASON)).toBeOnTheScreen();
      expect(control).toBeChecked();
    });

    test('rolls two quick failed changes back to the saved value', async () => {
      provider.injectFault({ type: 'unsuccessful', method: 'PATCH' });
      await renderSettings();
      const control = await findSwitch('Brotli');

      fireEvent.press(control);
      fireEvent.press(control);

      await screen.findByText(FAILURE_REASON);
      expect(getWriteRequests(provider).map(({ body }) => body.value)).toEqual(['off', 'on']);
      expect(control).toBeChecked();
    });

    test('keeps the first of two quick changes when the second fails', async () => {
      const setting = getStoredSetting(provider, 'brotli');
      Object.defineProperty(setting, 'editable', { get: () => setting.value === 'on' });
      await renderSettings();
      const control = await findSwitch('Brotli');

      fireEvent.press(control);
      fireEvent.press(control);

      await screen.findByText('Not on this plan');
      expect(control).not.toBeChecked();
    });

    test('shows a remote change instead of overwriting it', async () => {
      await renderSettings();
      await screen.findByLabelText('Minimum TLS, 1.2');
      getStoredSetting(provider, 'min_tls_version').value = '1.1';

      await select('Minimum TLS', '1.3');

      expect(await screen.findByText('This was changed somewhere else')).toBeOnTheScreen();
      expect(screen.getByLabelText('Minimum TLS, 1.1')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual([]);
    });

    test('confirms Under Attack, and remembers the previous level', async () => {
      const { store, scope } = await renderSettings();

      await press('Security level, Medium');
      await press('Under Attack', 'radio');
      await screen.findByText('Turn on Under Attack mode for example.com?');
      expect(getWriteRequests(provider)).toEqual([]);
      await press('Turn on');

      await screen.findByText('Security level: Under Attack');
      expect(selectZoneChoices(store.getState(), scope).securityLevelBeforeUnderAttack).toBe(
        'medium',
      );
    });

    test('loads the other settings when one fails', async () => {
      provider.injectFault({ type: 'serverError', pathPattern: 'settings/ssl' });
      await renderSettings();

      expect(await screen.findByLabelText('Retry SSL mode')).toBeOnTheScreen();
      expect(await findSwitch('Always Use HTTPS')).toBeEnabled();
    });

    test('says when the plan locks a setting', async () => {
      getStoredSetting(provider, 'brotli').editable = false;
      await renderSettings();

      expect(await findSwitch('Brotli')).toBeDisabled();
      expect(screen.getByText('Can’t be changed on this plan')).toBeOnTheScreen();
    });

    test('shows the time left in development mode', async () => {
      Object.assign(getStoredSetting(provider, 'development_mode'), {
        value: 'on',
        modified_on: getTimestamp({ minutes: -19 }),
      });
      await renderSettings();

      expect(await screen.findByText('Cache bypassed for 2 h 41 min')).toBeOnTheScreen();
    });

    test('shows an expired development mode as off, and turns it on again', async () => {
      const setting = getStoredSetting(provider, 'development_mode');
      Object.assign(setting, { value: 'on', modified_on: getTimestamp() });
      const { services } = await renderSettings();
      await screen.findByText('Cache bypassed for 3 h');
      setting.modified_on = getTimestamp({ hours: -4 });
      services.clock.advance(4 * 3_600_000);
      // Renders the tab again without waiting for the countdown's timer.
      await press('Brotli', 'switch');
      await screen.findByText('Bypass the cache for 3 hours');

      await press('Development mode', 'switch');

      expect(await screen.findByText('Cache bypassed for 3 h')).toBeOnTheScreen();
    });

    test('names the missing edit permission', async () => {
      await renderSettings({ tokenName: 'readOnly' });

      expect(await findSwitch('Brotli')).toBeDisabled();
      expect(screen.getByText('Needs: Zone Settings Edit')).toBeOnTheScreen();
    });
  });
}
