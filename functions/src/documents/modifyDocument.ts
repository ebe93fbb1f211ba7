import { AppError } from '../../../src/domain/errors';
import type { DocumentRecord } from '../../../src/domain/records';
import type { CallerContext } from '../context';
import { getCollections } from '../database';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { getHolderIds } from '../sharing/recordAccess';
import { removeRecordGrants } from '../sharing/recordGrants';
import { readOpenShares } from '../sharing/shareQueries';
import { beginVaultUpdate, type VaultUpdate } from '../vault/vaultUpdate';

/** Returns the fields to change, or null if the document already has the requested state. */
type ComputeChanges = (
  document: DocumentRecord,
  update: VaultUpdate,
) => Partial<DocumentRecord> | null;

/** Changes one of the caller's documents, and takes it from every share that no longer covers it. */
export async function modifyDocument(
  { firestore, caller, getTime }: CallerContext,
  documentId: string,
  computeChanges: ComputeChanges,
): Promise<null> {
  const reference = getCollections(firestore).documents.doc(documentId);

  await firestore.runTransaction(async transaction => {
    const update = await beginVaultUpdate(firestore, transaction, caller.id);
    const document = (await transaction.get(reference)).data();
    if (document?.vault_id !== caller.id) {
      throw new AppError('not_found', `Document ${documentId} is not in vault ${caller.id}`);
    }
    const changes = computeChanges(document, update);
    if (changes === null) {
      return;
    }

    const changed = { ...document, ...changes };
    const shares = await readOpenShares(firestore, transaction, caller.id);
    transaction.set(reference, {
      ...changed,
      ...removeRecordGrants(firestore, transaction, shares, changed),
      change_sequence: update.assignChangeSequence(),
    });
    update.writeVault();
    writeSyncSignals(firestore, transaction, getHolderIds(shares, document, getTime()));
  });
  return null;
}
