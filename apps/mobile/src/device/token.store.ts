import { type TokenStore, waitAtMost } from '@placard/shared';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

const STORAGE_TIMEOUT_MS = 3000;

/** Launch, sign-in and sign-out wait for encrypted storage, so a call that hangs must fail. */
async function rejectOnTimeout<Value>(operation: Promise<Value>): Promise<Value> {
  const result = await waitAtMost(
    operation.then(value => ({ value })),
    STORAGE_TIMEOUT_MS,
  );
  if (!result) throw new Error(`Encrypted storage timed out after ${STORAGE_TIMEOUT_MS} ms`);
  return result.value;
}

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. The token is therefore valid
 * only together with a flag in AsyncStorage, and a reinstall starts signed out.
 */
function createEncryptedStore(tokenKey: string, flagKey: string): TokenStore {
  const storage = createAsyncStorage('placard');
  // iOS rejects when the key does not exist.
  const removeEncryptedToken = () =>
    rejectOnTimeout(EncryptedStorage.removeItem(tokenKey)).catch(() => undefined);

  return {
    async readToken() {
      if (await storage.getItem(flagKey)) {
        return (await rejectOnTimeout(EncryptedStorage.getItem(tokenKey))) ?? null;
      }
      await removeEncryptedToken();
      return null;
    },
    async writeToken(token) {
      await rejectOnTimeout(EncryptedStorage.setItem(tokenKey, token));
      await storage.setItem(flagKey, 'true');
    },
    async deleteToken() {
      await Promise.all([removeEncryptedToken(), storage.removeItem(flagKey)]);
    },
  };
}

export const createTokenStore = () => createEncryptedStore('session-token', 'has-session');

export const createRevocationStore = () =>
  createEncryptedStore('ended-session-tokens', 'has-ended-sessions');
