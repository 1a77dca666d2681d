import Type, { type Static } from 'typebox';
import { CRITICAL_FLAGS } from '../core';
import { DateSchema, GradeSchema, Nullable, OneOf } from './common.schema';

const ViolationSchema = Type.Object({
  id: Type.String(),
  inspectionId: Type.String(),
  code: Type.String(),
  description: Nullable(Type.String()),
  critical: OneOf(CRITICAL_FLAGS),
});
export type Violation = Static<typeof ViolationSchema>;

export const InspectionSchema = Type.Object({
  id: Type.String(),
  restaurantId: Type.String(),
  date: DateSchema,
  type: Nullable(Type.String()),
  action: Nullable(Type.String()),
  score: Nullable(Type.Integer()),
  grade: Nullable(GradeSchema),
  gradeDate: Nullable(DateSchema),
  hasCritical: Type.Boolean(),
  revision: Nullable(
    Type.Object(
      {
        previousScore: Nullable(Type.Integer()),
        previousGrade: Nullable(GradeSchema),
        date: DateSchema,
      },
      { description: 'What the city first published, and the day that we saw it change' },
    ),
  ),
  violations: Type.Array(ViolationSchema, { description: 'Critical ones first, then by code' }),
});
export type Inspection = Static<typeof InspectionSchema>;
