import { openCityFile } from '@placard/api/clients/file.client';
import { createClients } from '@placard/api/clients/index';
import { openCityPortal } from '@placard/api/clients/portal.client';
import { openDatabase } from '@placard/api/db/database';
import { migrate } from '@placard/api/db/migrate';
import { findLastGoodRun } from '@placard/api/db/repositories/import-run.repository';
import { startServer } from '@placard/api/runtime';
import { importCity, summarizeImport } from '@placard/api/services/import/import.service';
import { CITY_ORIGIN } from '@placard/api/services/meta.service';
import { loadSettings } from '@placard/api/settings/settings.loader';
import { runCommand, stopOnSignal } from '@placard/api/support/command';
import { explain } from '@placard/api/support/errors';
import { createLog } from '@placard/api/support/log';
import { cityDate, DAY_MS, daysBetween } from '@placard/domain';
import pretty from 'pino-pretty';
import { ensureTestLogin, TEST_LOGIN } from './logins';
import { PORTS, readOptions, WEB_URL } from './options';
import { publishDaily, SAMPLE_ORIGIN } from './sample-city/city';
import { saveNextDayFavorites } from './sample-city/watchlist';
import { startApple } from './stand-ins/apple';
import { startInbox } from './stand-ins/inbox';
import { startPortal } from './stand-ins/portal';
import { startRatings } from './stand-ins/ratings';
import { ensureDatabase } from './support/databases';
import { startWebServer } from './web.server';

runCommand(async () => {
  const { isSample, file, today, database } = readOptions();
  const databaseUrl = await ensureDatabase(database);
  const db = openDatabase(databaseUrl);
  await migrate(db);
  // The ratings stand-in starts afresh each time, on another port.
  await db.query('TRUNCATE place_matches, place_infos');

  // A sample city that was moved ahead stays there until the calendar catches up.
  const lastRun = await findLastGoodRun(db);
  const realToday = cityDate(new Date());
  const days = [today ?? realToday, lastRun?.recordDate].flatMap(day =>
    day ? daysBetween(realToday, day) : [],
  );
  let daysAhead = Math.max(...days);
  const clock = () => new Date(Date.now() + daysAhead * DAY_MS);

  const inbox = await startInbox();
  // Real businesses get neither invented inspections nor invented stars.
  const invented = isSample ? [await startPortal(publishDaily(clock)), await startRatings()] : [];
  const standIns = [inbox, await startApple(clock), ...invented];
  const settings = loadSettings({
    ...process.env,
    ...Object.fromEntries(standIns.flatMap(({ env }) => Object.entries<string>(env))),
    ...(file && { IMPORT_SCHEDULE: 'off' }),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: WEB_URL,
  });

  const importer = async () => {
    const source = file ? openCityFile(file) : openCityPortal(settings.city);
    return summarizeImport(await importCity({ db, clock, log: console, source }));
  };
  if (!lastRun) console.info(await importer());

  const server = await startServer({
    settings,
    clock,
    log: createLog(settings.server.logLevel, pretty({ sync: true })),
    ...createClients(settings, clock),
    origin: isSample ? SAMPLE_ORIGIN : CITY_ORIGIN,
    importer,
  });
  await ensureTestLogin(server.context);

  async function importNextDay() {
    const newsReport = await saveNextDayFavorites(server.context);
    const { catalog } = server.context;
    const { runId } = catalog.snapshot;
    daysAhead++;
    const summary = await importer();
    await catalog.waitForRun(runId + 1);
    return `${summary}\n\n${newsReport}`;
  }

  const web = await startWebServer(server, {
    'GET /dev/inbox': inbox.sendPage,
    'POST /dev/next-day': async response => {
      if (!isSample) return response.end('Only the sample city can be moved to another day.');
      response.end(await importNextDay().catch(explain));
    },
  });
  stopOnSignal(() => Promise.all([web.close(), server.stop()]));

  console.info(`
Placard is running on ${isSample ? 'the sample city' : 'real data'}, as of ${cityDate(clock())}.

  App         ${WEB_URL}
  API         http://localhost:${PORTS.api}/reference
  Inbox       ${WEB_URL}/dev/inbox
  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
`);
});
