import { createChunkEncryptor } from '../../crypto/chunkCipher';
import { getChunkCount, getChunkRange, listChunkBatches } from '../../domain/documents/chunkLayout';
import { assertDocumentSize } from '../../domain/documents/inspectFile';
import { AppError } from '../../domain/errors';
import type { Bytes } from '../../platform/types';
import { assertSessionOpen } from '../session/sessionContext';
import type { DocumentContext } from './documentContext';
import type { QueuedUpload } from './documentQueues';
import type { DocumentContent, NewDocument } from './documentTypes';

/** Reads in order, because `content` may be a stream. */
async function readBatch(content: DocumentContent, batch: number[]) {
  const plaintexts: [chunkIndex: number, plaintext: Bytes][] = [];
  for (const chunkIndex of batch) {
    const { offset, length } = getChunkRange(content.sizeBytes, chunkIndex);
    const plaintext = await content.readRange(offset, length);
    if (plaintext.length !== length) {
      throw new AppError(
        'file_damaged',
        `Read ${plaintext.length} of ${length} bytes at ${offset}`,
      );
    }
    plaintexts.push([chunkIndex, plaintext]);
  }
  return plaintexts;
}

/** Encrypts the content one batch at a time. The queue entry is written last, so it is complete. */
export async function enqueueUpload(
  context: DocumentContext,
  document: NewDocument,
): Promise<void> {
  const { crypto, clock } = context.dependencies;
  const { content } = document;
  assertDocumentSize(content.sizeBytes);

  const chunkCount = getChunkCount(content.sizeBytes);
  const encryptor = await createChunkEncryptor(crypto, {
    id: document.id,
    vault_id: context.userId,
    payload: { chunk_count: chunkCount },
  });
  const upload: QueuedUpload = {
    id: document.id,
    vault_id: context.userId,
    blob_ref: crypto.createUuid(),
    mime: content.mime,
    size_bytes: content.sizeBytes,
    item_ids: document.item_ids,
    payload: {
      file_name: document.file_name,
      label: document.label,
      original_location: document.original_location,
      thumbnail: content.thumbnail,
      content_key: encryptor.contentKey,
      chunk_count: chunkCount,
    },
    created_at: clock.getTime(),
    error_code: null,
  };

  for (const batch of listChunkBatches(chunkCount)) {
    const plaintexts = await readBatch(content, batch);
    assertSessionOpen(context.closeSignal);
    await Promise.all(
      plaintexts.map(async ([chunkIndex, plaintext]) => {
        const ciphertext = await encryptor.encryptChunk(chunkIndex, plaintext);
        await context.chunkFiles.writeChunk(upload.id, chunkIndex, ciphertext);
      }),
    );
  }
  await context.queues.uploads.putEntries([upload]);
}
