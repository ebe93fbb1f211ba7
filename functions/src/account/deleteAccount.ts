import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import { AppError } from '../../../src/domain/errors';
import { deleteAccountOperation } from '../../../src/domain/operations/accountOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { endAccountShares } from '../sharing/endAccountShares';
import { readOpenShares } from '../sharing/shareQueries';
import { getAddressReference, isAccountAuthKey, readAddressUsers } from './accountLookup';

/** Makes an older account the one that receives the address's invitations again. */
async function clearSupersession(
  firestore: Firestore,
  transaction: Transaction,
  user: UserRecord,
): Promise<void> {
  const { users, shares } = getCollections(firestore);
  const openShares = await readOpenShares(firestore, transaction, user.id);
  transaction.update(users.doc(user.id), { superseded_at: null });
  for (const share of openShares) {
    transaction.update(shares.doc(share.id), { owner_superseded_at: null });
  }
  const granteeIds = openShares.flatMap(share => share.grantee_id ?? []);
  writeSyncSignals(firestore, transaction, [user.id, ...granteeIds]);
}

async function removeFromAddress(
  firestore: Firestore,
  transaction: Transaction,
  user: UserRecord,
): Promise<void> {
  const reference = getAddressReference(firestore, user.email);
  const addressUsers = await readAddressUsers(firestore, transaction, user.email);
  const remainingUsers = addressUsers.filter(({ id }) => id !== user.id);
  const newestUser = remainingUsers.at(-1);
  if (newestUser === undefined) {
    transaction.delete(reference);
    return;
  }
  if (newestUser.superseded_at !== null) {
    await clearSupersession(firestore, transaction, newestUser);
  }
  transaction.set(reference, { user_ids: remainingUsers.map(({ id }) => id) });
}

/** Ends all access at once. `purgeDeletedAccounts` removes the data later. */
export const deleteAccount = defineHandler(deleteAccountOperation, async (context, input) => {
  const { firestore, caller } = context;
  if (!(await isAccountAuthKey(firestore, caller.id, input.account_auth_key))) {
    throw new AppError('permission_denied', `account_auth_key does not match user ${caller.id}`);
  }

  const deletedAt = context.getTime();
  await firestore.runTransaction(async transaction => {
    await removeFromAddress(firestore, transaction, caller);
    transaction.update(getCollections(firestore).users.doc(caller.id), { deleted_at: deletedAt });
    // The account's other devices sync, receive `account_deleted` and erase their data.
    writeSyncSignals(firestore, transaction, [caller.id]);
  });
  await endAccountShares(context, { ...caller, deleted_at: deletedAt });
  return null;
});
