import type { TokenStore } from '../../types';
import { hasErrorCode } from '../api/api.error';

const TOKEN_SEPARATOR = ' ';

/** Keeps the tokens of ended sessions in `tokenStore` until the server has revoked them. */
export function createRevocationQueue(
  tokenStore: TokenStore,
  logOut: (token: string) => Promise<void>,
) {
  const tokens = new Set<string>();
  let isLoaded = false;

  async function loadTokens() {
    if (isLoaded) return;
    const stored = await tokenStore.readToken();
    for (const token of stored?.split(TOKEN_SEPARATOR) ?? []) tokens.add(token);
    isLoaded = true;
  }

  async function saveTokens() {
    try {
      await loadTokens();
      if (tokens.size === 0) await tokenStore.deleteToken();
      else await tokenStore.writeToken([...tokens].join(TOKEN_SEPARATOR));
    } catch {
      // If encrypted storage is unavailable, the queue is held in memory only.
    }
  }

  /** Never rejects. A token whose request fails stays queued for the next call. */
  async function revokeTokens() {
    await loadTokens().catch(() => undefined);
    for (const token of [...tokens]) {
      try {
        await logOut(token);
      } catch (error) {
        if (!hasErrorCode(error, 'UNAUTHORIZED')) continue;
      }
      tokens.delete(token);
      await saveTokens();
    }
  }

  /** Resolves once `token` is stored, without waiting for the server. */
  async function enqueueToken(token: string) {
    tokens.add(token);
    await saveTokens();
    void revokeTokens();
  }

  return { enqueueToken, revokeTokens };
}
