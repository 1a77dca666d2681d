import Type, { type Static } from 'typebox';
import { DateSchema, InstantSchema, Nullable } from './common.schema';

export const DirectoryQuerySchema = Type.Object({
  block: Type.Optional(
    Type.Integer({
      minimum: 0,
      maximum: 9999,
      description: 'The index of the only block to return',
    }),
  ),
});

export const DirectorySchema = Type.Object({
  format: Type.Integer({ description: 'Raised when the layout of a block changes' }),
  lastRefreshedAt: Nullable(InstantSchema),
  recordDate: Nullable(DateSchema),
  blockCount: Type.Integer(),
  blocks: Type.Array(
    Type.String({ description: 'Some restaurants: a line for each field, a tab between values' }),
  ),
});
export type Directory = Static<typeof DirectorySchema>;
