import { build } from 'vite';
import { previewConfig } from '../../dev/previewConfig';

const { root, cacheDir, optimizeDeps } = previewConfig;

export const builtPreview = {
  ...previewConfig,
  logLevel: 'error',
  build: {
    outDir: `${cacheDir}-build`,
    emptyOutDir: true,
    rolldownOptions: {
      ...optimizeDeps.rolldownOptions,
      input: `${root}/phone.html`,
    },
  },
};

/** One bundle loads much faster than the dev server's hundreds of modules. */
export async function setup() {
  await build({
    ...builtPreview,
    define: { ...builtPreview.define, 'process.env.NODE_ENV': '"production"' },
    oxc: { jsx: { development: false } },
  });
}
