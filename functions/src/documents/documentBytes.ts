import { AppError } from '../../../src/domain/errors';
import { MAX_DOCUMENT_BYTES_PER_VAULT } from '../../../src/domain/limits';
import type { VaultUpdate } from '../vault/vaultUpdate';

/** Counts `sizeBytes` toward the vault's limit, or rejects if they do not fit. */
export function reserveDocumentBytes(update: VaultUpdate, sizeBytes: number): void {
  const totalBytes = update.vault.document_bytes + sizeBytes;
  if (totalBytes > MAX_DOCUMENT_BYTES_PER_VAULT) {
    throw new AppError(
      'storage_limit_reached',
      `document_bytes ${totalBytes} would exceed ${MAX_DOCUMENT_BYTES_PER_VAULT}`,
    );
  }
  update.addToCounter('document_bytes', sizeBytes);
}
