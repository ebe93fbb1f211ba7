import { randomUUID } from 'node:crypto';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { UserRecord } from '../../../src/domain/accountRecords';
import { AppError } from '../../../src/domain/errors';
import { registerAccountOperation } from '../../../src/domain/operations/accountOperations';
import type { Base64, Timestamp } from '../../../src/domain/primitives';
import { getCollections } from '../database';
import { definePublicHandler } from '../defineHandler';
import { computeHash } from '../hashes';
import { writeSyncSignals } from '../notifications/writeNotifications';
import { readAddressShares, writeSharesForNewAccount } from '../sharing/accountShares';
import { findUserByAuthKey, getAddressReference, readAddressUsers } from './accountLookup';
import { createSignInReply } from './signInReply';
import { verifySignInTicket } from './signInTicket';

function writeAccountRecords(
  firestore: Firestore,
  transaction: Transaction,
  user: UserRecord,
  accountAuthKey: Base64,
): void {
  const { users, accountCredentials, vaults, entitlements } = getCollections(firestore);
  transaction.create(users.doc(user.id), user);
  transaction.create(accountCredentials.doc(user.id), {
    auth_key_hash: computeHash(accountAuthKey),
  });
  transaction.create(vaults.doc(user.id), {
    id: user.id,
    owner_id: user.id,
    created_at: user.created_at,
    change_sequence: 0,
    purge_version: 0,
    asset_count: 0,
    item_count: 0,
    document_bytes: 0,
  });
  transaction.create(entitlements.doc(user.id), {
    user_id: user.id,
    plan: 'free',
    trial_ends_at: null,
    expires_at: null,
    source: 'none',
  });
}

function writeSupersession(
  firestore: Firestore,
  transaction: Transaction,
  olderUsers: UserRecord[],
  now: Timestamp,
): void {
  const currentUser = olderUsers.at(-1);
  if (currentUser !== undefined) {
    transaction.update(getCollections(firestore).users.doc(currentUser.id), { superseded_at: now });
    writeSyncSignals(firestore, transaction, [currentUser.id]);
  }
}

export const registerAccount = definePublicHandler(
  registerAccountOperation,
  async (context, input) => {
    const { firestore } = context;
    const email = verifySignInTicket(context, input.sign_in_ticket);
    const now = context.getTime();

    const registeredUser = await firestore.runTransaction(async transaction => {
      const olderUsers = await readAddressUsers(firestore, transaction, email);
      const sameUser = await findUserByAuthKey(firestore, olderUsers, input.account_auth_key);
      if (sameUser !== undefined) {
        return sameUser;
      }
      if (olderUsers.length > 0 && !input.supersedes_account) {
        throw new AppError('account_exists', 'The address has an account; set supersedes_account');
      }
      const addressShares = await readAddressShares(firestore, transaction, email);

      const user: UserRecord = {
        id: randomUUID(),
        email,
        display_name: input.display_name,
        public_key: input.public_key,
        wrapped_private_key: input.wrapped_private_key,
        created_at: now,
        first_seen_at: now,
        last_rating_prompt_at: null,
        superseded_at: null,
        deleted_at: null,
      };
      writeAccountRecords(firestore, transaction, user, input.account_auth_key);
      transaction.set(getAddressReference(firestore, email), {
        user_ids: [...olderUsers, user].map(({ id }) => id),
      });
      writeSupersession(firestore, transaction, olderUsers, now);
      writeSharesForNewAccount(firestore, transaction, addressShares, user);
      return user;
    });

    return createSignInReply(context.auth, registeredUser);
  },
);
