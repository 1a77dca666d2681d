import { invent } from '@placard/dev/fixtures/restaurants';
import {
  accessDatabase,
  getAllRows,
  getButton,
  getRow,
  getText,
  goBack,
  selectChip,
  submitSearch,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a row is one spoken sentence', async ({ page }) => {
  await page.goto('/?q=quillenwick');
  await expect(getAllRows(page)).toHaveAccessibleName(
    'Quillenwick Diner, grade A, Newer inspection: 19 points, 1406 Broadway, Manhattan',
  );
});

test('a closed restaurant leads with Closed and shows its A as the last grade', async ({
  page,
}) => {
  await page.goto('/?q=walrus');
  await expect(getAllRows(page)).toHaveText(
    /^Closed.*Closed by health department.*Last grade on record: A/s,
  );
});

test('one character sends no request', async ({ page, testEnv }) => {
  await page.goto('/');
  await submitSearch(page, 'p');
  await submitSearch(page, 'pi');
  await expect(getAllRows(page)).toHaveCount(2);
  expect(testEnv.api.requests.filter(line => line.includes('/restaurants'))).toEqual([
    'GET /restaurants?q=pi&limit=30',
  ]);
});

test('a typo is labeled as a similar match', async ({ page }) => {
  await page.goto('/?q=vesparelo');
  await expect(getText(page, 'No exact match · 1 similar restaurant')).toBeVisible();
});

test('the empty state clears the filters', async ({ page }) => {
  await page.goto('/?q=pizza');
  await selectChip(page, 'C');
  await expect(getText(page, 'No restaurants match.')).toBeVisible();
  await getButton(page, 'Clear filters').click();
  await expect(getAllRows(page)).toHaveCount(2);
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
  testEnv.api.fault = { only: '/restaurants|/directory', answer: 500 };
  await page.goto('/?q=pizza');
  await expect(getText(page, 'The server refused that.')).toBeVisible();
  testEnv.api.fault = null;
  await getButton(page, 'Retry').click();
  await expect(getAllRows(page)).toHaveCount(2);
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
});

test.describe('a long list', () => {
  test.beforeEach(async ({ page, testEnv }) => {
    for (let index = 100; index < 300; index++) {
      testEnv.city[index] = invent(`90000${index}`, 'BRISKET BARGE', []);
    }
    await testEnv.runImport();
    await page.goto('/?q=brisket');
    await getAllRows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByText('1699 Broadway')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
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

test.describe('Near me', () => {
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
    for (const name of ['placard', 'placard-queries', 'placard-directory']) {
      expect(JSON.stringify(await accessDatabase(page, name))).not.toMatch(
        /40\.7531|distanceMeters/,
      );
    }
  });

  test('explains a position outside the city', async ({ page }) => {
    await enableNearMe(page, 42.36, -71.06);
    await expect(page.getByText('You seem to be outside New York City.')).toBeVisible();
  });

  test('explains a denied permission', async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'Near me' }).click();
    await expect(page.getByText('Location is off for Placard.')).toBeVisible();
  });
});

test('a wide screen shows Detail beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/?q=pizza');
  await getRow(page, 'Drowsy Heron Pizza').click();
  await expect(page.getByRole('heading', { name: 'Drowsy Heron Pizza' })).toBeVisible();
  await expect(getRow(page, "Vesparello's Pizza")).toBeVisible();
});

test('records over three days old show their age', async ({ page }) => {
  await page.clock.install({ time: Date.now() + 5 * 86_400_000 });
  await page.goto('/');
  await expect(page.getByText(/^These records are from .*, [456] days ago\.$/)).toBeVisible();
});
