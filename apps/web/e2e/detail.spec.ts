import { getButton, getField, getRow, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const ALWAYS_OPEN = [
  { open: [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, start: '0000', end: '0000' })) },
];

test('a closed restaurant shows the closure banner without scrolling', async ({ page }) => {
  await page.goto('/r/90000007');
  await expect(page.getByText(/^Closed by health department on/).first()).toBeInViewport();
});

test('an open restaurant shows its opening status, which opens the week', async ({
  page,
  testEnv,
}) => {
  testEnv.ratings.overrides = { hours: ALWAYS_OPEN };
  await page.goto('/r/90000001');
  await getText(page, 'Open now · 24 hours').click();
  await expect(getText(page, 'Open 24 hours')).toHaveCount(7);
});

test('a closed restaurant is never "Open now"', async ({ page, testEnv }) => {
  testEnv.ratings.overrides = { hours: ALWAYS_OPEN };
  await page.goto('/r/90000007');
  await expect(getText(page, 'Closed · see hours')).toBeVisible();
  await expect(page.getByText('Open now')).toHaveCount(0);
});

test('a restaurant not inspected for two years says so', async ({ page }) => {
  await page.goto('/r/90000009');
  await expect(page.getByText(/^No inspection since/)).toBeVisible();
});

test('an unlisted restaurant shows no current grade', async ({ page, testEnv }) => {
  delete testEnv.city.gradeA;
  await testEnv.runImport();
  await page.goto('/r/90000001');
  await expect(getText(page, "No longer in the city's records")).toBeVisible();
  await expect(page.getByRole('link', { name: /^Grade A/ })).toHaveCount(0);
});

test('the score chart has a text equivalent', async ({ page }) => {
  await page.goto('/r/90000011');
  await expect(
    page.getByRole('img', { name: /9 points; .*68 points, closed; .*2 points, partial visit$/ }),
  ).toBeVisible();
});

test('a neighbor at the same address opens', async ({ page }) => {
  await page.goto('/r/90000004');
  await getRow(page, 'Tweed Teapot').click();
  await expect(getText(page, 'Has no inspection on record yet.')).toBeVisible();
});

test('the map is embedded at the position', async ({ page }) => {
  await page.goto('/r/90000001');
  await expect(page.locator('iframe')).toHaveAttribute(
    'src',
    /embed\/v1\/place\?key=test-key&q=40.75050%2C-73.98700$/,
  );
});

test('a restaurant without a position has no map', async ({ page }) => {
  await page.goto('/r/90000013');
  await expect(getButton(page, 'Wrong details?')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('Website opens in a new tab', async ({ page, context }) => {
  await page.goto('/r/90000001');
  const [website] = await Promise.all([
    context.waitForEvent('page'),
    getButton(page, 'Website').click(),
  ]);
  await expect(website.getByText('This restaurant is invented.')).toBeVisible();
});

for (const fault of ['fail', 'hang', 'malformed']) {
  test(`with ratings fault "${fault}", only the ratings block is missing`, async ({
    page,
    testEnv,
  }) => {
    testEnv.ratings.fault = fault;
    await Promise.all([page.waitForResponse('**/place/*'), page.goto('/r/90000001')]);
    await expect(page.getByRole('button', { name: /12 points, Grade A/ })).toBeVisible();
    await expect(page.getByText(/Sample Reviews|Retry|Offline/)).toHaveCount(0);
  });
}

test('Share copies a name with markup as plain text', async ({ page, context, baseURL }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => (navigator.canShare = () => false));
  await page.goto('/r/90000014');
  await getButton(page, 'Share').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain(`</title><script>alert("x")</script> O'TANSY $& SONS, 1414 Broadway`);
  expect(text).toMatch(new RegExp(`Grade A \\(.+\\)\\. ${baseURL}/r/90000014$`));
});

test('"Wrong details?" sends feedback about the restaurant', async ({ page, testEnv }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Wrong details?').click();
  await getField(page, 'Message').fill('The phone number is wrong.');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  const { rows } = await testEnv.db.query('SELECT restaurant_id FROM feedback');
  expect(rows).toEqual([{ restaurant_id: '90000001' }]);
});

test.describe('a report', () => {
  test('shows a revision by the city', async ({ page, testEnv }) => {
    Object.assign(testEnv.city.pending.visits[1], { score: 12, grade: 'A' });
    await testEnv.runImport();
    await page.goto('/r/90000004');
    await page.getByRole('button', { name: /12 points, Grade A/ }).click();
    await expect(
      getText(page, 'Revised by the city: 27 points, now 12; Grade Pending, now A.'),
    ).toBeVisible();
  });

  test('says that the official grade stands when the score disagrees', async ({
    page,
    testEnv,
  }) => {
    testEnv.city.gradeC.visits[0].score = 2;
    await testEnv.runImport();
    await page.goto('/r/90000003');
    await page.getByRole('button', { name: /2 points, Grade C/ }).click();
    await expect(page.getByText('The official grade stands.')).toBeVisible();
  });

  test('has an empty state', async ({ page, testEnv }) => {
    testEnv.city.gradeA.visits[1].codes = [];
    await testEnv.runImport();
    await page.goto('/r/90000001');
    await page.getByRole('button', { name: /12 points, Grade A/ }).click();
    await expect(getText(page, 'No violations recorded.')).toBeVisible();
  });

  test("survives a reload, after which the browser's Back returns to Detail", async ({ page }) => {
    await page.goto('/r/90000001');
    await page.getByRole('button', { name: /12 points, Grade A/ }).click();
    await expect(page).toHaveURL(/\/r\/90000001\/.+/);
    await page.reload();
    await expect(page.getByTestId('violation')).toHaveCount(3);
    await page.goBack();
    await expect(getButton(page, 'Directions')).toBeVisible();
  });
});

test('a closed row in the feed says when the restaurant has reopened', async ({ page }) => {
  await page.goto('/updates');
  await openTab(page, 'Recently Closed');
  await expect(getRow(page, 'Gallant Ladle')).toContainText(/Closed.*Reopened \w{3} \d+/);
});

for (const [path, expectedText] of [
  ['/no/such/page', 'There is no such page.'],
  ['/r/123', 'We could not find that restaurant.'],
  ['/r/constructor', 'We could not find that restaurant.'],
  ['/r/123/123-20260101-0', 'We could not find that report.'],
  ['/r/90000001/90000001-20260101-0', 'We could not find that report.'],
  ['/reset-password', 'There is no such page.'],
]) {
  test(`the bad link ${path} leads back to Search`, async ({ page }) => {
    await page.goto(path);
    await expect(getText(page, expectedText)).toBeVisible();
    await getButton(page, 'Go to Search').click();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
}
