/** As base64, a chunk crosses a 200 kbit/s link within `REQUEST_TIMEOUT_MS`. */
export const CHUNK_PLAINTEXT_BYTES = 256 * 1024;

/** The 12-byte nonce and the 16-byte tag. */
export const CHUNK_OVERHEAD_BYTES = 28;

export function getChunkCount(sizeBytes: number): number {
  return Math.ceil(sizeBytes / CHUNK_PLAINTEXT_BYTES);
}

/** The part of the plaintext that a chunk holds. Only the last chunk is shorter. */
export function getChunkRange(sizeBytes: number, chunkIndex: number) {
  const offset = chunkIndex * CHUNK_PLAINTEXT_BYTES;
  return { offset, length: Math.min(CHUNK_PLAINTEXT_BYTES, sizeBytes - offset) };
}
