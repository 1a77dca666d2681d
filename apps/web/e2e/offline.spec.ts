import { addClosure } from '@placard/dev/support/api.client';
import {
  accessDatabase,
  getAllRows,
  getButton,
  getRow,
  getText,
  submitSearch,
  waitForDirectory,
  waitForStoredKey,
} from './support/actions';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;

const countDirectoryRequests = testEnv =>
  testEnv.api.requests.filter(line => line === 'GET /directory?block=0').length;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await waitForDirectory(page);
});

test('after a restart without the API, a never-seen restaurant is found with a typo', async ({
  page,
  testEnv,
}) => {
  testEnv.api.fault = { answer: 'drop' };
  await page.reload();
  await submitSearch(page, 'lanzulin noodle');
  await getRow(page, 'Lanzhulin Noodle Shop').click();
  await expect(page.getByRole('link', { name: 'Grade C. What it means' })).toBeVisible();
  await expect(getText(page, 'Inspection reports need a connection.')).toBeVisible();
});

test('the page loads when the whole server is unreachable', async ({ page, testEnv }) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  testEnv.api.fault = { only: '.', answer: 'drop' };
  await page.goto('/r/90000003');
  await expect(page.getByRole('heading', { name: 'Lanzhulin Noodle Shop' })).toBeVisible();
});

test('Near me works offline', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.753, longitude: -73.987 });
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Near me' }).click();
  await expect(getAllRows(page).first()).toContainText('Quillenwick Diner');
});

test('a slow server is replaced by the directory before the timeout', async ({ page, testEnv }) => {
  testEnv.api.fault = { delayMs: 14_000 };
  await submitSearch(page, 'noodle');
  await expect(getRow(page, 'Lanzhulin Noodle Shop')).toBeVisible();
  await expect(getText(page, 'Slow connection · data saved just now')).toBeVisible();
});

test('the app recovers without user action when the API returns', async ({ page, testEnv }) => {
  testEnv.api.fault = { answer: 'drop' };
  await page.goto('/r/90000001');
  await expect(getText(page, 'Inspection reports need a connection.')).toBeVisible();
  testEnv.api.fault = null;
  await expect(page.getByRole('button', { name: /12 points, Grade A/ })).toBeVisible();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});

test("Detail from the directory shows the directory's age", async ({ page, testEnv }) => {
  testEnv.api.fault = { answer: 'drop' };
  await page.clock.install({ time: Date.now() + 3.5 * DAY_MS });
  await page.goto('/r/90000003');
  await expect(getText(page, 'Offline · data saved 3 days ago')).toBeVisible();
});

test('a newer directory overrides a cached detail', async ({ page, testEnv }) => {
  await page.goto('/r/90000001');
  await waitForStoredKey(page, 'placard-queries', '90000001');
  addClosure(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
  await page.clock.install({ time: Date.now() + DAY_MS + 1000 });
  await page.goto('/');
  const { lastRefreshedAt } = testEnv.server.context.catalog.snapshot;
  await expect
    .poll(async () => (await accessDatabase(page, 'placard-directory')).manifest)
    .toContain(lastRefreshedAt);

  testEnv.api.fault = { answer: 'drop' };
  await page.goto('/r/90000001');
  await expect(page.getByText(/^Closed by health department on/)).toBeVisible();
});

test('a newer cached detail overrides the directory', async ({ page, testEnv }) => {
  addClosure(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
  await page.goto('/r/90000001');
  await waitForStoredKey(page, 'placard-directory', 'listing-updates');

  testEnv.api.fault = { answer: 'drop' };
  await page.goto('/?q=vesparello');
  await expect(getAllRows(page)).toContainText('Closed by health department');
});

test('the directory is not requested again on the same day', async ({ page, testEnv }) => {
  await page.reload();
  await page.waitForTimeout(2000);
  expect(countDirectoryRequests(testEnv)).toBe(1);
});

test.describe('with corrupt cache databases', () => {
  test.beforeEach(async ({ page }) => {
    await submitSearch(page, 'pizza');
    await waitForStoredKey(page, 'placard-queries', 'pizza');
    for (const name of ['placard-queries', 'placard-directory']) {
      const keys = Object.keys(await accessDatabase(page, name));
      await accessDatabase(page, name, Object.fromEntries(keys.map(key => [key, '{"trunc'])));
    }
    await page.reload();
  });

  test('recent searches are kept', async ({ page }) => {
    await page.getByRole('searchbox').click();
    await expect(getButton(page, 'pizza')).toBeVisible();
  });

  test('the directory is downloaded again', async ({ testEnv }) => {
    await expect.poll(() => countDirectoryRequests(testEnv)).toBe(2);
  });
});

test('search works when storage is full', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await page.reload();
  await submitSearch(page, 'pizza');
  await expect(getAllRows(page)).toHaveCount(2);
});

test('a crashed screen recovers with Try again', async ({ browser }) => {
  // A separate page, because React logs the error and the default page fails on console errors.
  const page = await browser.newPage({ serviceWorkers: 'block' });
  const malformedBody = { data: { id: '90000013', name: 7 } };
  await page.route('**/restaurants/90000013', route => route.fulfill({ json: malformedBody }), {
    times: 1,
  });
  await page.goto('/r/90000013');
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Bashful Badger Bagels' })).toBeVisible();
  await page.close();
});
