import type { Base64 } from '../domain/primitives';
import type { DocumentPayload } from '../domain/vaultContent';
import type { Bytes, CryptoProvider } from '../platform/types';
import {
  type AssociatedData,
  decryptDetached,
  encryptWithNonce,
  importSymmetricKey,
  KEY_LENGTH,
  NONCE_LENGTH,
} from './aead';

/** What a document's chunks are bound to. */
export interface ChunkContext {
  id: string;
  vault_id: string;
  payload: Pick<DocumentPayload, 'chunk_count'>;
}

export interface ChunkEncryptor {
  contentKey: Base64;
  /** Rejects an index that it has already encrypted, because that would repeat a nonce. */
  encryptChunk(chunkIndex: number, plaintext: Bytes): Promise<Bytes>;
}

export interface ChunkDecryptor {
  /** Rejects with `decryption_failed` if the chunk was altered or belongs at another position. */
  decryptChunk(chunkIndex: number, ciphertext: Bytes): Promise<Bytes>;
}

/** A content key encrypts one document once, so the big-endian index is unique under it. */
function getChunkNonce(chunkIndex: number): Bytes {
  const nonce = new Uint8Array(NONCE_LENGTH);
  new DataView(nonce.buffer).setUint32(NONCE_LENGTH - Uint32Array.BYTES_PER_ELEMENT, chunkIndex);
  return nonce;
}

function getAssociatedData(context: ChunkContext, chunkIndex: number): AssociatedData {
  return ['document_chunk', context.vault_id, context.id, chunkIndex, context.payload.chunk_count];
}

/** Generates the content key itself, so that no caller can encrypt under a stored key. */
export async function createChunkEncryptor(
  crypto: CryptoProvider,
  context: ChunkContext,
): Promise<ChunkEncryptor> {
  const rawKey = crypto.getRandomBytes(KEY_LENGTH);
  const key = await importSymmetricKey<'content'>(crypto, rawKey);
  const encryptedIndexes = new Set<number>();

  return {
    contentKey: crypto.encodeBase64(rawKey),
    async encryptChunk(chunkIndex, plaintext) {
      if (encryptedIndexes.has(chunkIndex)) {
        throw new Error(`Chunk ${chunkIndex} of document ${context.id} is already encrypted`);
      }
      encryptedIndexes.add(chunkIndex);
      const associatedData = getAssociatedData(context, chunkIndex);
      return encryptWithNonce(crypto, key, getChunkNonce(chunkIndex), plaintext, associatedData);
    },
  };
}

export async function createChunkDecryptor(
  crypto: CryptoProvider,
  context: ChunkContext,
  contentKey: Base64,
): Promise<ChunkDecryptor> {
  const key = await importSymmetricKey<'content'>(crypto, crypto.decodeBase64(contentKey));

  return {
    decryptChunk(chunkIndex, ciphertext) {
      const nonce = getChunkNonce(chunkIndex);
      const associatedData = getAssociatedData(context, chunkIndex);
      return decryptDetached(crypto, key, { nonce, ciphertext }, associatedData);
    },
  };
}
