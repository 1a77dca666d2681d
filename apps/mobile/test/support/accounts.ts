import { NativeModules, Platform } from 'react-native';
import { createTokenStore } from '../../src/device/token.store';
import { server } from './server.process';

export const MEMBER = { email: 'member@placard.example', password: 'correct-horse' };
export const APPLE_USER_ID = 'apple-user';

/** Creates MEMBER on the server, and returns `{ token, user }`. */
export async function createMember() {
  return (await server.callApi('POST /auth/signup', { body: MEMBER })).data;
}

/** Creates MEMBER with `favoriteIds`, and stores the session for the next launch. */
export async function storeMemberSession(favoriteIds = []) {
  const session = await createMember();
  await server.saveFavorites(MEMBER.email, favoriteIds);
  await createTokenStore().writeToken(session.token);
  return session;
}

/** Makes Apple's native modules return a credential that the Apple stand-in signed. */
export async function mockAppleCredential(claims = { email: MEMBER.email, email_verified: true }) {
  const nonce = 'raw-nonce';
  const aud = Platform.select({ ios: 'com.placardnyc.app', android: 'com.placardnyc.web' });
  const { identityToken, authorizationCode } = await server.issueAppleCredential(nonce, {
    ...claims,
    aud,
    sub: APPLE_USER_ID,
  });
  NativeModules.RNAppleAuthModule.performRequest.mockResolvedValue({
    identityToken,
    nonce,
    authorizationCode,
    user: APPLE_USER_ID,
  });
  NativeModules.RNAppleAuthModuleAndroid.signIn.mockResolvedValue({
    id_token: identityToken,
    nonce,
    code: authorizationCode,
  });
}
