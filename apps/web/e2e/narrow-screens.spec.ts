import { getButton, getRow, getText, logIn } from './support/actions';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Wobbly Walrus Kitchens / Little Mint / Crumb Cake / Lucky Noodle / Wing Box';

const isTruncated = element =>
  element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 1;

test.use({ viewport: { width: 320, height: 568 } });

test.describe('a long name', () => {
  test.beforeEach(async ({ testEnv }) => {
    testEnv.city.closed.dba = LONG_NAME;
    await testEnv.runImport();
  });

  for (const path of ['/?q=walrus', '/updates?kind=closed']) {
    test(`is whole in its row at ${path}`, async ({ page }) => {
      await page.goto(path);
      expect(await getText(page, LONG_NAME).evaluate(isTruncated)).toBe(false);
    });
  }

  test('stays clear of the back button in the title bar', async ({ page }) => {
    await page.goto('/?q=walrus');
    await getRow(page, LONG_NAME).click();
    await getButton(page, 'Wrong details?').scrollIntoViewIfNeeded();
    const headings = page.getByRole('heading', { name: LONG_NAME });
    await expect(headings).toHaveCount(2);
    const title = await headings.first().boundingBox();
    const button = await page.getByRole('link', { name: 'Go back' }).boundingBox();
    expect(title.x).toBeGreaterThanOrEqual(button.x + button.width);
  });
});

test('the search placeholder fits its field', async ({ page }) => {
  await page.goto('/');
  const spareWidth = await page.getByRole('searchbox').evaluate(input => {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(document.createElement('canvas').getContext('2d'), { font });
    const padding = parseFloat(paddingLeft) + parseFloat(paddingRight);
    return input.clientWidth - padding - context.measureText(input.placeholder).width;
  });
  expect(spareWidth).toBeGreaterThanOrEqual(0);
});

test("a link's borough chip is scrolled into view", async ({ page }) => {
  await page.goto('/?borough=Staten%20Island');
  await expect(page.getByRole('radio', { name: 'Staten Island' })).toBeInViewport({ ratio: 0.9 });
});

test("a long email address leaves a banner's button on screen", async ({ page, member }) => {
  const body = { email: `${'long.'.repeat(8)}name@placard.example`, password: member.password };
  await member.callApi('POST /auth/signup', { body });
  await logIn(page, body);
  await page.goto('/r/90000001');
  await getButton(page, 'Save').click();
  await getButton(page, 'Turn on alerts').click();
  await expect(getButton(page, 'Dismiss')).toBeInViewport({ ratio: 1 });
});

test.describe('at 150% zoom', () => {
  test.use({ viewport: { width: 260, height: 420 } });

  test("Detail's name is below its badge", async ({ page }) => {
    await page.goto('/r/90000001');
    const badge = await page.getByRole('link', { name: /What it means/ }).boundingBox();
    const name = await page.getByRole('heading', { name: "Vesparello's Pizza" }).boundingBox();
    expect(name.y).toBeGreaterThanOrEqual(badge.y + badge.height);
  });

  test("the alert offer's buttons are on screen", async ({ page, member }) => {
    await logIn(page, member);
    await page.goto('/r/90000001');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'No thanks')).toBeInViewport({ ratio: 1 });
  });
});
