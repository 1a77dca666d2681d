import { expect } from '@playwright/test';

// Covered screens stay in the DOM, so these locators match visible elements only.
export const getText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getField = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });
export const getAllRows = page =>
  page.getByRole('button', {
    name: /^[^,]+, (grade [ABC]|Grade Pending|Not Yet|Closed by|No longer)/,
  });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const selectChip = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const goBack = page => page.getByRole('link', { name: /back$/ }).click();

/** Opens the sheet of the chip `chipName` and chooses `optionName` in it. */
export async function selectOption(page, chipName, optionName) {
  await getButton(page, chipName).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function submitSearch(page, query) {
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
}

export async function submitLogin(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Log in').click();
}

export async function logIn(page, member) {
  await page.goto('/sign-in');
  await submitLogin(page, member);
  await expect(page.getByRole('searchbox')).toBeVisible();
}

export async function swipeLeft(page, locator) {
  const box = await locator.boundingBox();
  const y = box.y + box.height / 2;
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 12 });
  await page.mouse.up();
}

/** Returns all entries of one of the app's IndexedDB databases, after applying `updates`. */
export function accessDatabase(page, name, updates = {}) {
  return page.evaluate(
    async ({ name, updates }) => {
      const awaitRequest = request =>
        new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some(database => database.name === name)) return {};
      const database = await awaitRequest(indexedDB.open(name));
      const [storeName] = database.objectStoreNames;
      const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
      for (const [key, value] of Object.entries(updates)) store.put(value, key);
      const [keys, values] = await Promise.all(
        [store.getAllKeys(), store.getAll()].map(awaitRequest),
      );
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    },
    { name, updates },
  );
}

export async function waitForStoredKey(page, databaseName, keyPart) {
  const readKeys = async () => Object.keys(await accessDatabase(page, databaseName)).join();
  await expect.poll(readKeys).toContain(keyPart);
}

/** Waits until the stored catalog is the server's version. */
export async function waitForCatalog(page, testEnv) {
  const { version } = testEnv.server.context.catalog.snapshot.header;
  async function readPreamble() {
    const values = await accessDatabase(page, 'placard-catalog');
    const { length, checksum } = JSON.parse(values.manifest ?? 'null')?.chunks?.[0] ?? {};
    return values[`chunk:${length}:${checksum}`];
  }
  await expect(async () => expect(await readPreamble()).toContain(version)).toPass({
    intervals: [100],
    timeout: 20_000,
  });
}

/** Returns everything that the app has stored, as JSON. */
export async function dumpStorage(page) {
  const names = await page.evaluate(async () =>
    (await indexedDB.databases()).map(({ name }) => name),
  );
  const databases = await Promise.all(names.map(name => accessDatabase(page, name)));
  return JSON.stringify([
    databases,
    await page.evaluate(() => [{ ...localStorage }, { ...sessionStorage }]),
  ]);
}

/** Holds the requests that match `pattern` until the returned function is called. */
export async function holdRequests(page, pattern) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.context().route(pattern, route => released.then(() => route.continue()));
  return releaseRequests;
}
