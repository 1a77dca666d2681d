import type { Failure } from '@placard/domain';
import type { AxiosError } from 'axios';

const NETWORK_ERROR_MESSAGE = 'Placard is out of reach. Check your connection and try again.';
const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** A failed request. `message` is user-facing; `code` is the API's error code or NETWORK_ERROR. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function toApiError({ response }: AxiosError<Partial<Failure> | null>): ApiError {
  if (!response) return new ApiError('NETWORK_ERROR', NETWORK_ERROR_MESSAGE);
  // A proxy's error page has no error envelope.
  const failure = response.data?.error;
  return new ApiError(failure?.code ?? 'UNKNOWN', failure?.message ?? UNKNOWN_ERROR_MESSAGE);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The server rejects a malformed id as invalid. To the user it is an id that does not exist. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'NOT_FOUND') || hasErrorCode(error, 'INVALID_REQUEST');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNKNOWN_ERROR_MESSAGE;
}
