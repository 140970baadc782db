import { createServer } from 'vite';
import { previewConfig, proxyTo } from './previewConfig';
import { printWelcome, startDevApi } from './startDevApi';

const api = await startDevApi();
const vite = await createServer({
  ...previewConfig,
  server: { host: api.hostname, proxy: proxyTo(api) },
});
const { resolvedUrls } = await vite.listen();
printWelcome(api, resolvedUrls?.local[0] ?? resolvedUrls?.network[0]);
