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
  lastSeenInspectionDate: Nullable(DateSchema),
  createdAt: InstantSchema,
  changed: Type.Boolean(),
  newInspection: Type.Boolean({ description: 'The last full inspection has not been seen' }),
  restaurant: RestaurantSchema,
});
export type Favorite = Static<typeof FavoriteSchema>;

const SeenDateSchema = Type.Optional(Nullable(Type.String({ format: 'date', pattern: '^[12]' })));

/** What a screen showed, which may be older than what the server knows. */
export const SeenSchema = Type.Object({
  grade: GradeSchema,
  status: StatusSchema,
  listed: Type.Optional(Type.Boolean()),
  closedDate: SeenDateSchema,
  /** The day of the last full inspection. */
  inspectionDate: SeenDateSchema,
});
export type Seen = Static<typeof SeenSchema>;
export type SeenState = Required<Seen>;
