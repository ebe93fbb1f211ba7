import * as z from 'zod';

import { isShareOpen, type ShareTerms } from '../../../domain/shareRecords';
import { normalizeShareTerms, shareTermsSchema } from '../../../domain/sharing/shareTerms';
import type { ShareView } from '../../../services/sharing/sharingTypes';

export interface ShareDraft {
  /** The open share that is being changed. Null creates one for `email`. */
  baseShare: ShareView | null;
  email: string;
  /** It keeps the chosen ids while `scope` is `full_vault`, so that switching back loses nothing. */
  terms: ShareTerms;
}

export const SHARE_STEPS = ['person', 'scope', 'access', 'review'] as const;
export type ShareStep = (typeof SHARE_STEPS)[number];

/** What the editor needs to continue after a lock. Only the route that wrote it restores it. */
export const storedShareDraftSchema = z.object({
  route_key: z.string(),
  step: z.enum(SHARE_STEPS),
  share_id: z.string().nullable(),
  email: z.string(),
  terms: shareTermsSchema,
});

export type StoredShareDraft = z.infer<typeof storedShareDraftSchema>;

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
 * authenticates its terms any more.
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

/** Null if the share that the draft changes has ended since. */
export function restoreShareDraft(
  { share_id, email, terms }: StoredShareDraft,
  shares: ShareView[],
): ShareDraft | null {
  if (share_id === null) {
    return { baseShare: null, email, terms };
  }
  const baseShare = shares.find(({ record }) => record.id === share_id && isShareOpen(record));
  return baseShare ? { baseShare, email, terms } : null;
}
