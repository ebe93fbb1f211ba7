/** As base64, a chunk crosses a 200 kbit/s link within `REQUEST_TIMEOUT_MS`. */
export const CHUNK_PLAINTEXT_BYTES = 256 * 1024;

/** The AES-GCM tag. */
export const CHUNK_OVERHEAD_BYTES = 16;

/** `SubtleCrypto` works off the JavaScript thread, so a batch uses several cores and 1 MiB. */
const CHUNKS_PER_BATCH = 4;

export function getChunkCount(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_PLAINTEXT_BYTES);
}

/** The part of the plaintext that a chunk holds. Only the last chunk is shorter. */
export function getChunkRange(sizeBytes: number, chunkIndex: number) {
  const offset = chunkIndex * CHUNK_PLAINTEXT_BYTES;
  return { offset, length: Math.min(CHUNK_PLAINTEXT_BYTES, sizeBytes - offset) };
}

/** Consecutive chunk indexes that are encrypted or decrypted at the same time. */
export function listChunkBatches(chunkCount: number): number[][] {
  const indexes = Array.from({ length: chunkCount }, (_, chunkIndex) => chunkIndex);
  return indexes
    .filter(chunkIndex => chunkIndex % CHUNKS_PER_BATCH === 0)
    .map(firstIndex => indexes.slice(firstIndex, firstIndex + CHUNKS_PER_BATCH));
}
