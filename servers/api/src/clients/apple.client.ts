import { createPrivateKey } from 'node:crypto';
import { type AppleSetup, type Clock, DAY_MS } from '@placard/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey, SignJWT } from 'jose';
import type { Settings } from '../settings/settings.schema';
import { createError, HttpError, SetupError } from '../support/errors';
import { sha256 } from '../support/secrets';

export const APPLE_RETURN_PATH = '/auth/apple/return';

const MAX_NOTIFICATION_AGE_MS = 7 * DAY_MS;
/** Apple has documented both spellings of the deletion. */
const REVOCATION_TYPES = ['consent-revoked', 'account-delete', 'account-deleted'];

function readKey(pem: string) {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    throw new SetupError('APPLE_PRIVATE_KEY must be the text of the .p8 file.');
  }
}

export function createAppleClient(settings: Settings['apple'], publicUrl: string, clock: Clock) {
  const { bundleId, servicesId, teamId, keyId, privateKey, timeoutMs } = settings;
  if (!bundleId || !teamId || !privateKey) return null;
  const issuer = new URL(settings.url).origin;
  const signingKey = readKey(privateKey);
  const redirectUri = publicUrl + APPLE_RETURN_PATH;
  const appleKeys = createRemoteJWKSet(new URL('/auth/keys', issuer), {
    timeoutDuration: timeoutMs,
  });

  const findKey: JWTVerifyGetKey = (header, token) =>
    appleKeys(header, token).catch((error: unknown) => {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : createError('appleUnavailable');
    });

  const verifyToken = async (token: string, maxTokenAge?: number) => {
    const { payload } = await jwtVerify(token, findKey, {
      algorithms: ['RS256'],
      issuer,
      audience: servicesId ? [bundleId, servicesId] : bundleId,
      currentDate: clock(),
      maxTokenAge,
    }).catch((error: unknown) => {
      throw error instanceof HttpError ? error : createError('appleRejected');
    });
    return payload;
  };

  const post = async (path: string, clientId: string, fields: Record<string, string>) => {
    const now = Math.floor(clock().getTime() / 1000);
    const secret = await new SignJWT({
      iss: teamId,
      sub: clientId,
      aud: issuer,
      iat: now,
      exp: now + 300,
    })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(signingKey);
    const response = await fetch(issuer + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok)
      throw new Error(`Apple answered ${response.status} on ${path}: ${body.slice(0, 100)}`);
    return body;
  };

  const setup: AppleSetup = {
    redirect: servicesId
      ? { clientId: servicesId, authorizeUrl: `${issuer}/auth/authorize`, redirectUri }
      : null,
  };

  return {
    setup,

    async verify(identityToken: string, rawNonce: string) {
      const payload = await verifyToken(identityToken);
      const nonce = sha256(rawNonce);
      if (payload.nonce !== nonce || !payload.sub || !payload.exp)
        throw createError('appleRejected');

      // Apple sends this claim as a boolean or as a string.
      const isVerified = payload.email_verified === true || payload.email_verified === 'true';
      return {
        subject: payload.sub,
        verifiedEmail: isVerified && typeof payload.email === 'string' ? payload.email : null,
        clientId: String(payload.aud),
        nonce,
        expiresAt: new Date(payload.exp * 1000),
      };
    },

    async verifyNotification(token: string) {
      const { events } = await verifyToken(token, MAX_NOTIFICATION_AGE_MS / 1000);
      // Apple's documentation shows an object, and its servers send that object as a JSON string.
      const event = (typeof events === 'string' ? JSON.parse(events) : events) as
        { type: string; sub: string } | undefined;
      if (!event) throw createError('appleRejected');
      return {
        id: sha256(token.split('.')[1]!),
        expiresAt: new Date(clock().getTime() + MAX_NOTIFICATION_AGE_MS),
        revokedSubject: REVOCATION_TYPES.includes(event.type) ? event.sub : null,
      };
    },

    /** Trades a sign-in's code for the token that can later be revoked. */
    async exchange(clientId: string, code: string): Promise<string> {
      const fields = { code, grant_type: 'authorization_code' };
      const body = await post(
        '/auth/token',
        clientId,
        clientId === servicesId ? { ...fields, redirect_uri: redirectUri } : fields,
      );
      return (JSON.parse(body) as { refresh_token: string }).refresh_token;
    },

    async revoke(clientId: string, token: string): Promise<void> {
      await post('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}
