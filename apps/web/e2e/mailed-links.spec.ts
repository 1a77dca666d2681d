import { takeMailedLink } from '@placard/dev/support/api.client';
import { getButton, getField, getText, logIn, openTab, submitLogin } from './support/actions';
import { expect, test } from './support/fixtures';

async function requestConfirmationUrl(testEnv, member, options = {}) {
  await member.callApi('PUT /me/alerts', { body: { enabled: true }, ...options });
  return (await takeMailedLink(testEnv, '/confirm-email')).url;
}

/** A reset also proves the address. */
async function resetPassword(testEnv, { callApi, email, password }) {
  await callApi('POST /auth/reset', { body: { email } });
  const { token } = await takeMailedLink(testEnv, '/reset-password');
  await callApi('POST /auth/reset/confirm', { body: { token, password } });
}

test.describe('a confirmation link', () => {
  test('turns alerts on after a password reset and a login', async ({ page, testEnv, member }) => {
    await page.goto(await requestConfirmationUrl(testEnv, member));
    await getButton(page, 'Sign in to confirm').click();
    await resetPassword(testEnv, member);
    await submitLogin(page, member);
    await expect(getText(page, `Alerts are on, and they go to ${member.email}.`)).toBeVisible();
    expect((await testEnv.db.query('SELECT alerts FROM users')).rows).toEqual([{ alerts: true }]);
  });

  test('of another account is refused', async ({ page, testEnv, member }) => {
    const body = { email: 'other@placard.example', password: member.password };
    const { token } = (await member.callApi('POST /auth/signup', { body })).data;
    await resetPassword(testEnv, member);
    await logIn(page, member);
    await page.goto(await requestConfirmationUrl(testEnv, member, { token }));
    await getButton(page, 'Confirm my address').click();
    await expect(getText(page, 'That link is for another account.')).toBeVisible();

    await getButton(page, 'Use another account').click();
    await submitLogin(page, body);
    await expect(getText(page, `Alerts are on, and they go to ${body.email}.`)).toBeVisible();
  });

  test('that expired is refused for a confirmed address', async ({ page, testEnv, member }) => {
    await resetPassword(testEnv, member);
    await logIn(page, member);
    await page.goto('/confirm-email?token=expired');
    await getButton(page, 'Confirm my address').click();
    await expect(getText(page, 'That link has expired or was already used.')).toBeVisible();
  });

  test('tells a signed-out Apple member what to do', async ({ page }) => {
    await page.goto('/confirm-email?token=unused');
    await expect(page.getByText('If you sign in with Apple, you need no link')).toBeVisible();
  });

  test('is sent again with a message', async ({ page, testEnv, member }) => {
    await requestConfirmationUrl(testEnv, member);
    await logIn(page, member);
    await openTab(page, 'Profile');
    await getButton(page, 'Resend').click();
    await expect(getText(page, `A new link is on its way to ${member.email}.`)).toBeVisible();
  });
});

test('an expired reset link says so before a password is typed', async ({ page }) => {
  await page.goto('/reset-password?token=expired');
  await expect(getText(page, 'That link has expired or was already used.')).toBeVisible();
});

test('an expired reset link leads to a new one', async ({ page }) => {
  await page.goto('/reset-password?token=expired');
  await getButton(page, 'Send a new link').click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
});

test('Back to Sign In opens Sign In when it is not in the stack', async ({ page, member }) => {
  await page.goto('/forgot-password');
  await getField(page, 'Email').fill(member.email);
  await getButton(page, 'Send reset link').click();
  await getButton(page, 'Back to Sign In').click();
  await expect(getButton(page, 'Log in')).toBeVisible();
});

test('Forgot your password keeps the typed address', async ({ page }) => {
  await page.goto('/sign-in');
  await getField(page, 'Email').fill('typed@placard.example');
  await getButton(page, 'Forgot your password?').click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue('typed@placard.example');
});

test('Sign in with Apple explains how to replace a removed password', async ({ page, member }) => {
  await page.goto('/sign-in');
  await getButton(page, 'Sign in with Apple').click();
  await page.getByLabel('Apple Account').fill(member.email);
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Your password was removed.')).toBeVisible();
  await getButton(page, 'Set a new password').click();
  await expect(getField(page, 'Email')).toHaveValue(member.email);
});

test.describe('an expired session', () => {
  test.beforeEach(async ({ page, testEnv, member }) => {
    await logIn(page, member);
    await page.goto('about:blank');
    await testEnv.db.query('DELETE FROM sessions');
  });

  for (const [path, buttonName] of [
    ['/unsubscribe?token=unused', 'Unsubscribe'],
    ['/r/90000001', 'Directions'],
  ]) {
    test(`does not open Sign In over ${path}`, async ({ page }) => {
      await page.goto(path);
      await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
      await getButton(page, buttonName).click();
      await expect(page).toHaveURL(path);
    });
  }

  for (const path of ['/', '/saved']) {
    test(`opens Sign In over ${path}`, async ({ page }) => {
      await page.goto(path);
      await expect(page.getByText('Your session has ended')).toBeVisible();
    });
  }
});

test('an invalid unsubscribe link leads to Profile', async ({ page }) => {
  await page.goto('/unsubscribe?token=unused');
  await getButton(page, 'Unsubscribe').click();
  await getButton(page, 'Open Profile').click();
  await expect(page).toHaveURL('/profile');
});
