import type { ShareRecord } from '../../../src/domain/shareRecords';
import type { CallerContext } from '../context';
import { logFailure } from './logFailure';
import { changeShare } from './shareChange';
import { sendShareMail } from './shareMails';

/**
 * The caller has already stored `invitation_sent_at`, so that parallel requests send one mail.
 * A failure clears it, which tells the owner and allows another attempt at once.
 */
export async function sendInvitation(
  context: CallerContext,
  share: ShareRecord,
): Promise<ShareRecord> {
  try {
    await sendShareMail(context, 'invitation', share);
    return share;
  } catch (error) {
    logFailure('Invitation mail', share)(error);
    const change = { fields: { invitation_sent_at: null } };
    return (await changeShare(context, share.id, 'owner', () => change)).share;
  }
}
