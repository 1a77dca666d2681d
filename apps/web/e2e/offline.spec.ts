import { addClosure, addDowngrade } from '@placard/dev/support/api.client';
import {
  accessDatabase,
  dumpStorage,
  getAllRows,
  getButton,
  getRow,
  getText,
  openTab,
  selectChip,
  submitSearch,
  waitForCatalog,
  waitForStoredKey,
} from './support/actions';
import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;
const HANG_MS = 14_000;

const listRequests = (testEnv, pattern) => testEnv.api.requests.filter(line => pattern.test(line));
const getDateBanner = page => page.getByText(/^These records are from/).filter({ visible: true });

test.describe('with a stored catalog', () => {
  test.beforeEach(async ({ page, testEnv }) => {
    await page.goto('/');
    await waitForCatalog(page, testEnv);
  });

  test('a report that was never seen opens after a restart without the API', async ({
    page,
    testEnv,
  }) => {
    testEnv.api.fault = { answer: 'drop' };
    await page.reload();
    await submitSearch(page, 'lanzulin noodle');
    await getRow(page, 'Lanzhulin Noodle Shop').click();
    await page.getByRole('button', { name: /41 points, Grade C/ }).click();
    await expect(page.getByTestId('violation')).toHaveCount(3);
  });

  test('the page loads when the whole server is unreachable', async ({ page, testEnv }) => {
    await page.evaluate(() => navigator.serviceWorker.ready);
    testEnv.api.fault = { only: '.', answer: 'drop' };
    await page.goto('/r/90000003');
    await expect(page.getByRole('heading', { name: 'Lanzhulin Noodle Shop' })).toBeVisible();
  });

  test('neither search text nor a position is sent', async ({ page, context, testEnv }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 40.753, longitude: -73.987 });
    await page.goto('/?q=diner');
    await page.getByRole('checkbox', { name: 'Near me' }).click();
    await expect(getAllRows(page).first()).toContainText('10 ft');
    expect(listRequests(testEnv, /\/restaurants/)).toEqual([]);
  });

  test('the Offline banner goes without user action when the API returns', async ({
    page,
    testEnv,
  }) => {
    testEnv.api.fault = { answer: 'drop' };
    await page.goto('/updates');
    await expect(getText(page, 'Offline · showing saved records')).toBeVisible();
    testEnv.api.fault = null;
    await expect(page.getByText(/^Offline/)).toHaveCount(0);
  });

  test('a copy over a day old shows its date while the server hangs', async ({ page, testEnv }) => {
    testEnv.api.fault = { delayMs: HANG_MS };
    await page.clock.install({ time: Date.now() + 1.5 * DAY_MS });
    await page.goto('/r/90000003');
    await expect(getDateBanner(page)).toBeVisible();
  });

  test.describe('offline after the app has seen an import', () => {
    test.beforeEach(async ({ page, testEnv }) => {
      addDowngrade(testEnv, testEnv.city.gradeA);
      addClosure(testEnv, testEnv.city.cautioned);
      await testEnv.runImport();
      await getButton(page, 'Refresh').click();
      await waitForCatalog(page, testEnv);
      testEnv.api.fault = { answer: 'drop' };
    });

    test('the A chip omits a restaurant that lost its A', async ({ page }) => {
      await page.goto('/?q=vesparello&grade=A');
      await expect(getText(page, 'No restaurants match.')).toBeVisible();
    });

    test('a restaurant that was never opened shows its closure', async ({ page }) => {
      await page.goto('/?q=quillenwick');
      await expect(getAllRows(page)).toContainText('Closed by health department');
    });
  });

  test.describe('known to be behind', () => {
    test.beforeEach(async ({ testEnv }) => {
      addDowngrade(testEnv, testEnv.city.gradeA);
      await testEnv.runImport();
    });

    test('the API answers', async ({ page, testEnv }) => {
      testEnv.api.fault = { only: '/catalog', delayMs: HANG_MS };
      await page.goto('/?q=vesparello');
      await expect(getAllRows(page)).toHaveAccessibleName(/grade B/);
      await expect(getDateBanner(page)).toHaveCount(0);
    });

    for (const [failure, fault] of [
      ['refuses', { answer: 500 }],
      ['hangs', { delayMs: HANG_MS }],
    ]) {
      test(`the copy answers with its date when the API ${failure}`, async ({ page, testEnv }) => {
        testEnv.api.fault = { only: '/catalog|/restaurants', ...fault };
        await page.reload();
        await expect.poll(() => listRequests(testEnv, /changes/)).not.toEqual([]);
        await submitSearch(page, 'vesparello');
        await expect(getAllRows(page)).toHaveAccessibleName(/grade A/);
        await expect(getDateBanner(page)).toBeVisible();
      });
    }
  });

  test.describe('that is corrupt', () => {
    test.beforeEach(async ({ page }) => {
      await submitSearch(page, 'pizza');
      const keys = Object.keys(await accessDatabase(page, 'placard-catalog'));
      await accessDatabase(
        page,
        'placard-catalog',
        Object.fromEntries(keys.map(key => [key, '{"trunc'])),
      );
      await page.reload();
    });

    test('recent searches are kept', async ({ page }) => {
      await page.getByRole('searchbox').click();
      await expect(getButton(page, 'pizza')).toBeVisible();
    });

    test('the catalog is downloaded again', async ({ page, testEnv }) => {
      await waitForCatalog(page, testEnv);
      expect(listRequests(testEnv, /blocks\/0$/)).toHaveLength(2);
    });
  });
});

