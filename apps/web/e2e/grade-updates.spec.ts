import { invent } from '@placard/dev/fixtures/restaurants';
import { addClosure } from '@placard/dev/support/api.client';
import { ACTIONS, TYPES } from '@placard/dev/support/city.rows';
import { cityDate } from '@placard/domain';
import {
  getAllRows,
  getButton,
  getRow,
  getText,
  openTab,
  selectOption,
  waitForStoredKey,
} from './support/actions';
import { importVisit, POOR_SCORE } from './support/cities';
import { expect, test } from './support/fixtures';

const RECLOSURE = { type: TYPES.reopening, action: ACTIONS.reclosed, score: 20 };

const getWorseOnly = page => page.getByRole('checkbox', { name: 'Worse only' });

/** Adds more than a page of restaurants in Astoria, all graded today. */
async function importBusyDay(testEnv) {
  const visit = { date: cityDate(testEnv.clock()), score: 9, grade: 'A' };
  for (let index = 0; index < 35; index++) {
    const id = String(90_000_100 + index);
    testEnv.city[id] = invent(id, `STALL ${index}`, [visit], { boro: 'Queens', nta: 'QN70' });
  }
  await testEnv.runImport();
}

test('no tab label is clipped at 320 wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/updates');
  for (const name of [
    'Recently Graded',
    'Recently Closed',
    'Recently Reopened',
    'Poor Scores',
    'Grade Updates',
  ]) {
    const label = page.getByRole('tab', { name }).getByText(name);
    await expect(label).toBeInViewport({ ratio: 1 });
    expect(await label.evaluate(node => node.scrollWidth - node.clientWidth)).toBe(0);
  }
});

test("a day's heading counts the rows of all pages", async ({ page, testEnv }) => {
  await importBusyDay(testEnv);
  await page.goto('/updates');
  await expect(page.getByRole('heading', { name: /35 restaurants$/ })).toBeVisible();
});

for (const tabName of ['Recently Graded', 'Grade Updates']) {
  test(`tapping the active tab ${tabName} scrolls to the top`, async ({ page, testEnv }) => {
    await importBusyDay(testEnv);
    await page.goto('/updates');
    await getRow(page, 'Stall 0').hover();
    await page.mouse.wheel(0, 1500);
    await expect(getRow(page, 'Stall 0')).not.toBeInViewport();
    await openTab(page, tabName);
    await expect(getRow(page, 'Stall 0')).toBeInViewport();
  });
}

test.describe('a row', () => {
  test('in Poor Scores says what was found behind an A', async ({ page, testEnv }) => {
    await importVisit(testEnv, testEnv.city.gradeA, POOR_SCORE);
    await page.goto('/updates');
    await openTab(page, 'Poor Scores');
    await expect(getRow(page, "Vesparello's Pizza")).toHaveAccessibleName(
      /grade A.*C range, 56 points, Signs of rats/,
    );
  });

  test('of a re-closed restaurant says Still closed', async ({ page, testEnv }) => {
    await importVisit(testEnv, testEnv.city.closedEarlier, RECLOSURE);
    await page.goto('/updates?kind=closed');
    await expect(getRow(page, 'Pewter Parsnip')).toContainText(/Still closed since.*rats, mice/);
  });

  test('shows a closure that followed its grade', async ({ page, testEnv }) => {
    addClosure(testEnv, testEnv.city.gradeB);
    await testEnv.runImport();
    await page.goto('/updates');
    await expect(getRow(page, 'Drowsy Heron Pizza')).toContainText(/A → B.*Closed since/);
  });

  test('shows a caution that followed its reopening', async ({ page, testEnv }) => {
    await importVisit(testEnv, testEnv.city.reopened, POOR_SCORE);
    await page.goto('/updates?kind=reopened');
    await expect(getRow(page, 'Gallant Ladle')).toContainText(/Reopened.*C range, 56 points/);
  });
});

test.describe('Worse only', () => {
  test('keeps a worse letter and not Pending', async ({ page }) => {
    await page.goto('/updates');
    await getWorseOnly(page).click();
    await expect(getAllRows(page)).toHaveText([/Drowsy Heron/]);
  });

  test('offers only the grades B and C', async ({ page }) => {
    await page.goto('/updates?trend=worse');
    await getButton(page, 'Grade').click();
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(['Any grade', 'B', 'C']);
  });

  test('is dropped by another list', async ({ page }) => {
    await page.goto('/updates?trend=worse');
    await openTab(page, 'Recently Closed');
    await expect(getWorseOnly(page)).toHaveCount(0);
    await expect(page).not.toHaveURL(/trend/);
  });
});

test('Recently Graded drops the filter Not Yet Graded', async ({ page }) => {
  await page.goto('/updates?kind=closed&grade=NotYetGraded');
  await openTab(page, 'Recently Graded');
  await expect(getRow(page, 'Drowsy Heron Pizza')).toBeVisible();
});

test.describe('the neighborhood', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/updates');
    await selectOption(page, 'Neighborhood', 'Astoria Queens');
    await waitForStoredKey(page, 'placard', 'feed-filter');
  });

  test('returns to the address after a restart', async ({ page }) => {
    await page.goto('/updates');
    await expect(page).toHaveURL(/neighborhood=Astoria/);
  });

  test('hides the other boroughs', async ({ page }) => {
    await expect(page.getByRole('radio')).toHaveText(['All', 'Queens']);
  });

  test('gives way to the borough of a link', async ({ page }) => {
    await page.goto('/updates?borough=Brooklyn');
    await expect(getRow(page, 'Drowsy Heron Pizza')).toBeVisible();
  });

  test('is removed by Clear filters', async ({ page }) => {
    await getButton(page, 'Clear filters').click();
    await expect(getRow(page, 'Drowsy Heron Pizza')).toBeVisible();
    await expect(getText(page, 'Astoria')).toHaveCount(0);
  });
});
