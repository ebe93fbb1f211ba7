import * as z from 'zod';

import { MINUTE_MS } from '../../domain/primitives';
import type { ShareRecord } from '../../domain/shareRecords';
import { openPersistentQueue } from '../session/persistentQueue';
import type { EncryptedStorage } from '../session/sessionContext';
import type { AccountSnapshot } from '../sync/syncTypes';

/** Longer than any request runs, so a snapshot this much newer than a reply was read after it. */
const MAX_REQUEST_DURATION_MS = 5 * MINUTE_MS;

/**
 * The shares as operations returned them, until a sync delivers a copy that is as new. An older
 * snapshot would otherwise look like a rollback, also after a restart. Calls must not overlap.
 */
export interface ShareReplies {
  storeReply(record: ShareRecord): Promise<void>;
  /** Resolves to the latest copy of each share, newest share first. */
  mergeWithAccount(account: AccountSnapshot | null): Promise<ShareRecord[]>;
}

function listAccountShares(account: AccountSnapshot | null): ShareRecord[] {
  return account === null ? [] : [...account.outgoing_shares, ...account.incoming_shares];
}

function isReplyObsolete(reply: ShareRecord, account: AccountSnapshot | null): boolean {
  const syncedShare = listAccountShares(account).find(({ id }) => id === reply.id);
  return syncedShare === undefined
    ? (account?.server_time ?? 0) > reply.updated_at + MAX_REQUEST_DURATION_MS
    : syncedShare.revision >= reply.revision;
}

export async function openShareReplies(encryptedStorage: EncryptedStorage): Promise<ShareReplies> {
  // AES-GCM proves that this app wrote the values, so the schema checks nothing.
  const queue = await openPersistentQueue(
    encryptedStorage,
    'share_replies',
    z.custom<ShareRecord>(),
  );
  const listReplies = () => queue.state.getState().entries;

  return {
    async storeReply(record) {
      const storedReply = listReplies().find(({ id }) => id === record.id);
      if (record.revision >= (storedReply?.revision ?? 0)) {
        await queue.putEntries([record]);
      }
    },

    async mergeWithAccount(account) {
      const obsoleteReplies = listReplies().filter(reply => isReplyObsolete(reply, account));
      if (obsoleteReplies.length > 0) {
        await queue.removeEntries(obsoleteReplies.map(({ id }) => id));
      }
      const records = [...listAccountShares(account), ...listReplies()];
      const recordsById = new Map(records.map(record => [record.id, record]));
      return [...recordsById.values()].sort(
        (first, second) => second.created_at - first.created_at,
      );
    },
  };
}
