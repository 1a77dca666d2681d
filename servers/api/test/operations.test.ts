import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { addDowngrade, createApiCaller, waitUntil } from '@placard/dev/support/api.client';
import { scratchDatabase } from '@placard/dev/support/databases';
import { DAY_MS } from '@placard/domain';
import { describe, expect, vi } from 'vitest';
import { migrate } from '../src/db/migrate';
import { MIGRATIONS_DIR } from '../src/paths';
import { loadSettings } from '../src/settings/settings.loader';
import { selectRows, test, waitForEmptyQueue } from './support/fixtures';
import { startDatabaseProxy } from './support/tcp.proxy';

const SCHEDULE_ENV = { IMPORT_SCHEDULE: '0 0 29 2 *' };

const countRuns = async ({ db }) => (await selectRows(db, 'SELECT id FROM import_runs')).length;

const waitForLog = ({ logLines }, text) =>
  waitUntil(() => logLines.find(line => line.includes(text)));

test('a replica is not ready before the first import', async ({ testEnv }) => {
  const database = await scratchDatabase();
  const replica = await testEnv.startReplica({ DATABASE_URL: database.url });
  const { status } = await createApiCaller(replica.address)('GET /health/ready');
  await replica.stop();
  await database.drop();
  expect(status).toBe(503);
});

test('a failed snapshot reload is not logged as an outage', async ({ testEnv }) => {
  await testEnv.db.query(`
    ALTER TABLE grade_events RENAME TO renamed;
    UPDATE import_runs SET version = gen_random_uuid()`);
  expect(await waitForLog(testEnv, 'Reloading the snapshot failed')).toContain('grade_events');
});

describe('while the database is unreachable', () => {
  let proxy;
  let callReplica;

  test.beforeEach(async ({ testEnv }) => {
    proxy = await startDatabaseProxy(testEnv.env.DATABASE_URL);
    callReplica = createApiCaller(
      (await testEnv.startReplica({ DATABASE_URL: proxy.url })).address,
    );
    proxy.setAvailable(false);
    await waitForLog(testEnv, 'The database is unreachable');
  });
  test.afterEach(() => proxy.setAvailable(true));

  test('member routes respond 503 with a message', async ({ token }) => {
    expect(await callReplica('GET /favorites', { token })).toMatchObject({
      status: 503,
      error: { message: 'Placard cannot reach its database. Try again in a moment.' },
    });
  });

  test('the replica stays ready', async () => {
    expect((await callReplica('GET /health/ready')).status).toBe(200);
  });

  test("a job runner's exit is logged as a warning", async ({ testEnv }) => {
    expect(JSON.parse(await waitForLog(testEnv, 'A job runner exited')).level).toBe(40);
  });

  test('search is served from memory', async () => {
    expect((await callReplica('GET /restaurants?q=pizza')).total).toBe(2);
  });

  test('an import that was missed is served after recovery', async ({ testEnv }) => {
    addDowngrade(testEnv, testEnv.city.gradeA);
    await testEnv.runImport();
    proxy.setAvailable(true);
    await waitForLog(testEnv, 'Recovered from');
    expect((await callReplica('GET /restaurants/90000001')).data.currentGrade).toBe('B');
  });

  test('jobs run again after recovery', async ({ testEnv, token }) => {
    await testEnv.server.stop();
    proxy.setAvailable(true);
    await waitForLog(testEnv, 'Recovered from');
    await callReplica('PUT /me/alerts', { token, body: { enabled: true } });
    await waitForEmptyQueue(testEnv);
    expect(testEnv.inbox.messages).toHaveLength(1);
  });
});

test('a job that was running when the database connection dropped is run again', async ({
  testEnv,
}) => {
  const proxy = await startDatabaseProxy(testEnv.env.DATABASE_URL);
  const importer = vi.fn().mockImplementationOnce(async () => {
    proxy.setAvailable(false);
    setTimeout(() => proxy.setAvailable(true), 500);
    throw new Error('Connection terminated');
  });
  testEnv.time.shiftMs = 2 * DAY_MS;
  await testEnv.startReplica({ ...SCHEDULE_ENV, DATABASE_URL: proxy.url }, { importer });
  await waitForEmptyQueue(testEnv);
  expect(importer).toHaveBeenCalledTimes(2);
});

