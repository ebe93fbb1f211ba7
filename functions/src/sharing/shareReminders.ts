import type { Firestore } from 'firebase-admin/firestore';

import { DAY_MS, type Timestamp } from '../../../src/domain/primitives';
import type { ShareRecord } from '../../../src/domain/shareRecords';
import type { ServerDependencies } from '../context';
import { getCollections } from '../database';
import { writeNotifications, writeSyncSignals } from '../notifications/writeNotifications';
import { logFailure } from './logFailure';
import { sendShareMail } from './shareMails';

const KEY_REMINDER_INTERVAL_MS = 7 * DAY_MS;
const MAX_KEY_REMINDER_COUNT = 4;
/** How long before emergency access opens the owner is reminded. */
const ACCESS_REMINDER_LEAD_MS = 2 * DAY_MS;

function isKeyReminderDue(share: ShareRecord, now: Timestamp): boolean {
  const delayMs = (share.key_reminder_count + 1) * KEY_REMINDER_INTERVAL_MS;
  return (
    share.key_reminder_count < MAX_KEY_REMINDER_COUNT &&
    share.responded_at !== null &&
    share.responded_at + delayMs <= now
  );
}

async function sendKeyReminder(
  dependencies: ServerDependencies,
  share: ShareRecord,
): Promise<void> {
  if (isKeyReminderDue(share, dependencies.getTime())) {
    await sendShareMail(dependencies, 'key_reminder', share);
    const reference = getCollections(dependencies.firestore).shares.doc(share.id);
    await reference.update({ key_reminder_count: share.key_reminder_count + 1 });
  }
}

/** Leaves the share alone if the request was declined or replaced while the mail was sent. */
function storeNextNotice(
  firestore: Firestore,
  share: ShareRecord,
  nextNotice: ShareRecord['next_access_notice'],
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const reference = getCollections(firestore).shares.doc(share.id);
    if ((await transaction.get(reference)).data()?.access_opens_at === share.access_opens_at) {
      transaction.update(reference, { next_access_notice: nextNotice });
      writeSyncSignals(firestore, transaction, [share.vault_id, share.grantee_id ?? []].flat());
    }
  });
}

/** Notifies both people once, before the mails, so that a mail failure cannot delay it. */
function writeOpeningNotifications(
  { firestore, getTime }: ServerDependencies,
  { id, access_opens_at }: ShareRecord,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const reference = getCollections(firestore).shares.doc(id);
    const share = (await transaction.get(reference)).data();
    if (
      share?.access_opens_at !== access_opens_at ||
      share.grantee_id === null ||
      share.next_access_notice === null ||
      share.next_access_notice === 'opening_mail'
    ) {
      return;
    }
    const { vault_id, grantee_id } = share;
    const content = { type: 'access_opened', ref_id: id, vault_id, created_at: getTime() } as const;
    writeNotifications(firestore, transaction, [grantee_id], {
      ...content,
      actor_id: vault_id,
      actor_name: share.owner_name,
    });
    writeNotifications(firestore, transaction, [vault_id], {
      ...content,
      actor_id: grantee_id,
      actor_name: share.grantee_name ?? share.grantee_email,
    });
    writeSyncSignals(firestore, transaction, [vault_id, grantee_id]);
    transaction.update(reference, { next_access_notice: 'opening_mail' });
  });
}

/** Rejects only if both fail, so that one closed mailbox neither blocks nor repeats the other mail. */
async function sendOpeningMails(dependencies: ServerDependencies, share: ShareRecord) {
  const deliveries = [
    sendShareMail(dependencies, 'access_opened_for_grantee', share),
    sendShareMail(dependencies, 'access_opened_for_owner', share),
  ];
  await Promise.allSettled(deliveries);
  await Promise.any(deliveries);
}

/** Sends the mail that an emergency request needs now. After a failure the next run sends it. */
export async function sendAccessNotice(
  dependencies: ServerDependencies,
  share: ShareRecord,
): Promise<void> {
  if (share.access_opens_at === null || share.next_access_notice === null) {
    return;
  }
  const remainingMs = share.access_opens_at - dependencies.getTime();
  if (remainingMs <= 0) {
    await writeOpeningNotifications(dependencies, share);
    await sendOpeningMails(dependencies, share);
    await storeNextNotice(dependencies.firestore, share, null);
  } else if (share.next_access_notice === 'request') {
    await sendShareMail(dependencies, 'access_request', share);
    await storeNextNotice(dependencies.firestore, share, 'reminder');
  } else if (share.next_access_notice === 'reminder' && remainingMs <= ACCESS_REMINDER_LEAD_MS) {
    await sendShareMail(dependencies, 'access_reminder', share);
    await storeNextNotice(dependencies.firestore, share, 'opening');
  }
}

export async function sendShareReminders(dependencies: ServerDependencies): Promise<void> {
  const { shares } = getCollections(dependencies.firestore);
  const awaitingNotice = shares.where('next_access_notice', 'in', [
    'request',
    'reminder',
    'opening',
    'opening_mail',
  ]);
  for (const snapshot of (await awaitingNotice.get()).docs) {
    const share = snapshot.data();
    await sendAccessNotice(dependencies, share).catch(logFailure('Access notice', share));
  }
  const awaitingKeys = shares.where('state', '==', 'active').where('keys_delivered_at', '==', null);
  for (const snapshot of (await awaitingKeys.get()).docs) {
    const share = snapshot.data();
    await sendKeyReminder(dependencies, share).catch(logFailure('Key reminder', share));
  }
}
