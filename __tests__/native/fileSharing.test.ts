import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';

import { fileSharing } from '../../src/native/fileSharing';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = { fileName: 'report.csv', mimeType: 'text/csv', content: 'a,b' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => jest.useRealTimers());

async function shareWithoutResult(appStates: string[]) {
  const onOutcome = jest.fn();
  jest.mocked(Share.open).mockReturnValueOnce(new Promise(() => undefined));
  void fileSharing.shareFile(file).then(onOutcome);
  await jest.runAllTimersAsync();
  appStates.forEach(state => jest.mocked(AppState.addEventListener).mock.lastCall[1](state));
  await jest.runAllTimersAsync();
  return onOutcome;
}

test('reports a dismissed Android share sheet as cancelled', async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(fileSharing.shareFile(file)).resolves.toBe('cancelled');
});

test('reports an Android share as shared when the app resumes without a result', async () => {
  expect(await shareWithoutResult(['background', 'active'])).toHaveBeenCalledWith('shared');
});

test('keeps waiting while the receiving app is open', async () => {
  expect(await shareWithoutResult(['background'])).not.toHaveBeenCalled();
});
