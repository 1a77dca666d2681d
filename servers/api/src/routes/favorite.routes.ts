import { FavoriteSchema, IdSchema, Page, SeenSchema } from '@placard/domain/schemas';
import Type from 'typebox';
import type { Context } from '../services/context';
import * as favorites from '../services/members/favorite.service';
import {
  buildResponseSchemas,
  type Api,
  requireMember,
  MEMBERS_ONLY,
  NO_CONTENT,
} from './route.helpers';

const group = { tags: ['Favorites'], security: MEMBERS_ONLY };
const change = { ...group, params: Type.Object({ restaurantId: IdSchema }), response: NO_CONTENT };

export function favoriteRoutes(api: Api, context: Context) {
  api.get(
    '/favorites',
    {
      schema: {
        ...group,
        summary: 'All of them, changed ones first',
        response: buildResponseSchemas(Page(FavoriteSchema)),
      },
    },
    async request => {
      const data = await favorites.listFavorites(context, await requireMember(context, request));
      return { data, total: data.length, nextCursor: null };
    },
  );

  api.put(
    '/favorites/:restaurantId',
    { schema: { ...change, summary: 'Save; safe to repeat' } },
    async (request, reply) => {
      await favorites.saveFavorite(
        context,
        await requireMember(context, request),
        request.params.restaurantId,
      );
      return reply.code(204).send();
    },
  );

  api.delete(
    '/favorites/:restaurantId',
    { schema: { ...change, summary: 'Remove; safe to repeat' } },
    async (request, reply) => {
      await favorites.removeFavorite(
        context,
        await requireMember(context, request),
        request.params.restaurantId,
      );
      return reply.code(204).send();
    },
  );

  api.put(
    '/favorites/:restaurantId/seen',
    { schema: { ...change, summary: 'Record what a screen showed', body: SeenSchema } },
    async (request, reply) => {
      const member = await requireMember(context, request);
      await favorites.markSeen(context, member, request.params.restaurantId, request.body);
      return reply.code(204).send();
    },
  );
}
