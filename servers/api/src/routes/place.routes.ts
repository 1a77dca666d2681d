import { IdSchema, PlaceInfoSchema, Reply } from '@placard/domain/schemas';
import Type from 'typebox';
import type { Context } from '../services/context';
import { createPlaceService } from '../services/place.service';
import { buildResponseSchemas, getClientKey, type Api } from './route.helpers';

export function placeRoutes(api: Api, context: Context) {
  const getPlace = createPlaceService(context);
  api.get(
    '/place/:placeId',
    {
      schema: {
        tags: ['Restaurants'],
        summary: 'Ratings, hours and website',
        description:
          '404 without a confident match; 429 when the client has used its share of uncached lookups; 502 when the provider fails.',
        params: Type.Object({ placeId: IdSchema }),
        response: buildResponseSchemas(Reply(PlaceInfoSchema)),
      },
    },
    async request => ({ data: await getPlace(request.params.placeId, getClientKey(request)) }),
  );
}
