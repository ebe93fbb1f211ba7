import type { Base64 } from '../domain/primitives';
import type { Bytes, CryptoProvider } from '../platform/types';
import { decryptBytes, encryptBytes } from './aead';
import type { AccountKeys } from './keyTypes';

export type BackupKey = AccountKeys['backupKey'];

export interface BackupCipher {
  encryptFrame(frameIndex: number, plaintext: Bytes): Promise<Bytes>;
  /** Rejects with `decryption_failed` for an altered frame, or one from another index or file. */
  decryptFrame(frameIndex: number, envelope: Bytes): Promise<Bytes>;
}

export function createBackupCipher(
  crypto: CryptoProvider,
  key: BackupKey,
  fileId: Base64,
): BackupCipher {
  return {
    encryptFrame: (frameIndex, plaintext) =>
      encryptBytes(crypto, key, plaintext, ['backup_frame', fileId, frameIndex]),
    decryptFrame: (frameIndex, envelope) =>
      decryptBytes(crypto, key, envelope, ['backup_frame', fileId, frameIndex]),
  };
}

/** The first 32 bits of SHA-256. It detects accidental damage and authenticates nothing. */
export async function computeChecksum(crypto: CryptoProvider, content: Bytes): Promise<number> {
  return new DataView(await crypto.subtle.digest('SHA-256', content)).getUint32(0);
}
