// The server as a child process, without the web build. It prints its address once it listens.
import { createClients } from '../../src/clients';
import { startServer } from '../../src/runtime';
import { CITY_ORIGIN } from '../../src/services/meta.service';
import { loadSettings } from '../../src/settings/settings.loader';
import { stopOnSignal } from '../../src/support/command';
import { createLog } from '../../src/support/log';

const { DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM } = process.env;
const settings = loadSettings({ DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM }, 'test');
const clock = () => new Date();
const server = await startServer({
  settings,
  clock,
  log: createLog('silent'),
  origin: CITY_ORIGIN,
  ...createClients(settings, clock),
});
stopOnSignal(server.stop);
console.info(server.address);
