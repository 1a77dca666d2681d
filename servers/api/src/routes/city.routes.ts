import { cityDate } from '@placard/domain';
import * as schemas from '@placard/domain/schemas';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import Type from 'typebox';
import { listGradeEvents } from '../services/catalog/feed.service';
import { searchRestaurants } from '../services/catalog/search.service';
import type { Context } from '../services/context';
import { getMeta } from '../services/meta.service';
import { requireFound } from '../support/errors';
import {
  buildResponseSchemas,
  type Api,
  getCacheableSnapshot,
  PUBLIC_CACHING,
  sendJson,
} from './route.helpers';

const { Reply } = schemas;
const tags = ['Restaurants'];
const params = Type.Object({ id: schemas.IdSchema });

const JSON_SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Helmet rebuilds the pages' policy for each request, which would take a tenth of a search's time. */
const JSON_ROUTE_OPTIONS = {
  helmet: false,
  onRequest(_request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction) {
    reply.headers(JSON_SECURITY_HEADERS);
    done();
  },
} as const;

const RELATED_ROUTES = [
  {
    path: '/restaurants/:id/neighbors',
    summary: 'The other restaurants at its address',
    itemSchema: schemas.RestaurantSchema,
    method: 'findNeighbors',
  },
  {
    path: '/restaurants/:id/alternatives',
    summary: 'Up to five clean records within a mile, the same cuisine first',
    itemSchema: schemas.NearbyRestaurantSchema,
    method: 'findAlternatives',
  },
  {
    path: '/restaurants/:id/branches',
    summary: 'The five nearest restaurants of the same name at other addresses',
    itemSchema: schemas.NearbyRestaurantSchema,
    method: 'findBranches',
  },
] as const;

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

export function cityRoutes(api: Api, context: Context) {
  api.get(
    '/restaurants',
    {
      ...JSON_ROUTE_OPTIONS,
      preValidation: dropEmptyParameters,
      schema: {
        tags,
        summary: 'Search by name, food, place, address, phone or pasted link',
        querystring: schemas.SearchQuerySchema,
        response: buildResponseSchemas(schemas.SearchPageSchema),
      },
    },
    ({ query }, reply) => {
      const snapshot =
        query.lat === undefined ? getCacheableSnapshot(context, reply) : context.catalog.snapshot;
      sendJson(reply, searchRestaurants(snapshot, query));
    },
  );

  api.get(
    '/restaurants/:id',
    {
      ...JSON_ROUTE_OPTIONS,
      schema: {
        tags,
        summary: 'A restaurant with its inspections and their violations',
        params,
        response: buildResponseSchemas(Reply(schemas.RestaurantDetailSchema)),
      },
    },
    ({ params }, reply) => ({
      data: requireFound(getCacheableSnapshot(context, reply).findDetail(params.id), 'restaurant'),
    }),
  );

  for (const { path, summary, itemSchema, method } of RELATED_ROUTES) {
    api.get(
      path,
      {
        ...JSON_ROUTE_OPTIONS,
        schema: {
          tags,
          summary,
          params,
          response: buildResponseSchemas(Reply(Type.Array(itemSchema))),
        },
      },
      ({ params }, reply) => ({
        data: requireFound(getCacheableSnapshot(context, reply)[method](params.id), 'restaurant'),
      }),
    );
  }

  api.get(
    '/inspections/:id',
    {
      ...JSON_ROUTE_OPTIONS,
      schema: {
        tags,
        summary: 'One inspection with its violations',
        params,
        response: buildResponseSchemas(Reply(schemas.InspectionSchema)),
      },
    },
    ({ params }, reply) => ({
      data: requireFound(
        getCacheableSnapshot(context, reply).findInspection(params.id),
        'inspection',
      ),
    }),
  );

  api.get(
    '/grade-events',
    {
      ...JSON_ROUTE_OPTIONS,
      preValidation: dropEmptyParameters,
      schema: {
        tags,
        summary:
          'Recently graded (the default), closed, reopened or poorly scored restaurants, newest first',
        querystring: schemas.FeedQuerySchema,
        response: buildResponseSchemas(schemas.FeedPageSchema),
      },
    },
    ({ query }, reply) => {
      const today = cityDate(context.clock());
      sendJson(reply, listGradeEvents(getCacheableSnapshot(context, reply, today), query, today));
    },
  );

  api.get(
    '/meta',
    {
      ...JSON_ROUTE_OPTIONS,
      schema: {
        tags,
        summary: "The data's age and source, and the features that are set up",
        response: buildResponseSchemas(Reply(schemas.MetaSchema)),
      },
    },
    (_request, reply) => {
      reply.header('cache-control', PUBLIC_CACHING);
      return { data: getMeta(context) };
    },
  );
}
