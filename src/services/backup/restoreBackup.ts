import { sumDocumentBytes } from '../../domain/backup/restoreLimits';
import { CHUNK_PLAINTEXT_BYTES } from '../../domain/documents/chunkLayout';
import { getCategoryDefinition } from '../../domain/items/categories';
import type { ItemPayload } from '../../domain/items/itemPayload';
import { getPeople, getPersonName } from '../../domain/items/people';
import type { ItemContent } from '../../domain/vaultContent';
import type { TransferOptions } from '../documents/documentTypes';
import { assertNotAborted } from '../documents/openedDocument';
import type { VaultSession } from '../session/vaultSession';
import type { OpenedBackup, StoredDocument } from './readBackup';
import { planRestore, type RestorePlan } from './restorePlan';

/** A link to a record that the file lacks keeps its id, which the same vault may still have. */
function getTargetId({ targets }: RestorePlan, sourceId: string): string {
  return targets.get(sourceId)?.id ?? sourceId;
}

/** "The owner" would mean somebody else in the new vault, so such references get the name. */
function nameOwnerReferences(item: ItemContent, ownerName: string): ItemPayload {
  const { mainFields, moreFields } = getCategoryDefinition(item);
  const payload = { ...item.payload };
  for (const field of [...mainFields, ...moreFields]) {
    if (field.type === 'people' && getPeople(payload, field).length > 0) {
      payload[field.key] = getPeople(payload, field).map(person => ({
        ...person,
        name: getPersonName(person, ownerName),
      }));
    }
  }
  return payload;
}

function createRestoredContent(plan: RestorePlan, item: ItemContent): ItemContent {
  const { foreignOwnerName } = plan;
  const payload =
    foreignOwnerName === null ? item.payload : nameOwnerReferences(item, foreignOwnerName);
  const assetId = payload.secured_on_item_id;
  return {
    kind: item.kind,
    category: item.category,
    payload: assetId ? { ...payload, secured_on_item_id: getTargetId(plan, assetId) } : payload,
  };
}

/** Attaches the restored items to their documents that the vault still has. */
async function linkPresentDocuments(
  session: VaultSession,
  plan: RestorePlan,
  documents: StoredDocument[],
): Promise<void> {
  for (const { id, item_ids } of documents) {
    const newItemIds = item_ids.filter(itemId => plan.targets.get(itemId)?.status === 'new');
    if (plan.targets.get(id)?.status === 'present' && newItemIds.length > 0) {
      await session.documents.updateDocument(getTargetId(plan, id), {
        item_links: Object.fromEntries(newItemIds.map(itemId => [getTargetId(plan, itemId), true])),
      });
    }
  }
}

async function addNewDocuments(
  session: VaultSession,
  plan: RestorePlan,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const totalBytes = sumDocumentBytes(plan.newDocuments);
  let completedBytes = 0;
  for (const document of plan.newDocuments) {
    const { thumbnail, ...metadata } = document.payload;
    await session.documents.addDocument({
      ...metadata,
      id: getTargetId(plan, document.id),
      item_ids: document.item_ids.map(itemId => getTargetId(plan, itemId)),
      content: {
        mime: document.mime,
        sizeBytes: document.size_bytes,
        thumbnail,
        readRange(offset, length) {
          assertNotAborted(signal);
          completedBytes += length;
          onProgress?.(completedBytes / totalBytes);
          return document.readChunk(offset / CHUNK_PLAINTEXT_BYTES);
        },
      },
    });
  }
}

/**
 * Queues the records that the own vault lacks, and resolves to the plan that it followed. If that
 * plan has a `limit`, it queued nothing. After an interruption, another call adds the remainder.
 */
export async function restoreBackup(
  session: VaultSession,
  backup: OpenedBackup,
  options: TransferOptions = {},
): Promise<RestorePlan> {
  // The vault may have changed since the user saw the preview.
  const plan = await planRestore(session, backup);
  if (plan.limit !== null) {
    return plan;
  }
  assertNotAborted(options.signal);
  await session.vault.createItems(
    plan.newItems.map(item => ({
      id: getTargetId(plan, item.id),
      content: createRestoredContent(plan, item),
    })),
  );
  await linkPresentDocuments(session, plan, backup.documents);
  await addNewDocuments(session, plan, options);
  return plan;
}
