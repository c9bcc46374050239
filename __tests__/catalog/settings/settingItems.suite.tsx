import { screen } from '@testing-library/react-native';

import { ZONE_IDS } from '../../../dev/server/fixtureIds';
import { getZoneSetting } from '../../../dev/server/state/zoneSettings';
import { getWriteRequests } from '../../support/fakeProvider';
import { press, select } from '../../support/interactions';
import { renderWorkspaceItem } from '../../support/render';
import { saveSettings } from './settingInteractions';

const ZONE_PATH = `/zones/${ZONE_IDS.exampleCom}`;

const createPatch = (path, value) => ({ method: 'PATCH', path: ZONE_PATH + path, body: { value } });
const createSettingPatches = values =>
  Object.entries(values).map(([settingId, value]) => createPatch(`/settings/${settingId}`, value));

async function toggleSwitches(...labels: string[]) {
  for (const label of labels) {
    await press(label, 'switch');
  }
}

async function goToStep(question: string) {
  await press('Next');
  await screen.findByText(question);
}

export function describeSettingItems(provider) {
  const getSetting = settingId => getZoneSetting(provider.state, ZONE_IDS.exampleCom, settingId);

  async function openForm(itemKey: string, options?) {
    const session = await renderWorkspaceItem(provider, itemKey, options);
    await press('Change settings');
    return session;
  }

  describe('cache-settings', () => {
    test('shows values in words, without live switches', async () => {
      getSetting('browser_cache_ttl').value = 5400;
      await renderWorkspaceItem(provider, 'cache-settings');

      expect(await screen.findByText('Files are kept 1 hour 30 minutes')).toBeOnTheScreen();
      expect(screen.getByText('Standard')).toBeOnTheScreen();
      expect(screen.queryByRole('switch')).toBeNull();
    });

    test('shows the other settings when one fails to load, and retries that one', async () => {
      provider.injectFault({ type: 'serverError', pathPattern: 'cache_level', count: 1 });
      await renderWorkspaceItem(provider, 'cache-settings');
      await screen.findByText('4 hours');

      await press('Retry Caching level');

      expect(await screen.findByText('Standard')).toBeOnTheScreen();
    });

    test('sends one request per setting, after a warning about Always Online', async () => {
      await openForm('cache-settings');
      await select('Browser cache time', 'Server decides');
      await goToStep('Does the part after “?” matter?');
      await press('Ignore query string', 'radio');
      await press('Next');
      await toggleSwitches('Always Online');
      await press('Review');
      await screen.findByText(/Internet Archive/);

      await saveSettings();

      expect(getWriteRequests(provider)).toEqual(
        createSettingPatches({
          browser_cache_ttl: 0,
          cache_level: 'simplified',
          always_online: 'on',
        }),
      );
    });

    test('logs the remote value as the previous one after a conflict', async () => {
      const { getActivityEntries } = await openForm('cache-settings');
      await goToStep('Does the part after “?” matter?');
      await press('Ignore query string', 'radio');
      await press('Next');
      await press('Review');
      getSetting('cache_level').value = 'basic';
      await press('Save settings');

      await press('Keep mine');
      await saveSettings();

      expect(getWriteRequests(provider)).toEqual(
        createSettingPatches({ cache_level: 'simplified' }),
      );
      expect(getActivityEntries()[0].fieldChanges).toEqual([
        { label: 'Caching level', before: 'No query string', after: 'Ignore query string' },
      ]);
    });
  });

  describe('speed-settings', () => {
    test('locks HTTP/2 on the Free plan', async () => {
      await openForm('speed-settings', { zoneId: ZONE_IDS.exampleNet });

      expect(await screen.findByRole('switch', { name: 'HTTP/2' })).toBeDisabled();
    });

    test('saves every setting and updates the summary', async () => {
      getSetting('http3').value = 'off';
      await openForm('speed-settings');
      await toggleSwitches('HTTP/2', 'HTTP/3', '0-RTT resumption');
      await press('Next');
      await toggleSwitches('Early Hints', 'Speed Brain', 'Rocket Loader');
      await press('Review');
      await screen.findByText(/can break pages/);

      await saveSettings();

      expect(await screen.findByText('5 of 6 are on')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual(
        createSettingPatches({
          http2: 'off',
          http3: 'on',
          '0rtt': 'on',
          early_hints: 'on',
          speed_brain: 'on',
          rocket_loader: 'on',
        }),
      );
    });
  });

  describe('network-settings', () => {
    test('saves every setting, after a warning about WebSockets', async () => {
      await openForm('network-settings');
      await toggleSwitches('IPv6', 'WebSockets', 'Onion routing');
      await press('Next');
      await toggleSwitches('IP geolocation');
      await press('Add a header', 'radio');
      await press('Review');
      await screen.findByText(/^Apps that depend on WebSockets/);

      await saveSettings();

      expect(await screen.findByText('Reachable over IPv4 only')).toBeOnTheScreen();
      expect(getWriteRequests(provider)).toEqual(
        createSettingPatches({
          ipv6: 'off',
          websockets: 'off',
          opportunistic_onion: 'off',
          ip_geolocation: 'off',
          pseudo_ipv4: 'add_header',
        }),
      );
    });

    test('names the missing permission once when no setting can be read', async () => {
      provider.injectFault({ type: 'forbidden', pathPattern: '/settings/' });
      await renderWorkspaceItem(provider, 'network-settings');

      expect(await screen.findByText('Needs: Zone Settings Read')).toBeOnTheScreen();
    });
  });

  test('a conflict in the second setting does not repeat the first', async () => {
    const { getActivityEntries } = await renderWorkspaceItem(provider, 'cache-settings');
    await press('Change settings');
    await select('Browser cache time', '1 day');
    await press('Next');
    await press('Ignore query string', 'radio');
    await press('Next');
    await press('Review');
    getZoneSetting(provider.state, ZONE_IDS.exampleCom, 'cache_level').value = 'basic';
    await press('Save settings');

    await press('Keep mine');
    await saveSettings();

    expect(getActivityEntries().map(entry => entry.result)).toEqual([
      'success',
      'failure',
      'success',
    ]);
  });

  describe('tiered-cache', () => {
    test('retries only the second write when it fails', async () => {
      await openForm('tiered-cache');
      await toggleSwitches('Tiered cache', 'Smart topology');
      await press('Review');
      provider.injectFault({
        type: 'serverError',
        method: 'PATCH',
        pathPattern: 'smart',
        count: 1,
      });
      await press('Save settings');

      await press('Retry the rest');

      expect(await screen.findByText('Smart tiered cache is on')).toBeOnTheScreen();
      const topologyPatch = createPatch('/cache/tiered_cache_smart_topology_enable', 'on');
      expect(getWriteRequests(provider)).toEqual([
        createPatch('/argo/tiered_caching', 'on'),
        topologyPatch,
        topologyPatch,
      ]);
    });

    test('discards an edit of smart topology when tiered cache stays off', async () => {
      await openForm('tiered-cache');

      await toggleSwitches('Tiered cache', 'Smart topology', 'Tiered cache');
      await press('Review');

      expect(await screen.findByText('Nothing has changed')).toBeOnTheScreen();
    });
  });
}
