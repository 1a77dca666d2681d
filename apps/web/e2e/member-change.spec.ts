import {
  dumpStorage,
  getButton,
  getField,
  getRow,
  getText,
  logIn,
  openTab,
  submitLogin,
  submitSearch,
} from './support/actions';
import { expect, test } from './support/fixtures';

const countSessions = async ({ db }) => (await db.query('SELECT FROM sessions')).rowCount;

async function signOut(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

async function deleteAccount(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
}

test.beforeEach(async ({ page, member }) => {
  await member.callApi('PUT /favorites/90000001');
  await logIn(page, member);
});

for (const [name, removeMember] of Object.entries({
  'Sign out': signOut,
  'Delete account': deleteAccount,
})) {
  test(`${name} removes the query and the recent searches`, async ({ page }) => {
    await submitSearch(page, 'private query');
    await removeMember(page);
    await expect(page.getByText('No recent searches.')).toBeVisible();
    await openTab(page, 'Search');
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect.poll(() => dumpStorage(page)).not.toContain('private query');
  });
}

test('Sign out closes the favorite that is open on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openTab(page, 'Favorites');
  await getRow(page, "Vesparello's Pizza").click();
  await signOut(page);
  await openTab(page, 'Favorites');
  await expect(page).toHaveURL('/saved');
  await expect(page.getByText("Vesparello's Pizza")).toHaveCount(0);
});

test('Sign out hides the Undo toast', async ({ page }) => {
  await openTab(page, 'Favorites');
  await getButton(page, "Remove Vesparello's Pizza from Favorites").click();
  await signOut(page);
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('Sign out is above the recent searches', async ({ page }) => {
  await openTab(page, 'Profile');
  const button = await getButton(page, 'Sign out').boundingBox();
  const heading = await page.getByRole('heading', { name: 'Recent searches' }).boundingBox();
  expect(button.y).toBeLessThan(heading.y);
});

test.describe('after a session expires with a feedback draft', () => {
  test.beforeEach(async ({ page, testEnv }) => {
    await page.goto('/profile/feedback');
    await getField(page, 'Message').fill('A private message.');
    await getField(page, 'Reply email (optional)').fill('private@placard.example');
    testEnv.api.fault = { only: 'POST /feedback', answer: 401 };
    await getButton(page, 'Send').click();
  });

  test('another member gets an empty form', async ({ page, member }) => {
    const other = { email: 'other@placard.example', password: member.password };
    await member.callApi('POST /auth/signup', { body: other });
    await submitLogin(page, other);
    await expect(getField(page, 'Message')).toHaveValue('');
    await expect(getField(page, 'Reply email (optional)')).toHaveValue('');
  });

  test('the same member keeps the draft', async ({ page, member }) => {
    await submitLogin(page, member);
    await expect(getField(page, 'Message')).toHaveValue('A private message.');
  });
});

test.describe('a session that was signed out offline', () => {
  test.beforeEach(async ({ page, testEnv }) => {
    testEnv.api.fault = { answer: 'drop' };
    await signOut(page);
    await expect.poll(() => testEnv.api.requests).toContain('POST /auth/logout');
    expect(await countSessions(testEnv)).toBe(2);
  });

  test('is revoked when the network returns', async ({ testEnv }) => {
    testEnv.api.fault = null;
    await expect.poll(() => countSessions(testEnv)).toBe(1);
  });

  test('is revoked after a restart', async ({ page, testEnv }) => {
    await page.goto('about:blank');
    testEnv.api.fault = null;
    await page.goto('/');
    await expect.poll(() => countSessions(testEnv)).toBe(1);
  });
});

test.describe('a deletion whose response is lost', () => {
  test('is reported as a deletion', async ({ page, testEnv }) => {
    testEnv.api.fault = { only: 'DELETE /me', answer: 'lose-reply' };
    await deleteAccount(page);
    await expect(page.getByRole('alert')).toContainText('out of reach');
    testEnv.api.fault = null;
    await expect(getText(page, 'Your account was deleted.')).toBeVisible();
  });

  test('is reported when a background request gets the 401 after a restart', async ({
    page,
    testEnv,
  }) => {
    testEnv.api.fault = { answer: 'lose-reply' };
    await deleteAccount(page);
    await expect.poll(() => countSessions(testEnv)).toBe(0);
    await page.goto('about:blank');
    testEnv.api.fault = null;
    await page.goto('/profile');
    await expect(getText(page, 'Your account was deleted.')).toBeVisible();
    await expect(page).toHaveURL('/profile');
  });
});
