import { invent } from '@placard/dev/fixtures/restaurants';
import { addClosure } from '@placard/dev/support/api.client';
import {
  getAllRows,
  getButton,
  getRow,
  getText,
  goBack,
  selectChip,
  selectOption,
  submitSearch,
  waitForCatalog,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a row is one spoken sentence', async ({ page }) => {
  await page.goto('/?q=quillenwick');
  await expect(getAllRows(page)).toHaveAccessibleName(
    /^Quillenwick Diner, grade A, .+ inspection: B range, 19 points · mice, 1406 Broadway, [\w ]+, Manhattan$/,
  );
});

test('a closed restaurant leads with Closed and shows its A as the last grade', async ({
  page,
}) => {
  await page.goto('/?q=walrus');
  await expect(getAllRows(page)).toHaveText(
    /^Closed.*Last on record: A.*Closed by health department .+ · rats, mice$/s,
  );
});

test('a typo is labeled as a similar match', async ({ page }) => {
  await page.goto('/?q=vesparelo');
  await expect(getText(page, 'No exact match · 1 similar restaurant')).toBeVisible();
});

test('the empty state clears the filters', async ({ page }) => {
  await page.goto('/?q=pizza');
  await selectOption(page, 'Grade', /^C$/);
  await expect(getText(page, 'No restaurants match.')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await expect(getAllRows(page)).toHaveCount(2);
});

test('the empty state explains delivery brands', async ({ page }) => {
  await page.goto('/?q=zzzzqq');
  await expect(page.getByText('Delivery brands often cook under another')).toBeVisible();
});

test('one character shows a hint', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('p');
  await expect(getText(page, 'Type one more character to search.')).toBeVisible();
});

test.describe('while the API answers', () => {
  test.use({ isCatalogBlocked: true });

  test('one character sends no request', async ({ page, testEnv }) => {
    await page.goto('/');
    await submitSearch(page, 'p');
    await submitSearch(page, 'pi');
    await expect(getAllRows(page)).toHaveCount(2);
    expect(testEnv.api.requests.filter(line => line.includes('/restaurants'))).toEqual([
      'GET /restaurants?q=pi&limit=30',
    ]);
  });

  test('a slow response does not replace a newer one', async ({ page, testEnv }) => {
    testEnv.api.fault = { only: 'restaurants\\?q=pizza', delayMs: 800 };
    await page.goto('/');
    await submitSearch(page, 'pizza');
    await submitSearch(page, 'noodle');
    await page.waitForTimeout(1200);
    await expect(getAllRows(page)).toHaveText([/Lanzhulin/]);
  });

  test('a refused search offers an inline retry', async ({ page, testEnv }) => {
    testEnv.api.fault = { only: '/restaurants', answer: 500 };
    await page.goto('/?q=pizza');
    await expect(getText(page, 'The server refused that.')).toBeVisible();
    testEnv.api.fault = null;
    await getButton(page, 'Retry').click();
    await expect(getAllRows(page)).toHaveCount(2);
  });
});

test('the query and filters survive a reload', async ({ page }) => {
  await page.goto('/');
  await submitSearch(page, 'pizza');
  await selectChip(page, 'Brooklyn');
  await expect(page).toHaveURL('/?q=pizza&borough=Brooklyn');
  await page.reload();
  await expect(getAllRows(page)).toHaveText([/Drowsy Heron/]);
});

test('a result opens with the keyboard', async ({ page }) => {
  await page.goto('/?q=vesparello');
  await getAllRows(page).focus();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/r/90000001');
});

test.describe('recent searches', () => {
  test('include the query of an opened result', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('searchbox').fill('noodle');
    await getAllRows(page).click();
    await goBack(page);
    await page.getByRole('searchbox').click();
    await expect(getButton(page, 'noodle')).toBeVisible();
  });

  test('are limited to 10 under the field', async ({ page }) => {
    await page.goto('/');
    for (let index = 0; index < 12; index++) await submitSearch(page, `query ${index}`);
    await page.getByRole('searchbox').click();
    await expect(page.getByRole('button', { name: /^query \d+$/ })).toHaveCount(10);
  });

  test('run again when tapped', async ({ page }) => {
    await page.goto('/');
    await submitSearch(page, 'noodle');
    await getButton(page, 'Clear search').click();
    await getButton(page, 'noodle').click();
    await expect(page.getByRole('searchbox')).toHaveValue('noodle');
    await expect(getAllRows(page)).toHaveText([/Lanzhulin/]);
  });

  test('can be removed one at a time', async ({ page }) => {
    await page.goto('/');
    await submitSearch(page, 'pizza');
    await submitSearch(page, 'noodle');
    await page.getByRole('searchbox').click();
    await getButton(page, 'Remove pizza from recent searches').click();
    await expect(page.getByRole('button', { name: /^(pizza|noodle)$/ })).toHaveText(['noodle']);
  });

  for (const [layout, fieldText] of [
    ['list', ''],
    ['row', 'pizza'],
  ]) {
    test(`lose only one to a double tap in the ${layout}`, async ({ page }) => {
      await page.goto('/');
      for (const query of ['query 1', 'query 2', 'query 3']) await submitSearch(page, query);
      await page.getByRole('searchbox').fill(fieldText);
      await expect(page).not.toHaveURL(/query/);
      await page.getByRole('searchbox').blur();
      await page.getByRole('searchbox').click();
      await getButton(page, 'Remove query 3 from recent searches').dblclick({ delay: 50 });
      await expect(page.getByRole('button', { name: /^query \d$/ })).toHaveText([
        'query 2',
        'query 1',
      ]);
    });
  }

  test('leave the first result on a small screen', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/');
    for (let index = 0; index < 9; index++) await submitSearch(page, `query ${index}`);
    await submitSearch(page, 'pizza');
    await page.getByRole('searchbox').click();
    await expect(getButton(page, 'pizza')).toBeVisible();
    await expect(getAllRows(page).first()).toBeInViewport({ ratio: 1 });
  });
});

