import type { ShareTerms } from '../../src/domain/shareRecords';
import { createNewDocument } from '../documentFactory';
import { createTestItemContent } from '../itemFactory';
import { addDocument } from '../server/documentScenarios';
import { renameItem, syncDevices } from '../server/shareScenarios';
import type { SignedInDevice } from '../server/testDevice';
import type { SeededRandom } from './seededRandom';
import { listItemIds, listReadableIds, type ModelShare, type SharingModel } from './sharingModel';

export interface ModelContext {
  model: SharingModel;
  random: SeededRandom;
  vaultId: string;
  /** Each is offline except while it acts, so that shares await keys and copies grow stale. */
  ownerDevices: SignedInDevice[];
  grantees: SignedInDevice[];
}

/** Performs an action through the real services and applies it to the model. */
export interface ModelStep {
  name: string;
  runStep(title: string): Promise<void>;
}

export async function runAsOwner(
  context: ModelContext,
  action: (owner: SignedInDevice) => Promise<unknown>,
  owner = context.random.pickOne(context.ownerDevices),
): Promise<void> {
  owner.platform.connectivity.setOnline(true);
  await syncDevices(owner);
  await action(owner);
  await syncDevices(owner);
  owner.platform.connectivity.setOnline(false);
  for (const share of context.model.shares.values()) {
    share.phase = share.phase === 'pending' ? 'pending' : 'active';
  }
}

function pickTerms({ model, random }: ModelContext): ShareTerms {
  const itemIds = random.pickSubset(listItemIds(model));
  const documentIds = random.pickSubset([...model.documents.keys()]);
  const isFullVault = itemIds.length + documentIds.length === 0 || random.pickOne([1, 2, 3]) === 1;
  return {
    scope: isFullVault ? 'full_vault' : 'items',
    item_ids: isFullVault ? [] : itemIds,
    document_ids: isFullVault ? [] : documentIds,
    permission: random.pickOne(['view', 'edit', 'edit']),
    access_delay_days: random.pickOne([null, null, null, null, 7]),
  };
}

export function listVaultSteps(context: ModelContext): ModelStep[] {
  const { model, random, vaultId } = context;
  const itemIds = listItemIds(model);
  const deletedIds = listItemIds(model, true);

  async function addItem(owner: SignedInDevice, title: string) {
    const content = createTestItemContent({ payload: { title } });
    const id = await owner.session.vault.saveItem({
      vaultId,
      itemId: null,
      baseVersion: 0,
      content,
    });
    model.items.set(id, { title, isDeleted: false });
  }

  async function attachDocument(owner: SignedInDevice) {
    const links = random.pickSubset(itemIds);
    model.documents.set(await addDocument(owner, createNewDocument({ item_ids: links })), links);
  }

  async function editItem(owner: SignedInDevice, title: string) {
    const id = random.pickOne(itemIds);
    await renameItem(owner, vaultId, id, title);
    model.items.set(id, { title, isDeleted: false });
  }

  async function deleteItem(owner: SignedInDevice) {
    const [id, item] = random.pickOne([...model.items].filter(([key]) => itemIds.includes(key)));
    await owner.session.vault.deleteItem(id);
    item.isDeleted = true;
    for (const { terms } of model.shares.values()) {
      terms.item_ids = terms.item_ids.filter(itemId => itemId !== id);
    }
  }

  async function restoreItem(owner: SignedInDevice) {
    const [id, item] = random.pickOne([...model.items].filter(([key]) => deletedIds.includes(key)));
    await owner.session.vault.restoreItem(id);
    item.isDeleted = false;
  }

  const actions = [
    addItem,
    attachDocument,
    ...(itemIds.length > 0 ? [editItem, deleteItem] : []),
    ...(deletedIds.length > 0 ? [restoreItem] : []),
  ];
  return actions.map(action => ({
    name: action.name,
    runStep: title => runAsOwner(context, owner => action(owner, title)),
  }));
}

function listOpenShareActions(context: ModelContext, grantee: SignedInDevice, share: ModelShare) {
  const { model, random, vaultId } = context;
  const { sharing } = grantee.session;
  const editableIds = listReadableIds(model, grantee.userId).filter(
    id => share.terms.permission === 'edit' && model.items.has(id),
  );

  async function acceptInvitation() {
    await syncDevices(grantee);
    await sharing.acceptInvitation(share.id);
    share.phase = 'awaiting_keys';
  }

  async function changeShare() {
    const terms = pickTerms(context);
    await runAsOwner(context, owner => owner.session.sharing.updateShare(share.id, terms));
    share.isEmergencyOpen &&= terms.access_delay_days !== null;
    share.terms = terms;
  }

  async function revokeShare() {
    await runAsOwner(context, owner => owner.session.sharing.revokeShare(share.id));
    model.shares.delete(grantee.userId);
  }

  async function endAsGrantee() {
    await (share.phase === 'pending' ? sharing.declineInvitation : sharing.leaveShare)(share.id);
    model.shares.delete(grantee.userId);
  }

  async function editAsGrantee(title: string) {
    const id = random.pickOne(editableIds);
    await syncDevices(grantee);
    await renameItem(grantee, vaultId, id, title);
    await syncDevices(grantee);
    model.items.set(id, { title, isDeleted: false });
  }

  async function toggleEmergencyAccess() {
    if (share.isEmergencyOpen) {
      await runAsOwner(context, owner => owner.session.sharing.closeEmergencyAccess(share.id));
    } else {
      await sharing.requestEmergencyAccess(share.id);
      await runAsOwner(context, owner => owner.session.sharing.approveEmergencyAccess(share.id));
    }
    share.isEmergencyOpen = !share.isEmergencyOpen;
  }

  // A repeated entry is picked more often.
  const endingAction = random.pickOne([revokeShare, revokeShare, endAsGrantee]);
  if (share.phase === 'pending') {
    return [...Array.from({ length: 6 }, () => acceptInvitation), changeShare, endingAction];
  }
  return [
    changeShare,
    changeShare,
    endingAction,
    ...(editableIds.length > 0 ? [editAsGrantee, editAsGrantee] : []),
    ...(share.terms.access_delay_days === null ? [] : [toggleEmergencyAccess]),
  ];
}

/** The steps that the state of one trusted person's share allows. */
export function listShareSteps(context: ModelContext, grantee: SignedInDevice): ModelStep[] {
  async function createShare() {
    const terms = pickTerms(context);
    await runAsOwner(context, async owner => {
      const id = await owner.session.sharing.createShare(grantee.email, terms);
      const share = { id, terms, phase: 'pending', isEmergencyOpen: false } as const;
      context.model.shares.set(grantee.userId, share);
    });
  }

  const share = context.model.shares.get(grantee.userId);
  const actions =
    share === undefined ? [createShare] : listOpenShareActions(context, grantee, share);
  return actions.map(runStep => ({ name: `${runStep.name}(${grantee.displayName})`, runStep }));
}
