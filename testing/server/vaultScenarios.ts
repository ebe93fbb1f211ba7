import type { ShareTerms } from '../../src/domain/shareRecords';
import type { ItemContent } from '../../src/domain/vaultContent';
import type { SignedInDevice } from './testDevice';

/** Saves and syncs new items, and resolves to their ids in the same order. */
export async function addItems<const Contents extends readonly ItemContent[]>(
  { session, userId }: SignedInDevice,
  contents: Contents,
) {
  const itemIds: string[] = [];
  for (const content of contents) {
    const request = { vaultId: userId, itemId: null, baseVersion: 0, content };
    itemIds.push(await session.vault.saveItem(request));
  }
  await session.sync.syncNow();
  return itemIds as { -readonly [Index in keyof Contents]: string };
}

/** Resolves to the pending share's id. The default terms are chosen items, view only. */
export function inviteGrantee(
  owner: SignedInDevice,
  granteeEmail: string,
  terms: Partial<ShareTerms>,
): Promise<string> {
  return owner.session.sharing.createShare(granteeEmail, {
    scope: 'items',
    item_ids: [],
    document_ids: [],
    permission: 'view',
    access_delay_days: null,
    ...terms,
  });
}

/** Invites, accepts and delivers the keys. Resolves to the share's id. */
export async function createActiveShare(
  owner: SignedInDevice,
  grantee: SignedInDevice,
  terms: Partial<ShareTerms>,
): Promise<string> {
  const shareId = await inviteGrantee(owner, grantee.email, terms);
  await grantee.session.sync.syncNow();
  await grantee.session.sharing.acceptInvitation(shareId);
  await owner.session.sync.syncNow();
  await grantee.session.sync.syncNow();
  return shareId;
}
