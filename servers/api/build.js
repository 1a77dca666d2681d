import { build } from 'esbuild';
import config from './esbuild.config.js';

await build({
  ...config,
  entryPoints: ['src/server.ts', 'src/import.ts'],
  outdir: 'dist',
  sourcemap: true,
  logLevel: 'info',
});
