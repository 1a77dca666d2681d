import { addDowngrade, TEST_PASSWORD } from '@placard/dev/support/api.client';
import {
  getAllRows,
  getButton,
  getField,
  getRow,
  getText,
  goBack,
  logIn,
  openTab,
  selectChip,
  submitSearch,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('1: a search shows results, and the reopened field lists it as recent', async ({ page }) => {
  await page.goto('/');
  await submitSearch(page, 'pizza');
  await expect(getAllRows(page)).toHaveCount(2);
  await page.getByRole('searchbox').click();
  await expect(getButton(page, 'pizza')).toBeVisible();
});

test('2: a score of 12 shows an A badge that links to the 0–13 explanation', async ({ page }) => {
  await page.goto('/r/90000001');
  await expect(getText(page, 'Latest score: 12 points')).toBeVisible();
  await page.getByRole('link', { name: 'Grade A. What it means' }).click();
  await expect(page.getByText('0–13 points is an A')).toBeInViewport({ ratio: 0.99 });
});

test('3: a report lists three violations, with the critical one first and tagged', async ({
  page,
}) => {
  await page.goto('/r/90000001');
  await page.getByRole('button', { name: /12 points, Grade A, 1 critical/ }).click();
  await expect(page.getByTestId('violation')).toHaveText([/Critical.*04L/, /08A/, /10F/]);
  await expect(getText(page, 'Critical')).toHaveCount(1);
});

test('4: Save while signed out opens Sign In, then saves the restaurant', async ({ page }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Save').click();
  await openTab(page, 'Sign up');
  await getField(page, 'Email').fill('new@placard.example');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await goBack(page);
  await openTab(page, 'Favorites');
  await expect(getRow(page, "Vesparello's Pizza")).toBeVisible();
});

test('5: a favorite saved on one device is listed on another', async ({
  page,
  browser,
  member,
}) => {
  await logIn(page, member);
  await page.goto('/r/90000001');
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await member.callApi('GET /favorites')).total).toBe(1);

  const secondPage = await browser.newPage();
  await logIn(secondPage, member);
  await openTab(secondPage, 'Favorites');
  await expect(getRow(secondPage, "Vesparello's Pizza")).toBeVisible();
  await secondPage.close();
});

test('6: a favorite regraded from A to B is tagged Changed, and the feed shows A → B', async ({
  page,
  testEnv,
  member,
}) => {
  await member.callApi('PUT /favorites/90000001');
  await logIn(page, member);
  addDowngrade(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();

  await openTab(page, 'Favorites');
  await expect(getRow(page, "Vesparello's Pizza")).toContainText(/Changed.*A → B/);
  await openTab(page, 'Grade Updates');
  await expect(getRow(page, "Vesparello's Pizza")).toContainText(/A → B.*Worse/);
});

test('7: Recently Closed in Brooklyn lists its last 30 days, newest first', async ({ page }) => {
  await page.goto('/updates');
  await openTab(page, 'Recently Closed');
  await selectChip(page, 'Brooklyn');
  await expect(getAllRows(page)).toHaveText([/Wobbly Walrus Tavern/, /Pewter Parsnip/]);
});

test('8: in airplane mode a cached detail shows the Offline banner and no ratings', async ({
  page,
  context,
}) => {
  await page.goto('/?q=pizza');
  await getRow(page, "Vesparello's Pizza").click();
  await expect(page.getByTestId('ratings')).toBeVisible();
  await goBack(page);

  await context.setOffline(true);
  await getRow(page, "Vesparello's Pizza").click();
  await expect(getText(page, /^Offline · /)).toBeVisible();
  await expect(page.getByRole('button', { name: /12 points, Grade A/ })).toBeVisible();
  await expect(page.getByTestId('ratings')).toHaveCount(0);
});

for (const [app, expectedUrl] of [
  ['Apple Maps', 'https://maps.apple.com/?daddr=40.7505,-73.987'],
  ['Google Maps', 'https://www.google.com/maps/dir/?api=1&destination=40.7505,-73.987'],
]) {
  test(`9: Directions opens ${app} at the restaurant's position`, async ({ page, context }) => {
    await page.goto('/r/90000001');
    await getButton(page, 'Directions').click();
    const [mapPage] = await Promise.all([
      context.waitForEvent('page'),
      getButton(page, app).click(),
    ]);
    await expect(mapPage).toHaveURL(expectedUrl);
  });
}

test('10: recent searches survive a tab switch until Clear all empties them', async ({ page }) => {
  await page.goto('/');
  await submitSearch(page, 'pizza');
  await openTab(page, 'Grade Updates');
  await openTab(page, 'Search');
  await page.getByRole('searchbox').click();
  await expect(getButton(page, 'pizza')).toBeVisible();

  await openTab(page, 'Profile');
  await expect(getButton(page, 'pizza')).toBeVisible();
  await getButton(page, 'Clear all').click();
  await openTab(page, 'Search');
  await page.getByRole('searchbox').click();
  await expect(getButton(page, 'pizza')).toHaveCount(0);
});

test('11: feedback of 5 characters is blocked, and of 20 is sent and confirmed', async ({
  page,
  testEnv,
}) => {
  await page.goto('/profile');
  await getButton(page, 'Send feedback').click();
  await getField(page, 'Message').fill('Hello');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText('Write at least 10 characters.');

  await getField(page, 'Message').fill('Twenty characters ok');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Thank you. Your message was sent.')).toBeVisible();
  const { rows } = await testEnv.db.query('SELECT message FROM feedback');
  expect(rows).toEqual([{ message: 'Twenty characters ok' }]);
});

test('12: after a failed import the old data and refresh time remain', async ({
  page,
  testEnv,
}) => {
  await page.goto('/about');
  const refreshTime = page.getByText(/^\w{3} \d+, \d{4} at /);
  const expectedTime = await refreshTime.textContent();

  testEnv.time.shiftMs = 3_600_000;
  addDowngrade(testEnv, testEnv.city.gradeA);
  testEnv.portal.faults.push('cut');
  await expect(testEnv.runImport()).rejects.toThrow('changed nothing');

  await page.reload();
  await expect(refreshTime).toHaveText(expectedTime);
  await page.goto('/?q=vesparello');
  await expect(getRow(page, "Vesparello's Pizza")).toHaveAccessibleName(/grade A/);
});
