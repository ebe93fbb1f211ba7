import { closeEmergencyAccessOperation } from '../../../src/domain/operations/shareOperations';
import { isShareReadable } from '../../../src/domain/shareRecords';
import { defineHandler } from '../defineHandler';
import { logFailure } from './logFailure';
import { changeShare, CLOSED_ACCESS_FIELDS } from './shareChange';
import { sendShareMail } from './shareMails';

/** Declines a running request, or closes access that is open. The grants stay for the next one. */
export const closeEmergencyAccess = defineHandler(
  closeEmergencyAccessOperation,
  async (context, input) => {
    const result = await changeShare(context, input.share_id, 'owner', (share, now) => {
      if (share.access_opens_at === null) {
        return null;
      }
      const type = isShareReadable(share, now) ? 'access_closed' : 'access_declined';
      return { fields: CLOSED_ACCESS_FIELDS, event: type, notification: type };
    });
    if (result.isChanged) {
      await sendShareMail(context, 'access_closed', result.share).catch(
        logFailure('Closure mail', result.share),
      );
    }
    return result.share;
  },
);
