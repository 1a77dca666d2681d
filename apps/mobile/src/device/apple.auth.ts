import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { AppleSetup } from '@placard/domain';
import type { AppleResult, AppleSignIn } from '@placard/shared';
import { Platform } from 'react-native';

// On both platforms the library generates the nonce, sends Apple its SHA-256 and returns the raw value.

async function requestIosCredential(): Promise<AppleResult> {
  const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
  });
  return identityToken ? { identityToken, nonce, authorizationCode } : 'failed';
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

export const appleSignIn: AppleSignIn = {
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
