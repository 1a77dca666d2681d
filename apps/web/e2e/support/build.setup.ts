import { join } from 'node:path';
import { build } from 'vite';

/** Builds the production web app once. Workers read its location from WEB_BUILD_DIRECTORY. */
export default async function buildWebApp() {
  const root = join(import.meta.dirname, '../..');
  const outDir = join(root, '.cache/e2e');
  process.env.WEB_BUILD_DIRECTORY = outDir;
  process.env.VITE_GOOGLE_MAPS_KEY = 'test-key';
  await build({ root, logLevel: 'warn', build: { outDir, emptyOutDir: true } });
}
