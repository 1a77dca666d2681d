import { createApiCaller, TEST_PASSWORD } from '@placard/dev/support/api.client';
import { startTestEnvironment } from '@placard/dev/support/test.environment';
import { test as base, expect } from '@playwright/test';

export { expect };

/** Logged for every failed request and every blocked service worker, which tests cause on purpose. */
const EXPECTED_LOG_PATTERN = /^(Failed to load resource|Service Worker registration blocked)/;

export const test = base.extend({
  serverEnv: [{}, { option: true }],

  /** Fails every catalog request, so that the API keeps answering as on a first launch. */
  isCatalogBlocked: [false, { option: true }],

  /** The real server on its own database with the fixture city, behind the API stand-in. */
  testEnv: async ({ serverEnv }, use) => {
    const testEnv = await startTestEnvironment(serverEnv, process.env.WEB_BUILD_DIRECTORY);
    await use(testEnv);
    await testEnv.stop();
  },

  baseURL: ({ testEnv }, use) => use(testEnv.api.url),

  /** An account that exists on the server and is not signed in in the browser. */
  member: async ({ testEnv }, use) => {
    const callApi = createApiCaller(testEnv.server.address);
    const body = { email: 'member@placard.example', password: TEST_PASSWORD };
    const { token } = (await callApi('POST /auth/signup', { body })).data;
    await use({ ...body, callApi: (route, options) => callApi(route, { token, ...options }) });
  },

  page: async ({ page, context, isCatalogBlocked }, use) => {
    if (isCatalogBlocked) await context.route('**/catalog/**', route => route.abort());
    await context.route('https://www.google.com/maps/**', route =>
      route.fulfill({ contentType: 'text/html', body: '<html lang="en"><title>Map</title>' }),
    );
    await context.route('https://maps.apple.com/**', route => route.fulfill({ body: 'Map' }));

    const consoleProblems = [];
    page.on('pageerror', error => consoleProblems.push(error.message));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_LOG_PATTERN.test(message.text()))
        consoleProblems.push(message.text());
    });
    await use(page);
    expect(consoleProblems).toEqual([]);
  },
});
