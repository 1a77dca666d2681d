import cors from '@fastify/cors';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { getPublicUrl } from '../settings/settings.loader';
import type { Settings } from '../settings/settings.schema';
import { createRateLimitError } from '../support/errors';

function buildHelmetOptions(settings: Settings): FastifyHelmetOptions {
  const isHttps = getPublicUrl(settings).startsWith('https:');
  const artwork = [settings.places.logoUrl, settings.places.starsUrl];
  return {
    strictTransportSecurity: isHttps,
    // These are for Internet Explorer and Flash, or repeat a browser default.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    xDnsPrefetchControl: false,
    originAgentCluster: false,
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
  };
}

export async function addSecurity(app: FastifyInstance, settings: Settings) {
  await app.register(helmet, buildHelmetOptions(settings));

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
    // A shared cache would serve one client's counters to others.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
}
