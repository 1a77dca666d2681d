import { getAllRows, getButton, getRow, getText, waitForCatalog } from './support/actions';
import { importThaiRestaurants } from './support/cities';
import { expect, test } from './support/fixtures';

test.beforeEach(({ testEnv }) => importThaiRestaurants(testEnv));

test('an example on the empty screen runs its search', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'thai astoria').click();
  await expect(getAllRows(page).first()).toContainText('Saffron Sampan');
});

test('a cuisine on the empty screen lists its restaurants', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Chinese').click();
  await expect(getAllRows(page)).toHaveText([/Lanzhulin/]);
});

test.describe('the heading says how the query was read', () => {
  test('by the API', async ({ page, testEnv }) => {
    testEnv.api.fault = { only: '/catalog', answer: 500 };
    await page.goto('/?q=thai+astoria');
    await expect(getText(page, '1 Thai restaurant in Astoria')).toBeVisible();
  });

  test('by the device', async ({ page, testEnv }) => {
    await page.goto('/');
    await waitForCatalog(page, testEnv);
    testEnv.api.fault = { only: '/restaurants', answer: 500 };
    await page.goto('/?q=thai+astoria');
    await expect(getText(page, '1 Thai restaurant in Astoria')).toBeVisible();
  });
});

test('a divider introduces the results outside the place', async ({ page }) => {
  await page.goto('/?q=thai+astoria');
  await expect(page.getByRole('heading', { name: 'Nearest outside Astoria' })).toBeVisible();
});

test('a distance from the place names the place', async ({ page }) => {
  await page.goto('/?q=thai+astoria');
  await expect(getRow(page, 'Galangal Gondola')).toContainText('mi from Astoria');
});

test("a distance from the user's position names no place", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.7433, longitude: -73.9196 });
  await page.goto('/?q=thai+astoria&sort=nearest');
  await expect(getRow(page, 'Galangal Gondola')).toHaveAccessibleName(/, 10 ft$/);
});

test('a row shows the cuisine, the neighborhood and the borough', async ({ page }) => {
  await page.goto('/?q=sampan');
  await expect(getRow(page, 'Saffron Sampan')).toContainText('Thai · Astoria, Queens');
});

test('Detail shows the neighborhood', async ({ page }) => {
  await page.goto('/r/90000021');
  await expect(getText(page, 'Thai · Astoria')).toBeVisible();
});
