import { deriveBackupKey } from '../src/crypto/accountKeys';
import { getChunkCount } from '../src/domain/documents/chunkLayout';
import type { Bytes } from '../src/platform/types';
import { createWebCryptoProvider } from '../src/platform/web/cryptoProvider';
import { getPhraseEntropy } from '../src/services/account/signInService';
import { verifyHeader } from '../src/services/backup/backupHeader';
import {
  type OpenedBackup,
  readBackup,
  type StoredDocument,
} from '../src/services/backup/readBackup';
import { createPickedFile } from './fakes/memoryFiles';

/** Exported by the first release. Never regenerate it: every later release must open it. */
export const BACKUP_FIXTURE_PATH = 'testing/fixtures/backupV1.sandook';

/** The BIP-39 test vector for 32 zero bytes. */
export const BACKUP_FIXTURE_PHRASE = `${'abandon '.repeat(23)}art`;

export function createBackupFile(content: Uint8Array) {
  const mime = 'application/octet-stream';
  return createPickedFile({ name: 'Backup.sandook', mime, content: new Uint8Array(content) });
}

export async function openBackupFile(
  content: Uint8Array,
  recoveryPhrase: string,
): Promise<OpenedBackup> {
  const crypto = createWebCryptoProvider();
  const file = createBackupFile(content);
  const key = await deriveBackupKey(crypto, getPhraseEntropy(recoveryPhrase));
  return readBackup(crypto, file, await verifyHeader(crypto, file, key));
}

export async function readStoredContent(document: StoredDocument): Promise<Buffer> {
  const chunks: Bytes[] = [];
  for (let chunkIndex = 0; chunkIndex < getChunkCount(document.size_bytes); chunkIndex++) {
    chunks.push(await document.readChunk(chunkIndex));
  }
  return Buffer.concat(chunks);
}

export function flipByte(content: Uint8Array, offset: number): Uint8Array {
  return content.map((byte, index) => (index === offset ? 255 - byte : byte));
}
