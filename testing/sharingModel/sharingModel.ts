import type { ShareTerms } from '../../src/domain/shareRecords';

export interface ModelShare {
  id: string;
  phase: 'pending' | 'awaiting_keys' | 'active';
  terms: ShareTerms;
  isEmergencyOpen: boolean;
}

/** The expected state of one vault. It uses none of the app's rules, so that it is an independent oracle. */
export interface SharingModel {
  items: Map<string, { title: string; isDeleted: boolean }>;
  /** The attached item ids, by document id. */
  documents: Map<string, string[]>;
  /** The open share of each trusted person, by user id. */
  shares: Map<string, ModelShare>;
}

export function listItemIds(model: SharingModel, isDeleted = false): string[] {
  return [...model.items].filter(([, item]) => item.isDeleted === isDeleted).map(([id]) => id);
}

/** The sorted ids of the records for which `userId` has been given keys. */
export function listKeyedIds(model: SharingModel, userId: string): string[] {
  const share = model.shares.get(userId);
  if (share?.phase !== 'active') {
    return [];
  }
  if (share.terms.scope === 'full_vault') {
    return [...listItemIds(model), ...model.documents.keys()].sort();
  }
  const { item_ids: itemIds, document_ids: chosenDocumentIds } = share.terms;
  const documentIds = [...model.documents]
    .filter(
      ([id, links]) => chosenDocumentIds.includes(id) || links.some(link => itemIds.includes(link)),
    )
    .map(([id]) => id);
  return [...itemIds, ...documentIds].sort();
}

export function listReadableIds(model: SharingModel, userId: string): string[] {
  const share = model.shares.get(userId);
  const isClosed = share?.terms.access_delay_days !== null && !share?.isEmergencyOpen;
  return isClosed ? [] : listKeyedIds(model, userId);
}
