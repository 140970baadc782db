import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { createServer } from 'vite';

const BASE = '/preview/';
// `.web.js` picks the libraries' own browser files. None of our code has a twin.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Serves the app through react-native-web. Every other path goes on to the API, so the two share an origin. */
export async function startPreview(
  api: URL,
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const vite = await createServer({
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
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: {
      host: api.hostname,
      port,
      proxy: { [`^(?!${BASE}|/$)`]: { target: api.origin, ws: true } },
    },
  });
  await vite.listen();
  const { local = [], network = [] } = vite.resolvedUrls ?? {};
  return { url: local[0] ?? network[0] ?? '', close: () => vite.close() };
}
