import { removeDeviceOperation } from '../../../src/domain/operations/accountOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';

export const removeDevice = defineHandler(removeDeviceOperation, async (context, input) => {
  const device = await getCollections(context.firestore).devices.doc(input.device_id).get();
  if (device.data()?.user_id === context.caller.id) {
    await device.ref.delete();
  }
  return null;
});
