import { request as forward } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendJson, serve } from '../support/loopback';

export interface ApiFault {
  /** A pattern for "METHOD /path?query"; every API route by default. */
  only?: string;
  delayMs?: number;
  /** `drop` closes the connection; `lose-reply` does so after the request has been carried out. */
  answer?: number | 'drop' | 'lose-reply';
}

const API_ROUTES =
  ' /(restaurants|inspections|grade-events|place|catalog|meta|auth|me|favorites|feedback)\\b';

/**
 * The API as the app's tests meet it: the real routes on the fixture city, behind a switch that
 * makes them slow, fail, vanish or answer 401. Another process sets it with PUT /stand-in/fault.
 */
export async function startApiStandIn(upstream: () => string) {
  const state = { fault: null as ApiFault | null, requests: [] as string[] };

  const server = await serve(async (url, request, response) => {
    if (url.pathname === '/stand-in/fault') {
      state.fault = (await json(request)) as ApiFault | null;
      return response.end();
    }
    const line = `${request.method} ${request.url}`;
    state.requests.push(line);
    const { delayMs, answer } =
      (new RegExp(state.fault?.only ?? API_ROUTES).test(line) && state.fault) || {};
    if (delayMs) await sleep(delayMs, null, { ref: false });
    if (answer === 'drop') return response.destroy();
    if (typeof answer === 'number') {
      const code = answer === 401 ? 'UNAUTHORIZED' : 'REFUSED';
      return sendJson(response, answer, { error: { code, message: 'The server refused that.' } });
    }

    const { method, headers } = request;
    const onward = forward(upstream() + request.url, { method, headers }, reply => {
      if (answer === 'lose-reply') reply.resume().on('end', () => response.destroy());
      else reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    request.pipe(onward.on('error', () => response.destroy()));
  });
  return Object.assign(state, server);
}
