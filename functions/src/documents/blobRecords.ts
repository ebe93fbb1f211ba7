import type { Timestamp } from '../../../src/domain/primitives';

/** `documentBlobs/{id}`. */
export interface BlobRecord {
  id: string;
  vault_id: string;
  format_version: 1;
  /** `uploading` counts toward the vault's limit. `released` only awaits deletion. */
  state: 'uploading' | 'stored' | 'released';
  size_bytes: number;
  stored_chunk_count: number;
  /** When the purge deletes the blob. Null while a document refers to it. */
  expires_at: Timestamp | null;
}

/** `documentBlobs/{id}/chunks/{index}`. */
export interface ChunkRecord {
  ciphertext: Buffer;
}
