import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fixtureCity } from '@placard/dev/fixtures/restaurants';
import { addClosure, addDowngrade, createApiCaller } from '@placard/dev/support/api.client';
import { toCsv, toRows } from '@placard/dev/support/city.rows';
import { scratchDatabase } from '@placard/dev/support/databases';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { expect } from 'vitest';
import { MIGRATIONS_DIR } from '../src/paths';
import { importCity } from '../src/services/import/import.service';
import { CREDENTIALS, selectRows, test as base, waitForEmptyQueue } from './support/fixtures';

const FIXTURE_DATE = '2027-01-08';
const RELEASED_MIGRATION_COUNT = 3;
const ignoreLog = () => undefined;

async function restoreRelease({ db, url }) {
  await runMigrations({ pgPool: db, logger: new Logger(() => ignoreLog) });
  await runner({
    databaseUrl: url,
    dir: MIGRATIONS_DIR,
    migrationsTable: 'migrations',
    direction: 'up',
    count: RELEASED_MIGRATION_COUNT,
    log: ignoreLog,
  });
  await db.query(await readFile(join(import.meta.dirname, 'support/release-1.0.0.sql'), 'utf8'));
}

/** Returns the city as it was published at the fixture's last import. */
function buildPublishedCity(testEnv) {
  const city = fixtureCity(FIXTURE_DATE);
  addDowngrade(testEnv, city.gradeA);
  city.pending.visits[1].score = 20;
  city.neverInspected.visits.push({ date: '2027-01-07', score: 30, codes: ['02B'] });
  return city;
}

const test = base.extend({
  release: async ({ testEnv }, use) => {
    testEnv.time.shiftMs = Date.parse(`${FIXTURE_DATE}T22:00:00Z`) - Date.now();
    const database = await scratchDatabase({ migrated: false });
    await restoreRelease(database);
    const { db } = database;
    const city = buildPublishedCity(testEnv);
    let server;

    async function upgrade() {
      server = await testEnv.startReplica({ DATABASE_URL: database.url });
      const callApi = createApiCaller(server.address);
      const { token } = (await callApi('POST /auth/login', { body: CREDENTIALS })).data;
      return async path => (await callApi(`GET ${path}`, { token })).data;
    }

    async function runImport() {
      const csv = toCsv(toRows(Object.values(city), FIXTURE_DATE));
      const source = { name: 'test.csv', documents: () => [[Buffer.from(csv)]] };
      const counts = await importCity({
        db,
        clock: testEnv.clock,
        log: server.context.log,
        source,
      });
      await waitForEmptyQueue(database);
      return counts;
    }

    await use({ db, city, upgrade, runImport });
    await server.stop();
    await database.drop();
  },
});

test('favorites keep what was unseen, and gain no tag', async ({ release }) => {
  const fetchData = await release.upgrade();
  const favorites = await fetchData('/favorites');
  expect(
    favorites.map(({ restaurantId, changed, newInspection }) => [
      restaurantId,
      changed,
      newInspection,
    ]),
  ).toEqual([
    ['90000007', false, false],
    ['90000001', true, false],
    ['90000004', false, false],
    ['90000006', false, false],
  ]);
});

test('the feed keeps its events', async ({ release }) => {
  const fetchData = await release.upgrade();
  expect((await fetchData('/grade-events'))[0]).toMatchObject({
    restaurantId: '90000001',
    fromGrade: 'A',
    toGrade: 'B',
  });
});

test('feedback is kept', async ({ release }) => {
  await release.upgrade();
  expect(await selectRows(release.db, 'SELECT message FROM feedback')).toEqual([
    { message: 'Stored by release 1.0.0.' },
  ]);
});

test('a revised score is kept, and the revision for a cleared N is dropped', async ({
  release,
}) => {
  await release.upgrade();
  await release.runImport();
  const sql = 'SELECT restaurant_id, previous_score FROM inspections WHERE revised_on IS NOT NULL';
  expect(await selectRows(release.db, sql)).toEqual([
    { restaurant_id: '90000004', previous_score: 27 },
  ]);
});

test('importing the same data writes no event and mails nothing', async ({ testEnv, release }) => {
  await release.upgrade();
  expect(await release.runImport()).toMatchObject({ added: 0, unlisted: 0, events: 0 });
  expect(testEnv.inbox.messages).toEqual([]);
});

test('the first real change is mailed', async ({ testEnv, release }) => {
  await release.upgrade();
  addClosure(testEnv, release.city.cautioned);
  await release.runImport();
  expect(testEnv.inbox.messages).toMatchObject([{ subject: 'Quillenwick Diner: Closed' }]);
});

test('an alert that was still queued is delivered', async ({ testEnv, release }) => {
  await release.db.query(
    `SELECT graphile_worker.add_job('mailAlert', json_build_object('userId', id, 'runId', 2)) FROM users`,
  );
  await release.upgrade();
  await waitForEmptyQueue(release);
  expect(testEnv.inbox.messages).toMatchObject([{ subject: "Vesparello's Pizza: A → B" }]);
});
