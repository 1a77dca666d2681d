/** A request that we turn down on purpose. The message is shown to the user as it is. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** A fault that whoever runs a command can fix. It is printed as one sentence, without a stack. */
export class SetupError extends Error {}

export const notFound = (what: string) =>
  new HttpError(404, 'NOT_FOUND', `We could not find that ${what}.`);

/** Returns `value`, or throws a 404 that names `resourceName` if it is undefined. */
export function requireFound<Value>(value: Value | undefined, resourceName: string): Value {
  if (value === undefined) throw notFound(resourceName);
  return value;
}

export const invalid = (message: string) => new HttpError(400, 'INVALID_REQUEST', message);

/** Refuses with the first sentence that one of the shared input rules gave. */
export function requireValid(...problems: (string | undefined)[]): void {
  const problem = problems.find(Boolean);
  if (problem) throw invalid(problem);
}

export function tooMany(waitMs: number): HttpError {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  return new HttpError(429, 'RATE_LIMITED', `Too many tries. Try again in ${wait}.`, seconds);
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

export const deadLink = () =>
  new HttpError(400, 'INVALID_TOKEN', 'That link has expired or was already used.');

export const notSetUp = (feature: string) =>
  new HttpError(404, 'NOT_CONFIGURED', `${feature} is not set up on this server.`);

export const databaseDown = () =>
  new HttpError(503, 'UNAVAILABLE', 'Placard cannot reach its database. Try again in a moment.', 5);
