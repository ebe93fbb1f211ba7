import type { BackupCipher } from '../../crypto/backupCipher';
import {
  type BackupDocument,
  type BackupEntry,
  backupEntrySchema,
  type BackupManifest,
  type BackupOmission,
} from '../../domain/backup/backupEntries';
import { CHUNK_PLAINTEXT_BYTES, getChunkCount } from '../../domain/documents/chunkLayout';
import { AppError, getErrorCode } from '../../domain/errors';
import type { VaultItem } from '../../domain/vaultContent';
import type { Bytes, CryptoProvider } from '../../platform/types';
import type { TransferOptions } from '../documents/documentTypes';
import { assertNotAborted } from '../documents/openedDocument';
import {
  createFrameReader,
  FIRST_FRAME_POSITION,
  type FramePosition,
  getPositionAfterContent,
} from './backupFrames';
import type { BackupSource } from './backupHeader';

export interface StoredDocument extends BackupDocument {
  isDamaged: boolean;
  /** Decrypts one chunk from the file. */
  readChunk(chunkIndex: number): Promise<Bytes>;
}

/** A verified file. It exists only in memory, and documents' content stays in the file. */
export interface OpenedBackup {
  manifest: BackupManifest;
  items: VaultItem[];
  documents: StoredDocument[];
  omissions: BackupOmission[];
}

function parseEntry(crypto: CryptoProvider, plaintext: Bytes): BackupEntry {
  const result = backupEntrySchema.safeParse(JSON.parse(crypto.decodeUtf8(plaintext)));
  if (!result.success) {
    // The entry is authentic, so a later release wrote it.
    throw new AppError('backup_version_unsupported', 'An entry does not match backupEntrySchema');
  }
  return result.data;
}

/**
 * Authenticates every frame. Damage inside a document's content marks that document, so that the
 * rest stays readable. Any other damage rejects with `backup_damaged`.
 */
export async function readBackup(
  crypto: CryptoProvider,
  source: BackupSource,
  cipher: BackupCipher,
  { signal, onProgress }: TransferOptions = {},
): Promise<OpenedBackup> {
  const { readFrame } = createFrameReader(source, cipher);
  let position = FIRST_FRAME_POSITION;

  async function readEntry(): Promise<BackupEntry> {
    assertNotAborted(signal);
    const { plaintext, nextPosition } = await readFrame(position);
    position = nextPosition;
    onProgress?.(position.offset / source.sizeBytes);
    return parseEntry(crypto, plaintext);
  }

  async function verifyDocument(document: BackupDocument, start: FramePosition) {
    async function readChunk(chunkIndex: number): Promise<Bytes> {
      const chunkPosition = getPositionAfterContent(start, chunkIndex * CHUNK_PLAINTEXT_BYTES);
      return (await readFrame(chunkPosition)).plaintext;
    }
    try {
      for (let chunkIndex = 0; chunkIndex < getChunkCount(document.size_bytes); chunkIndex++) {
        assertNotAborted(signal);
        await readChunk(chunkIndex);
      }
      return { ...document, readChunk, isDamaged: false };
    } catch (error) {
      if (getErrorCode(error) !== 'backup_damaged') {
        throw error;
      }
      return { ...document, readChunk, isDamaged: true };
    }
  }

  const firstEntry = await readEntry();
  if (firstEntry.type !== 'manifest') {
    throw new AppError('backup_damaged', `The first entry has type ${firstEntry.type}`);
  }
  const { manifest } = firstEntry;
  const backup: OpenedBackup = { manifest, items: [], documents: [], omissions: [] };
  const recordFields = {
    vault_id: manifest.vault_id,
    updated_by: manifest.vault_id,
    version: 0,
    deleted_at: null,
    is_unsynced: false,
  };

  for (let entry = await readEntry(); entry.type !== 'end'; entry = await readEntry()) {
    if (entry.type === 'item') {
      backup.items.push({ ...entry.item, ...recordFields });
    } else if (entry.type === 'omission') {
      backup.omissions.push(entry.omission);
    } else if (entry.type === 'document') {
      backup.documents.push(await verifyDocument(entry.document, position));
      position = getPositionAfterContent(position, entry.document.size_bytes);
    }
  }
  if (position.offset !== source.sizeBytes) {
    throw new AppError('backup_damaged', `The file continues after offset ${position.offset}`);
  }
  return backup;
}
