import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Plain sentences for a person. The console is one. */
export type ProgressLog = Record<'info' | 'warn', (sentence: string) => void>;

/** PostgreSQL's errors carry the offending row in other fields, so only these are written. */
function describeError(error: Error & { code?: unknown }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
