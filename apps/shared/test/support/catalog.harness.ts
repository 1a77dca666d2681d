import { randomUUID } from 'node:crypto';
import { startTestEnvironment } from '@placard/dev/support/test.environment';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { test as base } from 'vitest';
import { createCityApi } from '../../services/api/city.api';
import { createHttpClient } from '../../services/api/http.client';
import { createCatalogService } from '../../services/catalog/catalog.service';
import { createCatalogStorage } from '../../services/catalog/catalog.storage';

export const createDatabase = () => createAsyncStorage(randomUUID());

/** Starts the catalog service on `database`, as an app launch does. */
export function launchDevice(testEnv, database) {
  const cityApi = createCityApi(createHttpClient(testEnv.api.url));
  const service = createCatalogService(cityApi, createCatalogStorage(database), testEnv.clock);
  service.enableDownload();
  return {
    ...service,
    cityApi,
    getState: service.store.getState,
    /** Reports the server's version, and resolves to the catalog after the sync. */
    async checkVersion(metaOverrides = {}) {
      await service.setServerVersion({ ...(await cityApi.fetchMeta()), ...metaOverrides });
      return service.store.getState().catalog;
    },
  };
}

/** Returns the catalog requests made since the last call. */
export function takeCatalogRequests(testEnv) {
  const requests = testEnv.api.requests.splice(0);
  const countRequests = path => requests.filter(line => line.includes(path)).length;
  return {
    blockCount: countRequests('/catalog/blocks'),
    changesCount: countRequests('/catalog/changes'),
  };
}

export const test = base.extend({
  // Vitest requires the first parameter to be an object pattern.
  // eslint-disable-next-line no-empty-pattern
  testEnv: async ({}, use) => {
    const testEnv = await startTestEnvironment();
    await use(testEnv);
    await testEnv.stop();
  },
  /** Device storage that holds the fixture city. */
  database: async ({ testEnv }, use) => {
    const database = createDatabase();
    await launchDevice(testEnv, database).checkVersion();
    takeCatalogRequests(testEnv);
    await use(database);
  },
});
