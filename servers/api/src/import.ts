import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { openCityFile } from './clients/file.client';
import { openCityPortal } from './clients/portal.client';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { importCity, summarizeImport } from './services/import/import.service';
import { loadSettings } from './settings/settings.loader';
import { runCommand } from './support/command';

runCommand(async () => {
  const { file, force } = parseArgs({
    options: { file: { type: 'string' }, force: { type: 'boolean' } },
  }).values;
  const settings = loadSettings(process.env, 'production');
  // npm runs scripts from the root, and leaves the caller's folder in INIT_CWD.
  const source =
    file === undefined
      ? openCityPortal(settings.city)
      : openCityFile(resolve(process.env.INIT_CWD ?? '', file));

  const db = openDatabase(settings.database.url);
  await migrate(db);
  const counts = await importCity({ db, clock: () => new Date(), log: console, source, force });
  await db.end();

  const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.info(
    `${summarizeImport(counts)} It took ${process.uptime().toFixed(1)} s and ${megabytes} MB.`,
  );
});
