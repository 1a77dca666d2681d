import Type, { type Static } from 'typebox';
import { EVENT_KINDS, FEED_DAYS, MAX_FEED_DAYS } from '../core';
import { THEME_IDS } from '../records/theme.rules';
import {
  DateSchema,
  filterParameters,
  GradeSchema,
  Nullable,
  OneOf,
  Page,
  pageParameters,
} from './common.schema';
import { RestaurantSchema } from './restaurant.schema';

const DaySummarySchema = Type.Object({
  date: DateSchema,
  score: Nullable(Type.Integer()),
  themes: Type.Array(OneOf(THEME_IDS), { description: 'The serious themes cited that day' }),
});
export type DaySummary = Static<typeof DaySummarySchema>;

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
  closure: Nullable(
    Type.Object(
      { startDate: Nullable(DateSchema), endDate: Nullable(DateSchema) },
      { description: 'Each date is null if it is not on record' },
    ),
  ),
  finding: Nullable(DaySummarySchema),
  restaurant: RestaurantSchema,
});
export type GradeEvent = Static<typeof GradeEventSchema>;

export const FeedPageSchema = Type.Object({
  ...Page(GradeEventSchema).properties,
  totalsByDate: Type.Record(Type.String(), Type.Integer(), {
    description: 'For each date on this page, its events on all pages',
  }),
});
export type FeedPage = Static<typeof FeedPageSchema>;

export const FeedQuerySchema = Type.Object({
  kind: Type.Optional(OneOf(EVENT_KINDS)),
  ...filterParameters,
  /** Applies only to the kind `graded`. */
  trend: Type.Optional(OneOf(['worse'] as const)),
  days: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_FEED_DAYS, default: FEED_DAYS })),
  ...pageParameters,
});
export type FeedQuery = Static<typeof FeedQuerySchema>;
