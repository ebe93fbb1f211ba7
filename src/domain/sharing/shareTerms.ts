import * as z from 'zod';

import { MAX_ITEMS_PER_VAULT } from '../limits';
import { idSchema } from '../primitives';
import { ACCESS_DELAY_DAYS, type ShareTerms } from '../shareRecords';

const recordIdsSchema = z.array(idSchema).max(MAX_ITEMS_PER_VAULT);

export const shareTermsSchema = z.object({
  scope: z.enum(['items', 'full_vault']),
  item_ids: recordIdsSchema,
  document_ids: recordIdsSchema,
  permission: z.enum(['view', 'edit']),
  access_delay_days: z.literal(ACCESS_DELAY_DAYS).nullable(),
}) satisfies z.ZodType<ShareTerms>;

/** Copies only the terms of `source`, without duplicate ids, and without lists for a full vault. */
export function normalizeShareTerms(source: ShareTerms): ShareTerms {
  const isFullVault = source.scope === 'full_vault';
  return {
    scope: source.scope,
    item_ids: isFullVault ? [] : [...new Set(source.item_ids)],
    document_ids: isFullVault ? [] : [...new Set(source.document_ids)],
    permission: source.permission,
    access_delay_days: source.access_delay_days,
  };
}

export function isScopeEmpty(terms: ShareTerms): boolean {
  return terms.scope === 'items' && terms.item_ids.length + terms.document_ids.length === 0;
}

function isSubset(ids: string[], allowedIds: string[]): boolean {
  const allowedIdSet = new Set(allowedIds);
  return ids.every(id => allowedIdSet.has(id));
}

/** True when `terms` equals `allowedTerms`, except that its lists may be shorter. */
export function areTermsWithin(terms: ShareTerms, allowedTerms: ShareTerms): boolean {
  return (
    terms.scope === allowedTerms.scope &&
    terms.permission === allowedTerms.permission &&
    terms.access_delay_days === allowedTerms.access_delay_days &&
    isSubset(terms.item_ids, allowedTerms.item_ids) &&
    isSubset(terms.document_ids, allowedTerms.document_ids)
  );
}

export function areTermsEqual(first: ShareTerms, second: ShareTerms): boolean {
  return areTermsWithin(first, second) && areTermsWithin(second, first);
}
