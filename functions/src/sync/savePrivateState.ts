import type { PrivateStateRecord } from '../../../src/domain/accountRecords';
import { savePrivateStateOperation } from '../../../src/domain/operations/syncOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { writeSyncSignals } from '../notifications/writeNotifications';

export const savePrivateState = defineHandler(savePrivateStateOperation, (context, input) => {
  const { firestore, caller } = context;
  const reference = getCollections(firestore).privateStates.doc(caller.id);
  return firestore.runTransaction(async transaction => {
    const storedRecord = (await transaction.get(reference)).data();
    if (storedRecord !== undefined && storedRecord.version > input.base_version) {
      return storedRecord;
    }
    const record: PrivateStateRecord = {
      user_id: caller.id,
      format_version: 1,
      version: input.base_version + 1,
      ciphertext: input.ciphertext,
    };
    transaction.set(reference, record);
    writeSyncSignals(firestore, transaction, [caller.id]);
    return record;
  });
});
