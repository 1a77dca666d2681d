import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

type Handler = (url: URL, request: IncomingMessage, response: ServerResponse) => unknown;

/** An HTTP server on a free loopback port. */
export async function serve(handle: Handler) {
  const server = createServer((request, response) => {
    new Promise(resolve => resolve(handle(new URL(origin + request.url), request, response))).catch(
      (error: Error) => response.destroy(error),
    );
  });
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const close = async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
  return { url: origin, close };
}

export function sendJson(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response
    .writeHead(status, { 'content-type': 'application/json', ...headers })
    .end(JSON.stringify(body));
}

export function sendHtml(response: ServerResponse, title: string, body: string) {
  response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(
    `<!doctype html><html lang="en"><title>${title}</title><link rel="icon" href="data:,">
    <meta name="viewport" content="width=device-width">
    <body style="font: 16px/1.5 system-ui; max-width: 40em; margin: auto; padding: 1em">
    <h1>${title}</h1>${body}`,
  );
}
