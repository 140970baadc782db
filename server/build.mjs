import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['main.ts', 'makeOperator.ts', 'slowWork/slowWorker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // core is TypeScript source, so it goes into the bundle. Every other package stays in node_modules.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@liftlane/core',
  ),
  platform: 'node',
  format: 'esm',
  sourcemap: true,
});
