import { addClosure, takeMailedLink } from '@placard/dev/support/api.client';
import {
  accessDatabase,
  getButton,
  getField,
  getText,
  logIn,
  openTab,
  submitLogin,
  waitForStoredKey,
} from './support/actions';
import { expect, test } from './support/fixtures';

test("Sign In shows the app's mark and what an account is for", async ({ page }) => {
  await page.goto('/sign-in');
  await expect(page.getByRole('img', { name: 'Placard' })).toBeVisible();
  await expect(getText(page, 'Follow your favorites')).toBeVisible();
});

test('a wrong password shows an error and is not treated as an expired session', async ({
  page,
  member,
}) => {
  await page.goto('/sign-in');
  await submitLogin(page, { ...member, password: 'wrong-password' });
  await expect(page.getByRole('alert')).toHaveText('That email and password do not match.');
  await expect(page.getByText('Your session has ended')).toHaveCount(0);
});

test('cancelling Sign In drops the pending save', async ({ page, testEnv, member }) => {
  await page.goto('/?q=vesparello');
  await page.getByRole('button', { name: /^Vesparello/ }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Cancel').click();
  await page.getByRole('link', { name: /back$/ }).click();
  await openTab(page, 'Favorites');
  await getButton(page, 'Sign in').click();
  await submitLogin(page, member);
  await expect(getText(page, 'Tap the heart on a restaurant to save it.')).toBeVisible();
  expect(testEnv.api.requests).not.toContain('PUT /favorites/90000001');
});

test('an expired session opens Sign In and then completes the save', async ({
  page,
  testEnv,
  member,
}) => {
  await logIn(page, member);
  await page.goto('/r/90000001');
  await expect(page.getByTestId('ratings')).toBeVisible();
  await testEnv.db.query('DELETE FROM sessions');

  await getButton(page, 'Save').click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitLogin(page, member);
  await expect(getButton(page, 'Saved')).toBeVisible();
  await expect.poll(async () => (await testEnv.db.query('SELECT FROM favorites')).rowCount).toBe(1);
});

test('a pending deletion is dropped when another account signs in', async ({
  page,
  testEnv,
  member,
}) => {
  const other = { email: 'other@placard.example', password: member.password };
  await member.callApi('POST /auth/signup', { body: other });
  await logIn(page, member);
  await openTab(page, 'Profile');
  testEnv.api.fault = { only: 'DELETE /me', answer: 401 };
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Your session has ended')).toBeVisible();

  testEnv.api.fault = null;
  await submitLogin(page, other);
  await expect(getText(page, other.email)).toBeVisible();
  expect(testEnv.api.requests.filter(line => line === 'DELETE /me')).toHaveLength(1);
});

test('a mailed link resets the password', async ({ page, testEnv, member }) => {
  await page.goto('/sign-in');
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'Email').fill(member.email);
  await getButton(page, 'Send reset link').click();
  await expect(getText(page, 'Check your email.')).toBeVisible();

  await page.goto((await takeMailedLink(testEnv, '/reset-password')).url);
  await getField(page, 'New password').fill('another-password');
  await getButton(page, 'Change password').click();
  await getButton(page, 'Log in').click();
  await submitLogin(page, { ...member, password: 'another-password' });
  await openTab(page, 'Profile');
  await expect(getText(page, member.email)).toBeVisible();
});

test.describe('Sign in with Apple', () => {
  test('returns to Detail and completes the pending save', async ({ page }) => {
    await page.goto('/r/90000001');
    await getButton(page, 'Save').click();
    await getButton(page, 'Sign in with Apple').click();
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
    await expect(page).toHaveURL('/r/90000001');
  });

  test('shows no error after a cancellation', async ({ page }) => {
    await page.goto('/sign-in');
    await getButton(page, 'Sign in with Apple').click();
    await expect(getButton(page, 'Continue')).toBeVisible();
    await getButton(page, 'Cancel').click();
    await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('rejects a response with another state', async ({ page, testEnv }) => {
    await page.goto('/sign-in');
    await getButton(page, 'Sign in with Apple').click();
    await page.locator('[name=state]').evaluate(input => (input.value = 'other-state'));
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('alert')).toContainText('did not finish');
    expect(testEnv.api.requests).not.toContain('POST /auth/apple');
  });
});

test.describe('alerts', () => {
  test.beforeEach(async ({ page, testEnv, member }) => {
    await member.callApi('PUT /favorites/90000001');
    await logIn(page, member);
    await openTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Email alerts' }).click();
    await page.goto((await takeMailedLink(testEnv, '/confirm-email')).url);
  });

  test('opening the confirmation link confirms nothing by itself', async ({ page, member }) => {
    await expect(getButton(page, 'Confirm my address')).toBeVisible();
    expect((await member.callApi('GET /me')).data.emailConfirmed).toBe(false);
  });

  test("an alert's unsubscribe link turns alerts off", async ({ page, testEnv }) => {
    await getButton(page, 'Confirm my address').click();
    await expect(getText(page, 'Your address is confirmed.')).toBeVisible();
    addClosure(testEnv, testEnv.city.gradeA);
    await testEnv.runImport();

    await page.goto((await takeMailedLink(testEnv, '/unsubscribe')).url);
    await getButton(page, 'Unsubscribe').click();
    await getButton(page, 'Done').click();
    await expect(page.getByRole('switch', { name: 'Email alerts' })).not.toBeChecked();
  });
});

test('signing out leaves no member data on the device', async ({ page, member }) => {
  await member.callApi('PUT /favorites/90000001');
  await logIn(page, member);
  await waitForStoredKey(page, 'placard', 'favorites');
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();

  const readStoredQueries = async () =>
    JSON.stringify([
      await accessDatabase(page, 'placard'),
      await accessDatabase(page, 'placard-queries'),
    ]);
  await expect.poll(readStoredQueries).not.toMatch(/member@|90000001/);
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

test('Delete account removes the user after a confirmation', async ({ page, testEnv, member }) => {
  await logIn(page, member);
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'Your account was deleted.')).toBeVisible();
  expect((await testEnv.db.query('SELECT FROM users')).rowCount).toBe(0);
});

test('feedback retried after a lost response and a restart is stored once', async ({
  page,
  testEnv,
}) => {
  testEnv.api.fault = { only: 'POST /feedback', answer: 'lose-reply' };
  await page.goto('/profile/feedback');
  await getField(page, 'Message').fill('A message worth keeping.');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();

  testEnv.api.fault = null;
  await page.reload();
  await expect(getField(page, 'Message')).toHaveValue('A message worth keeping.');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  expect((await testEnv.db.query('SELECT FROM feedback')).rowCount).toBe(1);
});

test('the appearance setting survives a restart', async ({ page }) => {
  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await waitForStoredKey(page, 'placard', 'appearance');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test.describe('without mail and a Services ID', () => {
  test.use({ serverEnv: { SMTP_URL: '', MAIL_FROM: '', APPLE_SERVICES_ID: '' } });

  test('Sign In offers neither reset nor Apple', async ({ page }) => {
    await page.goto('/sign-in');
    await waitForStoredKey(page, 'placard', 'meta');
    await expect(page.getByRole('button', { name: /Forgot|Apple/ })).toHaveCount(0);
  });
});
