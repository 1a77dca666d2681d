import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, PluginOption } from 'vite';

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

/** Reanimated needs its Babel plugin in a browser too. Without it, animations fail silently. */
const workletsPlugin = {
  name: 'placard:worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [/apps\/shared\/.+\.tsx?$/, /react-native-gesture-handler\/.+\.js$/],
      code: /worklet|reanimated/i,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        cwd: import.meta.dirname,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
} satisfies Plugin;

const configPlugin: Plugin = {
  name: 'placard:react-native-web',
  config: (_config, { mode }) => ({
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [workletsPlugin] },
    },
  }),
};

/** The plugins that run React Native source under Vite. */
export const createReactNativePlugins = (): PluginOption => [configPlugin, workletsPlugin, react()];
