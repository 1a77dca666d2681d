import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { AppleSetup } from '@placard/domain';
import type { AppleCredentialMonitor, AppleResult, AppleSignIn } from '@placard/shared';
import { Platform } from 'react-native';
import { SystemAppleButton } from './SystemAppleButton';

// On both platforms the library generates the nonce, sends Apple its SHA-256 and returns the raw value.

async function requestIosCredential(): Promise<AppleResult> {
  const { identityToken, nonce, authorizationCode, user } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
  });
  return identityToken ? { identityToken, nonce, authorizationCode, userId: user } : 'failed';
}

async function requestAndroidCredential({ redirect }: AppleSetup): Promise<AppleResult> {
  if (!redirect) return 'failed';
  appleAuthAndroid.configure({
    clientId: redirect.clientId,
    redirectUri: redirect.redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  const { id_token: identityToken, nonce, code } = await appleAuthAndroid.signIn();
  return identityToken && nonce ? { identityToken, nonce, authorizationCode: code } : 'failed';
}

/** iOS reports a cancellation in `code`, and Android in `message`. */
function isCancellation({ code, message }: Error & { code?: string }): boolean {
  return Platform.OS === 'ios'
    ? code === appleAuth.Error.CANCELED
    : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export function createCredentialMonitor(): AppleCredentialMonitor | null {
  if (Platform.OS !== 'ios' || !appleAuth.isSupported) return null;
  return {
    async isRevoked(appleUserId) {
      const state = await appleAuth.getCredentialStateForUser(appleUserId);
      // NOT_FOUND means that the device's Apple Account has no credential for this app.
      return state === appleAuth.State.REVOKED || state === appleAuth.State.NOT_FOUND;
    },
    watchRevocation: listener => appleAuth.onCredentialRevoked(listener),
  };
}

export const appleSignIn: AppleSignIn = {
  Button: Platform.OS === 'ios' ? SystemAppleButton : undefined,

  isAvailable: setup =>
    Platform.OS === 'ios'
      ? appleAuth.isSupported
      : appleAuthAndroid.isSupported && setup.redirect !== null,

  requestCredential(setup) {
    const request =
      Platform.OS === 'ios' ? requestIosCredential() : requestAndroidCredential(setup);
    return request.catch((error: Error) => (isCancellation(error) ? 'cancelled' : 'failed'));
  },
};
