import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(({mode}) => ({
  root: here('web'),
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {
    extensions: [
      ...extensions.map(end => `.web${end}`),
      ...extensions,
      '.json',
    ],
    alias: [
      {find: /^react-native$/, replacement: here('web/reactNative.ts')},
      // The other builds of the locales register with a second copy of moment.
      {find: /^moment\/locale\//, replacement: 'moment/dist/locale/'},
    ],
  },
  build: {
    outDir: here('dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    // React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {moduleLevelDirective: false},
    },
  },
  preview: {host: 'localhost', port: Number(process.env.PORT ?? 4000)},
}));
