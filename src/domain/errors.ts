/** Every failure that a user can be told about. `src/i18n` holds one message per code. */
export const ERROR_CODES = [
  // Transport
  'network_unavailable',
  'timeout',
  'unauthenticated',
  'server_error',
  // General refusals
  'invalid_input',
  'permission_denied',
  'not_found',
  'rate_limited',
  // Device
  'storage_failed',
  'key_store_failed',
  'decryption_failed',
  'session_closed',
  // Plans and limits
  'asset_limit_reached',
  'share_limit_reached',
  'item_limit_reached',
  'item_too_large',
  'storage_limit_reached',
  // Account
  'account_deleted',
  // Vault
  'version_conflict',
  // Sharing
  // Documents
  // Billing
  'trial_unavailable',
  'store_unavailable',
  'purchase_cancelled',
  'purchase_refused',
  'purchase_not_found',
  // Backup
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values that the message of a code interpolates. They never hold vault content. */
export type ErrorDetails = Record<string, string | number>;

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

const RETRYABLE_CODES: readonly ErrorCode[] = [
  'network_unavailable',
  'timeout',
  'unauthenticated',
  'server_error',
];

/** True when the server may not have seen the request, so the same request must be sent again. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}
