import { removeDeviceOperation } from '../../../src/domain/operations/accountOperations';
import { getCollections } from '../database';
import { definePublicHandler } from '../defineHandler';

/** Needs no session, which a locked device may lack. Only the device knows its `device_id`. */
export const removeDevice = definePublicHandler(removeDeviceOperation, async (context, input) => {
  await getCollections(context.firestore).devices.doc(input.device_id).delete();
  return null;
});
