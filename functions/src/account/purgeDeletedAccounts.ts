import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import { DAY_MS } from '../../../src/domain/primitives';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { purgeVaultDocuments } from '../documents/purgeDocuments';
import { endAccountShares, purgeAccountShares } from '../sharing/endAccountShares';
import { getAddressReference } from './accountLookup';
import { getSignInCodeReference } from './signInCodes';

/**
 * The purge also removes the notifications that tell other people of the deletion, so it waits for
 * them to be read. That leaves 16 of the promised 30 days for reruns.
 */
const PURGE_DELAY_MS = 14 * DAY_MS;
const PAGE_SIZE = 400;

/** Replaces the account's id in `updated_by` of other people's items. */
const ANONYMOUS_EDITOR_ID = 'deleted_account';

/** Applies `write` until `query` is empty. `write` must make a document leave the query. */
async function drainQuery(
  query: Query,
  write: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    await Promise.all(page.docs.map(snapshot => write(snapshot.ref)));
  }
}

async function purgeRecords(firestore: Firestore, userId: string): Promise<void> {
  const { items, itemVersions, mutationResults, shareGrants, notifications, devices } =
    getCollections(firestore);
  const ownedQueries = [
    ...[items, itemVersions, mutationResults, shareGrants, notifications].map(collection =>
      collection.where('vault_id', '==', userId),
    ),
    ...[mutationResults, notifications, devices].map(collection =>
      collection.where('user_id', '==', userId),
    ),
    notifications.where('actor_id', '==', userId),
  ];
  for (const query of ownedQueries) {
    await drainQuery(query, reference => reference.delete());
  }
  for (const collection of [items, itemVersions]) {
    await drainQuery(collection.where('updated_by', '==', userId), reference =>
      reference.update({ updated_by: ANONYMOUS_EDITOR_ID }),
    );
  }
}

async function purgeAccount(dependencies: ServerDependencies, user: UserRecord): Promise<void> {
  const { firestore, auth } = dependencies;
  const { accountCredentials, entitlements, privateStates, syncSignals, users, vaults } =
    getCollections(firestore);

  await purgeAccountShares(dependencies, user);
  await purgeVaultDocuments(firestore, user.id);
  await purgeRecords(firestore, user.id);
  // Unlike `deleteUser`, this accepts a user that an earlier run has deleted.
  const { errors } = await auth.deleteUsers([user.id]);
  if (errors.length > 0) {
    throw new Error(`Auth did not delete user ${user.id}: ${errors[0]?.error.message}`);
  }

  // The user record goes last, so that the next run finds an account whose purge was interrupted.
  const batch = firestore.batch();
  if (!(await getAddressReference(firestore, user.email).get()).exists) {
    batch.delete(getSignInCodeReference(dependencies, user.email));
  }
  for (const collection of [accountCredentials, entitlements, privateStates, syncSignals, vaults]) {
    batch.delete(collection.doc(user.id));
  }
  await batch.delete(users.doc(user.id)).commit();
}

/** Purges the accounts that are due. For the others, ends any share that deletion left open. */
export async function purgeDeletedAccounts(dependencies: ServerDependencies): Promise<void> {
  const cutoff = dependencies.getTime() - PURGE_DELAY_MS;
  const query = getCollections(dependencies.firestore).users.where('deleted_at', '>', 0);
  const errors: unknown[] = [];
  for (const snapshot of (await query.get()).docs) {
    const user = snapshot.data();
    const isDue = user.deleted_at !== null && user.deleted_at <= cutoff;
    const processAccount = isDue ? purgeAccount : endAccountShares;
    // One account's failure must not delay the others.
    await processAccount(dependencies, user).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Processing failed for ${errors.length} deleted accounts`);
  }
}
