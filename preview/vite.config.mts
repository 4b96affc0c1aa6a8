import { transformAsync } from '@babel/core';
import { type Rolldown, defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

// Vite's dependency optimizer skips Babel, and these packages publish uncompiled worklets.
const dependencyWorklets: Rolldown.Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: { id: /react-native-(wagmi-charts|keyboard-controller)[\\/].*\.js$/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_PLUGIN],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: { plugins: [WORKLETS_PLUGIN] } })],
  optimizeDeps: { rolldownOptions: { plugins: [dependencyWorklets] } },
});
