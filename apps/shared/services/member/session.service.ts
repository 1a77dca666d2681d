import { createStore } from 'zustand';
import type { TokenStore } from '../../types';
import type { PendingAction } from './member-action.types';

interface SessionState {
  token: string | null;
  /** True from a 401 response until the Sign In screen closes. */
  isExpired: boolean;
  /** The actions that wait for Sign In, oldest first. */
  pendingActions: PendingAction[];
  /** Passed from Sign In to Forgot Password. A route param would put it in a browser's history. */
  typedEmail: string;
}

const INITIAL_SIGN_IN_STATE = { isExpired: false, pendingActions: [], typedEmail: '' };

/** `clearMemberData` removes cached member data from memory and from storage. */
export function createSessionService(tokenStore: TokenStore, clearMemberData: () => Promise<void>) {
  const store = createStore<SessionState>(() => ({ token: null, ...INITIAL_SIGN_IN_STATE }));
  let isRestored = false;

  /** A failed read is not a sign-out: the token stays in place, and the next call retries. */
  async function restoreSession() {
    if (isRestored) return;
    try {
      const token = await tokenStore.readToken();
      if (isRestored) return;
      isRestored = true;
      store.setState({ token });
      if (!token) void clearMemberData();
    } catch {
      // iOS denies keychain access while the device is locked.
    }
  }

  async function startSession(token: string) {
    isRestored = true;
    await clearMemberData();
    // If encrypted storage is unavailable, the session is held in memory only.
    await tokenStore.writeToken(token).catch(() => undefined);
    store.setState({ token });
  }

  async function endSession() {
    store.setState({ token: null });
    await Promise.allSettled([tokenStore.deleteToken(), clearMemberData()]);
  }

  function enqueueAction(pendingAction: PendingAction) {
    store.setState(state => ({ pendingActions: [...state.pendingActions, pendingAction] }));
  }

  function resetSignInState() {
    store.setState(INITIAL_SIGN_IN_STATE);
  }

  const getToken = () => store.getState().token;

  return {
    store,
    getToken,
    restoreSession,
    startSession,
    endSession,
    enqueueAction,
    resetSignInState,
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
