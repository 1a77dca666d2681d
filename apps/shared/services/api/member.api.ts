import type {
  AppleCredential,
  Credentials,
  Favorite,
  Feedback,
  Language,
  NewPassword,
  Reply,
  Seen,
  Session,
  User,
} from '@placard/domain';
import { hasErrorCode } from './api.error';
import type { HttpClient } from './http.client';

interface SessionAccess {
  getToken: () => string | null;
  handleUnauthorized: (token: string) => Promise<void>;
}

const buildAuthHeaders = (token: string | null) =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** These routes take any `token`, and a 401 from them does not expire the current session. */
export function createSessionApi({ sendRequest }: HttpClient) {
  async function callRoute(token: string, method: string, url: string, data?: unknown) {
    await sendRequest({ method, url, data, headers: buildAuthHeaders(token) });
  }

  return {
    logOut: (token: string) => callRoute(token, 'POST', '/auth/logout', {}),
    deleteAccount: (token: string) => callRoute(token, 'DELETE', '/me'),
    setLanguage: (token: string, language: Language) =>
      callRoute(token, 'PUT', '/me/language', { language }),
    async isTokenValid(token: string) {
      try {
        await callRoute(token, 'GET', '/me');
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'UNAUTHORIZED')) return false;
        throw error;
      }
    },
  };
}

export type SessionApi = ReturnType<typeof createSessionApi>;

/** The account routes. Public routes are sent without the token, so a proxy can cache them. */
export function createMemberApi(
  { sendRequest }: HttpClient,
  { getToken, handleUnauthorized }: SessionAccess,
) {
  async function callRoute<Data = void>(method: string, url: string, data?: unknown) {
    const token = getToken();
    try {
      const headers = buildAuthHeaders(token);
      return (await sendRequest<Reply<Data>>({ method, url, data, headers })).data.data;
    } catch (error) {
      if (token && hasErrorCode(error, 'UNAUTHORIZED')) await handleUnauthorized(token);
      throw error;
    }
  }

  return {
    signUp: (credentials: Credentials) => callRoute<Session>('POST', '/auth/signup', credentials),
    logIn: (credentials: Credentials) => callRoute<Session>('POST', '/auth/login', credentials),
    signInWithApple: ({ identityToken, nonce, authorizationCode }: AppleCredential) =>
      callRoute<Session>('POST', '/auth/apple', { identityToken, nonce, authorizationCode }),
    requestReset: (body: { email: string; language: Language }) =>
      callRoute('POST', '/auth/reset', body),
    checkResetToken: (token: string) => callRoute('POST', '/auth/reset/check', { token }),
    confirmReset: (body: NewPassword) => callRoute('POST', '/auth/reset/confirm', body),

    fetchUser: () => callRoute<User>('GET', '/me'),
    setAlerts: (enabled: boolean) => callRoute<User>('PUT', '/me/alerts', { enabled }),
    confirmEmail: (token: string) => callRoute<User>('POST', '/me/email/confirm', { token }),
    unsubscribe: (token: string) =>
      callRoute('POST', `/unsubscribe?token=${encodeURIComponent(token)}`, {}),

    fetchFavorites: () => callRoute<Favorite[]>('GET', '/favorites'),
    saveFavorite: (id: string) => callRoute('PUT', `/favorites/${id}`, {}),
    removeFavorite: (id: string) => callRoute('DELETE', `/favorites/${id}`),
    markSeen: (id: string, seen: Seen) => callRoute('PUT', `/favorites/${id}/seen`, seen),

    sendFeedback: (feedback: Feedback) => callRoute('POST', '/feedback', feedback),
  };
}

export type MemberApi = ReturnType<typeof createMemberApi>;
