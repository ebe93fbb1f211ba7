import { getErrorCode } from '../../src/domain/errors';
import {
  type SyncCursor,
  type SyncedRecord,
  syncVaultOperation,
} from '../../src/domain/operations/syncOperations';
import type { ShareRecord, ShareTerms } from '../../src/domain/shareRecords';
import type { ShareView } from '../../src/services/sharing/sharingTypes';
import { createTestItemContent } from '../itemFactory';
import { createTestAccount, type SignedInDevice } from './testDevice';
import type { TestServer } from './testServer';
import { addItems, createActiveShare } from './vaultScenarios';

export async function syncDevices(...devices: SignedInDevice[]): Promise<void> {
  for (const device of devices) {
    await device.session.sync.syncNow();
  }
}

/** Meera, on Premium with the items "Savings" and "Locker", and Arjun, with no share yet. */
export async function createFamily(server: TestServer) {
  const [owner, grantee] = await Promise.all([
    createTestAccount(server, { displayName: 'Meera', plan: 'premium' }),
    createTestAccount(server, { displayName: 'Arjun' }),
  ]);
  const [savingsId, lockerId] = await addItems(owner, [
    createTestItemContent({ payload: { title: 'Savings' } }),
    createTestItemContent({ payload: { title: 'Locker' } }),
  ]);
  return { owner, grantee, savingsId, lockerId };
}

/** `createFamily` with an active share of "Savings", view only, unless `terms` says otherwise. */
export async function createSharingFamily(server: TestServer, terms: Partial<ShareTerms> = {}) {
  const family = await createFamily(server);
  const { owner, grantee, savingsId } = family;
  const shareId = await createActiveShare(owner, grantee, { item_ids: [savingsId], ...terms });
  await syncDevices(owner);
  return { ...family, shareId };
}

/** Queues an edit of the version that `device` has. */
export async function renameItem(
  device: SignedInDevice,
  vaultId: string,
  itemId: string,
  title: string,
): Promise<void> {
  const { vault } = device.session;
  const item = vault.state.getState().vaults[vaultId]?.items.find(({ id }) => id === itemId);
  if (item === undefined) {
    throw new Error(`The device of ${device.email} does not have item ${itemId}`);
  }
  const content = { kind: item.kind, category: item.category, payload: { ...item.payload, title } };
  await vault.saveItem({ vaultId, itemId, baseVersion: item.version, content });
}

/** The sorted titles that `device` has decrypted from a vault. */
export function listTitles(device: SignedInDevice, vaultId: string): string[] {
  const items = device.session.vault.state.getState().vaults[vaultId]?.items ?? [];
  return items.map(item => item.payload.title).sort();
}

export function getShareView(device: SignedInDevice, shareId: string): ShareView | undefined {
  const { outgoingShares, incomingShares } = device.session.sharing.state.getState();
  return [...outgoingShares, ...incomingShares].find(share => share.record.id === shareId);
}

export async function getStoredShare(server: TestServer, shareId: string): Promise<ShareRecord> {
  const share = (await server.collections.shares.doc(shareId).get()).data();
  if (share === undefined) {
    throw new Error(`Share ${shareId} does not exist`);
  }
  return share;
}

/** The sorted ids of the records for which the database holds a grant of the share. */
export async function listGrantedIds(server: TestServer, shareId: string): Promise<string[]> {
  const grants = await server.collections.shareGrants.where('share_id', '==', shareId).get();
  return grants.docs.map(grant => grant.data().record_id).sort();
}

/** The sorted ids of the records that the server hands to `userId`. Empty if it refuses the vault. */
export async function fetchRecordIds(
  server: TestServer,
  userId: string,
  vaultId: string,
): Promise<string[]> {
  const records: SyncedRecord[] = [];
  let cursor: SyncCursor | null = null;
  try {
    do {
      const input: { vault_id: string; cursor: SyncCursor | null } = { vault_id: vaultId, cursor };
      const page = await server.callOperation(userId, syncVaultOperation, input);
      records.push(...page.records);
      cursor = page.has_more ? page.cursor : null;
    } while (cursor !== null);
  } catch (error) {
    if (getErrorCode(error) !== 'permission_denied') {
      throw error;
    }
  }
  return records.map(({ record }) => record.id).sort();
}

export async function listNotificationTypes(server: TestServer, userId: string): Promise<string[]> {
  const result = await server.collections.notifications.where('user_id', '==', userId).get();
  return result.docs.map(notification => notification.data().type).sort();
}

export function listMailSubjects(server: TestServer, email: string, pattern: RegExp): string[] {
  return server.sentMail
    .filter(({ to, subject }) => to === email && pattern.test(subject))
    .map(({ subject }) => subject);
}
