import Type, { type Static } from 'typebox';
import { QUERY_LENGTH } from '../core';
import {
  BoroughSchema,
  DateSchema,
  filterParameters,
  GradeSchema,
  InstantSchema,
  Nullable,
  pageParameters,
  StatusSchema,
} from './common.schema';
import { InspectionSchema } from './inspection.schema';

/** What a row or a heading needs. */
const ListingSchema = Type.Object({
  id: Type.String(),
  name: Nullable(Type.String({ description: 'As the city spells it, mostly in capitals' })),
  building: Nullable(Type.String()),
  street: Nullable(Type.String()),
  borough: Nullable(BoroughSchema),
  zip: Nullable(Type.String()),
  phone: Nullable(Type.String({ description: 'Ten digits' })),
  cuisine: Nullable(Type.String()),
  lat: Nullable(Type.Number()),
  lng: Nullable(Type.Number()),
  currentGrade: GradeSchema,
  gradeDate: Nullable(DateSchema),
  latestScore: Nullable(Type.Integer({ description: 'May be from a later visit than the grade' })),
  lastInspectionDate: Nullable(DateSchema),
  caution: Nullable(
    Type.Object(
      { score: Type.Integer(), date: DateSchema },
      { description: 'A newer inspection that went worse than the grade suggests' },
    ),
  ),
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

export const RestaurantDetailSchema = Type.Object({
  ...RestaurantSchema.properties,
  neighborCount: Type.Integer({ description: 'Other listed restaurants at this address' }),
  inspections: Type.Array(InspectionSchema, {
    description: 'Newest first; within a day, the one that speaks for the day comes first',
  }),
});
export type RestaurantDetail = Static<typeof RestaurantDetailSchema>;

export const SearchQuerySchema = Type.Object({
  q: Type.Optional(Type.String({ minLength: QUERY_LENGTH.min, maxLength: QUERY_LENGTH.max })),
  ...filterParameters,
  lat: Type.Optional(Type.Number({ minimum: -90, maximum: 90 })),
  lng: Type.Optional(Type.Number({ minimum: -180, maximum: 180 })),
  ...pageParameters,
});
export type SearchQuery = Static<typeof SearchQuerySchema>;

export const SearchResultSchema = Type.Object({
  ...RestaurantSchema.properties,
  similar: Type.Boolean({ description: 'A loose match, listed after every true one' }),
  distanceMeters: Nullable(Type.Integer()),
});
export type SearchResult = Static<typeof SearchResultSchema>;
