import { AppError, type ErrorCode } from '../domain/errors';

/** Runs a device library's operation and rejects with an `AppError` of `code` if it fails. */
export async function wrapErrors<Result>(
  code: ErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new AppError(code, String(error));
  }
}
