import Type, { type Static, type TSchema } from 'typebox';
import {
  BOROUGHS,
  DEFAULT_PAGE_SIZE,
  type FilterName,
  FILTERS,
  type FilterValue,
  GRADES,
  mapValues,
  STATUSES,
} from '../core';

/**
 * Written as a list of types because a union would let Fastify's coercion turn null into "" or 0,
 * and would make its serialiser validate every value to pick a branch.
 */
export function Nullable<T extends TSchema>(schema: T) {
  const { type, enum: values } = schema as { type?: string; enum?: unknown[] };
  return Type.Unsafe<Static<T> | null>({
    ...schema,
    type: [type, 'null'],
    ...(values && { enum: [...values, null] }),
  });
}

export function OneOf<const T extends readonly string[]>(values: T) {
  return Type.Unsafe<T[number]>({ type: 'string', enum: [...values] });
}

export const BoroughSchema = OneOf(BOROUGHS);
export const GradeSchema = OneOf(GRADES);
export const StatusSchema = OneOf(STATUSES);
export const DateSchema = Type.String({ description: 'A calendar date, YYYY-MM-DD' });
export const InstantSchema = Type.String({ description: 'An ISO 8601 instant in UTC' });
export const IdSchema = Type.String({ pattern: '^[A-Za-z0-9_.-]{1,100}$' });

export const Reply = <T extends TSchema>(data: T) => Type.Object({ data });
export type Reply<T> = Static<ReturnType<typeof Reply<Type.TUnsafe<T>>>>;

export const Page = <T extends TSchema>(item: T) =>
  Type.Object({
    data: Type.Array(item),
    total: Type.Integer(),
    nextCursor: Nullable(Type.String()),
  });
export type Page<T> = Static<ReturnType<typeof Page<Type.TUnsafe<T>>>>;

export const pageParameters = {
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 100, default: DEFAULT_PAGE_SIZE })),
  cursor: Type.Optional(
    Type.String({ pattern: '^[0-9]{1,7}$', description: 'The nextCursor of the page before' }),
  ),
};

export const filterParameters = mapValues(FILTERS, ({ values, isOpenSet }) =>
  Type.Optional(isOpenSet ? Type.String({ maxLength: 100, examples: values }) : OneOf(values)),
) as {
  [Name in FilterName]: Type.TOptional<Type.TUnsafe<FilterValue<Name>>>;
};

export const FailureSchema = Type.Object({
  error: Type.Object({
    code: Type.String(),
    message: Type.String({ description: 'In English, and fit to show to the user' }),
    reason: Type.Optional(
      Type.String({ description: "The message's id, for showing it in another language" }),
    ),
    values: Type.Optional(
      Type.Object({ count: Type.Integer() }, { description: 'What that message quotes' }),
    ),
  }),
});
export type Failure = Static<typeof FailureSchema>;
