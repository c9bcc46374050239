const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // The React Native build of axios needs XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  maxWorkers: 2,
  // A worker otherwise grows past 2 GB, and then exits too slowly for Jest's 500 ms limit.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 60_000,
};
