import { wrapRecordKey } from '../../crypto/keyWrapping';
import {
  deliverGrantsOperation,
  MAX_GRANTS_PER_BATCH,
} from '../../domain/operations/shareOperations';
import { isRecordInScope } from '../../domain/shareRecords';
import { listOwnRecords } from './ownRecords';
import type { OutgoingShare } from './resolvedShares';
import type { SharingContext } from './sharingContext';

/** Sends the grants that `share` lacks. Resolves to true if it made a call. */
export async function deliverGrants(
  context: SharingContext,
  { record: share, status, wrappingKey }: OutgoingShare,
): Promise<boolean> {
  const isDeliverable = status === 'awaiting_keys' || status === 'active';
  if (!isDeliverable || wrappingKey === null) {
    return false;
  }
  const records = listOwnRecords(context).filter(
    record => !record.granted_share_ids.includes(share.id) && isRecordInScope(share, record),
  );
  if (records.length === 0 && status === 'active') {
    return false;
  }

  const { api, crypto } = context.dependencies;
  // A share of an empty vault still sends one batch, which marks its keys as delivered.
  do {
    const grants = records.splice(0, MAX_GRANTS_PER_BATCH).map(async record => ({
      record_type: record.record_type,
      record_id: record.id,
      key_version: record.key_version,
      wrapped_key_for_grantee: await wrapRecordKey(crypto, wrappingKey, record.record_key, record),
    }));
    await api.callOperation(deliverGrantsOperation, {
      share_id: share.id,
      policy_version: share.policy_version,
      grants: await Promise.all(grants),
      is_final_batch: records.length === 0,
    });
  } while (records.length > 0);
  return true;
}
