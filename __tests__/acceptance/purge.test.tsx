import { screen } from '@testing-library/react-native';

import { setUpFakeProvider } from '../support/fakeProvider';
import { press } from '../support/interactions';
import { launchConnectedApp } from '../support/render';

const provider = setUpFakeProvider();

test('check 7: without the permission, the purge button is disabled and names it', async () => {
  await launchConnectedApp(provider, { tokenName: 'noCachePurge' });

  await press(/^example\.com/);
  await press('Cache', 'tab');

  expect(await screen.findByRole('button', { name: 'Needs: Cache Purge' })).toBeDisabled();
});
