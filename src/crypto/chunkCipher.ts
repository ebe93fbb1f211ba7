import type { Base64 } from '../domain/primitives';
import type { DocumentPayload } from '../domain/vaultContent';
import type { Bytes, CryptoProvider } from '../platform/types';
import {
  type AssociatedData,
  decryptBytes,
  encryptBytes,
  importSymmetricKey,
  KEY_LENGTH,
} from './aead';

/** What a document's chunks are bound to. The key and the count come from its encrypted payload. */
export interface ChunkContext {
  id: string;
  vault_id: string;
  payload: Pick<DocumentPayload, 'content_key' | 'chunk_count'>;
}

export interface ChunkCipher {
  encryptChunk(chunkIndex: number, plaintext: Bytes): Promise<Bytes>;
  /** Rejects with `decryption_failed` if the chunk was altered or belongs at another position. */
  decryptChunk(chunkIndex: number, ciphertext: Bytes): Promise<Bytes>;
}

export function createContentKey(crypto: CryptoProvider): Base64 {
  return crypto.encodeBase64(crypto.getRandomBytes(KEY_LENGTH));
}

export async function createChunkCipher(
  crypto: CryptoProvider,
  { id, vault_id, payload }: ChunkContext,
): Promise<ChunkCipher> {
  const key = await importSymmetricKey<'content'>(crypto, crypto.decodeBase64(payload.content_key));

  function getAssociatedData(chunkIndex: number): AssociatedData {
    return ['document_chunk', vault_id, id, chunkIndex, payload.chunk_count];
  }

  return {
    encryptChunk: (chunkIndex, plaintext) =>
      encryptBytes(crypto, key, plaintext, getAssociatedData(chunkIndex)),
    decryptChunk: (chunkIndex, ciphertext) =>
      decryptBytes(crypto, key, ciphertext, getAssociatedData(chunkIndex)),
  };
}
