import type { ShareTerms } from '../shareRecords';

/** True when `terms` opens the full vault wider or sooner than `previousTerms`, if any, did. */
export function needsIdentityCheck(terms: ShareTerms, previousTerms: ShareTerms | null): boolean {
  if (terms.scope !== 'full_vault') {
    return false;
  }
  if (previousTerms?.scope !== 'full_vault') {
    return true;
  }
  return (
    (terms.permission === 'edit' && previousTerms.permission === 'view') ||
    (terms.access_delay_days ?? 0) < (previousTerms.access_delay_days ?? 0)
  );
}
