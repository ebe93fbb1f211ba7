/** Limits that hold on every plan. */
export const MAX_ITEMS_PER_VAULT = 2000;
export const MAX_ITEM_BYTES = 64 * 1024;
export const MAX_NOMINEES_PER_ITEM = 20;
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const MAX_DOCUMENT_BYTES_PER_VAULT = 1024 * 1024 * 1024;
export const MAX_ITEM_HISTORY_LENGTH = 20;
export const SOFT_DELETE_RETENTION_DAYS = 30;
export const REQUEST_TIMEOUT_MS = 15_000;
