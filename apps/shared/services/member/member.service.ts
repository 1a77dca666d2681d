import type { Session, User } from '@placard/domain';
import type { Translate } from '@placard/messages';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import type { Device } from '../../types';
import { hasErrorCode } from '../api/api.error';
import type { SessionApi } from '../api/member.api';
import { QUERY_KEYS } from '../queries/query.keys';
import { createPersistedStore } from '../storage/persisted.store';
import type { Toasts } from '../stores/toast.store';
import { createRevocationQueue } from './revocation.service';
import type { SessionService } from './session.service';

interface MemberState {
  /** Whose data is on this device. It outlives an expired session. */
  userId: string | null;
  /** Apple's identifier, if the session began with Sign in with Apple on iOS. */
  appleUserId: string | null;
  /** True once this session has sent DELETE /me, whose response may have been lost. */
  isDeletionRequested: boolean;
}

const NO_MEMBER: MemberState = { userId: null, appleUserId: null, isDeletionRequested: false };

interface MemberDependencies {
  device: Device;
  storage: StateStorage;
  session: SessionService;
  sessionApi: SessionApi;
  queryClient: QueryClient;
  toasts: Toasts;
  getTranslator: () => Translate;
  /** Removes everything that a member typed or opened. */
  clearPersonalData: () => Promise<void>;
  onAccountDeleted: (userId: string) => void;
}

/** Owns every change of the member on this device. */
export function createMemberService(dependencies: MemberDependencies) {
  const { device, storage, session, sessionApi, queryClient, toasts } = dependencies;
  const revocations = createRevocationQueue(device.revocationStore, sessionApi.logOut);
  const store = createPersistedStore(storage, {
    name: 'member',
    initialState: NO_MEMBER,
    isValid: ({ userId }) => userId === null || typeof userId === 'string',
  });
  /** Increments when a member leaves. Work begun in an earlier generation is discarded. */
  const generationStore = createStore(() => ({ generation: 0 }));

  let isCheckingDeletion = false;

  const getGeneration = () => generationStore.getState().generation;
  const getUserId = () =>
    queryClient.getQueryData<User>(QUERY_KEYS.user)?.id ?? store.getState().userId;

  async function removeMember() {
    store.setState(NO_MEMBER);
    generationStore.setState({ generation: getGeneration() + 1 });
    toasts.hideToast();
    await dependencies.clearPersonalData();
  }

  async function signIn({ token, user }: Session, appleUserId: string | null = null) {
    const previousUserId = getUserId();
    if (previousUserId !== null && previousUserId !== user.id) await signOut();
    store.setState({ ...NO_MEMBER, userId: user.id, appleUserId });
    await session.startSession(token);
    queryClient.setQueryData(QUERY_KEYS.user, user);
  }

  /** Keeps the member's searches and draft, for when the same member signs in again. */
  function endSession() {
    store.setState({ ...NO_MEMBER, userId: getUserId() });
    toasts.hideToast();
    return session.endSession();
  }

  /** Ends the session on the device now, and on the server once it is reachable. */
  async function revokeSession() {
    const token = session.getToken();
    if (token) await Promise.all([revocations.enqueueToken(token), endSession()]);
  }

  async function signOut() {
    await Promise.all([revokeSession(), removeMember()]);
  }

  async function sendDeletion(token: string) {
    try {
      await sessionApi.deleteAccount(token);
    } catch (error) {
      if (!hasErrorCode(error, 'ACCOUNT_DELETED')) throw error;
    }
    if (token !== session.getToken()) return;
    const userId = getUserId();
    if (userId) dependencies.onAccountDeleted(userId);
    await Promise.all([endSession(), removeMember()]);
    const t = dependencies.getTranslator();
    toasts.showToast(t('account.deletion.success'));
  }

  /** Handles a 401 for `token`. Rejects, and keeps the token, if a deletion's outcome is unknown. */
  async function handleUnauthorized(token: string) {
    if (token === session.getToken() && store.getState().isDeletionRequested) {
      // With an invalid token this deletes nothing, and reports whether the earlier request did.
      await sendDeletion(token).catch((error: unknown) => {
        if (!hasErrorCode(error, 'UNAUTHORIZED')) throw error;
      });
    }
    // A late 401 for a previous token must not end the current session.
    if (token === session.getToken()) await expireSession();
  }

  async function expireSession() {
    session.store.setState({ isExpired: true });
    await endSession();
  }

  /** Never rejects. */
  async function checkDeletion() {
    const token = session.getToken();
    // The check's own response can end the offline state, which would start another check.
    if (!token || !store.getState().isDeletionRequested || isCheckingDeletion) return;
    isCheckingDeletion = true;
    try {
      if (!(await sessionApi.isTokenValid(token))) await handleUnauthorized(token);
    } catch {
      // The next 401 or reconnection repeats the check.
    } finally {
      isCheckingDeletion = false;
    }
  }

  async function deleteAccount() {
    const token = session.getToken();
    if (!token) return;
    const generation = getGeneration();
    store.setState({ isDeletionRequested: true });
    try {
      await sendDeletion(token);
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHORIZED')) await checkDeletion();
      else if (token === session.getToken()) await expireSession();
      if (generation === getGeneration()) throw error;
    }
  }

  /** Ends the session only if Apple reports a revocation. A failed check changes nothing. */
  async function checkAppleCredential() {
    const token = session.getToken();
    const { appleUserId } = store.getState();
    if (!token || !appleUserId) return;
    const isRevoked = await device.appleCredentials?.isRevoked(appleUserId).catch(() => false);
    if (!isRevoked || token !== session.getToken()) return;
    session.store.setState({ isExpired: true });
    await revokeSession();
  }

  /** Call at launch, on returning to the foreground and on reconnecting. Never rejects. */
  async function syncSession() {
    await session.restoreSession();
    await Promise.all([revocations.revokeTokens(), checkDeletion(), checkAppleCredential()]);
  }

  return {
    store,
    generationStore,
    getGeneration,
    getUserId,
    signIn,
    signOut,
    revokeSession,
    discardToken: revocations.enqueueToken,
    deleteAccount,
    handleUnauthorized,
    syncSession,
  };
}
