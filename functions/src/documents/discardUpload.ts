import type { ServerDependencies } from '../context';
import { beginVaultUpdate } from '../vault/vaultUpdate';
import { deleteBlob, markBlobReleased, readBlob } from './blobStore';

/** Deletes a blob that no document refers to, and returns its reserved bytes to the vault. */
export async function discardUpload(
  { firestore, getTime }: ServerDependencies,
  vaultId: string,
  blobId: string,
): Promise<void> {
  const isReleased = await firestore.runTransaction(async transaction => {
    const update = await beginVaultUpdate(firestore, transaction, vaultId);
    const blob = await readBlob(firestore, transaction, vaultId, blobId);
    if (blob?.state === 'uploading') {
      markBlobReleased(firestore, transaction, blobId, getTime());
      update.addToCounter('document_bytes', -blob.size_bytes);
      update.writeVault();
    }
    return blob !== null && blob.state !== 'stored';
  });
  if (isReleased) {
    await deleteBlob(firestore, blobId);
  }
}
