import { addDowngrade } from '@placard/dev/support/api.client';
import { getButton, logIn, openTab, submitSearch } from './support/actions';
import { listAxeViolations } from './support/axe';
import { expect, test } from './support/fixtures';

/** Each entry is a path, a text that shows it has loaded, and optionally a button to press. */
const SIGNED_OUT_SCREENS = [
  ['/', 'How grades work'],
  ['/', 'How grades work', 'Neighborhood'],
  ['/?q=broadway', 'Quillenwick'],
  ['/?q=zzzzqq', 'No restaurants match.'],
  ['/updates', 'Drowsy Heron'],
  ['/updates?kind=closed', 'Wobbly Walrus'],
  ['/saved', 'Sign in to save favorites.'],
  ['/r/90000007', 'on Sample Reviews'],
  ['/r/90000004', 'Tweed Teapot', 'Directions'],
  ['/r/90000011', 'Inspection history', /68 points.*Closed/],
  ['/about', 'Data source'],
  ['/about?tab=faq&question=scores', '0–13 points'],
  ['/privacy', 'No tracking'],
  ['/sign-in', 'Sign in with Apple', 'Log in'],
  ['/forgot-password', 'Send reset link'],
  ['/reset-password?token=x', 'Change password'],
  ['/confirm-email?token=x', 'Sign in to confirm'],
  ['/unsubscribe?token=x', 'Stop email alerts?'],
  ['/profile/feedback?restaurantId=90000001', 'Reply email', 'Send'],
  ['/missing', 'There is no such page.'],
];

const SIGNED_IN_SCREENS = [
  ['/saved', 'Changed'],
  ['/profile', 'Email alerts'],
  ['/profile', 'Email alerts', 'Delete account'],
];

async function listViolations(page, screens) {
  const descriptions = [];
  for (const [path, loadedText, buttonName] of screens) {
    await page.goto(path);
    await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
    if (buttonName) await getButton(page, buttonName).click();
    descriptions.push(...(await listAxeViolations(page)));
  }
  return descriptions;
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('signed-out screens meet WCAG 2.2 AA', async ({ page }) => {
      test.slow();
      expect(await listViolations(page, SIGNED_OUT_SCREENS)).toEqual([]);
    });

    test('signed-in screens meet WCAG 2.2 AA', async ({ page, testEnv, member }) => {
      await member.callApi('PUT /favorites/90000001');
      await member.callApi('PUT /me/alerts', { body: { enabled: true } });
      addDowngrade(testEnv, testEnv.city.gradeA);
      await testEnv.runImport();
      await logIn(page, member);
      await submitSearch(page, 'pizza');
      expect(await listViolations(page, SIGNED_IN_SCREENS)).toEqual([]);
    });
  });
}

test('an inactive tab cannot receive focus', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const searchField = page.getByLabel('Search restaurants');
  await searchField.focus();
  await expect(searchField).not.toBeFocused();
});

test('the Space key selects a chip', async ({ page }) => {
  await page.goto('/');
  const chip = page.getByRole('radio', { name: 'Brooklyn' });
  await chip.press('Space');
  await expect(chip).toBeChecked();
});
