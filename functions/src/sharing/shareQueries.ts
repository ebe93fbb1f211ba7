import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import type { Timestamp } from '../../../src/domain/primitives';
import {
  isShareReadable,
  OPEN_SHARE_STATES,
  type ShareRecord,
} from '../../../src/domain/shareRecords';
import { getCollections, readQueryRecords } from '../database';

export async function readShares(
  transaction: Transaction,
  query: Query<ShareRecord, ShareRecord>,
): Promise<ShareRecord[]> {
  return readQueryRecords(transaction, query);
}

/** The pending and active shares whose `field` equals `value`. */
export function readOpenSharesBy(
  firestore: Firestore,
  transaction: Transaction,
  field: 'vault_id' | 'grantee_email',
  value: string,
): Promise<ShareRecord[]> {
  const { shares } = getCollections(firestore);
  const query = shares.where(field, '==', value).where('state', 'in', OPEN_SHARE_STATES);
  return readShares(transaction, query);
}

export function readOpenShares(
  firestore: Firestore,
  transaction: Transaction,
  vaultId: string,
): Promise<ShareRecord[]> {
  return readOpenSharesBy(firestore, transaction, 'vault_id', vaultId);
}

/** The share through which `userId` may read the vault at `now`, among the vault's `shares`. */
export function findReadableShare(
  shares: ShareRecord[],
  userId: string,
  now: Timestamp,
): ShareRecord | undefined {
  return shares.find(share => share.grantee_id === userId && isShareReadable(share, now));
}

/** The shares of an `AccountSnapshot`. Only an address's newest account sees its invitations. */
export async function readAccountShares(
  firestore: Firestore,
  transaction: Transaction,
  user: UserRecord,
): Promise<{ outgoing_shares: ShareRecord[]; incoming_shares: ShareRecord[] }> {
  const { shares } = getCollections(firestore);
  const [outgoingShares, addressShares] = await Promise.all([
    readShares(transaction, shares.where('vault_id', '==', user.id)),
    readShares(transaction, shares.where('grantee_email', '==', user.email)),
  ]);
  return {
    outgoing_shares: outgoingShares,
    incoming_shares: addressShares.filter(
      share =>
        share.grantee_id === user.id ||
        share.replacement_grantee?.user_id === user.id ||
        (share.state === 'pending' && isInvitationFor(share, user)),
    ),
  };
}

/** True when nobody has answered the invitation, and `user` is its address's newest account. */
export function isInvitationFor(share: ShareRecord, user: UserRecord): boolean {
  return (
    share.grantee_id === null && share.grantee_email === user.email && user.superseded_at === null
  );
}

/** The account that sees `share` as incoming: its grantee, or the invited address's account. */
export async function readRecipientIds(
  firestore: Firestore,
  transaction: Transaction,
  share: ShareRecord,
): Promise<string[]> {
  if (share.grantee_id !== null) {
    return [share.grantee_id];
  }
  const query = getCollections(firestore)
    .users.where('email', '==', share.grantee_email)
    .where('superseded_at', '==', null)
    .where('deleted_at', '==', null);
  return (await transaction.get(query)).docs.map(snapshot => snapshot.id);
}
