import type { WrappingKey } from '../../crypto/keyTypes';
import { createRecordKey, wrapRecordKey } from '../../crypto/keyWrapping';
import { encryptRecord } from '../../crypto/recordCipher';
import {
  MAX_ROTATIONS_PER_BATCH,
  rotateKeysOperation,
  type RotationInput,
} from '../../domain/operations/shareOperations';
import { isRecordGranted, isShareOpen } from '../../domain/shareRecords';
import { listOwnRecords, type OwnRecord } from './ownRecords';
import type { OutgoingShare } from './resolvedShares';
import type { SharingContext } from './sharingContext';

/** A round skips the records that someone saved meanwhile. The next sync takes any that remain. */
const MAX_ROUND_COUNT = 3;

/** The shares that have `record` and may keep it, as pairs of share id and wrapping key. */
function listRemainingGrants(record: OwnRecord, shares: OutgoingShare[]): [string, WrappingKey][] {
  return shares.flatMap(({ record: share, wrappingKey }) =>
    wrappingKey !== null && isRecordGranted(share, record) ? [[share.id, wrappingKey]] : [],
  );
}

/** The second condition holds while the server has not yet deleted a stale grant. */
function isRotationNeeded(record: OwnRecord, shares: OutgoingShare[]): boolean {
  return (
    record.needs_key_rotation ||
    listRemainingGrants(record, shares).length < record.granted_share_ids.length
  );
}

async function createRotation(
  { dependencies: { crypto }, keys }: SharingContext,
  record: OwnRecord,
  shares: OutgoingShare[],
): Promise<RotationInput> {
  const recordKey = createRecordKey(crypto);
  const keyContext = { ...record, key_version: record.key_version + 1 };
  const wrappedKeys: Record<string, string> = {};
  for (const [shareId, wrappingKey] of listRemainingGrants(record, shares)) {
    wrappedKeys[shareId] = await wrapRecordKey(crypto, wrappingKey, recordKey, keyContext);
  }
  return {
    record_type: record.record_type,
    record_id: record.id,
    version: record.version,
    key_version: keyContext.key_version,
    ...(await encryptRecord(crypto, recordKey, record.payload, keyContext)),
    wrapped_key_for_owner: await wrapRecordKey(crypto, keys.ownWrappingKey, recordKey, keyContext),
    wrapped_keys_for_grantees: wrappedKeys,
  };
}

/** Gives a new key to each record that someone has lost. Resolves to true if there was any. */
export async function rotateKeys(
  context: SharingContext,
  shares: OutgoingShare[],
): Promise<boolean> {
  const openShares = shares.filter(share => isShareOpen(share.record));
  const policyVersions = Object.fromEntries(
    openShares.map(({ record }) => [record.id, record.policy_version]),
  );
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const records = listOwnRecords(context).filter(record => isRotationNeeded(record, openShares));
    if (records.length === 0) {
      return round > 0;
    }
    for (let start = 0; start < records.length; start += MAX_ROTATIONS_PER_BATCH) {
      const batch = records.slice(start, start + MAX_ROTATIONS_PER_BATCH);
      const rotations = batch.map(record => createRotation(context, record, openShares));
      await context.dependencies.api.callOperation(rotateKeysOperation, {
        policy_versions: policyVersions,
        rotations: await Promise.all(rotations),
      });
    }
    await context.replica.pullOwnVault();
  }
  return true;
}
