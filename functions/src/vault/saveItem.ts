import { AppError } from '../../../src/domain/errors';
import { assertItemSize } from '../../../src/domain/itemLimits';
import type { OperationInput } from '../../../src/domain/operations/defineOperation';
import {
  type MutationResult,
  saveItemOperation,
} from '../../../src/domain/operations/vaultOperations';
import type { ItemRecord } from '../../../src/domain/records';
import { defineHandler } from '../defineHandler';
import { isKeyRotationDue } from '../sharing/recordAccess';
import { getGrantReference, incrementAccessVersion } from '../sharing/recordGrants';
import { writeShareEvent } from '../sharing/shareEvents';
import { findReadableShare } from '../sharing/shareQueries';
import { archiveItemVersion } from './itemHistory';
import { assertOwner, type ItemMutation, runItemMutation, writeItem } from './itemMutation';

type SaveItemInput = OperationInput<typeof saveItemOperation>;

const GCM_TAG_BYTES = 16;

function getSavedFields({ caller, now }: ItemMutation, input: SaveItemInput) {
  return {
    kind: input.kind,
    category: input.category,
    ciphertext: input.ciphertext,
    nonce: input.nonce,
    version: input.base_version + 1,
    key_version: input.key_version,
    updated_by: caller.id,
    updated_at: now,
    deleted_at: null,
  };
}

function createItem(mutation: ItemMutation, input: SaveItemInput): MutationResult {
  if (input.base_version !== 0) {
    return { status: 'version_conflict' };
  }
  if (input.wrapped_item_key_owner === null || input.key_version !== 1) {
    throw new AppError('invalid_input', 'A new item needs a wrapped key with key_version 1');
  }
  const item = {
    ...getSavedFields(mutation, input),
    id: input.item_id,
    vault_id: input.vault_id,
    format_version: 1 as const,
    wrapped_item_key_owner: input.wrapped_item_key_owner,
    granted_share_ids: [],
    needs_key_rotation: false,
    created_at: mutation.now,
  };
  return writeItem(mutation, item, null);
}

function findVersionMismatch(
  mutation: ItemMutation,
  storedItem: ItemRecord,
  input: SaveItemInput,
): MutationResult | null {
  const isDeleted = storedItem.deleted_at !== null && !input.restores_item;
  if (isDeleted || storedItem.version !== input.base_version) {
    return { status: 'version_conflict' };
  }
  const hasNewKey = input.wrapped_item_key_owner !== null;
  if (input.key_version !== storedItem.key_version + (hasNewKey ? 1 : 0)) {
    return { status: 'stale_key' };
  }
  // An editor cannot rotate a key, and must not have to wait for the owner.
  if (mutation.isOwner && !hasNewKey && isKeyRotationDue(mutation.openShares, storedItem)) {
    return { status: 'rotation_required' };
  }
  return null;
}

/** The grants wrap the old key, so they are removed, and the owner's device delivers new ones. */
function replaceItemKey(mutation: ItemMutation, storedItem: ItemRecord, wrappedKey: string) {
  const { firestore, transaction, openShares } = mutation;
  for (const shareId of storedItem.granted_share_ids) {
    transaction.delete(getGrantReference(firestore, shareId, storedItem.id));
  }
  for (const share of openShares.filter(({ id }) => storedItem.granted_share_ids.includes(id))) {
    incrementAccessVersion(firestore, transaction, share.id);
  }
  return { wrapped_item_key_owner: wrappedKey, granted_share_ids: [], needs_key_rotation: false };
}

function updateItem(
  mutation: ItemMutation,
  storedItem: ItemRecord,
  input: SaveItemInput,
): MutationResult {
  const { firestore, transaction, caller, now } = mutation;
  const wrappedKey = input.wrapped_item_key_owner;
  if (wrappedKey !== null || input.restores_item) {
    assertOwner(mutation, "restore an item or replace an item's key");
  }
  const mismatch = findVersionMismatch(mutation, storedItem, input);
  if (mismatch !== null) {
    return mismatch;
  }

  archiveItemVersion(firestore, transaction, storedItem);
  const editorShare = findReadableShare(mutation.openShares, caller.id, now);
  if (editorShare !== undefined) {
    writeShareEvent(firestore, transaction, editorShare, {
      type: 'item_edited',
      actor_id: caller.id,
      item_id: storedItem.id,
      created_at: now,
    });
  }
  const keyFields = wrappedKey === null ? {} : replaceItemKey(mutation, storedItem, wrappedKey);
  const item = { ...storedItem, ...getSavedFields(mutation, input), ...keyFields };
  return writeItem(mutation, item, 'item_edited');
}

export const saveItem = defineHandler(saveItemOperation, (context, input) => {
  assertItemSize(Buffer.byteLength(input.ciphertext, 'base64') - GCM_TAG_BYTES);
  return runItemMutation(context, input, mutation =>
    mutation.storedItem === undefined
      ? createItem(mutation, input)
      : updateItem(mutation, mutation.storedItem, input),
  );
});
