import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { MAX_ITEM_HISTORY_LENGTH } from '../../../src/domain/limits';
import type { ItemRecord, ItemVersionRecord } from '../../../src/domain/records';
import { getCollections } from '../database';

/** The item itself is the newest entry of its history. */
const PREVIOUS_VERSION_COUNT = MAX_ITEM_HISTORY_LENGTH - 1;

function getVersionReference(firestore: Firestore, itemId: string, version: number) {
  return getCollections(firestore).itemVersions.doc(`${itemId}_${version}`);
}

/** The stored versions before `item.version`, newest first. */
export function listPreviousVersionReferences(firestore: Firestore, item: ItemRecord) {
  const versionCount = Math.min(PREVIOUS_VERSION_COUNT, item.version - 1);
  return Array.from({ length: versionCount }, (_value, index) =>
    getVersionReference(firestore, item.id, item.version - 1 - index),
  );
}

export function createVersionRecord(item: ItemRecord): ItemVersionRecord {
  return {
    id: item.id,
    vault_id: item.vault_id,
    format_version: item.format_version,
    kind: item.kind,
    category: item.category,
    ciphertext: item.ciphertext,
    nonce: item.nonce,
    wrapped_item_key_owner: item.wrapped_item_key_owner,
    version: item.version,
    key_version: item.key_version,
    updated_by: item.updated_by,
    updated_at: item.updated_at,
  };
}

/** Stores `item`, which a save is about to replace, and deletes the version that it displaces. */
export function archiveItemVersion(
  firestore: Firestore,
  transaction: Transaction,
  item: ItemRecord,
): void {
  transaction.set(getVersionReference(firestore, item.id, item.version), createVersionRecord(item));
  const expiredVersion = item.version - PREVIOUS_VERSION_COUNT;
  if (expiredVersion > 0) {
    transaction.delete(getVersionReference(firestore, item.id, expiredVersion));
  }
}
