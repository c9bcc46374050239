const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'catalog',
  'containers',
  'hooks',
  'context',
  'store',
  'services',
  'core',
];
const STATEFUL_LAYERS = LAYERS.filter(layer => layer !== 'core');
const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-capture-protection',
  'react-native-fs',
  'react-native-keychain',
  'react-native-share',
];
const TYPED_FILES = ['{src,dev,scripts}/**/*.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

const getLayerPath = layer => `./src/${layer}`;

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: LAYERS.slice(0, index + 1).map(getLayerPath),
  })),
  {
    target: ['components', 'theme', 'i18n'].map(getLayerPath),
    from: STATEFUL_LAYERS.map(getLayerPath),
  },
  { target: ['store', 'services', 'core'].map(getLayerPath), from: './src/components' },
  {
    target: [...LAYERS, 'components', 'App.tsx'].map(getLayerPath),
    from: './src/native',
  },
  { target: './src', from: './dev' },
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  ...reactNativeConfig,
  ...typescriptEslint.configs.strictTypeChecked.map(({ rules = {} }) => ({
    files: TYPED_FILES,
    rules,
  })),
  {
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: TYPED_FILES,
    rules: {
      'no-void': 'off',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Redux Toolkit declares `getState` and its other context functions as methods.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{dev,scripts}/**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: './dev/tsconfig.json', tsconfigRootDir: __dirname },
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's implementation misparses URLs. Import whatwg-url-minimum.",
        })),
        ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        ...['url', 'httpUrl', 'ipv6', 'cidrv6'].map(property => ({
          object: 'z',
          property,
          message: "It depends on React Native's global URL.",
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            ...DEVICE_LIBRARIES.map(name => ({ name, message: 'Use it through AppServices.' })),
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The root module bundles every icon. Import lucide-react-native/icons/NAME.',
            },
          ],
        },
      ],
    },
  },
];
