import type { Failure } from '@placard/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseDown, invalid, isDatabaseOutage, HttpError } from '../support/errors';

function describeInvalid({ validation, validationContext }: FastifyError): string {
  const [first] = validation ?? [];
  const subject = first?.instancePath.slice(1) || `The ${validationContext}`;
  const allowed = first?.params.allowedValues as string[] | undefined;
  if (allowed) return `${subject} must be one of ${allowed.join(', ')}.`;
  return `${subject} ${first?.keyword === 'pattern' ? 'is not valid' : first?.message?.toLowerCase()}.`;
}

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return invalid(describeInvalid(error));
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
  if (isDatabaseOutage(error)) return databaseDown();
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return new HttpError(500, 'INTERNAL', 'Something went wrong on our side. Try again.');
}

/** Shapes every failure. Nothing of an unexpected error reaches the caller. */
export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, retryAfterSeconds } = toHttpError(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('etag').header('cache-control', 'no-store');
  reply.code(statusCode).send({ error: { code, message } } satisfies Failure);
}
