import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import {
  rotateKeysOperation,
  type RotationInput,
} from '../../../src/domain/operations/shareOperations';
import { isRecordGranted, type ShareRecord } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { beginVaultUpdate, type VaultUpdate } from '../vault/vaultUpdate';
import { getHolderIds } from './recordAccess';
import { getGrantReference, incrementAccessVersion } from './recordGrants';
import { getRecordReference, type RecordHeader, readRecordHeaders } from './recordHeaders';
import { readOpenShares } from './shareQueries';

const OWNER_KEY_FIELDS = { item: 'wrapped_item_key_owner', document: 'wrapped_doc_key_owner' };

function assertPoliciesCurrent(shares: ShareRecord[], policyVersions: Record<string, number>) {
  const isCurrent =
    shares.length === Object.keys(policyVersions).length &&
    shares.every(share => policyVersions[share.id] === share.policy_version);
  if (!isCurrent) {
    throw new AppError('share_changed', "policy_versions does not match the vault's open shares");
  }
}

function isRotationCurrent(rotation: RotationInput, record: RecordHeader, shares: ShareRecord[]) {
  return (
    rotation.version === record.version &&
    rotation.key_version === record.key_version + 1 &&
    Object.keys(rotation.wrapped_keys_for_grantees).every(shareId =>
      shares.some(share => share.id === shareId && isRecordGranted(share, record)),
    )
  );
}

function writeRotation(
  firestore: Firestore,
  transaction: Transaction,
  vaultUpdate: VaultUpdate,
  rotation: RotationInput,
  record: RecordHeader,
): void {
  const { record_type, record_id, key_version, wrapped_keys_for_grantees } = rotation;
  for (const shareId of record.granted_share_ids) {
    const reference = getGrantReference(firestore, shareId, record_id);
    const wrappedKey = wrapped_keys_for_grantees[shareId];
    if (wrappedKey === undefined) {
      transaction.delete(reference);
    } else {
      transaction.set(reference, {
        share_id: shareId,
        vault_id: record.vault_id,
        record_type,
        record_id,
        key_version,
        wrapped_key_for_grantee: wrappedKey,
      });
    }
  }
  transaction.update(getRecordReference(firestore, rotation), {
    ciphertext: rotation.ciphertext,
    nonce: rotation.nonce,
    [OWNER_KEY_FIELDS[record_type]]: rotation.wrapped_key_for_owner,
    key_version,
    granted_share_ids: Object.keys(wrapped_keys_for_grantees),
    needs_key_rotation: false,
    change_sequence: vaultUpdate.assignChangeSequence(),
  });
}

export const rotateKeys = defineHandler(rotateKeysOperation, (context, input) => {
  const { firestore, caller } = context;
  return firestore.runTransaction(async transaction => {
    const now = context.getTime();
    const vaultUpdate = await beginVaultUpdate(firestore, transaction, caller.id);
    const shares = await readOpenShares(firestore, transaction, caller.id);
    assertPoliciesCurrent(shares, input.policy_versions);
    const records = await readRecordHeaders(firestore, transaction, caller.id, input.rotations);
    const accepted = input.rotations.flatMap((rotation, index) => {
      const record = records[index];
      return record && isRotationCurrent(rotation, record, shares) ? [{ rotation, record }] : [];
    });

    for (const { rotation, record } of accepted) {
      writeRotation(firestore, transaction, vaultUpdate, rotation, record);
    }
    for (const share of shares) {
      const hasLostGrant = accepted.some(
        ({ rotation, record }) =>
          isRecordGranted(share, record) && !(share.id in rotation.wrapped_keys_for_grantees),
      );
      if (hasLostGrant) {
        incrementAccessVersion(firestore, transaction, share.id);
      }
    }
    vaultUpdate.writeVault();
    const holderIds = accepted.flatMap(({ record }) => getHolderIds(shares, record, now));
    writeSyncSignals(firestore, transaction, holderIds);
    return { rotated_count: accepted.length };
  });
});
