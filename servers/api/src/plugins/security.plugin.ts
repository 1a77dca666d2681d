import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { publicUrlOf } from '../settings/settings.loader';
import type { Settings } from '../settings/settings.schema';
import { tooMany } from '../support/errors';

export async function addSecurity(app: FastifyInstance, settings: Settings) {
  const isHttps = publicUrlOf(settings).startsWith('https:');
  const artwork = [settings.places.logoUrl, settings.places.starsUrl];
  // Fastify's helmet plugin would build this anew for every request.
  const setHeaders = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', ...artwork.flatMap(url => (url ? new URL(url).origin : []))],
        frameSrc: ['https://www.google.com'],
        frameAncestors: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );

  const { corsOrigin } = settings.server;
  if (corsOrigin) {
    await app.register(cors, {
      origin: corsOrigin.split(/ *, */),
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['etag', 'retry-after'],
    });
  }

  await app.register(rateLimit, {
    max: settings.limits.perMinute,
    timeWindow: 60_000,
    cache: 50_000,
    errorResponseBuilder: (_request, { ttl }) => tooMany(ttl),
  });
}
