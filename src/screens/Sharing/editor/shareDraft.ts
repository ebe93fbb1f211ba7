import { isShareOpen, type ShareTerms } from '../../../domain/shareRecords';
import { normalizeShareTerms } from '../../../domain/sharing/shareTerms';
import type { ShareView } from '../../../services/sharing/sharingTypes';

export interface ShareDraft {
  /** The open share that is being changed. Null creates one for `email`. */
  baseShare: ShareView | null;
  email: string;
  /** It keeps the chosen ids while `scope` is `full_vault`, so that switching back loses nothing. */
  terms: ShareTerms;
}

/** The record from whose detail the editor was opened, if any. */
export interface InitialRecord {
  itemId?: string;
  documentId?: string;
}

const DEFAULT_TERMS: ShareTerms = {
  scope: 'items',
  item_ids: [],
  document_ids: [],
  permission: 'view',
  access_delay_days: null,
};

/**
 * An open `share` is changed in place. An ended one supplies only its address, because no policy
 * vouches for its terms any more.
 */
export function createShareDraft(
  share: ShareView | undefined,
  { itemId, documentId }: InitialRecord,
): ShareDraft {
  const baseShare = share && isShareOpen(share.record) ? share : null;
  const terms = baseShare?.terms ?? DEFAULT_TERMS;
  return {
    baseShare,
    email: share?.peerEmail ?? '',
    terms: normalizeShareTerms({
      ...terms,
      item_ids: terms.item_ids.concat(itemId ?? []),
      document_ids: terms.document_ids.concat(documentId ?? []),
    }),
  };
}
