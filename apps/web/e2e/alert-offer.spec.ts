import { getButton, getText, logIn, submitLogin, waitForStoredKey } from './support/actions';
import { expect, test } from './support/fixtures';

const getOffer = page => getText(page, 'Get alerts about your favorites?');

/** Resolves once the app has handled the save, which it follows with a refetch of the favorites. */
async function saveRestaurant(page, id) {
  await page.goto(`/r/${id}`);
  const saveResponse = page.waitForResponse(`**/favorites/${id}`);
  const refetchResponse = saveResponse.then(() => page.waitForResponse('**/favorites'));
  await getButton(page, 'Save').click();
  await refetchResponse;
}

test('follows a save that resumes after Sign In', async ({ page, member }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Save').click();
  await submitLogin(page, member);
  await expect(getOffer(page)).toBeInViewport();
});

test.describe('for a signed-in member', () => {
  test.beforeEach(({ page, member }) => logIn(page, member));

  test('accepting turns alerts on', async ({ page, member }) => {
    await saveRestaurant(page, '90000001');
    await getButton(page, 'Turn on alerts').click();
    await expect(page.getByText(`Open the link we sent to ${member.email}`)).toBeVisible();
    expect((await member.callApi('GET /me')).data.alerts).toBe(true);
  });

  test('stays after a failed request', async ({ page, testEnv }) => {
    await saveRestaurant(page, '90000001');
    testEnv.api.fault = { only: 'PUT /me/alerts', answer: 409 };
    await getButton(page, 'Turn on alerts').click();
    await expect(page.getByRole('alert')).toHaveText('The server refused that.');
    await expect(getOffer(page)).toBeVisible();
  });

  test('does not return after No thanks and a restart', async ({ page }) => {
    await saveRestaurant(page, '90000001');
    await getButton(page, 'No thanks').click();
    await waitForStoredKey(page, 'placard', 'alert-offer-answers');
    await saveRestaurant(page, '90000002');
    await expect(getOffer(page)).toHaveCount(0);
  });

  test('does not return after it was ignored', async ({ page }) => {
    await saveRestaurant(page, '90000001');
    await expect(getOffer(page)).toBeVisible();
    await waitForStoredKey(page, 'placard', 'alert-offer-answers');
    await saveRestaurant(page, '90000002');
    await expect(getOffer(page)).toHaveCount(0);
  });

  test('is absent while alerts are on', async ({ page, member }) => {
    await member.callApi('PUT /me/alerts', { body: { enabled: true } });
    await saveRestaurant(page, '90000001');
    await expect(getOffer(page)).toHaveCount(0);
  });
});
