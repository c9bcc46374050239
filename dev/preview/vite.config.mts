import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs the Babel plugin that Reanimated needs, which Metro runs on a phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/src\/.*\.tsx?$|react-native-(reanimated|gesture-handler|keyboard-controller)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
