import Type, { type Static } from 'typebox';
import { DateSchema, GradeSchema, InstantSchema, Nullable, StatusSchema } from './common.schema';
import { RestaurantSchema } from './restaurant.schema';

export const FavoriteSchema = Type.Object({
  userId: Type.String(),
  restaurantId: Type.String(),
  gradeAtSave: GradeSchema,
  lastSeenGrade: GradeSchema,
  lastSeenStatus: StatusSchema,
  lastSeenListed: Type.Boolean(),
  lastSeenClosedDate: Nullable(DateSchema),
  createdAt: InstantSchema,
  changed: Type.Boolean(),
  restaurant: RestaurantSchema,
});
export type Favorite = Static<typeof FavoriteSchema>;

/** What a screen showed, which may be older than what the server knows. */
export const SeenSchema = Type.Object({
  grade: GradeSchema,
  status: StatusSchema,
  listed: Type.Optional(Type.Boolean()),
  closedDate: Type.Optional(Nullable(Type.String({ format: 'date', pattern: '^[12]' }))),
});
export type Seen = Static<typeof SeenSchema>;