test('SIGTERM lets a request in flight finish', async ({ testEnv, token }) => {
  const entryPath = join(import.meta.dirname, 'support/server.process.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, ...testEnv.env },
  });
  const exited = once(child, 'exit');
  const callChild = createApiCaller(String(await once(child.stdout, 'data')).trim());

  const lockHolder = await testEnv.db.connect();
  await lockHolder.query('BEGIN; LOCK favorites');
  const response = callChild('GET /favorites', { token });
  await waitUntil(
    async () =>
      (
        await testEnv.db.query(
          `SELECT FROM pg_locks WHERE NOT granted AND relation = 'favorites'::regclass`,
        )
      ).rowCount,
  );
  child.kill('SIGTERM');
  await waitUntil(() =>
    callChild('GET /health/live').then(
      () => false,
      () => true,
    ),
  );
  await lockHolder.query('ROLLBACK');
  lockHolder.release();

  expect((await response).status).toBe(200);
  expect(await exited).toEqual([0, null]);
});

describe('replicas', () => {
  test('apply each migration once', async () => {
    const { db, drop } = await scratchDatabase({ migrated: false });
    const applied = await Promise.all([migrate(db), migrate(db)]).finally(drop);
    expect(applied.flat()).toEqual(readdirSync(MIGRATIONS_DIR).map(name => basename(name, '.sql')));
  });

  test('share sessions', async ({ testEnv, token }) => {
    const callReplica = createApiCaller((await testEnv.startReplica()).address);
    expect((await callReplica('GET /me', { token })).status).toBe(200);
  });

  test('that start together on stale data run one import', async ({ testEnv }) => {
    testEnv.time.shiftMs = 2 * DAY_MS;
    await Promise.all([testEnv.startReplica(SCHEDULE_ENV), testEnv.startReplica(SCHEDULE_ENV)]);
    await waitForEmptyQueue(testEnv);
    expect(await countRuns(testEnv)).toBe(2);
  });
});

describe('the import at start', () => {
  test('does not run on fresh data', async ({ testEnv }) => {
    await testEnv.startReplica(SCHEDULE_ENV);
    await waitForEmptyQueue(testEnv);
    expect(await countRuns(testEnv)).toBe(1);
  });

  test('does not run with IMPORT_SCHEDULE=off', async ({ testEnv }) => {
    testEnv.time.shiftMs = 2 * DAY_MS;
    await testEnv.startReplica({ IMPORT_SCHEDULE: 'off' });
    await waitForEmptyQueue(testEnv);
    expect(await countRuns(testEnv)).toBe(1);
  });

  test('is retried after a failure', async ({ testEnv }) => {
    testEnv.time.shiftMs = 2 * DAY_MS;
    const importer = vi.fn().mockRejectedValueOnce(new Error('Portal is down'));
    await testEnv.startReplica(SCHEDULE_ENV, { importer });
    await waitForEmptyQueue(testEnv);
    expect(importer).toHaveBeenCalledTimes(2);
  });
});

test('concurrent imports run one after the other', async ({ testEnv }) => {
  addDowngrade(testEnv, testEnv.city.gradeA);
  const results = await Promise.all([testEnv.runImport(), testEnv.runImport()]);
  expect(results.map(result => result.events).sort()).toEqual([0, 1]);
});

test('exceeding RATE_LIMIT_PER_MINUTE responds 429 with Retry-After', async ({ testEnv }) => {
  const callApi = createApiCaller(
    (await testEnv.startReplica({ RATE_LIMIT_PER_MINUTE: '1' })).address,
  );
  await callApi('GET /meta');
  const response = await callApi('GET /restaurants?q=pizza');
  expect(response).toMatchObject({ status: 429, error: { code: 'RATE_LIMITED' } });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test.for([
  [{ DATABASE_URL: '' }, 'DATABASE_URL'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ IMPORT_SCHEDULE: 'daily' }, 'IMPORT_SCHEDULE'],
  [{ SMTP_URL: 'smtp://mail.example' }, 'MAIL_FROM'],
  [{ PUBLIC_URL: 'https://placard.example' }, 'TRUST_PROXY'],
])('settings %j are rejected with an error that names %s', ([env, expectedName]) => {
  expect(() => loadSettings({ DATABASE_URL: 'postgres://db.example/placard', ...env })).toThrow(
    new RegExp(`^${expectedName} must`),
  );
});
