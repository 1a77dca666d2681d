import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { createMember, MEMBER, storeMemberSession } from './support/accounts';
import {
  advanceTime,
  DETAIL_URL,
  DOWNLOAD_MS,
  launchApp,
  pressButton,
  pressByRole,
  relaunchApp,
  RESTAURANT_ID,
  returnToForeground,
  setConnected,
  terminateApp,
} from './support/app.launcher';
import { server } from './support/server.process';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });
const ANY_ROW_LABEL = /^[^,]+, (grade [ABC]|Grade Pending|Not Yet|Closed by)/;

const getRow = () => screen.getByLabelText(/^Vesparello's Pizza, /);
const getSearchField = () => screen.getByLabelText('Search restaurants');
const queryRecentSearch = () => screen.queryByRole('button', { name: 'pizza' });
const openTab = title => pressByRole(TAB_ROLE, new RegExp(`^${title}(,|$)`));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

function expectTexts(elements, expectedPatterns) {
  expect(elements.length).toBe(expectedPatterns.length);
  expectedPatterns.forEach((pattern, index) => expect(elements[index]).toHaveTextContent(pattern));
}

async function submitSearch(query) {
  fireEvent.changeText(getSearchField(), query);
  fireEvent(getSearchField(), 'submitEditing');
  await advanceTime();
}

async function focusSearchField() {
  fireEvent(getSearchField(), 'focus');
  await advanceTime();
}

async function submitCredentials(buttonName) {
  fillField('Email', MEMBER.email);
  fillField('Password', MEMBER.password);
  await pressButton(buttonName);
}

async function switchToNewPhone() {
  await terminateApp();
  await NativeModules.RNEncryptedStorage.removeItem('session-token');
  for (const name of ['placard', 'placard-queries', 'placard-catalog']) {
    await createAsyncStorage(name).clear();
  }
}

test('1: a search shows results, and the reopened field lists it as recent', async () => {
  await launchApp();
  await submitSearch('pizza');
  expectTexts(screen.getAllByLabelText(ANY_ROW_LABEL), [/Pizza/, /Pizza/]);
  await focusSearchField();
  expect(queryRecentSearch()).toBeOnTheScreen();
});

test('2: a score of 12 shows an A badge that links to the 0–13 explanation', async () => {
  await launchApp(DETAIL_URL);
  expect(screen.getByText('Latest score: 12 points')).toBeOnTheScreen();
  await pressByRole('link', 'Grade A. What it means');
  expect(screen.getByText(/0–13 points is an A/)).toBeVisible();
});

test('3: a report lists three violations, with the critical one first and tagged', async () => {
  await launchApp(DETAIL_URL);
  await pressButton(/12 points, Grade A, 1 critical/);
  expectTexts(screen.getAllByTestId('violation'), [/Critical.*04L/, /08A/, /10F/]);
  expect(screen.getAllByText('Critical')).toHaveLength(1);
});

test('4: Save while signed out opens Sign In, then saves the restaurant', async () => {
  await launchApp(DETAIL_URL);
  await pressButton('Save');
  await pressByRole('tab', 'Sign up');
  await submitCredentials('Create account');
  // The native stack reports its back button and back gesture with this event.
  fireEvent(screen.getByRole('button', { name: 'Saved' }), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
  await openTab('Favorites');
  expect(getRow()).toBeOnTheScreen();
});

test('5: a favorite saved on one phone is listed on another', async () => {
  await createMember();
  await launchApp(DETAIL_URL);
  await pressButton('Save');
  await submitCredentials('Log in');

  await switchToNewPhone();
  await launchApp('placard://sign-in');
  await submitCredentials('Log in');
  await openTab('Favorites');
  expect(getRow()).toBeOnTheScreen();
});

test('6: a favorite regraded from A to B is tagged Changed, and the feed shows A → B', async () => {
  await storeMemberSession([RESTAURANT_ID]);
  await launchApp();
  await advanceTime(DOWNLOAD_MS);
  await server.importDowngrades([RESTAURANT_ID]);
  await returnToForeground();

  await openTab('Favorites');
  expect(getRow()).toHaveTextContent(/Changed.*A → B/);
  await openTab('Grade Updates');
  expect(getRow()).toHaveTextContent(/A → B.*Worse/);
});

test('7: Recently Closed in Brooklyn lists its last 30 days, newest first', async () => {
  await launchApp();
  await openTab('Grade Updates');
  await pressByRole('tab', 'Recently Closed');
  await pressByRole('radio', 'Brooklyn');
  expectTexts(screen.getAllByLabelText(ANY_ROW_LABEL), [/Wobbly Walrus Tavern/, /Pewter Parsnip/]);
});

test('8: in airplane mode a cached detail shows the Offline banner and no ratings', async () => {
  await launchApp(DETAIL_URL);
  await advanceTime(DOWNLOAD_MS);
  expect(screen.getByTestId('ratings')).toBeOnTheScreen();

  await setConnected(false);
  await relaunchApp(DETAIL_URL);
  expect(screen.getByText(/^Offline · /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /12 points, Grade A/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('ratings')).not.toBeOnTheScreen();
});

test.each([
  ['Apple Maps', /^https:\/\/maps\.apple\.com\/.*=40\.7505,-73\.987$/],
  [
    'Google Maps',
    Platform.select({
      ios: 'comgooglemaps://?daddr=40.7505,-73.987',
      android: 'https://www.google.com/maps/dir/?api=1&destination=40.7505,-73.987',
    }),
  ],
])("9: Directions opens %s at the restaurant's position", async (appName, expectedUrl) => {
  Linking.canOpenURL.mockResolvedValue(true);
  await launchApp(DETAIL_URL);
  await pressButton('Directions');
  await pressButton(appName);
  expect(Linking.openURL.mock.lastCall[0]).toMatch(expectedUrl);
});

test('10: recent searches survive a tab switch until Clear all empties them', async () => {
  await launchApp();
  await submitSearch('pizza');
  await openTab('Grade Updates');
  await openTab('Search');
  await focusSearchField();
  expect(queryRecentSearch()).toBeOnTheScreen();

  await openTab('Profile');
  expect(queryRecentSearch()).toBeOnTheScreen();
  await pressButton('Clear all');
  await openTab('Search');
  await focusSearchField();
  expect(queryRecentSearch()).not.toBeOnTheScreen();
});

test('11: feedback of 5 characters is blocked, and of 20 is sent and confirmed', async () => {
  await launchApp('placard://profile');
  await pressButton('Send feedback');
  fillField('Message', 'Hello');
  await pressButton('Send');
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();

  fillField('Message', 'Twenty characters ok');
  await pressButton('Send');
  expect(screen.getByText('Thank you. Your message was sent.')).toBeOnTheScreen();
  expect(await server.queryDatabase('SELECT message FROM feedback')).toEqual([
    { message: 'Twenty characters ok' },
  ]);
});

test('12: after a failed import the old data and refresh time remain', async () => {
  const getRefreshTime = () => screen.getByText(/^\w{3} \d+, \d{4} at /).props.children;
  await launchApp('placard://about');
  const expectedTime = getRefreshTime();

  await server.shiftClock(3_600_000);
  await server.addPortalFault('cut');
  await expect(server.importDowngrades([RESTAURANT_ID])).rejects.toThrow('changed nothing');

  await relaunchApp('placard://about');
  expect(getRefreshTime()).toBe(expectedTime);
  await relaunchApp('placard://?q=vesparello');
  expect(getRow()).toHaveAccessibleName(/grade A/);
});
