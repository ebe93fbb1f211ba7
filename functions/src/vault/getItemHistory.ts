import { AppError } from '../../../src/domain/errors';
import { getItemHistoryOperation } from '../../../src/domain/operations/vaultOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { createVersionRecord, listPreviousVersionReferences } from './itemHistory';

export const getItemHistory = defineHandler(getItemHistoryOperation, async (context, input) => {
  const { firestore, caller } = context;
  const item = (await getCollections(firestore).items.doc(input.item_id).get()).data();
  if (item?.vault_id !== caller.id) {
    throw new AppError('not_found', `Item ${input.item_id} is not in vault ${caller.id}`);
  }
  const snapshots = await Promise.all(
    listPreviousVersionReferences(firestore, item).map(reference => reference.get()),
  );
  return [createVersionRecord(item), ...snapshots.flatMap(snapshot => snapshot.data() ?? [])];
});
