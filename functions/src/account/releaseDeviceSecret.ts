import { AppError } from '../../../src/domain/errors';
import {
  type DeviceSecretReply,
  releaseDeviceSecretOperation,
} from '../../../src/domain/operations/accountOperations';
import { getLockoutDuration } from '../../../src/domain/pinPolicy';
import { getCollections } from '../database';
import { definePublicHandler, loadCaller } from '../defineHandler';
import { areHashesEqual, computeHash } from '../hashes';

/** Needs no session, so that a browser whose session was lost can still open its queued edits. */
export const releaseDeviceSecret = definePublicHandler(
  releaseDeviceSecretOperation,
  async (context, input) => {
    const user = await loadCaller(context, input.user_id);
    const reference = getCollections(context.firestore).devices.doc(input.device_id);
    const now = context.getTime();

    return context.firestore.runTransaction<DeviceSecretReply>(async transaction => {
      const device = (await transaction.get(reference)).data();
      if (device?.user_id !== user.id || device.escrow === null) {
        throw new AppError('device_not_registered', `User ${user.id} has no such device_id`);
      }
      if (now < device.locked_until) {
        const waitMs = device.locked_until - now;
        return { status: 'refused', failure_count: device.failure_count, wait_ms: waitMs };
      }
      if (areHashesEqual(device.escrow.pin_proof_hash, computeHash(input.pin_proof))) {
        transaction.update(reference, { failure_count: 0 });
        return { status: 'released', device_secret: device.escrow.device_secret };
      }

      const failureCount = device.failure_count + 1;
      const waitMs = getLockoutDuration(failureCount);
      transaction.update(reference, { failure_count: failureCount, locked_until: now + waitMs });
      return { status: 'refused', failure_count: failureCount, wait_ms: waitMs };
    });
  },
);
