import type { TokenStore } from '@placard/shared';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

const TOKEN_KEY = 'session-token';
const SESSION_FLAG_KEY = 'has-session';

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. The token is therefore valid
 * only together with a flag in AsyncStorage, and a reinstall starts signed out.
 */
export function createTokenStore(): TokenStore {
  const storage = createAsyncStorage('placard');
  // iOS rejects when the key does not exist.
  const removeEncryptedToken = () => EncryptedStorage.removeItem(TOKEN_KEY).catch(() => undefined);

  return {
    async readToken() {
      if (await storage.getItem(SESSION_FLAG_KEY)) {
        return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
      }
      await removeEncryptedToken();
      return null;
    },
    async writeToken(token) {
      await EncryptedStorage.setItem(TOKEN_KEY, token);
      await storage.setItem(SESSION_FLAG_KEY, 'true');
    },
    async deleteToken() {
      await removeEncryptedToken();
      await storage.removeItem(SESSION_FLAG_KEY);
    },
  };
}
