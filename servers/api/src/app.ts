import compress from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { addBatching } from './plugins/batching.plugin';
import { sendFailure } from './plugins/errors.plugin';
import { addReference } from './plugins/reference.plugin';
import { addSecurity } from './plugins/security.plugin';
import { addValidation } from './plugins/validation.plugin';
import { accountRoutes } from './routes/account.routes';
import { addAppLinkRoutes } from './routes/app-link.routes';
import { authRoutes } from './routes/auth.routes';
import { addCatalogRoutes } from './routes/catalog.routes';
import { cityRoutes } from './routes/city.routes';
import { favoriteRoutes } from './routes/favorite.routes';
import { feedbackRoutes } from './routes/feedback.routes';
import { formRoutes } from './routes/form.routes';
import { healthRoutes } from './routes/health.routes';
import { placeRoutes } from './routes/place.routes';
import type { Api } from './routes/route.helpers';
import { webRoutes } from './routes/web.routes';
import type { Context } from './services/context';
import { createNotFoundError } from './support/errors';

/** Builds the HTTP app without listening. With `webRoot` it also serves the built web app. */
export async function buildApp(context: Context, webRoot?: string): Promise<Api> {
  const { settings, log } = context;
  const loggerInstance: FastifyBaseLogger = log;
  const app: Api = Fastify({
    loggerInstance,
    // Fastify's request log includes the URL, whose query string holds the search text and position.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.server.trustProxy ?? false,
    bodyLimit: settings.server.maxBodyBytes,
    requestTimeout: 30_000,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  }).withTypeProvider();

  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('address');
  });
  // A reply is private unless its route says otherwise.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // Without this, a connection that is busy at shutdown would stay open for the keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      log.debug({ method, route: routeOptions.url, statusCode, ms: elapsedTime }, 'Answered');
    });
  }

  addValidation(app);
  await addSecurity(app, settings);
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await addReference(app);

  healthRoutes(app, context);
  await app.register(async (scope: Api) => {
    addBatching(scope);
    cityRoutes(scope, context);
  });
  addCatalogRoutes(app, context);
  placeRoutes(app, context);
  authRoutes(app, context);
  accountRoutes(app, context);
  favoriteRoutes(app, context);
  feedbackRoutes(app, context);
  addAppLinkRoutes(app, settings);
  await app.register((scope: Api) => formRoutes(scope, context));
  if (webRoot) await webRoutes(app, context, webRoot);
  return app;
}
