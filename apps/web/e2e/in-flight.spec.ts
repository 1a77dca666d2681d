import {
  dumpStorage,
  getAllRows,
  getButton,
  getField,
  getText,
  goBack,
  holdRequests,
  logIn,
  openTab,
  submitLogin,
  submitSearch,
} from './support/actions';
import { expect, test } from './support/fixtures';

const MESSAGE = 'The map is a block off.';

const countRows = async ({ db }, table) => (await db.query(`SELECT FROM ${table}`)).rowCount;
const listFeedback = async ({ db }) =>
  (await db.query('SELECT message, reply_email FROM feedback')).rows;

test('two saves made before a 401 both resume after Sign In', async ({ page, testEnv, member }) => {
  await logIn(page, member);
  await submitSearch(page, 'manhattan');
  const releaseRequests = await holdRequests(page, '**/favorites/*');
  await getAllRows(page).nth(0).click();
  await getButton(page, 'Save').click();
  await goBack(page);
  await getAllRows(page).nth(1).click();
  await getButton(page, 'Save').click();
  await testEnv.db.query('DELETE FROM sessions');
  releaseRequests();
  await submitLogin(page, member);
  await expect.poll(() => countRows(testEnv, 'favorites')).toBe(2);
});

test('Cancel during Log in leaves the visitor signed out', async ({ page, testEnv, member }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Save').click();
  const releaseRequests = await holdRequests(page, '**/auth/login');
  await submitLogin(page, member);
  await getButton(page, 'Cancel').click();
  releaseRequests();
  await expect.poll(() => testEnv.api.requests).toContain('POST /auth/logout');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

test('a double tap on Save saves', async ({ page, testEnv, member }) => {
  await logIn(page, member);
  await page.goto('/r/90000001');
  // With a fixed clock, the two taps are a double tap however slowly the page renders between them.
  await page.clock.setFixedTime(testEnv.clock());
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').click();
  await goBack(page);
  await openTab(page, 'Favorites');
  await expect(getAllRows(page)).toHaveCount(1);
  expect(testEnv.api.requests).not.toContain('DELETE /favorites/90000001');
});

test('a double tap on Create account sends one request', async ({ page, testEnv }) => {
  await page.goto('/sign-in');
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await getField(page, 'Email').fill('new@placard.example');
  await getField(page, 'Password').fill('a-new-password');
  await getButton(page, 'Create account').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(testEnv.api.requests.filter(line => line === 'POST /auth/signup')).toHaveLength(1);
});

test.describe('while feedback is sending', () => {
  let releaseRequests;
  test.beforeEach(async ({ page }) => {
    await page.goto('/profile');
    await getButton(page, 'Send feedback').click();
    releaseRequests = await holdRequests(page, '**/feedback');
    await getField(page, 'Message').fill(MESSAGE);
    await getButton(page, 'Send').click();
  });

  test('a typed reply address is kept for a second send', async ({ page, testEnv }) => {
    await getField(page, 'Reply email (optional)').fill('late@placard.example');
    releaseRequests();
    await expect(page.getByText('sent without your last change')).toBeVisible();
    await getButton(page, 'Send').click();
    await expect(getButton(page, 'Done')).toBeVisible();
    expect(await listFeedback(testEnv)).toEqual([
      { message: MESSAGE, reply_email: 'late@placard.example' },
    ]);
  });

  test('a reopened form shows the outcome', async ({ page }) => {
    await goBack(page);
    await getButton(page, 'Send feedback').click();
    releaseRequests();
    await expect(getText(page, 'Thank you. Your message was sent.')).toBeVisible();
  });

  test('a closed form reports the outcome in a toast', async ({ page }) => {
    await goBack(page);
    releaseRequests();
    await expect(getText(page, 'Your message was sent.')).toBeVisible();
  });
});

test('feedback edited before Retry is stored once', async ({ page, testEnv }) => {
  testEnv.api.fault = { only: 'POST /feedback', answer: 'lose-reply' };
  await page.goto('/profile/feedback');
  await getField(page, 'Message').fill('The first version.');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  testEnv.api.fault = null;
  await getField(page, 'Message').fill(MESSAGE);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  expect(await listFeedback(testEnv)).toEqual([{ message: MESSAGE, reply_email: null }]);
});

test('a feedback error disappears once the message is long enough', async ({ page }) => {
  await page.goto('/profile/feedback');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getField(page, 'Message').pressSequentially(MESSAGE);
  await expect(getField(page, 'Message')).toHaveValue(MESSAGE);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a draft keeps its restaurant when another one opens the form', async ({ page }) => {
  await page.goto('/r/90000001');
  await getButton(page, 'Wrong details?').click();
  await getField(page, 'Message').fill(MESSAGE);
  await expect.poll(() => dumpStorage(page)).toContain(MESSAGE);
  await page.goto('/r/90000002');
  await getButton(page, 'Wrong details?').click();
  await expect(page.getByRole('button', { name: /^Make this message about/ })).toBeVisible();
  await expect(getText(page, "About Vesparello's Pizza")).toBeVisible();
});
