import { FirebaseError } from 'firebase/app';

import { AppError, type ErrorCode } from '../domain/errors';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import { operationFailureSchema } from '../domain/operations/transport';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  // The SDK reports a failed fetch as `internal`. The server's own errors all carry `details`.
  'functions/internal': 'network_unavailable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'auth/network-request-failed': 'network_unavailable',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'rate_limited',
  'auth/invalid-custom-token': 'unauthenticated',
  // Not `account_deleted`, which erases the device: an operator can enable the user again.
  'auth/user-disabled': 'unauthenticated',
  // Firestore's codes have no prefix.
  unavailable: 'network_unavailable',
  unauthenticated: 'unauthenticated',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
};

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (!(error instanceof FirebaseError)) {
    return new AppError('server_error', String(error));
  }
  const failure = operationFailureSchema.safeParse('details' in error ? error.details : null);
  return failure.success
    ? new AppError(failure.data.code, error.message, failure.data.details)
    : new AppError(ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'server_error', error.message);
}

/**
 * Rejects only with an `AppError`, and with `timeout` after `REQUEST_TIMEOUT_MS`. The SDKs' own
 * timeouts do not cover refreshing the ID token, and a Firestore write never settles offline.
 */
export async function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `No reply within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw convertToAppError(error);
  } finally {
    clearTimeout(timer);
  }
}
