import type { Failure } from '@placard/domain';
import type { ErrorReason } from '@placard/messages';
import { TRANSLATORS } from './translators';

interface ErrorDetails extends Pick<Failure['error'], 'reason' | 'values'> {
  retryAfterSeconds?: number;
}

/** A request that is rejected on purpose. Only errors that a user of the app can meet have a `reason`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** A fault that whoever runs a command can fix. It is printed as one sentence, without a stack. */
export class SetupError extends Error {}

/** Any other reason is an invalid request. */
const RESPONSES: Partial<
  Record<ErrorReason, [statusCode: number, code: string, retryAfterSeconds?: number]>
> = {
  expiredLink: [400, 'INVALID_TOKEN'],
  otherAccountLink: [400, 'INVALID_TOKEN'],
  signInRequired: [401, 'UNAUTHORIZED'],
  wrongPassword: [401, 'INVALID_CREDENTIALS'],
  appleRejected: [401, 'INVALID_APPLE_TOKEN'],
  accountDeleted: [401, 'ACCOUNT_DELETED'],
  restaurantNotFound: [404, 'NOT_FOUND'],
  inspectionNotFound: [404, 'NOT_FOUND'],
  noRatings: [404, 'NOT_FOUND'],
  appleNotConfigured: [404, 'NOT_CONFIGURED'],
  mailNotConfigured: [404, 'NOT_CONFIGURED'],
  emailTaken: [409, 'EMAIL_TAKEN'],
  tooManyFavorites: [409, 'TOO_MANY_FAVORITES'],
  rateLimited: [429, 'RATE_LIMITED'],
  busy: [429, 'RATE_LIMITED', 5],
  internal: [500, 'INTERNAL'],
  appleUnavailable: [502, 'APPLE_UNAVAILABLE'],
  ratingsUnavailable: [502, 'PROVIDER_UNAVAILABLE'],
  databaseUnavailable: [503, 'UNAVAILABLE', 5],
  recordsLoading: [503, 'UNAVAILABLE', 5],
};

export function createError(reason: ErrorReason, details: ErrorDetails = {}): HttpError {
  const [statusCode, code, retryAfterSeconds] = RESPONSES[reason] ?? [400, 'INVALID_REQUEST'];
  const message = TRANSLATORS.en(`errors.${reason}`, { ...details.values });
  return new HttpError(statusCode, code, message, { reason, retryAfterSeconds, ...details });
}

export const createNotFoundError = (resourceName: string) =>
  new HttpError(404, 'NOT_FOUND', `We could not find that ${resourceName}.`);

export const createInvalidRequestError = (message: string) =>
  new HttpError(400, 'INVALID_REQUEST', message);

export function createRateLimitError(waitMs: number): HttpError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return createError('rateLimited', {
    retryAfterSeconds,
    values: { count: Math.ceil(retryAfterSeconds / 60) },
  });
}

/** Returns `value`, or throws a 404 that names `resource` if it is undefined. */
export function requireFound<Value>(
  value: Value | undefined,
  resource: 'restaurant' | 'inspection',
): Value {
  if (value === undefined) throw createError(`${resource}NotFound`);
  return value;
}

/** Throws the first error that one of the shared input rules returned. */
export function requireValid(...reasons: (ErrorReason | '' | undefined)[]): void {
  const reason = reasons.find(Boolean);
  if (reason) throw createError(reason);
}

/** An error in a few words, with its cause: fetch says only "fetch failed" by itself. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const own = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${own}: ${explain(error.cause)}` : own;
}

const OUTAGE_CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_|08|53300|57P)/;
// pg gives these no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** Other services' clients wrap their own failures, so a bare network error is PostgreSQL's. */
export function isDatabaseOutage(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);
}
