import Type, { type Static } from 'typebox';
import { EVENT_KINDS, FEED_DAYS, MAX_FEED_DAYS } from '../core';
import {
  DateSchema,
  filterParameters,
  GradeSchema,
  Nullable,
  OneOf,
  pageParameters,
} from './common.schema';
import { RestaurantSchema } from './restaurant.schema';

export const GradeEventSchema = Type.Object({
  id: Type.String(),
  restaurantId: Type.String(),
  kind: OneOf(EVENT_KINDS),
  fromGrade: Nullable(GradeSchema),
  toGrade: Nullable(GradeSchema),
  date: DateSchema,
  stillClosed: Type.Boolean({
    description: 'The event continues a closure that began earlier and has not ended',
  }),
  restaurant: RestaurantSchema,
});
export type GradeEvent = Static<typeof GradeEventSchema>;

export const FeedQuerySchema = Type.Object({
  kind: Type.Optional(OneOf(EVENT_KINDS)),
  ...filterParameters,
  days: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_FEED_DAYS, default: FEED_DAYS })),
  ...pageParameters,
});
export type FeedQuery = Static<typeof FeedQuerySchema>;
