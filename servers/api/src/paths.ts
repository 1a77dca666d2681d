import { fileURLToPath } from 'node:url';

// This file sits one level under the package both as source (src/) and when built (dist/).
const fromPackage = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromPackage('src/db/migrations');
export const CONFIG_DIR = fromPackage('../../config');
export const WEB_DIR = fromPackage('../../apps/web/dist');
