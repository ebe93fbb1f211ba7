import type { TFunction } from 'i18next';

import { AppError, type ErrorCode, type ErrorDetails } from '../domain/errors';

/** Fails to compile when an `ErrorCode` has no key in `en/errors.json`. */
export function getErrorCodeMessage(
  t: TFunction,
  code: ErrorCode,
  details: ErrorDetails = {},
): string {
  return t(`errors.${code}`, { replace: details });
}

export function getErrorMessage(t: TFunction, error: unknown): string {
  return error instanceof AppError
    ? getErrorCodeMessage(t, error.code, error.details)
    : getErrorCodeMessage(t, 'unknown');
}
