import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import staticFiles from '@fastify/static';
import { PAGES, selectLanguage } from '@placard/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { insertPreview } from '../services/catalog/preview.service';
import type { Context } from '../services/context';
import { getPublicUrl } from '../settings/settings.loader';
import { createNotFoundError, SetupError } from '../support/errors';
import { addVaryHeader, type Api } from './route.helpers';

const sendPage = (reply: FastifyReply, html: string) =>
  reply.type('text/html; charset=utf-8').send(html);

/** Clients list languages in order of preference, so the weights after `;` are not read. */
const getLanguage = ({ headers }: FastifyRequest) =>
  selectLanguage(headers['accept-language']?.split(/[,; ]/) ?? []);

/** Serves the built web app from `root`, and its page for each of the app's addresses. */
export async function webRoutes(api: Api, context: Context, root: string) {
  const page = await readFile(join(root, 'index.html'), 'utf8').catch(() => {
    throw new SetupError('The web app is not built: run `npm run build` first.');
  });

  await api.register(staticFiles, {
    root,
    index: false,
    wildcard: false,
    cacheControl: false,
    setHeaders(reply, path) {
      // The names of these files change with their content.
      const isHashed = path.startsWith(join(root, 'assets', sep));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  for (const path of Object.values(PAGES)) {
    api.get<{ Params: { id?: string } }>(path, { schema: { hide: true } }, (request, reply) => {
      const restaurant = context.catalog.snapshot.findRestaurant(request.params.id ?? '');
      if (!restaurant) return sendPage(reply, page);
      const publicUrl = getPublicUrl(context.settings);
      addVaryHeader(reply, 'accept-language');
      return sendPage(reply, insertPreview(page, restaurant, publicUrl, getLanguage(request)));
    });
  }

  // The app has its own page for a bad link.
  api.get('/*', { schema: { hide: true } }, (request, reply) => {
    if (!request.headers.accept?.includes('text/html')) throw createNotFoundError('address');
    return sendPage(reply.code(404), page);
  });
}
