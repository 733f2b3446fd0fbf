import { transformAsync } from '@babel/core';

// `.web.js` selects the libraries' own web files. `.web.ts(x)` is absent, so no app file can be swapped.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-toast-message ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' };

// Without this transform Reanimated animations do not run, and no error is raised.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite/ },
      code: /['"]worklet['"]|react-native-(reanimated|worklets)/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

const plugins = [workletsPlugin];

export default ({ mode }) => ({
  root: 'dev/web',
  plugins,
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
});
