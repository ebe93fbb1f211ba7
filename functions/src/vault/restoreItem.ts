import { AppError } from '../../../src/domain/errors';
import { restoreItemOperation } from '../../../src/domain/operations/vaultOperations';
import { defineHandler } from '../defineHandler';
import { assertOwner, runItemMutation, writeItem } from './itemMutation';

export const restoreItem = defineHandler(restoreItemOperation, (context, input) =>
  runItemMutation(context, input, mutation => {
    assertOwner(mutation, 'restore an item');
    if (mutation.storedItem === undefined) {
      throw new AppError('not_found', `Item ${input.item_id} does not exist`);
    }
    return writeItem(mutation, { ...mutation.storedItem, deleted_at: null }, null);
  }),
);
