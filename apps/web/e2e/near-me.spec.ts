import {
  dumpStorage,
  getAllRows,
  getButton,
  getRow,
  getText,
  selectOption,
  submitSearch,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.describe('Near me', () => {
  test.use({ isCatalogBlocked: true });

  async function enableNearMe(page, latitude, longitude) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude, longitude });
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'Near me' }).click();
  }

  test('lists the closest restaurant first, with its distance', async ({ page }) => {
    await enableNearMe(page, 40.753123456, -73.987123456);
    await expect(getAllRows(page).first()).toHaveText(/Quillenwick Diner.*50 ft/s);
  });

  test('sends the position rounded to four decimals', async ({ page, testEnv }) => {
    await enableNearMe(page, 40.753123456, -73.987123456);
    await expect
      .poll(() => testEnv.api.requests)
      .toContain('GET /restaurants?lat=40.7531&lng=-73.9871&limit=30');
  });

  test('stores neither the position nor distances', async ({ page }) => {
    await enableNearMe(page, 40.753123456, -73.987123456);
    await getAllRows(page).first().click();
    await expect(getButton(page, 'Save')).toBeVisible();
    expect(await dumpStorage(page)).not.toMatch(/40\.7531|distanceMeters/);
  });

  test('reads the position again on Refresh', async ({ page, context }) => {
    await enableNearMe(page, 40.753, -73.987);
    await expect(getAllRows(page).first()).toContainText('Quillenwick Diner');
    await context.setGeolocation({ latitude: 40.759, longitude: -73.83 });
    await getButton(page, 'Refresh').click();
    await expect(getRow(page, 'Lanzhulin Noodle Shop')).toContainText('10 ft');
  });

  test('says that places without coordinates are left out, until dismissed', async ({ page }) => {
    const note = getText(page, 'Places with no map location are left out.');
    await enableNearMe(page, 40.753, -73.987);
    await expect(note).toBeVisible();
    await getButton(page, 'Dismiss').click();
    await expect(note).toHaveCount(0);
  });

  test('lets a failure be dismissed', async ({ page }) => {
    const banner = page.getByText('You seem to be outside New York City.');
    await enableNearMe(page, 42.36, -71.06);
    await expect(banner).toBeVisible();
    await getButton(page, 'Dismiss').click();
    await expect(banner).toHaveCount(0);
  });

  test.describe('with the permission granted', () => {
    test.use({
      permissions: ['geolocation'],
      geolocation: { latitude: 40.753, longitude: -73.987 },
    });
    const getChip = page => page.getByRole('checkbox', { name: 'Near me' });

    test('is turned on by "near me" in the query', async ({ page }) => {
      await page.goto('/');
      await submitSearch(page, 'pizza near me');
      await expect(getAllRows(page).first()).toHaveText(/Vesparello.*0\.2 mi/s);
    });

    test('lists what is nearby for "near me" alone', async ({ page }) => {
      await page.goto('/?q=near+me');
      await expect(getAllRows(page).first()).toHaveText(/Quillenwick Diner.*10 ft/s);
    });

    test('removes "near me" from the query when turned off', async ({ page }) => {
      await page.goto('/?q=pizza+near+me');
      await expect(getChip(page)).toBeChecked();
      await getChip(page).click();
      await expect(page.getByRole('searchbox')).toHaveValue('pizza');
    });

    test('is turned on by the Nearest order', async ({ page }) => {
      await page.goto('/?q=pizza');
      await selectOption(page, 'Sort', 'Nearest');
      await expect(getChip(page)).toBeChecked();
    });

    test('clears the Nearest order when turned off', async ({ page }) => {
      await page.goto('/?q=pizza&sort=nearest');
      await expect(getChip(page)).toBeChecked();
      await getChip(page).click();
      await expect(page).toHaveURL('/?q=pizza');
    });
  });

  test('explains that Newark is outside the city', async ({ page }) => {
    await enableNearMe(page, 40.7357, -74.1724);
    await expect(page.getByText('You seem to be outside New York City.')).toBeVisible();
  });

  test('explains a denied permission', async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'Near me' }).click();
    await expect(page.getByText('Location is off for Placard.')).toBeVisible();
  });
});
