import { createClients } from '@placard/api/clients/index';
import { openCityPortal } from '@placard/api/clients/portal.client';
import { type ServerParts, startServer } from '@placard/api/runtime';
import { importCity } from '@placard/api/services/import/import.service';
import { CITY_ORIGIN } from '@placard/api/services/meta.service';
import { type Environment, loadSettings } from '@placard/api/settings/settings.loader';
import { createLog } from '@placard/api/support/log';
import { cityDate } from '@placard/domain';
import { fixtureCity } from '../fixtures/restaurants';
import { startApiStandIn } from '../stand-ins/api';
import { startApple } from '../stand-ins/apple';
import { startInbox } from '../stand-ins/inbox';
import { startPortal } from '../stand-ins/portal';
import { startRatings } from '../stand-ins/ratings';
import { toRows } from './city.rows';
import { scratchDatabase } from './databases';

/** Starts the real server and every stand-in on a new database that holds the fixture city. */
export async function startTestEnvironment(overrides: Environment = {}, webRoot?: string) {
  const time = { shiftMs: 0 };
  const clock = () => new Date(Date.now() + time.shiftMs);
  const city = fixtureCity(cityDate(clock()));
  const logLines: string[] = [];
  const log = createLog('debug', { write: line => logLines.push(line) });

  const [database, portal, inbox, apple, ratings, api] = await Promise.all([
    scratchDatabase(),
    startPortal(() => toRows(Object.values(city), cityDate(clock()))),
    startInbox(),
    startApple(clock),
    startRatings(),
    startApiStandIn((): string => server.address),
  ]);
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: api.url,
    ...portal.env,
    ...inbox.env,
    ...apple.env,
    ...ratings.env,
    ...overrides,
  };
  const importer = () => {
    const source = openCityPortal(loadSettings(env, 'test').city);
    return importCity({ db: database.db, clock, log, source, force: true });
  };

  const servers: Awaited<ReturnType<typeof startServer>>[] = [];
  async function startReplica(changes: Environment = {}, parts: Partial<ServerParts> = {}) {
    const settings = loadSettings({ ...env, ...changes }, 'test');
    const clients = createClients(settings, clock);
    const replica = await startServer({
      settings,
      log,
      clock,
      ...clients,
      origin: CITY_ORIGIN,
      importer,
      webRoot,
      ...parts,
    });
    servers.push(replica);
    return replica;
  }

  await importer();
  const server = await startReplica();

  return {
    db: database.db,
    env,
    time,
    clock,
    city,
    logLines,
    server,
    startReplica,
    portal,
    inbox,
    apple,
    ratings,
    api,
    importCity: importer,
    /** Imports the current value of `city`, and waits until the server has loaded it. */
    async runImport() {
      const { catalog } = server.context;
      const { runId } = catalog.snapshot;
      const result = await importer();
      await catalog.waitForRun(runId + 1);
      return result;
    },
    async stop() {
      await Promise.all([portal, inbox, apple, ratings, api].map(standIn => standIn.close()));
      await Promise.all(servers.map(replica => replica.stop()));
      await database.drop();
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof startTestEnvironment>>;
