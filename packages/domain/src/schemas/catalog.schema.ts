import Type, { type Static } from 'typebox';
import { DateSchema, InstantSchema, Nullable } from './common.schema';

const CatalogHeaderSchema = Type.Object({
  version: Type.String({ description: 'Opaque; unique across imports and databases' }),
  lastRefreshedAt: Nullable(InstantSchema),
  recordDate: Nullable(DateSchema),
  hasRatings: Type.Boolean(),
});
export type CatalogHeader = Static<typeof CatalogHeaderSchema>;

export const CatalogPartSchema = Type.Object({
  format: Type.Integer({ description: 'A client must ignore a format that it does not know' }),
  header: CatalogHeaderSchema,
  descriptions: Type.Record(Type.String(), Type.String(), {
    description: 'Violation descriptions by id',
  }),
  dictionaries: Type.Record(Type.String(), Type.Array(Type.Unknown()), {
    description: 'The values of the dictionary-coded cells of this part',
  }),
  columns: Type.Record(Type.String(), Type.String(), {
    description: 'For each field, one cell per restaurant, separated by tabs',
  }),
});
export type CatalogPart = Static<typeof CatalogPartSchema>;

export const CatalogChangesQuerySchema = Type.Object({
  since: Type.String({
    pattern: '^[\\w.-]{1,100}$',
    description: 'The version that the client has',
  }),
});
