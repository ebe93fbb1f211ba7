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
  'sign_in_code_incorrect',
  'sign_in_code_exhausted',
  'sign_in_code_expired',
  'sign_in_rate_limited',
  'sign_in_expired',
  'account_exists',
  'recovery_phrase_mismatch',
  'pin_incorrect',
  'pin_locked',
  'device_not_registered',
  'account_deleted',
  // Vault
  'version_conflict',
  // Sharing
  'share_address_invalid',
  'share_address_own',
  'share_already_exists',
  'share_scope_empty',
  'share_changed',
  'share_ended',
  'share_key_changed',
  'share_policy_invalid',
  'invitation_not_sent',
  'invitation_sent_recently',
  // Documents
  'file_too_large',
  'image_too_large',
  'file_empty',
  'file_damaged',
  'file_unsupported',
  'upload_expired',
  'document_incomplete',
  'cancelled',
  // Billing
  'trial_unavailable',
  'store_unavailable',
  'purchase_cancelled',
  'purchase_refused',
  'purchase_not_found',
  // Backup
  'backup_unrecognized',
  'backup_version_unsupported',
  'backup_phrase_mismatch',
  'backup_damaged',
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
