import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';

const PAGES_DIRECTORY = join(ROOT_DIRECTORY, 'dev/src/browser');

/** `.web.*` comes first for the libraries' own web builds; the project has no such files. */
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The pages live under `/dev/`, so every other path of the origin can go to the server. */
export function createServerProxy(serverUrl: URL): Record<string, ProxyOptions> {
  return { '^/(?!dev/|$)': { target: serverUrl, ws: true } };
}

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: PAGES_DIRECTORY,
    base: '/dev/',
    appType: 'mpa',
    publicDir: join(ROOT_DIRECTORY, 'app/assets'),
    cacheDir: join(CACHE_DIRECTORY, 'node_modules/vite'),
    logLevel: 'error',
    plugins: [react()],
    define: { global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions: EXTENSIONS } },
    },
    worker: { format: 'es' },
    build: {
      outDir: join(CACHE_DIRECTORY, 'web'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map((page) => join(PAGES_DIRECTORY, page)),
      },
    },
  };
}
