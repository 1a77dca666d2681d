import type { IncomingMessage, ServerResponse } from 'node:http';
import { fileURLToPath } from 'node:url';
import type { startServer } from '@placard/api/runtime';
import { insertPreview } from '@placard/api/services/catalog/preview.service';
import { SetupError } from '@placard/api/support/errors';
import { createReactNativePlugins } from '@placard/web/vite.native';
import { createServer, type Plugin } from 'vite';
import { PORTS, WEB_URL } from './options';

type Pages = Record<string, (response: ServerResponse) => unknown>;

/** Serves dev/web with hot reload, and the API and the given "METHOD /path" pages on the same origin. */
export async function startWebServer(
  { app, context }: Awaited<ReturnType<typeof startServer>>,
  pages: Pages,
) {
  function route(request: IncomingMessage, response: ServerResponse, next: () => void) {
    const [method = 'GET', url = '/'] = [request.method, request.url?.split('?')[0]];
    const page = pages[`${method} ${url}`];
    if (page) page(response);
    else if (app.findRoute({ method, url })) app.routing(request, response);
    else next();
  }

  const sameOrigin: Plugin = {
    name: 'placard-dev',
    configureServer: server => void server.middlewares.use(route),
    transformIndexHtml(html, { originalUrl = '' }) {
      const restaurant = context.catalog.snapshot.findRestaurant(
        /^\/r\/(\d+)/.exec(originalUrl)?.[1] ?? '',
      );
      const attrs = {
        name: 'clock-shift',
        content: String(context.clock().getTime() - Date.now()),
      };
      return {
        html: restaurant ? insertPreview(html, restaurant, WEB_URL) : html,
        tags: [{ tag: 'meta', attrs, injectTo: 'head' }],
      };
    },
  };

  const vite = await createServer({
    configFile: false,
    root: fileURLToPath(new URL('web', import.meta.url)),
    publicDir: fileURLToPath(new URL('../apps/web/public', import.meta.url)),
    logLevel: 'warn',
    plugins: [createReactNativePlugins(), sameOrigin],
    server: {
      host: context.settings.server.host,
      port: PORTS.web,
      strictPort: true,
      warmup: { clientFiles: ['./main.ts'] },
    },
  });
  return vite.listen().catch(() => {
    throw new SetupError(
      `Port ${PORTS.web} is taken: stop the program that uses it, or set WEB_PORT to another.`,
    );
  });
}
