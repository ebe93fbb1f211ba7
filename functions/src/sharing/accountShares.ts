import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import type { ShareRecord } from '../../../src/domain/shareRecords';
import { getCollections } from '../database';
import {
  type NotificationContent,
  writeNotifications,
  writeSyncSignals,
} from '../notifications/writeNotifications';
import { readOpenSharesBy, readShares } from './shareQueries';

export interface AddressShares {
  incomingShares: ShareRecord[];
  /** The active shares of the address's older accounts. */
  outgoingShares: ShareRecord[];
}

/** The read half of `writeSharesForNewAccount`. */
export async function readAddressShares(
  firestore: Firestore,
  transaction: Transaction,
  email: string,
): Promise<AddressShares> {
  const outgoingQuery = getCollections(firestore)
    .shares.where('owner_email', '==', email)
    .where('state', '==', 'active')
    .where('owner_superseded_at', '==', null);
  return {
    incomingShares: await readOpenSharesBy(firestore, transaction, 'grantee_email', email),
    outgoingShares: await readShares(transaction, outgoingQuery),
  };
}

/**
 * Tells a new account about its invitations, and marks the shares of the address's older accounts.
 * No share loses access, because control of an inbox is all that registration proves.
 */
export function writeSharesForNewAccount(
  firestore: Firestore,
  transaction: Transaction,
  { incomingShares, outgoingShares }: AddressShares,
  user: UserRecord,
): void {
  const { shares } = getCollections(firestore);

  function notifyUser(
    userId: string,
    share: ShareRecord,
    content: Pick<NotificationContent, 'type' | 'actor_id' | 'actor_name'>,
  ) {
    const position = { ref_id: share.id, vault_id: share.vault_id, created_at: user.created_at };
    writeNotifications(firestore, transaction, [userId], { ...content, ...position });
    writeSyncSignals(firestore, transaction, [userId]);
  }

  const superseded = { type: 'account_superseded', actor_id: user.id } as const;
  for (const share of incomingShares) {
    if (share.state === 'pending') {
      const actor = { actor_id: share.vault_id, actor_name: share.owner_name };
      notifyUser(user.id, share, { type: 'invite', ...actor });
    } else {
      const replacement = {
        user_id: user.id,
        name: user.display_name,
        public_key: user.public_key,
      };
      transaction.update(shares.doc(share.id), { replacement_grantee: replacement });
      const actorName = share.grantee_name ?? share.grantee_email;
      notifyUser(share.vault_id, share, { ...superseded, actor_name: actorName });
    }
  }
  for (const share of outgoingShares) {
    transaction.update(shares.doc(share.id), { owner_superseded_at: user.created_at });
    if (share.grantee_id !== null) {
      notifyUser(share.grantee_id, share, { ...superseded, actor_name: share.owner_name });
    }
  }
}