test.describe('before the first download ends', () => {
  test.use({ isCatalogBlocked: true });

  test('a search and a detail that were seen open after a restart offline', async ({
    page,
    testEnv,
  }) => {
    await page.goto('/?q=vesparello');
    await getAllRows(page).click();
    await waitForStoredKey(page, 'placard-queries', '90000001');
    testEnv.api.fault = { answer: 'drop' };
    await page.goto('/?q=vesparello');
    await getAllRows(page).click();
    await expect(page.getByRole('button', { name: /12 points, Grade A/ })).toBeVisible();
  });

  test('reports need a connection only until the API returns', async ({ page, testEnv }) => {
    await page.goto('/?q=vesparello');
    await expect(getAllRows(page)).toBeVisible();
    testEnv.api.fault = { answer: 'drop' };
    await getAllRows(page).click();
    await expect(getText(page, 'Inspection reports need a connection.')).toBeVisible();
    testEnv.api.fault = null;
    await expect(page.getByRole('button', { name: /12 points, Grade A/ })).toBeVisible();
  });

  test('a slow history is loading, not in need of a connection', async ({ page, testEnv }) => {
    testEnv.api.fault = { only: '/restaurants/', delayMs: HANG_MS };
    await page.goto('/?q=vesparello');
    await getAllRows(page).click();
    await page.waitForTimeout(1500);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  for (const path of ['/?q=pizza', '/updates']) {
    test(`the previous filter's rows at ${path} are visibly loading`, async ({ page, testEnv }) => {
      await page.goto(path);
      await expect(getAllRows(page).first()).toBeVisible();
      testEnv.api.fault = { delayMs: HANG_MS };
      await selectChip(page, 'Queens');
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await expect(page.locator('[aria-busy=true]')).toContainText('Drowsy Heron Pizza');
    });
  }

  test('Clear all leaves no search text in any store', async ({ page }) => {
    await page.goto('/');
    await submitSearch(page, 'vesparelo');
    await waitForStoredKey(page, 'placard-queries', 'vesparelo');
    await openTab(page, 'Profile');
    await getButton(page, 'Clear all').click();
    await openTab(page, 'Grade Updates');
    await getButton(page, 'Refresh').click();
    await waitForStoredKey(page, 'placard-queries', 'gradeEvents');
    expect(await dumpStorage(page)).not.toContain('vesparelo');
  });
});

test('a browser that only opens a shared link downloads no catalog', async ({ page, testEnv }) => {
  await page.goto('/r/90000001');
  await expect(getButton(page, 'Save')).toBeVisible();
  await page.waitForTimeout(2000);
  expect(listRequests(testEnv, /\/catalog/)).toEqual([]);
});

test('a refused search recovers without user action once the catalog is downloaded', async ({
  page,
  testEnv,
}) => {
  testEnv.api.fault = { only: '/restaurants', answer: 500 };
  await page.goto('/?q=pizza');
  await expect(getAllRows(page)).toHaveCount(2);
  await expect(getText(page, 'The server refused that.')).toHaveCount(0);
});

test('Profile shows the progress of the download, then the date of the copy', async ({
  page,
  testEnv,
}) => {
  testEnv.api.fault = { only: '/catalog/blocks/8', delayMs: 2000 };
  await page.goto('/profile');
  await expect(getText(page, 'Downloading… 25%')).toBeVisible();
  await expect(page.getByText(/^Records of \w{3} \d+, \d{4}$/)).toBeVisible();
});

test('search works when storage is full', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await page.goto('/');
  await submitSearch(page, 'pizza');
  await expect(getAllRows(page)).toHaveCount(2);
});
