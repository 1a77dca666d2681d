import { getButton, getRow, logIn, waitForStoredKey } from './support/actions';
import { expect, test as base } from './support/fixtures';

// React logs the error, and the default page fails on console errors.
const test = base.extend({
  page: async ({ browser }, use) => {
    const page = await browser.newPage({ serviceWorkers: 'block' });
    await page.route('**/catalog/**', route => route.abort());
    await use(page);
    await page.close();
  },
});

async function crashDetail(page) {
  const malformedBody = { data: { id: '90000013', name: 7 } };
  await page.route('**/restaurants/90000013', route => route.fulfill({ json: malformedBody }), {
    times: 1,
  });
  await page.goto('/r/90000013');
  await expect(getButton(page, 'Try again')).toBeVisible();
}

test('a crashed screen recovers with Try again', async ({ page }) => {
  await crashDetail(page);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Bashful Badger Bagels' })).toBeVisible();
});

test('recovering from a crash offline keeps the favorites', async ({ page, testEnv, member }) => {
  await member.callApi('PUT /favorites/90000001');
  await logIn(page, member);
  await waitForStoredKey(page, 'placard', 'favorites');
  await crashDetail(page);
  testEnv.api.fault = { answer: 'drop' };
  await getButton(page, 'Try again').click();
  await page.goto('/saved');
  await expect(getRow(page, "Vesparello's Pizza")).toBeVisible();
});
