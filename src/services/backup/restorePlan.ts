import { deriveRestoredId, getIdPrefix } from '../../crypto/restoredId';
import {
  findRestoreLimit,
  type RestoreLimit,
  sumDocumentBytes,
} from '../../domain/backup/restoreLimits';
import { AppError } from '../../domain/errors';
import { countItems } from '../../domain/itemLimits';
import { syncVaultOperation } from '../../domain/operations/syncOperations';
import { getEffectivePlan } from '../../domain/plans';
import { foldText } from '../../domain/text';
import type { VaultItem } from '../../domain/vaultContent';
import type { VaultSession } from '../session/vaultSession';
import type { OpenedBackup, StoredDocument } from './readBackup';

interface RestoreTarget {
  /** The id that the record has, or will have, in the own vault. */
  id: string;
  status: 'new' | 'present' | 'deleted';
}

export interface RestorePlan {
  /** By the id in the file. */
  targets: Map<string, RestoreTarget>;
  newItems: VaultItem[];
  newDocuments: StoredDocument[];
  presentCount: number;
  /** Records that are in Recently deleted, which a restore leaves there. */
  deletedCount: number;
  /** The first limit that the new records would pass. */
  limit: RestoreLimit | null;
  /** The name that replaces references to the owner, if the file is another person's. */
  foreignOwnerName: string | null;
}

function getOwnRecords({ context: { userId }, sync, vault, documents, replica }: VaultSession) {
  const { account } = sync.state.getState();
  const ownItems = vault.state.getState().vaults[userId];
  const ownDocuments = documents.state.getState().vaults[userId];
  const ownReplica = replica.state.getState().vaults[userId];
  if (!account || !ownItems || !ownDocuments || !ownReplica) {
    throw new AppError('server_error', `Vault ${userId} is absent after a sync`);
  }
  const unreadableIds = new Set([
    ...ownReplica.unreadableItems.keys(),
    ...ownReplica.unreadableDocumentIds,
  ]);
  return { account, ...ownItems, ...ownDocuments, unreadableIds };
}

type OwnRecords = ReturnType<typeof getOwnRecords>;

async function resolveTargets(
  { context: { dependencies, keys, userId } }: VaultSession,
  own: OwnRecords,
  sourceIds: string[],
): Promise<Map<string, RestoreTarget>> {
  const { cursor } = await dependencies.api.callOperation(syncVaultOperation, {
    vault_id: userId,
    cursor: null,
  });
  const existingTargets = new Map<string, RestoreTarget>();
  for (const { id } of [...own.deletedItems, ...own.deletedDocuments]) {
    existingTargets.set(getIdPrefix(id), { id, status: 'deleted' });
  }
  for (const { id } of [...own.items, ...own.documents]) {
    existingTargets.set(getIdPrefix(id), { id, status: 'present' });
  }

  /** An unreadable record gets a readable copy beside it, unless it holds the copy's id. */
  async function createTarget(sourceId: string): Promise<RestoreTarget> {
    const id = await deriveRestoredId(dependencies.crypto, keys, cursor.epoch, sourceId);
    return { id, status: own.unreadableIds.has(id) ? 'present' : 'new' };
  }

  const targets = new Map<string, RestoreTarget>();
  for (const sourceId of sourceIds) {
    const target = existingTargets.get(getIdPrefix(sourceId)) ?? (await createTarget(sourceId));
    targets.set(sourceId, target);
  }
  return targets;
}

/** Compares `backup` with the own vault and changes nothing. It needs a connection. */
export async function planRestore(
  session: VaultSession,
  { manifest, items, documents }: OpenedBackup,
): Promise<RestorePlan> {
  if (documents.some(({ isDamaged }) => isDamaged)) {
    throw new AppError('backup_damaged', 'The backup has a damaged document');
  }
  await session.sync.syncNow();
  const own = getOwnRecords(session);
  const sourceIds = [...items, ...documents].map(({ id }) => id);
  const targets = await resolveTargets(session, own, sourceIds);
  const isNew = ({ id }: { id: string }) => targets.get(id)?.status === 'new';
  const countTargets = (status: RestoreTarget['status']) =>
    [...targets.values()].filter(target => target.status === status).length;

  const newItems = items.filter(isNew);
  const newDocuments = documents.filter(isNew);
  const queuedDocuments = own.documents.filter(({ version }) => version === 0);
  const unreadableItems = own.unreadableItems.map(({ kind }) => ({ kind, deleted_at: null }));
  const limit = findRestoreLimit(
    getEffectivePlan(own.account.entitlement, session.sync.getServerTime()),
    {
      ...countItems([...own.items, ...unreadableItems]),
      document_bytes: own.account.document_bytes + sumDocumentBytes(queuedDocuments),
    },
    { ...countItems(newItems), document_bytes: sumDocumentBytes(newDocuments) },
  );
  const isSameOwner =
    manifest.vault_id === session.context.userId ||
    foldText(manifest.owner_name) === foldText(own.account.user.display_name);

  return {
    targets,
    newItems,
    newDocuments,
    limit,
    presentCount: countTargets('present'),
    deletedCount: countTargets('deleted'),
    foreignOwnerName: isSameOwner ? null : manifest.owner_name,
  };
}
