const { devDependencies } = require('./package.json');

const PRESET = 'module:@react-native/babel-preset';
// zod uses `export * as`.
const EXPORT_NAMESPACE_PLUGIN = '@babel/plugin-transform-export-namespace-from';

const appConfig = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [[PRESET, { enableBabelRuntime: devDependencies['@babel/runtime'] }]],
  plugins: [EXPORT_NAMESPACE_PLUGIN, 'react-native-worklets/plugin'],
};

// The tests mock Reanimated, so they need no worklets. Like Metro, they evaluate a module of src/
// on its first use, so a test file loads only what it renders.
const testConfig = {
  presets: [PRESET],
  plugins: [EXPORT_NAMESPACE_PLUGIN],
  overrides: [{ test: './src', presets: [[PRESET, { lazyImportExportTransform: () => true }]] }],
};

module.exports = api => (api.env('test') ? testConfig : appConfig);
