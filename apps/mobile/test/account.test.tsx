import { appleAuth } from '@invertase/react-native-apple-authentication';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createPhoneDevice } from '../src/device/phone.device';
import { createTokenStore } from '../src/device/token.store';
import { APPLE_USER_ID, MEMBER, mockAppleCredential, storeMemberSession } from './support/accounts';
import {
  advanceTime,
  DETAIL_URL,
  launchApp,
  pressButton,
  relaunchApp,
  RESTAURANT_ID,
  returnToForeground,
} from './support/app.launcher';
import { server } from './support/server.process';

const ROW_LABEL = /^Vesparello's Pizza, grade A, /;
const OFFER_TITLE = 'Get alerts about your favorites?';

const { readToken } = createTokenStore();
const listFavoriteRows = () => server.queryDatabase('SELECT restaurant_id FROM favorites');

async function saveThroughAppleSignIn(claims) {
  await mockAppleCredential(claims);
  await launchApp(DETAIL_URL);
  await pressButton('Save');
  await pressButton('Sign in with Apple');
  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
}

describe('Sign in with Apple', () => {
  test('stores a session that the server accepts', async () => {
    await saveThroughAppleSignIn();
    const { data } = await server.callApi('GET /me', { token: await readToken() });
    expect(data.email).toBe(MEMBER.email);
  });

  test('sends the authorization code, which the server exchanges for a refresh token', async () => {
    await saveThroughAppleSignIn();
    expect(await server.listAppleGrants()).toHaveLength(1);
  });

  test('keeps the session in memory when encrypted storage fails', async () => {
    NativeModules.RNEncryptedStorage.setItem.mockRejectedValueOnce(new Error('Keystore failure'));
    await saveThroughAppleSignIn();
    expect(await listFavoriteRows()).toEqual([{ restaurant_id: RESTAURANT_ID }]);
    expect(await readToken()).toBeNull();
  });

  test('has a credential check only on iOS', () => {
    expect(createPhoneDevice().appleCredentials !== null).toBe(Platform.OS === 'ios');
  });
});

if (Platform.OS === 'ios') {
  describe('a session that began with Apple', () => {
    const { getCredentialStateForUser } = NativeModules.RNAppleAuthModule;
    const emitRevocation = () =>
      act(async () => DeviceEventEmitter.emit('RNAppleAuth.onCredentialRevoked'));

    beforeEach(async () => {
      getCredentialStateForUser.mockResolvedValue(appleAuth.State.AUTHORIZED);
      await mockAppleCredential();
      await launchApp('placard://sign-in');
      await pressButton('Sign in with Apple');
    });
    afterEach(() => getCredentialStateForUser.mockReset());

    test.each([
      ['at launch', relaunchApp],
      ['on returning to the foreground', returnToForeground],
      ['on the revocation event', emitRevocation],
    ])('ends %s if the credential is revoked', async (_name, triggerCheck) => {
      getCredentialStateForUser.mockResolvedValue(appleAuth.State.REVOKED);
      await triggerCheck();
      await advanceTime();
      expect(await readToken()).toBeNull();
    });

    test.each([
      ['reports an authorized credential', async () => appleAuth.State.AUTHORIZED],
      ['fails', () => Promise.reject(new Error('AuthorizationError 1000'))],
      ['hangs', () => new Promise(() => undefined)],
    ])('continues if the check %s', async (_name, getState) => {
      getCredentialStateForUser.mockImplementation(getState);
      await relaunchApp();
      await advanceTime(20_000);
      expect(getCredentialStateForUser).toHaveBeenCalledWith(APPLE_USER_ID);
      expect(await readToken()).toEqual(expect.any(String));
    });
  });
}

describe('favorites', () => {
  test('are removable through an accessibility action', async () => {
    await storeMemberSession([RESTAURANT_ID]);
    await launchApp('placard://saved');
    fireEvent(screen.getByLabelText(ROW_LABEL), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    await advanceTime();
    expect(await listFavoriteRows()).toEqual([]);
  });

  test('are refetched when the app returns to the foreground', async () => {
    await storeMemberSession();
    await launchApp('placard://saved');
    await server.saveFavorites(MEMBER.email, [RESTAURANT_ID]);
    await returnToForeground();
    expect(screen.getByLabelText(ROW_LABEL)).toBeOnTheScreen();
  });
});

describe('the alert offer', () => {
  test('follows a save that resumes as Sign In closes', async () => {
    await saveThroughAppleSignIn();
    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('is absent for an account without an address', async () => {
    await saveThroughAppleSignIn({ email: undefined });
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  test('is absent where mail is not configured', async () => {
    await server.resetEnvironment({ SMTP_URL: '', MAIL_FROM: '' });
    await saveThroughAppleSignIn();
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});
