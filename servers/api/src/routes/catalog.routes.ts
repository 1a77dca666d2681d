import { BLOCK_COUNT } from '@placard/domain/catalog';
import { CatalogChangesQuerySchema, CatalogPartSchema, Reply } from '@placard/domain/schemas';
import type { FastifyReply } from 'fastify';
import Type from 'typebox';
import {
  type EncodedBody,
  getCatalogBlock,
  getCatalogChanges,
} from '../services/catalog/part.service';
import type { Context } from '../services/context';
import {
  addVaryHeader,
  buildResponseSchemas,
  type Api,
  getCacheableSnapshot,
  sendJson,
} from './route.helpers';

const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/;

const tags = ['Offline catalog'];
const response = buildResponseSchemas(Reply(CatalogPartSchema));

function sendEncodedBody(reply: FastifyReply, body: EncodedBody) {
  const acceptsGzip = ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '');
  addVaryHeader(reply, 'accept-encoding');
  if (acceptsGzip) reply.header('content-encoding', 'gzip');
  sendJson(reply, acceptsGzip ? body.gzip : body.identity);
  return reply;
}

export function addCatalogRoutes(api: Api, context: Context) {
  api.get(
    '/catalog/blocks/:index',
    {
      compress: false,
      schema: {
        tags,
        summary: `One of the ${BLOCK_COUNT} blocks that hold every restaurant, report and feed event`,
        params: Type.Object({ index: Type.Integer({ minimum: 0, maximum: BLOCK_COUNT - 1 }) }),
        response,
      },
    },
    async ({ params }, reply) => {
      const snapshot = getCacheableSnapshot(context, reply);
      return sendEncodedBody(reply, await getCatalogBlock(snapshot, params.index));
    },
  );

  api.get(
    '/catalog/changes',
    {
      compress: false,
      schema: {
        tags,
        summary: 'The restaurants changed since a version; 410 if every block is needed instead',
        querystring: CatalogChangesQuerySchema,
        response,
      },
    },
    async ({ query }, reply) => {
      const snapshot = getCacheableSnapshot(context, reply);
      return sendEncodedBody(reply, await getCatalogChanges(context, snapshot, query.since));
    },
  );
}
