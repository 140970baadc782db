import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig, ProxyOptions } from 'vite';

const BASE = '/preview/';
// `.web.js` picks the libraries' own browser files. None of our code has a twin.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Renders the app through react-native-web. */
export const previewConfig = {
  configFile: false,
  root: fileURLToPath(new URL('preview', import.meta.url)),
  cacheDir: fileURLToPath(new URL('../.cache/preview', import.meta.url)),
  base: BASE,
  logLevel: 'warn',
  plugins: [react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
} satisfies InlineConfig;

/** Every other path goes on to the API, so the two share an origin. */
export function proxyTo(api: URL): Record<string, ProxyOptions> {
  return { [`^(?!${BASE}|/$)`]: { target: api.origin, ws: true } };
}
