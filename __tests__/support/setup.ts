import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 6;

// react-native-modal still uses InteractionManager.
const MODAL_DEPRECATION_PATTERN = /^InteractionManager has been deprecated/;

const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A warning from React or a library fails the test that caused it.
afterEach(() => {
  const messages = consoleMessages
    .splice(0)
    .filter(message => !MODAL_DEPRECATION_PATTERN.test(message));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.slice(0, 3).join('\n')}`);
  }
});
