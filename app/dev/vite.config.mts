import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { workletsPlugin } from './workletsPlugin.mjs';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const GLOBALS = { __DEV__: 'false', global: 'globalThis' };

const { PORT = '3000', PREVIEW_PORT = '5173', API_BASE_URL, SOURCE_DIRECTORY } = process.env;
const address = { port: Number(PREVIEW_PORT), strictPort: true };

/** The import map in phone.html supplies `react-native`, so the bundler replaces no module. */
const externalReactNative: Plugin = {
  name: 'external-react-native',
  enforce: 'pre',
  resolveId: { filter: { id: /^react-native$/ }, handler: (id) => ({ id, external: true }) },
};

export default defineConfig({
  root: PREVIEW_DIRECTORY,
  clearScreen: false,
  plugins: [externalReactNative, workletsPlugin],
  define: {
    ...GLOBALS,
    'import.meta.env.API_BASE_URL': JSON.stringify(API_BASE_URL ?? `http://localhost:${PORT}`),
    'import.meta.env.IS_SAMPLE_DATA': JSON.stringify(!SOURCE_DIRECTORY),
  },
  resolve: { extensions: EXTENSIONS, conditions: ['react-native', 'module'] },
  optimizeDeps: {
    exclude: ['react-native', 'maplibre-gl'],
    include: ['react-native-web'],
    rolldownOptions: {
      plugins: [externalReactNative, workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBALS },
    },
  },
  // Pre-transforming would try to load the external module, and log an error for each import of it.
  server: { ...address, preTransformRequests: false },
  preview: address,
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html', 'reactNative.js'].map((name) => path.join(PREVIEW_DIRECTORY, name)),
      preserveEntrySignatures: 'allow-extension',
      checks: { moduleLevelDirective: false },
      output: { entryFileNames: '[name].js' },
    },
  },
});
