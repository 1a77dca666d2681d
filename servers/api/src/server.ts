import { createClients } from './clients';
import { importInChildProcess } from './jobs/import.job';
import { WEB_DIR } from './paths';
import { startServer } from './runtime';
import { CITY_ORIGIN } from './services/meta.service';
import { loadSettings } from './settings/settings.loader';
import { runCommand, stopOnSignal } from './support/command';
import { createLog } from './support/log';

runCommand(async () => {
  const settings = loadSettings(process.env, 'production');
  const log = createLog(settings.server.logLevel);
  const clock = () => new Date();
  const server = await startServer({
    settings,
    log,
    clock,
    ...createClients(settings, clock),
    origin: CITY_ORIGIN,
    importer: importInChildProcess(new URL('./import.js', import.meta.url), log),
    webRoot: WEB_DIR,
  });
  stopOnSignal(server.stop);
});
