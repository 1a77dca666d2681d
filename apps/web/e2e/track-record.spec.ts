import { invent } from '@placard/dev/fixtures/restaurants';
import { getAllRows, getButton, getRow, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const getSection = (page, name) => page.getByRole('heading', { name }).locator('../..');

test('the summary explains an A beside a worse inspection', async ({ page }) => {
  await page.goto('/r/90000006');
  await expect(page.getByTestId('record-summary')).toHaveText(
    /^Holds an A from .*\. Its last full inspection, on .*, scored in the B range and found signs of mice\. A hearing can change the points\.$/,
  );
});

test('the scale shows the full inspection before a reopening check', async ({ page }) => {
  await page.goto('/r/90000011');
  await expect(getText(page, 'Last full inspection: 68 points')).toBeInViewport();
  await expect(
    page.getByText(/^Latest score: 2 points at the .* reopening check, a partial visit/),
  ).toBeInViewport();
});

test('a finding opens the report that last cited it', async ({ page }) => {
  await page.goto('/r/90000001');
  await page.getByRole('button', { name: /^Mice: cited at 1 of 2 visits/ }).click();
  await expect(getText(page, 'There were signs of mice, or live mice.')).toBeVisible();
});

test('upkeep findings are folded away', async ({ page }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Show 1 more').click();
  await expect(getText(page, 'Upkeep of equipment and rooms')).toBeVisible();
});

test('"What it means" on a Pending restaurant explains Grade Pending', async ({ page }) => {
  await page.goto('/r/90000004');
  await page.getByRole('link', { name: /What it means/ }).click();
  await expect(getButton(page, 'What does Grade Pending mean?')).toHaveAttribute(
    'aria-expanded',
    'true',
  );
});

test('the name moves into the title bar on scrolling', async ({ page }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Wrong details?').scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: "Vesparello's Pizza" }).first()).toBeInViewport();
});

for (const width of [320, 390]) {
  test(`late ratings move nothing at ${width} wide`, async ({ page, testEnv }) => {
    await page.setViewportSize({ width, height: 844 });
    testEnv.api.fault = { only: '/place', delayMs: 1500 };
    await page.goto('/r/90000001');
    const getBoxes = () =>
      Promise.all(
        ['Directions', 'Wrong details?'].map(name => getButton(page, name).boundingBox()),
      );
    const expected = await getBoxes();
    await expect(page.getByTestId('ratings')).toBeVisible();
    expect(await getBoxes()).toEqual(expected);
  });
}

test('a phone number that cannot exist is not offered', async ({ page, testEnv }) => {
  testEnv.city.gradeA.phone = '1610306012';
  await testEnv.runImport();
  await page.goto('/r/90000001');
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Call/ })).toHaveCount(0);
});

test.describe('a clean record', () => {
  test.beforeEach(async ({ testEnv }) => {
    const visits = testEnv.city.gradeA.visits.map(visit => ({ ...visit, codes: ['10F'] }));
    testEnv.city.clean = invent('90000016', 'QUILLENWICK DINER', visits);
    await testEnv.runImport();
  });

  test('is found by its filter', async ({ page }) => {
    await page.goto('/?record=clean');
    await expect(getAllRows(page)).toHaveText([/1416 Broadway.*Clean record/s]);
  });

  for (const title of ['Clean records nearby', 'Other locations with this name']) {
    test(`is listed with its distance under "${title}"`, async ({ page }) => {
      await page.goto('/r/90000006');
      await expect(getRow(getSection(page, title), 'Quillenwick Diner')).toContainText('0.3 mi');
    });
  }
});