async function importLongList(testEnv) {
  // Every row is inspected, because a first inspection would move a row to the top.
  const visit = { date: '2025-01-06', score: 9, grade: 'A', codes: ['10F'] };
  for (let index = 100; index < 300; index++) {
    testEnv.city[index] = invent(`90000${index}`, 'BRISKET BARGE', [visit]);
  }
  await testEnv.runImport();
}

async function scrollToLastRow(page) {
  await page.goto('/?q=brisket');
  await getAllRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('1699 Broadway')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a list keeps its scroll position when the source changes from the API to the device', async ({
  page,
  testEnv,
}) => {
  await importLongList(testEnv);
  testEnv.api.fault = { only: '/catalog', answer: 500 };
  await scrollToLastRow(page);
  testEnv.api.fault = null;
  await waitForCatalog(page, testEnv);
  await expect(page.getByText('1699 Broadway')).toBeInViewport();
});

test.describe('a long list', () => {
  test.beforeEach(async ({ page, testEnv }) => {
    await importLongList(testEnv);
    await scrollToLastRow(page);
  });

  test('keeps its scroll position on reconnecting to a new version', async ({
    page,
    context,
    testEnv,
  }) => {
    await waitForCatalog(page, testEnv);
    await context.setOffline(true);
    addClosure(testEnv, testEnv.city[298]);
    await testEnv.runImport();
    await context.setOffline(false);
    await expect(page.getByRole('button', { name: /Closed by.*1698 Broadway/ })).toBeInViewport();
  });

  test('hides the title and keeps the field on a scroll down', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Placard' })).not.toBeInViewport();
    await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 });
  });

  test('shows the title again on a short scroll up', async ({ page }) => {
    await page.mouse.wheel(0, -100);
    await expect(page.getByRole('heading', { name: 'Placard' })).toBeInViewport({ ratio: 1 });
  });

  test('keeps its scroll position under Detail', async ({ page }) => {
    await page.getByRole('button', { name: /1699 Broadway/ }).click();
    await expect(getButton(page, 'Save')).toBeVisible();
    await goBack(page);
    await expect(page.getByRole('button', { name: /1699 Broadway/ })).toBeInViewport();
  });

  test('mounts only nearby rows under Detail', async ({ page }) => {
    await page.getByRole('button', { name: /1699 Broadway/ }).click();
    await expect(getButton(page, 'Save')).toBeVisible();
    expect(await page.locator('[aria-label^="Brisket Barge,"]').count()).toBeLessThan(40);
  });
});

test('a wide screen shows Detail beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/?q=pizza');
  await getRow(page, 'Drowsy Heron Pizza').click();
  await expect(page.getByRole('heading', { name: 'Drowsy Heron Pizza' })).toBeVisible();
  await expect(getRow(page, "Vesparello's Pizza")).toBeVisible();
});

test('Refresh on a wide screen updates the history in Detail', async ({ page, testEnv }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/updates');
  await getRow(page, 'Drowsy Heron Pizza').click();
  await waitForCatalog(page, testEnv);
  addClosure(testEnv, testEnv.city.gradeB);
  await testEnv.runImport();
  await getButton(page, 'Refresh').click();
  await expect(
    page.getByRole('button', { name: /, 70 points, 1 critical, Closed$/ }),
  ).toBeVisible();
});

test('records over three days old show their age until Refresh finds newer ones', async ({
  page,
  testEnv,
}) => {
  const banner = page.getByText(/^These records are from .*, [456] days ago\.$/);
  testEnv.time.shiftMs = 5 * 86_400_000;
  await page.clock.install({ time: testEnv.clock() });
  await page.goto('/');
  await expect(banner).toBeVisible();
  await testEnv.runImport();
  await getButton(page, 'Refresh').click();
  await expect(banner).toHaveCount(0);
});
