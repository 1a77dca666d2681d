import type { TokenStore } from '@placard/shared';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. The token is therefore valid
 * only together with a flag in AsyncStorage, and a reinstall starts signed out.
 */
function createEncryptedStore(tokenKey: string, flagKey: string): TokenStore {
  const storage = createAsyncStorage('placard');
  // iOS rejects when the key does not exist.
  const removeEncryptedToken = () => EncryptedStorage.removeItem(tokenKey).catch(() => undefined);

  return {
    async readToken() {
      if (await storage.getItem(flagKey)) {
        return (await EncryptedStorage.getItem(tokenKey)) ?? null;
      }
      await removeEncryptedToken();
      return null;
    },
    async writeToken(token) {
      await EncryptedStorage.setItem(tokenKey, token);
      await storage.setItem(flagKey, 'true');
    },
    async deleteToken() {
      await removeEncryptedToken();
      await storage.removeItem(flagKey);
    },
  };
}

export const createTokenStore = () => createEncryptedStore('session-token', 'has-session');

export const createRevocationStore = () =>
  createEncryptedStore('ended-session-tokens', 'has-ended-sessions');
