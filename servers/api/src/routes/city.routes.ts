import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { cityDate } from '@placard/domain';
import * as schemas from '@placard/domain/schemas';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import Type from 'typebox';
import { getGzippedDirectory } from '../services/catalog/directory.service';
import { listGradeEvents } from '../services/catalog/feed.service';
import {
  getInspection,
  getRestaurant,
  listNeighbors,
} from '../services/catalog/restaurant.service';
import { searchRestaurants } from '../services/catalog/search.service';
import type { Context } from '../services/context';
import { getMeta } from '../services/meta.service';
import { answers, type Api, PUBLIC_CACHING } from './route.helpers';

const { Page, Reply } = schemas;
const tags = ['Restaurants'];
const params = Type.Object({ id: schemas.IdSchema });

/** `borough=` means no filter. */
function dropEmptyParameters(
  request: FastifyRequest,
  _reply: unknown,
  done: HookHandlerDoneFunction,
) {
  const query = request.query as Record<string, unknown>;
  for (const name in query) if (query[name] === '') query[name] = undefined;
  done();
}

/** Sends a body that is JSON already. */
function sendJson(reply: FastifyReply, json: Buffer) {
  reply.header('content-type', 'application/json; charset=utf-8').send(json);
}

export function cityRoutes(api: Api, context: Context) {
  /** These replies depend on their address and the import alone, so the import is their ETag. */
  function publicSnapshot(reply: FastifyReply, variant = '') {
    const { snapshot } = context.catalog;
    reply
      .header('cache-control', PUBLIC_CACHING)
      .header('etag', `W/"${snapshot.version}${variant}"`);
    return snapshot;
  }

  api.get(
    '/restaurants',
    {
      preValidation: dropEmptyParameters,
      schema: {
        tags,
        summary: 'Search by name, address, cuisine or phone, best first',
        querystring: schemas.SearchQuerySchema,
        response: answers(Page(schemas.SearchResultSchema)),
      },
    },
    ({ query }, reply) => {
      const snapshot = query.lat === undefined ? publicSnapshot(reply) : context.catalog.snapshot;
      sendJson(reply, searchRestaurants(snapshot, query));
    },
  );

  api.get(
    '/restaurants/:id',
    {
      schema: {
        tags,
        summary: 'A restaurant with its inspections and their violations',
        params,
        response: answers(Reply(schemas.RestaurantDetailSchema)),
      },
    },
    (request, reply) => ({ data: getRestaurant(publicSnapshot(reply), request.params.id) }),
  );

  api.get(
    '/restaurants/:id/neighbors',
    {
      schema: {
        tags,
        summary: 'The other restaurants at its address',
        params,
        response: answers(Reply(Type.Array(schemas.RestaurantSchema))),
      },
    },
    (request, reply) => ({ data: listNeighbors(publicSnapshot(reply), request.params.id) }),
  );

  api.get(
    '/inspections/:id',
    {
      schema: {
        tags,
        summary: 'One inspection with its violations',
        params,
        response: answers(Reply(schemas.InspectionSchema)),
      },
    },
    (request, reply) => ({ data: getInspection(publicSnapshot(reply), request.params.id) }),
  );

  api.get(
    '/grade-events',
    {
      preValidation: dropEmptyParameters,
      schema: {
        tags,
        summary: 'Recently graded (the default), closed or reopened restaurants, newest first',
        querystring: schemas.FeedQuerySchema,
        response: answers(Page(schemas.GradeEventSchema)),
      },
    },
    ({ query }, reply) => {
      const today = cityDate(context.clock());
      sendJson(reply, listGradeEvents(publicSnapshot(reply, today), query, today));
    },
  );

  api.get(
    '/directory',
    {
      compress: false,
      schema: {
        tags,
        summary: 'Every listed restaurant, for searching offline',
        querystring: schemas.DirectoryQuerySchema,
        response: answers(Reply(schemas.DirectorySchema)),
      },
    },
    async (request, reply) => {
      const gzipped = await getGzippedDirectory(publicSnapshot(reply), request.query.block);
      const takesGzip = /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(
        request.headers['accept-encoding'] ?? '',
      );
      reply.header('vary', [reply.getHeader('vary'), 'accept-encoding'].filter(Boolean).join(', '));
      if (takesGzip) reply.header('content-encoding', 'gzip');
      sendJson(reply, takesGzip ? gzipped : await promisify(gunzip)(gzipped));
      return reply;
    },
  );

  api.get(
    '/meta',
    {
      schema: {
        tags,
        summary: "The data's age and source, and the features that are set up",
        response: answers(Reply(schemas.MetaSchema)),
      },
    },
    (_request, reply) => {
      reply.header('cache-control', PUBLIC_CACHING);
      return { data: getMeta(context) };
    },
  );
}
