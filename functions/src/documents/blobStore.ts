/** The only code that touches document content: `documentBlobs/{id}` and its `chunks`. */
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import {
  CHUNK_OVERHEAD_BYTES,
  getChunkCount,
  getChunkRange,
} from '../../../src/domain/documents/chunkLayout';
import { AppError } from '../../../src/domain/errors';
import { DAY_MS, type Timestamp } from '../../../src/domain/primitives';
import { getChunkCollection, getCollections } from '../database';
import type { BlobRecord } from './blobRecords';

/** An upload with no new chunk for this long is abandoned. Its device can start it again. */
export const ABANDONED_UPLOAD_AGE_MS = DAY_MS;

/** Resolves to null if the blob does not exist. Rejects if it belongs to another vault. */
export async function readBlob(
  firestore: Firestore,
  transaction: Transaction,
  vaultId: string,
  blobId: string,
): Promise<BlobRecord | null> {
  const blob =
    (await transaction.get(getCollections(firestore).documentBlobs.doc(blobId))).data() ?? null;
  if (blob !== null && blob.vault_id !== vaultId) {
    throw new AppError('permission_denied', `Blob ${blobId} is not in vault ${vaultId}`);
  }
  return blob;
}

export function createBlob(
  firestore: Firestore,
  transaction: Transaction,
  fields: Pick<BlobRecord, 'id' | 'vault_id' | 'size_bytes'>,
  now: Timestamp,
): void {
  transaction.create(getCollections(firestore).documentBlobs.doc(fields.id), {
    ...fields,
    format_version: 1,
    state: 'uploading',
    stored_chunk_count: 0,
    expires_at: now + ABANDONED_UPLOAD_AGE_MS,
  });
}

export function isBlobComplete(blob: BlobRecord): boolean {
  return blob.stored_chunk_count === getChunkCount(blob.size_bytes);
}

/** Stores the next chunk. Its length is exact, so a blob never outgrows the size that it reserved. */
export function appendChunk(
  firestore: Firestore,
  transaction: Transaction,
  blob: BlobRecord,
  ciphertext: Buffer,
  now: Timestamp,
): void {
  const chunkIndex = blob.stored_chunk_count;
  const expectedLength = getChunkRange(blob.size_bytes, chunkIndex).length + CHUNK_OVERHEAD_BYTES;
  if (isBlobComplete(blob) || ciphertext.length !== expectedLength) {
    throw new AppError(
      'invalid_input',
      `Chunk ${chunkIndex} of ${ciphertext.length} bytes does not fit size_bytes ${blob.size_bytes}`,
    );
  }
  transaction.set(getChunkCollection(firestore, blob.id).doc(String(chunkIndex)), { ciphertext });
  transaction.update(getCollections(firestore).documentBlobs.doc(blob.id), {
    stored_chunk_count: chunkIndex + 1,
    expires_at: now + ABANDONED_UPLOAD_AGE_MS,
  });
}

export function markBlobStored(firestore: Firestore, transaction: Transaction, blobId: string) {
  transaction.update(getCollections(firestore).documentBlobs.doc(blobId), {
    state: 'stored',
    expires_at: null,
  });
}

/** The chunks of a 10 MB blob exceed one transaction's size limit, so `deleteBlob` follows later. */
export function markBlobReleased(
  firestore: Firestore,
  transaction: Transaction,
  blobId: string,
  now: Timestamp,
): void {
  transaction.update(getCollections(firestore).documentBlobs.doc(blobId), {
    state: 'released',
    expires_at: now,
  });
}

export async function readChunk(
  firestore: Firestore,
  blobId: string,
  chunkIndex: number,
): Promise<Buffer | null> {
  const snapshot = await getChunkCollection(firestore, blobId).doc(String(chunkIndex)).get();
  return snapshot.data()?.ciphertext ?? null;
}

/** Deletes the record last, so that the next purge finds a blob whose deletion was interrupted. */
export async function deleteBlob(firestore: Firestore, blobId: string): Promise<void> {
  await firestore.recursiveDelete(getChunkCollection(firestore, blobId));
  await getCollections(firestore).documentBlobs.doc(blobId).delete();
}

export async function listExpiredBlobs(firestore: Firestore, now: Timestamp) {
  const query = getCollections(firestore).documentBlobs.where('expires_at', '<=', now);
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

export async function listVaultBlobIds(firestore: Firestore, vaultId: string): Promise<string[]> {
  const result = await getCollections(firestore)
    .documentBlobs.where('vault_id', '==', vaultId)
    .select()
    .get();
  return result.docs.map(snapshot => snapshot.id);
}
