import type { AppleSetup } from '@placard/domain';
import type { AppleResult, AppleSignIn } from '@placard/shared';

const REQUEST_KEY = 'placard.apple-request';

interface StoredRequest {
  state: string;
  nonce: string;
  resumeState: string;
}

async function hashNonce(nonce: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(nonce));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

async function redirectToApple(
  { redirect }: AppleSetup,
  resumeState: string,
): Promise<AppleResult> {
  if (!redirect) return 'failed';
  const request: StoredRequest = {
    state: crypto.randomUUID(),
    nonce: crypto.randomUUID(),
    resumeState,
  };
  sessionStorage.setItem(REQUEST_KEY, JSON.stringify(request));
  const query = new URLSearchParams({
    client_id: redirect.clientId,
    redirect_uri: redirect.redirectUri,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state: request.state,
    nonce: await hashNonce(request.nonce),
  });
  // Apple requires spaces to be encoded as %20.
  location.assign(`${redirect.authorizeUrl}?${query.toString().replaceAll('+', '%20')}`);
  // This page is shown again only if the user navigates back from Apple's.
  return 'cancelled';
}

function parseResponse(response: URLSearchParams, request: StoredRequest): AppleResult {
  if (response.get('error') === 'user_cancelled_authorize') return 'cancelled';
  const identityToken = response.get('id_token');
  if (!identityToken) return 'failed';
  return { identityToken, nonce: request.nonce, authorizationCode: response.get('code') };
}

/** The server forwards Apple's form post in the URL fragment. This reads and removes it. */
function readRedirectResult() {
  const response = new URLSearchParams(location.hash.slice(1));
  if (!response.has('state')) return null;
  history.replaceState(null, '', location.pathname);

  const request = JSON.parse(sessionStorage.getItem(REQUEST_KEY) ?? 'null') as StoredRequest | null;
  sessionStorage.removeItem(REQUEST_KEY);
  // A `state` that this tab did not generate indicates login CSRF.
  if (request?.state !== response.get('state'))
    return { result: 'failed' as const, resumeState: null };
  return { result: parseResponse(response, request), resumeState: request.resumeState };
}

export function createAppleRedirect(): AppleSignIn {
  let redirectResult = readRedirectResult();
  return {
    isAvailable: setup => setup.redirect !== null && isSecureContext,
    requestCredential: redirectToApple,
    takeRedirectResult() {
      const result = redirectResult;
      redirectResult = null;
      return result;
    },
  };
}
