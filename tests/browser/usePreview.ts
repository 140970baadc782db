import { preview } from 'vite';
import { afterAll, beforeAll } from 'vitest';
import { proxyTo } from '../../dev/previewConfig';
import { builtPreview } from './buildPreview';
import { phoneIn } from './phone';
import { useBrowser } from './useBrowser';

export const SMALL_PHONE = { width: 320, height: 568 };
export const LARGE_PHONE = { width: 390, height: 844 };

/** Gives a test file the app in Chromium, talking to its server. */
export function usePreview(server) {
  let vite;
  beforeAll(async () => {
    vite = await preview({
      ...builtPreview,
      preview: {
        host: '127.0.0.1',
        port: 0,
        proxy: proxyTo(new URL(server.url)),
      },
    });
  });
  afterAll(() => vite?.close());
  const openPage = useBrowser();

  return {
    async openPhone(viewport) {
      const page = await openPage(
        `${vite.resolvedUrls.local[0]}phone.html`,
        viewport,
      );
      return phoneIn(page.mainFrame());
    },
  };
}
