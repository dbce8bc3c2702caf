import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// React Native libraries ship their browser code in `.web` files.
const PLAIN_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...PLAIN_EXTENSIONS.map(extension => `.web${extension}`),
  ...PLAIN_EXTENSIONS,
  '.json',
];

/** Does for the browser what Metro's Babel step does. Without it a production build does not animate. */
const compileWorklets: Plugin = {
  name: 'compile-worklets',
  transform: {
    filter: {
      id: /(mobile\/src|node_modules\/react-native-(gesture-handler|reanimated|worklets))\/.+\.[jt]sx?$/,
      code: /react-native-(gesture-handler|reanimated)|worklet/,
    },
    async handler(source, filename) {
      const output = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: output?.code ?? source, map: output?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [react(), compileWorklets],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [compileWorklets] } },
}));
