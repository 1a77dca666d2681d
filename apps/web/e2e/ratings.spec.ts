import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a match with only a website has no ratings block', async ({ page, testEnv }) => {
  testEnv.ratings.overrides = { rating: 0, review_count: 0, price: null, hours: null };
  await page.goto('/r/90000001');
  await expect(getButton(page, 'Website')).toBeEnabled();
  await expect(page.getByTestId('ratings')).toHaveCount(0);
});

test("a temporary closure replaces the opening status and is the provider's", async ({
  page,
  testEnv,
}) => {
  testEnv.ratings.overrides = { attributes: { business_temp_closed: true } };
  await page.goto('/r/90000001');
  const ratings = page.getByTestId('ratings');
  await expect(ratings).toContainText('Temporarily closed, says Sample Reviews');
  await expect(ratings).toContainText('Not a health department notice');
  await expect(ratings).not.toContainText(/Open now|see hours/);
});
