import type {
  AppleCredential,
  Credentials,
  Favorite,
  Feedback,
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
  expireSession: () => void;
}

const buildAuthHeaders = (token: string | null) =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** The account routes. Public routes are sent without the token, so a proxy can cache them. */
export function createMemberApi(
  { sendRequest }: HttpClient,
  { getToken, expireSession }: SessionAccess,
) {
  async function callRoute<Data = void>(method: string, url: string, data?: unknown) {
    const token = getToken();
    try {
      const headers = buildAuthHeaders(token);
      return (await sendRequest<Reply<Data>>({ method, url, data, headers })).data.data;
    } catch (error) {
      // A late 401 for a previous token must not end the current session.
      if (hasErrorCode(error, 'UNAUTHORIZED') && token && token === getToken()) expireSession();
      throw error;
    }
  }

  return {
    signUp: (credentials: Credentials) => callRoute<Session>('POST', '/auth/signup', credentials),
    logIn: (credentials: Credentials) => callRoute<Session>('POST', '/auth/login', credentials),
    signInWithApple: (credential: AppleCredential) =>
      callRoute<Session>('POST', '/auth/apple', credential),
    logOut: () => callRoute('POST', '/auth/logout', {}),
    requestReset: (email: string) => callRoute('POST', '/auth/reset', { email }),
    confirmReset: (body: NewPassword) => callRoute('POST', '/auth/reset/confirm', body),

    fetchUser: () => callRoute<User>('GET', '/me'),
    deleteAccount: () => callRoute('DELETE', '/me'),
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
