import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Clock } from '@placard/domain';
import escapeHtml from 'escape-html';
import { exportJWK, exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { sendHtml, sendJson, serve } from '../support/loopback';

const IDS = {
  APPLE_BUNDLE_ID: 'com.placardnyc.app',
  APPLE_SERVICES_ID: 'com.placardnyc.web',
  APPLE_TEAM_ID: 'LOCALTEAM1',
  APPLE_KEY_ID: 'LOCALKEY01',
};

const hiddenFields = (fields: Iterable<[string, string | null]>) =>
  Array.from(
    fields,
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  ).join('');

/** Generated once per process, because an RSA key takes longer than the rest of a test's setup. */
const KEY_PAIRS = Promise.all([
  generateKeyPair('RS256'),
  generateKeyPair('ES256', { extractable: true }),
]);

/** Sign in with Apple: it signs real tokens and checks the client secret. */
export async function startApple(clock: Clock) {
  const [appleKeys, teamKeys] = await KEY_PAIRS;
  const state = {
    fault: null as 'fail' | 'hang' | null,
    granted: [] as string[],
    revoked: [] as string[],
  };
  const codes = new Set<string | null>();

  function issueCode() {
    const code = randomUUID();
    codes.add(code);
    return code;
  }

  function sign(claims: JWTPayload) {
    const exp = Math.floor(clock().getTime() / 1000) + 600;
    return new SignJWT({ iss: server.url, aud: IDS.APPLE_BUNDLE_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'local' })
      .sign(appleKeys.privateKey);
  }

  async function postBack(form: URLSearchParams, response: ServerResponse) {
    const email = form.get('email');
    const claims = {
      sub: `local.${email}`,
      aud: form.get('client_id') ?? '',
      nonce: form.get('nonce'),
      email,
      email_verified: 'true',
    };
    const result: Record<string, string> = form.has('cancel')
      ? { error: 'user_cancelled_authorize' }
      : { code: issueCode(), id_token: await sign(claims) };
    sendHtml(
      response,
      'Returning to Placard',
      `<form method="post" action="${escapeHtml(form.get('redirect_uri'))}">
      ${hiddenFields(Object.entries({ ...result, state: form.get('state') }))}</form>
      <script>document.forms[0].submit()</script>`,
    );
  }

  async function answerServer(path: string, form: URLSearchParams, response: ServerResponse) {
    const expected = {
      issuer: IDS.APPLE_TEAM_ID,
      subject: form.get('client_id') ?? '',
      audience: server.url,
      currentDate: clock(),
    };
    const secret = await jwtVerify(
      form.get('client_secret') ?? '',
      teamKeys.publicKey,
      expected,
    ).catch(() => null);
    if (!secret) return sendJson(response, 400, { error: 'invalid_client' });
    if (path === '/auth/revoke') {
      state.revoked.push(form.get('token') ?? '');
      return response.end();
    }
    if (!codes.delete(form.get('code'))) return sendJson(response, 400, { error: 'invalid_grant' });
    state.granted.push(randomUUID());
    sendJson(response, 200, {
      token_type: 'Bearer',
      access_token: randomUUID(),
      refresh_token: state.granted.at(-1),
    });
  }

  const server = await serve(
    async ({ pathname, searchParams }, request, response): Promise<unknown> => {
      if (state.fault) return state.fault === 'fail' && sendJson(response, 503, {});
      if (pathname === '/auth/keys') {
        return sendJson(response, 200, {
          keys: [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'local', alg: 'RS256' }],
        });
      }
      if (request.method === 'GET') {
        return sendHtml(
          response,
          'Local stand-in for Apple',
          `<form method="post" action="/auth/authorize">${hiddenFields(searchParams)}
        <p><label>Apple Account <input name="email" value="apple.user@placard.example" size="30"></label></p>
        <button>Continue</button> <button name="cancel">Cancel</button></form>`,
        );
      }
      const form = new URLSearchParams(await text(request));
      return pathname === '/auth/authorize'
        ? postBack(form, response)
        : answerServer(pathname, form, response);
    },
  );

  const env = {
    ...IDS,
    APPLE_URL: server.url,
    APPLE_PRIVATE_KEY: await exportPKCS8(teamKeys.privateKey),
  };
  return Object.assign(state, server, { env, sign, issueCode });
}
