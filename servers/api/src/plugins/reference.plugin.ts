import swagger from '@fastify/swagger';
import scalar from '@scalar/fastify-api-reference';
import type { FastifyInstance } from 'fastify';
import { VERSION } from '../support/version';

const REFERENCE_POLICY =
  "default-src 'self'; script-src 'self' 'unsafe-inline'; style-src 'self' 'unsafe-inline'; img-src 'self' data:";

/** The OpenAPI document and its page. Add it before the routes that it describes. */
export async function addReference(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Placard API',
        description: "New York's restaurant inspections, and the accounts that follow them.",
        version: VERSION,
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  await app.register(async page => {
    page.addHook('onSend', async (_request, reply) => {
      reply.header('content-security-policy', REFERENCE_POLICY);
    });
    // Left to its defaults, the page calls Scalar's own servers.
    const configuration = { withDefaultFonts: false, telemetry: false, agent: { disabled: true } };
    await page.register(scalar, { routePrefix: '/reference', configuration });
  });
}
