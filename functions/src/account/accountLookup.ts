import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import type { Base64 } from '../../../src/domain/primitives';
import { getCollections } from '../database';
import { areHashesEqual, computeHash } from '../hashes';

/** The record exists only while the address has an account that is not deleted. */
export function getAddressReference(firestore: Firestore, email: string) {
  return getCollections(firestore).accountAddresses.doc(computeHash(email));
}

/** Returns the accounts on `email` that are not deleted, oldest first. */
export async function readAddressUsers(
  firestore: Firestore,
  transaction: Transaction,
  email: string,
): Promise<UserRecord[]> {
  const { users } = getCollections(firestore);
  const address = (await transaction.get(getAddressReference(firestore, email))).data();
  const snapshots = await Promise.all(
    (address?.user_ids ?? []).map(userId => transaction.get(users.doc(userId))),
  );
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}

export async function isAccountAuthKey(
  firestore: Firestore,
  userId: string,
  accountAuthKey: Base64,
): Promise<boolean> {
  const credential = (await getCollections(firestore).accountCredentials.doc(userId).get()).data();
  return (
    credential !== undefined &&
    areHashesEqual(credential.auth_key_hash, computeHash(accountAuthKey))
  );
}

export async function findUserByAuthKey(
  firestore: Firestore,
  candidates: UserRecord[],
  accountAuthKey: Base64,
): Promise<UserRecord | undefined> {
  const matches = await Promise.all(
    candidates.map(user => isAccountAuthKey(firestore, user.id, accountAuthKey)),
  );
  return candidates.find((_, index) => matches[index]);
}
