import { getButton, getRow, goBack } from './support/actions';
import { expect, test } from './support/fixtures';

const PHONE_LANDSCAPE = { width: 844, height: 390 };
const TABLET_LANDSCAPE = { width: 1133, height: 744 };
const TABLET_PORTRAIT = { width: 744, height: 1133 };
const NAME = 'Drowsy Heron Pizza';

async function openRestaurant(page, viewport) {
  await page.setViewportSize(viewport);
  await page.goto('/?q=pizza');
  await getRow(page, NAME).click();
  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
}

test('a phone in landscape gives the list its whole width', async ({ page }) => {
  await page.setViewportSize(PHONE_LANDSCAPE);
  await page.goto('/?q=pizza');
  await expect
    .poll(async () => (await getRow(page, NAME).boundingBox()).width)
    .toBe(PHONE_LANDSCAPE.width);
});

test('rotating a tablet to portrait keeps the open restaurant', async ({ page }) => {
  await openRestaurant(page, TABLET_LANDSCAPE);
  await page.setViewportSize(TABLET_PORTRAIT);
  await expect(page).toHaveURL(/\/r\/\d+$/);
  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
});

test('Back returns to the results after a rotation to portrait', async ({ page }) => {
  await openRestaurant(page, TABLET_LANDSCAPE);
  await page.setViewportSize(TABLET_PORTRAIT);
  await goBack(page);
  await expect(page).toHaveURL('/?q=pizza');
});

test('rotating a tablet to landscape shows the open restaurant beside the list', async ({
  page,
}) => {
  await openRestaurant(page, TABLET_PORTRAIT);
  await page.setViewportSize(TABLET_LANDSCAPE);
  await expect(getRow(page, "Vesparello's Pizza")).toBeVisible();
  await expect(page).toHaveURL(/selected=\d+/);
  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
  await expect(getButton(page, 'Directions')).toBeVisible();
});

test("Profile's title is aligned with its column on a tablet", async ({ page }) => {
  await page.setViewportSize(TABLET_LANDSCAPE);
  await page.goto('/profile');
  const title = await page.getByRole('heading', { name: 'Profile' }).boundingBox();
  const section = await page.getByRole('heading', { name: 'Appearance' }).boundingBox();
  expect(title.x).toBe(section.x);
});

test('signed-out Favorites has no detail pane on a tablet', async ({ page }) => {
  await page.setViewportSize(TABLET_LANDSCAPE);
  await page.goto('/saved');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Pick a restaurant')).toHaveCount(0);
});
