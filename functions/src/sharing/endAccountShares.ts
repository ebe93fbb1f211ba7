import type { Firestore } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import type { Timestamp } from '../../../src/domain/primitives';
import { isShareOpen, type ShareRecord } from '../../../src/domain/shareRecords';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { commitShareChange, createEndedFields, type ShareChange } from './shareChange';
import { removeStaleGrants } from './staleGrants';

/** An invitation sent after the deletion is for the address's next account. */
function isIncomingShare(share: ShareRecord, user: UserRecord): boolean {
  if (share.grantee_id !== null) {
    return share.grantee_id === user.id || share.replacement_grantee?.user_id === user.id;
  }
  return user.superseded_at === null && share.created_at <= (user.deleted_at ?? Infinity);
}

async function listAccountShares(firestore: Firestore, user: UserRecord): Promise<ShareRecord[]> {
  const { shares } = getCollections(firestore);
  const outgoing = await shares.where('vault_id', '==', user.id).get();
  const addressed = await shares.where('grantee_email', '==', user.email).get();
  return [
    ...outgoing.docs.map(snapshot => snapshot.data()),
    ...addressed.docs
      .map(snapshot => snapshot.data())
      .filter(share => isIncomingShare(share, user)),
  ];
}

function createDeletionChange(share: ShareRecord, user: UserRecord, now: Timestamp): ShareChange {
  if (share.replacement_grantee?.user_id === user.id) {
    return { fields: { replacement_grantee: null } };
  }
  const isOwner = share.vault_id === user.id;
  return {
    fields: createEndedFields(share, isOwner ? 'owner' : 'grantee', now),
    event: isOwner ? 'revoked' : 'left',
    notification: 'account_deleted',
  };
}

/** Ends the open shares of a deleted account in both directions. It is safe to run again. */
export async function endAccountShares(
  dependencies: ServerDependencies,
  user: UserRecord,
): Promise<void> {
  const { firestore } = dependencies;
  for (const { id } of (await listAccountShares(firestore, user)).filter(isShareOpen)) {
    await firestore.runTransaction(async transaction => {
      const now = dependencies.getTime();
      const share = (await transaction.get(getCollections(firestore).shares.doc(id))).data();
      if (share !== undefined && isShareOpen(share)) {
        const change = createDeletionChange(share, user, now);
        await commitShareChange(firestore, transaction, share, change, user, now);
      }
    });
  }
}

/** Deletes the account's shares with their grants and events. The vault record must still exist. */
export async function purgeAccountShares(
  dependencies: ServerDependencies,
  user: UserRecord,
): Promise<void> {
  const { firestore } = dependencies;
  await endAccountShares(dependencies, user);
  for (const share of await listAccountShares(firestore, user)) {
    await removeStaleGrants(firestore, share);
    await firestore.recursiveDelete(getCollections(firestore).shares.doc(share.id));
  }
}
