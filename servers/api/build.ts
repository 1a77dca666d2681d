import { build } from 'esbuild';
import { dependencies } from './package.json';

// Our packages are TypeScript source, so they are compiled in. So is TypeBox, whose hundreds of
// small modules would take longer to load than the rest of the server.
const COMPILED_IN = ['@placard/domain', '@placard/messages', 'typebox'];

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/server.ts', 'src/import.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies).filter(name => !COMPILED_IN.includes(name)),
  logLevel: 'info',
});
