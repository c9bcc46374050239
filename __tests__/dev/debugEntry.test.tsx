import { render, screen } from '@testing-library/react-native';
import { DevSettings } from 'react-native';

import { DebugRoot } from '../../dev/phone/DebugRoot';
import { createEnvironments } from '../../dev/phone/environments';
import { setUpFakeProvider } from '../support/fakeProvider';
import { press } from '../support/interactions';
import '../support/render';
import { createTestServices } from '../support/testStore';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    BIOMETRY_TYPE: {},
    ERROR_CODE: {},
    STORAGE_TYPE: {},
    getAllGenericPasswordServices: async () => [...passwords.keys()],
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    resetGenericPassword: async ({ service }) => passwords.delete(service),
    setGenericPassword: async (_username, password, { service }) =>
      passwords.set(service, password),
  };
});

const provider = setUpFakeProvider();

test('a scenario from the dev menu loads sample data and leaves the real storage intact', async () => {
  const { fakeProvider, realApi } = createEnvironments();
  const { keyValueStorage, tokenStorage } = fakeProvider;
  const standIns = createTestServices(provider);
  await realApi.tokenStorage.setToken('real', 'real-token');
  await realApi.keyValueStorage.setItems({ real: 'value' });
  render(
    <DebugRoot
      environments={{
        realApi,
        standIns,
        fakeProvider: { ...standIns, keyValueStorage, tokenStorage },
      }}
    />,
  );
  await screen.findByLabelText('API token');

  const [, openPanel] = DevSettings.addMenuItem.mock.calls[0];
  openPanel();
  await press(/^default/);

  await screen.findByText('Total zones');
  expect(await realApi.tokenStorage.listTokenRefs()).toEqual(['real']);
  expect(await realApi.keyValueStorage.listKeys()).toEqual(['real']);
});
