import { getAllRows, getButton, getText, selectChip, selectOption } from './support/actions';
import { importThaiRestaurants } from './support/cities';
import { expect, test } from './support/fixtures';

const getOptions = page => page.getByRole('dialog').getByRole('radio');

async function searchSheet(page, chipName, query) {
  await getButton(page, chipName).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(query);
}

test('every sheet writes its choice to the URL', async ({ page }) => {
  await page.goto('/');
  await selectOption(page, 'Grade', 'Pending');
  await selectOption(page, 'Cuisine', 'Bakery & Desserts');
  await selectOption(page, 'Neighborhood', /^Astoria Queens$/);
  await selectOption(page, 'Record', /^No pests/);
  await selectOption(page, 'Sort', 'Cleanest');
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    grade: 'Pending',
    cuisine: 'Bakery Products/Desserts',
    neighborhood: 'Astoria',
    record: 'noPests',
    sort: 'cleanest',
  });
});

test('a chip shows the value in the URL by its label', async ({ page }) => {
  await page.goto('/?cuisine=Coffee%2FTea');
  await expect(getButton(page, 'Cuisine: Coffee & Tea')).toBeVisible();
});

test('a neighborhood narrows the results', async ({ page, testEnv }) => {
  await importThaiRestaurants(testEnv);
  await page.goto('/?neighborhood=Astoria');
  await expect(getAllRows(page)).toHaveText([/Saffron Sampan/]);
});

test('a neighborhood is found by its alias', async ({ page }) => {
  await page.goto('/');
  await searchSheet(page, 'Neighborhood', 'uws');
  await expect(getOptions(page).first()).toContainText('Upper West Side');
});

test('a cuisine is found by an everyday word', async ({ page }) => {
  await page.goto('/');
  await searchSheet(page, 'Cuisine', 'sushi');
  await expect(getOptions(page)).toHaveText(['Japanese']);
});

test("a borough hides the other boroughs' neighborhoods", async ({ page }) => {
  await page.goto('/?borough=Brooklyn');
  await searchSheet(page, 'Neighborhood', 'astoria');
  await expect(page.getByText('Nothing in this list matches.')).toBeVisible();
});

test('choosing another borough clears the neighborhood', async ({ page }) => {
  await page.goto('/?neighborhood=Astoria');
  await selectChip(page, 'Brooklyn');
  await expect(page).toHaveURL('/?borough=Brooklyn');
});

test('a neighborhood that contradicts the borough in a link is ignored', async ({ page }) => {
  await page.goto('/?q=pizza&borough=Brooklyn&neighborhood=Astoria');
  await expect(getAllRows(page)).toHaveText([/Drowsy Heron/]);
});

test("the results' heading clears the filters", async ({ page }) => {
  await page.goto('/?q=pizza&grade=B');
  await getButton(page, 'Clear filters').click();
  await expect(page).toHaveURL('/?q=pizza');
});

test('Grade Updates ignores the filters that it has no control for', async ({ page }) => {
  await page.goto('/updates?cuisine=Thai&record=clean');
  await expect(getText(page, 'Drowsy Heron Pizza')).toBeVisible();
});
