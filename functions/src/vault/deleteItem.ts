import { deleteItemOperation } from '../../../src/domain/operations/vaultOperations';
import { defineHandler } from '../defineHandler';
import {
  readAttachedDocuments,
  removeAttachedDocumentGrants,
  removeRecordGrants,
} from '../sharing/recordGrants';
import { assertOwner, runItemMutation, writeItem } from './itemMutation';

export const deleteItem = defineHandler(deleteItemOperation, (context, input) =>
  runItemMutation(context, input, async mutation => {
    const { firestore, transaction, vaultUpdate, openShares, storedItem } = mutation;
    assertOwner(mutation, 'delete an item');
    if (storedItem === undefined || storedItem.deleted_at !== null) {
      return { status: 'applied', version: input.base_version };
    }
    if (storedItem.version !== input.base_version) {
      return { status: 'version_conflict' };
    }

    const documents = await readAttachedDocuments(firestore, transaction, storedItem);
    const deletedItem = { ...storedItem, deleted_at: mutation.now };
    const grantFields = removeRecordGrants(firestore, transaction, openShares, deletedItem);
    removeAttachedDocumentGrants(
      firestore,
      transaction,
      vaultUpdate,
      openShares,
      storedItem.id,
      documents,
    );
    return writeItem(mutation, { ...deletedItem, ...grantFields }, 'item_deleted');
  }),
);
