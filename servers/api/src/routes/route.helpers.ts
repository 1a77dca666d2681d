import { normalizeIP } from '@fastify/rate-limit';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import type { User } from '@placard/domain';
import { FailureSchema } from '@placard/domain/schemas';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import Type, { type TSchema } from 'typebox';
import type { Context } from '../services/context';
import { findMember } from '../services/members/session.service';
import { createError } from '../support/errors';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

const FAILURES = { '4xx': FailureSchema, '5xx': FailureSchema };

export const buildResponseSchemas = <T extends TSchema>(body: T) => ({ 200: body, ...FAILURES });

export const NO_CONTENT = {
  204: Type.Unsafe<void>({ type: 'null', description: 'Done' }),
  ...FAILURES,
};

export const MEMBERS_ONLY = [{ session: [] }];

export function getSessionToken(request: FastifyRequest): string | null {
  return /^Bearer ([\w-]{1,200})$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

/** The caller's identity comes from the token and from nowhere else. */
export async function requireMember(context: Context, request: FastifyRequest): Promise<User> {
  const member = await findMember(context, getSessionToken(request));
  if (!member) throw createError('signInRequired');
  return member;
}

/** Who a limit is counted against. One IPv6 subscriber has a whole /64 to choose addresses from. */
export const getClientKey = ({ ip }: FastifyRequest) => normalizeIP(ip);

/** A replica takes up to 5 s to serve a new import, so a proxy's copy is never a minute behind. */
export const PUBLIC_CACHING = 'public, max-age=0, s-maxage=50';

/**
 * Marks `reply` as cacheable, for a response that depends only on its URL, the returned snapshot
 * and `etagSuffix`.
 */
export function getCacheableSnapshot(context: Context, reply: FastifyReply, etagSuffix = '') {
  const { snapshot } = context.catalog;
  reply.header('cache-control', PUBLIC_CACHING).header('etag', `W/"${snapshot.etag}${etagSuffix}"`);
  return snapshot;
}

export function addVaryHeader(reply: FastifyReply, headerName: string) {
  reply.header('vary', [reply.getHeader('vary'), headerName].filter(Boolean).join(', '));
}

/** Sends a body that is JSON already. */
export function sendJson(reply: FastifyReply, json: Buffer) {
  reply.header('content-type', 'application/json; charset=utf-8').send(json);
}
