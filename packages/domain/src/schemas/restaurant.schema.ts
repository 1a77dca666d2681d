import Type, { type Static } from 'typebox';
import { PESTS, QUERY_LENGTH, SORT_ORDERS } from '../core';
import { THEME_IDS } from '../records/theme.rules';
import {
  BoroughSchema,
  DateSchema,
  filterParameters,
  GradeSchema,
  InstantSchema,
  Nullable,
  OneOf,
  Page,
  pageParameters,
  StatusSchema,
} from './common.schema';
import { InspectionSchema } from './inspection.schema';

const createScoreSchema = (description: string) =>
  Nullable(Type.Object({ date: DateSchema, score: Type.Integer() }, { description }));

/** What a row or a heading needs. */
const ListingSchema = Type.Object({
  id: Type.String(),
  name: Nullable(Type.String({ description: 'As the city spells it, mostly in capitals' })),
  building: Nullable(Type.String()),
  street: Nullable(Type.String()),
  borough: Nullable(BoroughSchema),
  neighborhood: Nullable(Type.String({ description: 'Model-labelled; null without a position' })),
  zip: Nullable(Type.String()),
  phone: Nullable(Type.String({ description: 'Ten digits' })),
  cuisine: Nullable(Type.String()),
  lat: Nullable(Type.Number()),
  lng: Nullable(Type.Number()),
  currentGrade: GradeSchema,
  gradeDate: Nullable(DateSchema),
  latestScore: Nullable(Type.Integer({ description: 'May be from a later visit than the grade' })),
  lastInspectionDate: Nullable(DateSchema),
  caution: createScoreSchema('The last full inspection, where it is worse than the grade suggests'),
  lastFullInspection: createScoreSchema('Excludes partial visits, such as a reopening check'),
  pendingInspection: createScoreSchema('The full inspection behind a current Grade Pending'),
  recentPests: Type.Array(OneOf(PESTS), {
    description: 'Codes 04K, 04L and 04M, cited on or after the day of the last full inspection',
  }),
  pestSightings: Type.Array(Type.Object({ date: DateSchema, pests: Type.Array(OneOf(PESTS)) }), {
    description: 'The pests of that period by day, newest first',
  }),
  closureThemes: Type.Array(OneOf(THEME_IDS), {
    description: 'The serious findings of the day that a current closure began',
  }),
  noPests: Type.Boolean({
    description: 'None cited since the oldest of the last four full inspections',
  }),
  cleanRecord: Type.Boolean(),
  status: StatusSchema,
  closedDate: Nullable(DateSchema),
  reopenedDate: Nullable(DateSchema),
  listed: Type.Boolean({ description: "False once it has left the city's records" }),
});
export type Listing = Static<typeof ListingSchema>;

export const RestaurantSchema = Type.Object({
  ...ListingSchema.properties,
  placeId: Nullable(Type.String({ description: 'The key for /place; null without ratings' })),
  updatedAt: InstantSchema,
});
export type Restaurant = Static<typeof RestaurantSchema>;

export const NearbyRestaurantSchema = Type.Object({
  ...RestaurantSchema.properties,
  distanceMeters: Type.Integer(),
});
export type NearbyRestaurant = Static<typeof NearbyRestaurantSchema>;

const ScoreComparisonSchema = Type.Object(
  {
    inspectionCount: Type.Integer(),
    average: Type.Integer(),
    cuisineAverage: Nullable(Type.Integer()),
    cityAverage: Type.Integer(),
  },
  {
    description: 'Average scores over the last four full inspections; null with too few to compare',
  },
);
export type ScoreComparison = Static<typeof ScoreComparisonSchema>;

export const RestaurantDetailSchema = Type.Object({
  ...RestaurantSchema.properties,
  neighborCount: Type.Integer({ description: 'Other listed restaurants at this address' }),
  comparison: Nullable(ScoreComparisonSchema),
  inspections: Type.Array(InspectionSchema, {
    description: 'Newest first; within a day, the one that speaks for the day comes first',
  }),
});
export type RestaurantDetail = Static<typeof RestaurantDetailSchema>;

export const SearchQuerySchema = Type.Object({
  q: Type.Optional(Type.String({ minLength: QUERY_LENGTH.min, maxLength: QUERY_LENGTH.max })),
  ...filterParameters,
  sort: Type.Optional(OneOf(SORT_ORDERS)),
  lat: Type.Optional(Type.Number({ minimum: -90, maximum: 90 })),
  lng: Type.Optional(Type.Number({ minimum: -180, maximum: 180 })),
  ...pageParameters,
});
export type SearchQuery = Static<typeof SearchQuerySchema>;

const SearchResultSchema = Type.Object({
  ...RestaurantSchema.properties,
  similar: Type.Boolean({ description: 'A loose match, listed after every true one' }),
  outsidePlace: Type.Boolean({ description: 'It is not in the place that the query names' }),
  distanceMeters: Nullable(
    Type.Integer({ description: 'From the position, or else from the place that the query names' }),
  ),
});
export type SearchResult = Static<typeof SearchResultSchema>;

const SearchInterpretationSchema = Type.Object({
  cuisine: Nullable(
    Type.String({ description: 'Set when the query asks for a cuisine, not a name' }),
  ),
  place: Nullable(
    Type.Object({
      kind: OneOf(['area', 'venue', 'landmark', 'corner', 'street', 'address']),
      name: Type.String({ description: "Streets are in the city's spelling; a corner is 'A & B'" }),
    }),
  ),
  matchCount: Type.Integer({
    description: 'The results that are neither similar nor outside the place',
  }),
});
export type SearchInterpretation = Static<typeof SearchInterpretationSchema>;

export const SearchPageSchema = Type.Object({
  ...Page(SearchResultSchema).properties,
  interpretation: SearchInterpretationSchema,
});
export type SearchPage = Static<typeof SearchPageSchema>;
