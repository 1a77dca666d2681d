import { addClosure, addDowngrade, waitUntil } from '@placard/dev/support/api.client';
import { BLOCK_COUNT, CATALOG_FORMAT } from '@placard/domain/catalog';
import { describe, expect, vi } from 'vitest';
import { createDatabase, launchDevice, takeCatalogRequests, test } from './support/catalog.harness';

const UNKNOWN_FORMAT = CATALOG_FORMAT + 1;

const getGrade = catalog => catalog.findRestaurant('90000001').currentGrade;

async function importDowngrade(testEnv) {
  addDowngrade(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
}

async function readStoredCatalog(testEnv, database) {
  const device = launchDevice(testEnv, database);
  await device.loadCatalog();
  return device.getState().catalog;
}

/** Gives every import a new version, as in a different database. */
async function replaceVersions({ db, server }) {
  const { catalog } = server.context;
  const previousSnapshot = catalog.snapshot;
  await db.query('UPDATE import_runs SET version = gen_random_uuid()');
  await waitUntil(() => catalog.snapshot !== previousSnapshot);
}

test('a stored copy has every report', async ({ testEnv, database }) => {
  const catalog = await readStoredCatalog(testEnv, database);
  const expected = testEnv.server.context.catalog.snapshot.findDetail('90000001');
  expect(catalog.findDetail('90000001')).toEqual(expected);
});

test('a current copy downloads nothing', async ({ testEnv, database }) => {
  await launchDevice(testEnv, database).checkVersion();
  expect(takeCatalogRequests(testEnv)).toEqual({ blockCount: 0, changesCount: 0 });
});

test('a copy two imports behind catches up with one request', async ({ testEnv, database }) => {
  await importDowngrade(testEnv);
  addClosure(testEnv, testEnv.city.gradeB);
  await testEnv.runImport();
  const catalog = await launchDevice(testEnv, database).checkVersion();
  expect([getGrade(catalog), catalog.findRestaurant('90000002').status]).toEqual(['B', 'closed']);
  expect(takeCatalogRequests(testEnv)).toEqual({ blockCount: 0, changesCount: 1 });
});

test('an update is stored for the next launch', async ({ testEnv, database }) => {
  await importDowngrade(testEnv);
  await launchDevice(testEnv, database).checkVersion();
  expect(getGrade(await readStoredCatalog(testEnv, database))).toBe('B');
});

test('a cached /meta with an older version keeps the copy', async ({ testEnv, database }) => {
  const device = launchDevice(testEnv, database);
  const cachedMeta = await device.cityApi.fetchMeta();
  await importDowngrade(testEnv);
  const expected = await device.checkVersion();
  expect(await device.checkVersion(cachedMeta)).toBe(expected);
});

test.for([500, 429, 'drop'])(
  'a %s response to the changes keeps the stored copy',
  async (answer, { testEnv, database }) => {
    await importDowngrade(testEnv);
    testEnv.api.fault = { only: '/catalog', answer };
    const device = launchDevice(testEnv, database);
    expect(getGrade(await device.checkVersion())).toBe('A');
    expect(device.getState()).toMatchObject({ problem: 'downloadFailed', failureCount: 1 });
  },
);

describe('an interrupted download', () => {
  const STORED_BLOCK_COUNT = 10;

  async function interruptDownload(testEnv, database = createDatabase()) {
    testEnv.api.fault = { only: `/catalog/blocks/${STORED_BLOCK_COUNT}`, answer: 'drop' };
    await launchDevice(testEnv, database).checkVersion();
    testEnv.api.fault = null;
    takeCatalogRequests(testEnv);
    return database;
  }

  test('resumes at the first missing block after a restart', async ({ testEnv }) => {
    await launchDevice(testEnv, await interruptDownload(testEnv)).checkVersion();
    expect(takeCatalogRequests(testEnv).blockCount).toBe(BLOCK_COUNT - STORED_BLOCK_COUNT);
  });

  test('resumes across an import that changes a stored block', async ({ testEnv }) => {
    const database = await interruptDownload(testEnv);
    await importDowngrade(testEnv);
    expect(getGrade(await launchDevice(testEnv, database).checkVersion())).toBe('B');
    expect(takeCatalogRequests(testEnv).blockCount).toBe(BLOCK_COUNT - STORED_BLOCK_COUNT);
  });

  test('discards the blocks of a different database', async ({ testEnv }) => {
    const device = launchDevice(testEnv, await interruptDownload(testEnv));
    await importDowngrade(testEnv);
    await replaceVersions(testEnv);
    expect(await device.checkVersion()).toBeNull();
    expect(getGrade(await device.checkVersion())).toBe('B');
  });

  test('leaves the stored version readable', async ({ testEnv, database }) => {
    await replaceVersions(testEnv);
    await interruptDownload(testEnv, database);
    expect(getGrade(await readStoredCatalog(testEnv, database))).toBe('A');
  });
});

describe('exactly one full download follows', () => {
  async function countBlocksInTwoLaunches(testEnv, database) {
    for (let launchIndex = 0; launchIndex < 2; launchIndex++) {
      const device = launchDevice(testEnv, database);
      await device.checkVersion();
      await device.checkVersion();
    }
    return takeCatalogRequests(testEnv).blockCount;
  }

  async function rewriteValues(database, rewriteValue) {
    for (const key of await database.getAllKeys()) {
      await database.setItem(key, rewriteValue(await database.getItem(key)));
    }
  }

  test('a different database', async ({ testEnv, database }) => {
    await replaceVersions(testEnv);
    expect(await countBlocksInTwoLaunches(testEnv, database)).toBe(BLOCK_COUNT);
  });

  test('a database restored to an earlier import', async ({ testEnv, database }) => {
    await importDowngrade(testEnv);
    await launchDevice(testEnv, database).checkVersion();
    await testEnv.db.query('DELETE FROM import_runs WHERE id > 1');
    await waitUntil(() => testEnv.server.context.catalog.snapshot.runId === 1);
    expect(await countBlocksInTwoLaunches(testEnv, database)).toBe(BLOCK_COUNT);
  });

  test('a copy 60 imports behind', async ({ testEnv, database }) => {
    await testEnv.db.query(`
      INSERT INTO import_runs (source, status, started_at, finished_at, record_date)
      SELECT source, status, now(), now(), record_date FROM import_runs, generate_series(1, 60)`);
    await testEnv.server.context.catalog.waitForRun(61);
    expect(await countBlocksInTwoLaunches(testEnv, database)).toBe(BLOCK_COUNT);
  });

  test('a truncated copy', async ({ testEnv, database }) => {
    await rewriteValues(database, value => value.replace('VESPARELLO', ''));
    expect(await countBlocksInTwoLaunches(testEnv, database)).toBe(BLOCK_COUNT);
  });

  test('a copy with one altered character', async ({ testEnv, database }) => {
    await rewriteValues(database, value => value.replace('VESPARELLO', 'VESPARELLA'));
    expect(await countBlocksInTwoLaunches(testEnv, database)).toBe(BLOCK_COUNT);
  });
});

describe('an unknown format', () => {
  test('in /meta is never fetched', async ({ testEnv }) => {
    const device = launchDevice(testEnv, createDatabase());
    await device.checkVersion({ catalogFormat: UNKNOWN_FORMAT });
    expect(takeCatalogRequests(testEnv)).toEqual({ blockCount: 0, changesCount: 0 });
    expect(device.getState().problem).toBe('unknownFormat');
  });

  test('in a block is not fetched again', async ({ testEnv }) => {
    const device = launchDevice(testEnv, createDatabase());
    const fetchBlock = vi
      .spyOn(device.cityApi, 'fetchCatalogBlock')
      .mockResolvedValue({ format: UNKNOWN_FORMAT });
    await device.checkVersion();
    await device.checkVersion();
    expect(fetchBlock).toHaveBeenCalledOnce();
  });
});

describe('when storage fills during a write', () => {
  async function updateWithFullStorage(testEnv, database) {
    await importDowngrade(testEnv);
    const { setItem } = database;
    vi.spyOn(database, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Disk is full'));
    return launchDevice(testEnv, database).checkVersion();
  }

  test('the new version answers from memory', async ({ testEnv, database }) => {
    expect(getGrade(await updateWithFullStorage(testEnv, database))).toBe('B');
  });

  test('storage holds exactly the previous version', async ({ testEnv, database }) => {
    const expected = await database.getMany(await database.getAllKeys());
    await updateWithFullStorage(testEnv, database);
    expect(await database.getMany(await database.getAllKeys())).toEqual(expected);
  });
});
