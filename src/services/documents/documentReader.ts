import { type ChunkDecryptor, createChunkDecryptor } from '../../crypto/chunkCipher';
import { listChunkBatches } from '../../domain/documents/chunkLayout';
import { AppError } from '../../domain/errors';
import { downloadDocumentChunkOperation } from '../../domain/operations/documentOperations';
import type { VaultDocument } from '../../domain/vaultContent';
import type { Bytes } from '../../platform/types';
import { assertSessionOpen } from '../session/sessionContext';
import type { DocumentContext } from './documentContext';
import type { OpenedDocument, TransferOptions } from './documentTypes';
import { assertNotAborted, createOpenedDocument } from './openedDocument';

interface ReadOptions extends TransferOptions {
  shouldKeepOffline: boolean;
}

/** Resolves to null if the device's copy of the chunk is missing or damaged. */
async function readStoredChunk(
  context: DocumentContext,
  documentId: string,
  decryptor: ChunkDecryptor,
  chunkIndex: number,
): Promise<Bytes | null> {
  const ciphertext = await context.chunkFiles.readChunk(documentId, chunkIndex);
  return ciphertext && decryptor.decryptChunk(chunkIndex, ciphertext).catch(() => null);
}

async function downloadChunk(
  context: DocumentContext,
  document: VaultDocument,
  decryptor: ChunkDecryptor,
  chunkIndex: number,
  options: ReadOptions,
): Promise<Bytes> {
  const { api, crypto } = context.dependencies;
  if (document.version === 0) {
    throw new AppError('document_incomplete', `Upload ${document.id} has no chunk ${chunkIndex}`);
  }

  const reply = await api.callOperation(downloadDocumentChunkOperation, {
    document_id: document.id,
    chunk_index: chunkIndex,
  });
  const ciphertext = crypto.decodeBase64(reply.ciphertext);
  const plaintext = await decryptor.decryptChunk(chunkIndex, ciphertext);
  assertSessionOpen(context.closeSignal);
  if (options.shouldKeepOffline) {
    await context.chunkFiles.writeChunk(document.id, chunkIndex, ciphertext);
  }
  return plaintext;
}

/** The count comes from the authenticated payload, so a server cannot truncate the content. */
export async function readChunks(
  context: DocumentContext,
  document: VaultDocument,
  onChunk: (plaintext: Bytes) => Promise<void>,
  options: ReadOptions,
): Promise<void> {
  const { content_key: contentKey, chunk_count: chunkCount } = document.payload;
  const decryptor = await createChunkDecryptor(context.dependencies.crypto, document, contentKey);
  for (const batch of listChunkBatches(chunkCount)) {
    const storedChunks = await Promise.all(
      batch.map(chunkIndex => readStoredChunk(context, document.id, decryptor, chunkIndex)),
    );
    // Downloads run one at a time, so that each meets its timeout on a slow connection.
    for (const [batchIndex, chunkIndex] of batch.entries()) {
      assertSessionOpen(context.closeSignal);
      assertNotAborted(options.signal);
      await onChunk(
        storedChunks[batchIndex] ??
          (await downloadChunk(context, document, decryptor, chunkIndex, options)),
      );
      options.onProgress?.((chunkIndex + 1) / chunkCount);
    }
  }
}

/** When it rejects, the chunks that it kept let the next call resume. */
export function decryptToTemporaryFile(
  context: DocumentContext,
  document: VaultDocument,
  options: TransferOptions,
): Promise<OpenedDocument> {
  return createOpenedDocument(
    context,
    document,
    onChunk => readChunks(context, document, onChunk, { ...options, shouldKeepOffline: true }),
    options,
  );
}
