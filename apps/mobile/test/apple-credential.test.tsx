import { appleAuth } from '@invertase/react-native-apple-authentication';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createPhoneDevice } from '../src/device/phone.device';
import { createTokenStore } from '../src/device/token.store';
import { mockApi } from './support/api.mock';
import { advanceTime, launchApp, pressButton, returnToForeground } from './support/app.launcher';

const { performRequest, getCredentialStateForUser } = NativeModules.RNAppleAuthModule;

async function relaunchApp() {
  screen.unmount();
  await launchApp();
}

const emitRevocation = () =>
  act(async () => DeviceEventEmitter.emit('RNAppleAuth.onCredentialRevoked'));

async function readToken() {
  await advanceTime(20_000);
  return createTokenStore().readToken();
}

test('only iOS can check a credential', () => {
  expect(createPhoneDevice().appleCredentials !== null).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  describe('a session that began with Apple', () => {
    beforeEach(async () => {
      await mockApi();
      performRequest.mockResolvedValue({
        identityToken: 'jwt',
        nonce: 'raw',
        authorizationCode: 'code',
        user: 'apple-user',
      });
      await launchApp('placard://sign-in');
      await pressButton('Sign in with Apple');
    });

    test.each([
      ['at launch', relaunchApp],
      ['on returning to the foreground', returnToForeground],
      ['on the revocation event', emitRevocation],
    ])('ends %s if the credential is revoked', async (_name, triggerCheck) => {
      getCredentialStateForUser.mockResolvedValue(appleAuth.State.REVOKED);
      await triggerCheck();
      expect(await readToken()).toBeNull();
    });

    test.each([
      ['reports an authorized credential', async () => appleAuth.State.AUTHORIZED],
      ['fails', () => Promise.reject(new Error('AuthorizationError 1000'))],
      ['hangs', () => new Promise(() => undefined)],
    ])('continues if the check %s', async (_name, getState) => {
      getCredentialStateForUser.mockImplementation(getState);
      await relaunchApp();
      expect(getCredentialStateForUser).toHaveBeenCalledWith('apple-user');
      expect(await readToken()).toBe('session-token');
    });
  });
}
