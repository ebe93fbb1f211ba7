import { randomUUID } from 'node:crypto';

import { registerDeviceOperation } from '../../../src/domain/operations/accountOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { computeHash } from '../hashes';

export const registerDevice = defineHandler(
  registerDeviceOperation,
  async (context, { escrow }) => {
    const deviceId = randomUUID();
    const { devices } = getCollections(context.firestore);
    await devices.doc(deviceId).create({
      user_id: context.caller.id,
      escrow: escrow && {
        pin_proof_hash: computeHash(escrow.pin_proof),
        device_secret: escrow.device_secret,
      },
      failure_count: 0,
      locked_until: 0,
      created_at: context.getTime(),
    });
    return { device_id: deviceId };
  },
);
