// Runs src/import.ts without a prior build. Bundling it starts a second sooner than a loader does.
import { rm } from 'node:fs/promises';
import { pid } from 'node:process';
import { URL } from 'node:url';
import { build } from 'esbuild';
import config from './esbuild.config.js';

const outfile = `./dist/import-${pid}.js`;
await build({ ...config, entryPoints: ['src/import.ts'], outfile });
await import(outfile).finally(() => rm(new URL(outfile, import.meta.url)));
