import type { Failure } from '@placard/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  createError,
  createInvalidRequestError,
  HttpError,
  isDatabaseOutage,
} from '../support/errors';

function describeInvalid({ validation, validationContext }: FastifyError): string {
  const [first] = validation ?? [];
  const subject = first?.instancePath.slice(1) || `The ${validationContext}`;
  const allowed = first?.params.allowedValues as string[] | undefined;
  if (allowed) return `${subject} must be one of ${allowed.join(', ')}.`;
  return `${subject} ${first?.keyword === 'pattern' ? 'is not valid' : first?.message?.toLowerCase()}.`;
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return createInvalidRequestError(describeInvalid(error));
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit / 1024;
    return new HttpError(413, 'TOO_LARGE', `The request is over the limit of ${limit} kB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    const message = error.code?.startsWith('FST_ERR_CTP')
      ? 'The body must be valid JSON, sent as application/json.'
      : 'That request cannot be read.';
    return new HttpError(error.statusCode, 'INVALID_REQUEST', message);
  }
  if (isDatabaseOutage(error)) return createError('databaseUnavailable');
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return createError('internal');
}

/** Shapes every failure. Nothing of an unexpected error reaches the caller. */
export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, details } = toHttpError(error, request);
  const { retryAfterSeconds, reason, values } = details;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('etag').header('cache-control', 'no-store');
  reply.code(statusCode).send({ error: { code, message, reason, values } } satisfies Failure);
}
