import type { Failure } from '@placard/domain';
import type { Translate } from '@placard/messages';
import type { AxiosError } from 'axios';

/** A failed request. `code` is the API's error code or NETWORK_ERROR. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly details: Partial<Failure['error']> = {},
  ) {
    super(`The request failed with code ${code}`);
  }
}

export function toApiError({ response }: AxiosError<Partial<Failure> | null>): ApiError {
  if (!response) return new ApiError('NETWORK_ERROR', { reason: 'network' });
  // A proxy's error page has no error envelope.
  const failure = response.data?.error;
  return new ApiError(failure?.code ?? 'UNKNOWN', failure);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The server rejects a malformed id as invalid. To the user it is an id that does not exist. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'NOT_FOUND') || hasErrorCode(error, 'INVALID_REQUEST');
}

/** Falls back on the server's English where it sent no reason, or one that this version lacks. */
export function getErrorMessage(t: Translate, error: unknown): string {
  const { reason, values, message } = error instanceof ApiError ? error.details : {};
  const translation = reason && t(`errors.${reason}`, { ...values, defaultValue: '' });
  return translation || (message ? t('errors.untranslated', { message }) : t('errors.unknown'));
}
