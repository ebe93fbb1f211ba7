import { emailSchema } from '../primitives';
import { isShareOpen, type ShareRecord } from '../shareRecords';

export type GranteeEmailError =
  'share_address_invalid' | 'share_address_own' | 'share_already_exists';

/** Returns why `text` cannot be invited to the vault that has `shares`, or null if it can. */
export function checkGranteeEmail(
  text: string,
  ownerEmail: string,
  shares: Pick<ShareRecord, 'state' | 'grantee_email'>[],
): GranteeEmailError | null {
  const email = emailSchema.safeParse(text).data;
  if (email === undefined) {
    return 'share_address_invalid';
  }
  if (email === ownerEmail) {
    return 'share_address_own';
  }
  const hasOpenShare = shares.some(share => isShareOpen(share) && share.grantee_email === email);
  return hasOpenShare ? 'share_already_exists' : null;
}
