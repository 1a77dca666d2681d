import Type, { type Static } from 'typebox';
import { DateSchema, InstantSchema, Nullable } from './common.schema';

const ShiftSchema = Type.Object({
  start: Type.Integer({ description: 'Minutes after midnight in New York' }),
  end: Type.Integer({ description: 'The same; past 1440 when it ends on the next day' }),
});
export type Shift = Static<typeof ShiftSchema>;

const HoursSchema = Type.Object({
  week: Type.Array(Type.Array(ShiftSchema), { description: 'Monday first' }),
  special: Type.Array(Type.Object({ date: DateSchema, shifts: Type.Array(ShiftSchema) })),
});
export type Hours = Static<typeof HoursSchema>;

export const PlaceInfoSchema = Type.Object({
  placeId: Type.String(),
  rating: Nullable(Type.Number()),
  reviewCount: Nullable(Type.Integer()),
  priceLevel: Nullable(Type.Integer({ minimum: 1, maximum: 4 })),
  temporarilyClosed: Type.Boolean({
    description: "The provider's own mark, not a health department closure. Hours are then null",
  }),
  openNow: Nullable(Type.Boolean()),
  closesAt: Nullable(Type.String({ description: 'Such as "10 PM"' })),
  weekdayHours: Type.Array(Type.String()),
  hours: Nullable(HoursSchema),
  website: Nullable(Type.String()),
  source: Type.Object({
    name: Type.String(),
    url: Nullable(Type.String()),
    logoUrl: Nullable(Type.String()),
    starsUrl: Nullable(Type.String()),
  }),
  fetchedAt: InstantSchema,
});
export type PlaceInfo = Static<typeof PlaceInfoSchema>;
