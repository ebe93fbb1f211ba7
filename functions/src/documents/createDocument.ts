import { AppError } from '../../../src/domain/errors';
import { createDocumentOperation } from '../../../src/domain/operations/documentOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { isBlobComplete, markBlobStored, readBlob } from './blobStore';

export const createDocument = defineHandler(
  createDocumentOperation,
  async ({ firestore, caller, getTime }, { document_id, ...fields }) => {
    const { documents, items } = getCollections(firestore);

    await firestore.runTransaction(async transaction => {
      const update = await beginVaultUpdate(firestore, transaction, caller.id);
      const existing = (await transaction.get(documents.doc(document_id))).data();
      if (existing?.vault_id === caller.id) {
        return;
      }
      // Grants are keyed by record id alone, so an item and a document never share one.
      if (existing !== undefined || (await transaction.get(items.doc(document_id))).exists) {
        throw new AppError('permission_denied', `document_id ${document_id} is in use`);
      }

      const blob = await readBlob(firestore, transaction, caller.id, fields.blob_ref);
      if (blob === null || blob.state === 'released') {
        throw new AppError('upload_expired', `Blob ${fields.blob_ref} was cancelled or purged`);
      }
      if (blob.state === 'stored' || !isBlobComplete(blob)) {
        throw new AppError('invalid_input', `Blob ${blob.id} is incomplete or already in use`);
      }

      const now = getTime();
      transaction.create(documents.doc(document_id), {
        ...fields,
        id: document_id,
        vault_id: caller.id,
        format_version: 1,
        size_bytes: blob.size_bytes,
        version: 1,
        key_version: 1,
        granted_share_ids: [],
        needs_key_rotation: false,
        change_sequence: update.assignChangeSequence(),
        updated_by: caller.id,
        created_at: now,
        updated_at: now,
        deleted_at: null,
      });
      markBlobStored(firestore, transaction, blob.id);
      update.writeVault();
      writeSyncSignals(firestore, transaction, [caller.id]);
    });
    return null;
  },
);
