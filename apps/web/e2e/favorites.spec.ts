import { addClosure, addDowngrade } from '@placard/dev/support/api.client';
import {
  getAllRows,
  getButton,
  getRow,
  getText,
  goBack,
  logIn,
  openTab,
  swipeLeft,
  waitForCatalog,
} from './support/actions';
import { importVisit, POOR_SCORE } from './support/cities';
import { expect, test } from './support/fixtures';

const NAME = "Vesparello's Pizza";

test.beforeEach(async ({ page, testEnv, member }) => {
  await member.callApi('PUT /favorites/90000001');
  await logIn(page, member);
  await waitForCatalog(page, testEnv);
});

async function removeBySwipe(page) {
  await openTab(page, 'Favorites');
  await swipeLeft(page, getRow(page, NAME));
  await getButton(page, `Remove ${NAME}`).click();
}

test('a swipe removes a favorite', async ({ page, member }) => {
  await removeBySwipe(page);
  await expect(getText(page, 'Tap the heart on a restaurant to save it.')).toBeVisible();
  await expect.poll(async () => (await member.callApi('GET /favorites')).total).toBe(0);
});

test('Undo restores a removed favorite', async ({ page, testEnv, member }) => {
  await removeBySwipe(page);
  await getButton(page, 'Undo').click();
  await expect(getRow(page, NAME)).toBeVisible();
  await expect.poll(() => testEnv.api.requests).toContain('PUT /favorites/90000001/seen');
  expect((await member.callApi('GET /favorites')).total).toBe(1);
});

test('a favorite can be removed with the keyboard', async ({ page }) => {
  await openTab(page, 'Favorites');
  await getButton(page, `Remove ${NAME}`).press('Enter');
  await expect(getRow(page, NAME)).toHaveCount(0);
});

test('the heart responds before the server does', async ({ page, testEnv }) => {
  testEnv.api.fault = { only: 'PUT /favorites', delayMs: 14_000 };
  await page.goto('/r/90000002');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
});

test('a refused save rolls back with a message', async ({ page, testEnv }) => {
  testEnv.api.fault = { only: 'PUT /favorites', answer: 409 };
  await page.goto('/r/90000002');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The server refused that.');
  await expect(getButton(page, 'Save')).toBeVisible();
});

test('a closed favorite is listed first and tagged Changed', async ({ page, testEnv, member }) => {
  await member.callApi('PUT /favorites/90000002');
  addClosure(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
  await openTab(page, 'Favorites');
  await expect(getAllRows(page)).toHaveText([/Vesparello.*Changed.*Closed by/s, /Drowsy Heron/]);
});

test('opening Detail clears Changed', async ({ page, testEnv }) => {
  addDowngrade(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
  await openTab(page, 'Favorites');
  await expect(getRow(page, NAME)).toContainText('Changed');
  await getRow(page, NAME).click();
  await goBack(page);
  await expect(getRow(page, NAME)).not.toContainText('Changed');
});

test('a stale cached Detail does not clear Changed', async ({ page, testEnv, member }) => {
  addDowngrade(testEnv, testEnv.city.gradeA);
  testEnv.api.fault = { only: 'GET /(restaurants|favorites|catalog)', answer: 500 };
  await testEnv.runImport();
  await page.goto('/r/90000001');
  await expect(getText(page, 'Latest score: 12 points')).toBeVisible();
  await expect(getButton(page, 'Saved')).toBeVisible();
  expect((await member.callApi('GET /favorites')).data[0].changed).toBe(true);
});

test('a favorite that was never opened has its reports offline', async ({ page, testEnv }) => {
  testEnv.api.fault = { answer: 'drop' };
  await page.goto('/saved');
  await getRow(page, NAME).click();
  await page.getByRole('button', { name: /12 points, Grade A/ }).click();
  await expect(page.getByTestId('violation')).toHaveCount(3);
});

test('a stored favorite shows the closure that a newer catalog has', async ({ page, testEnv }) => {
  addClosure(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
  testEnv.api.fault = { only: 'GET /favorites', answer: 500 };
  await page.goto('/saved');
  await expect(getRow(page, NAME)).toHaveText(/Changed.*Closed by/s);
});

test("a row's heart removes a favorite, with Undo", async ({ page }) => {
  await openTab(page, 'Favorites');
  await getButton(page, `Remove ${NAME} from Favorites`).click();
  await expect(getRow(page, NAME)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getRow(page, NAME)).toBeVisible();
});

test('favorites that need attention have the first section', async ({ page, member }) => {
  await member.callApi('PUT /favorites/90000013');
  await openTab(page, 'Favorites');
  await expect(page.getByRole('heading', { name: /1 restaurant$/ })).toHaveText([
    /^Needs attention/,
    /^Other favorites/,
  ]);
  await expect(getAllRows(page)).toHaveText([/Vesparello/, /Bashful Badger/]);
});

test('opening Detail clears New inspection', async ({ page, testEnv }) => {
  await importVisit(testEnv, testEnv.city.gradeA, POOR_SCORE);
  await openTab(page, 'Favorites');
  await expect(getRow(page, NAME)).toContainText('New inspection');
  await getRow(page, NAME).click();
  await goBack(page);
  await expect(getRow(page, NAME)).not.toContainText('New inspection');
});

test.describe('without a service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('the heart removes a favorite when the swipe module cannot be loaded', async ({
    page,
    context,
  }) => {
    await context.route('**/swipe.components-*', route => route.abort());
    await openTab(page, 'Favorites');
    await getButton(page, `Remove ${NAME} from Favorites`).click();
    await expect(getRow(page, NAME)).toHaveCount(0);
  });
});
