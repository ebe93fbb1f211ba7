import type { Firestore } from 'firebase-admin/firestore';

import type { AccountSnapshot, UserRecord } from '../../../src/domain/accountRecords';
import { getCollections } from '../database';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { readAccountShares } from './shareQueries';

type AccountShares = Pick<AccountSnapshot, 'outgoing_shares' | 'incoming_shares'>;

function listNameUpdates(shares: AccountShares, { id, display_name }: UserRecord) {
  return [
    ...shares.outgoing_shares
      .filter(share => share.owner_name !== display_name)
      .map(share => ({ share, peerId: share.grantee_id, fields: { owner_name: display_name } })),
    ...shares.incoming_shares
      .filter(share => share.grantee_id === id)
      .filter(share => share.grantee_name !== null && share.grantee_name !== display_name)
      .map(share => ({ share, peerId: share.vault_id, fields: { grantee_name: display_name } })),
  ];
}

/**
 * Copies the user's `display_name` to the shares that have an earlier one. A device writes the name
 * directly and then syncs, so the sync is where the server learns of it.
 */
export async function updateShareNames(
  firestore: Firestore,
  account: AccountShares & { user: UserRecord },
): Promise<void> {
  if (listNameUpdates(account, account.user).length === 0) {
    return;
  }
  const { users, shares } = getCollections(firestore);
  await firestore.runTransaction(async transaction => {
    const user = (await transaction.get(users.doc(account.user.id))).data() ?? account.user;
    const updates = listNameUpdates(await readAccountShares(firestore, transaction, user), user);
    for (const { share, fields } of updates) {
      transaction.update(shares.doc(share.id), fields);
    }
    const peerIds = updates.flatMap(({ peerId }) => peerId ?? []);
    writeSyncSignals(firestore, transaction, peerIds);
  });
}
