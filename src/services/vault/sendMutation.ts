import { createRecordKey, wrapRecordKey } from '../../crypto/keyWrapping';
import { encryptRecord } from '../../crypto/recordCipher';
import { AppError } from '../../domain/errors';
import {
  deleteItemOperation,
  type MutationResult,
  restoreItemOperation,
  saveItemOperation,
} from '../../domain/operations/vaultOperations';
import { assertSessionOpen, type SessionContext } from '../session/sessionContext';
import type { VaultReplica } from '../sync/replicaTypes';
import type { QueuedMutation } from './queuedMutation';
import { findItemHeader } from './vaultView';

/** The owner makes a new key for an item that is new, unreadable or being brought back. */
async function selectItemKey(
  { dependencies: { crypto }, keys, userId }: SessionContext,
  replica: VaultReplica | undefined,
  { vault_id, item_id, restores_item }: QueuedMutation,
) {
  const item = replica?.items.get(item_id);
  if (item !== undefined && !restores_item) {
    return { recordKey: item.record_key, keyVersion: item.key_version, wrappedKey: null };
  }
  if (vault_id !== userId) {
    throw new AppError('permission_denied', `This device has no key for item ${item_id}`);
  }
  const recordKey = createRecordKey(crypto);
  const keyVersion = (findItemHeader(replica, item_id)?.key_version ?? 0) + 1;
  const wrappedKey = await wrapRecordKey(crypto, keys.ownWrappingKey, recordKey, {
    record_type: 'item',
    vault_id,
    id: item_id,
    key_version: keyVersion,
  });
  return { recordKey, keyVersion, wrappedKey };
}

async function encryptSave(
  context: SessionContext,
  replica: VaultReplica | undefined,
  mutation: QueuedMutation,
) {
  const { kind, category, payload } = mutation.content;
  const { recordKey, keyVersion, wrappedKey } = await selectItemKey(context, replica, mutation);
  const ciphertext = await encryptRecord(context.dependencies.crypto, recordKey, payload, {
    record_type: 'item',
    vault_id: mutation.vault_id,
    id: mutation.item_id,
    version: mutation.base_version + 1,
    key_version: keyVersion,
    kind,
    category,
  });
  return {
    ...ciphertext,
    kind,
    category,
    key_version: keyVersion,
    wrapped_item_key_owner: wrappedKey,
    restores_item: mutation.restores_item,
  };
}

/** A save is encrypted at each attempt, under the key that `replica` holds at that time. */
export async function sendMutation(
  context: SessionContext,
  replica: VaultReplica | undefined,
  mutation: QueuedMutation,
): Promise<MutationResult> {
  const { api } = context.dependencies;
  const { id, vault_id, item_id, base_version } = mutation;
  const target = { mutation_id: id, vault_id, item_id };
  assertSessionOpen(context.closeSignal);
  switch (mutation.action) {
    case 'save': {
      const encryptedFields = await encryptSave(context, replica, mutation);
      return api.callOperation(saveItemOperation, { ...target, base_version, ...encryptedFields });
    }
    case 'delete':
      return api.callOperation(deleteItemOperation, { ...target, base_version });
    case 'restore':
      return api.callOperation(restoreItemOperation, target);
  }
}
