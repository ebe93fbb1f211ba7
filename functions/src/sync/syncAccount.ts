import { AppError } from '../../../src/domain/errors';
import { syncAccountOperation } from '../../../src/domain/operations/syncOperations';
import { getCollections } from '../database';
import { defineHandler } from '../defineHandler';
import { updateShareNames } from '../sharing/shareNames';
import { readAccountShares } from '../sharing/shareQueries';

export const syncAccount = defineHandler(syncAccountOperation, async context => {
  const { firestore, caller, getTime } = context;
  const { entitlements, vaults, privateStates } = getCollections(firestore);
  const reply = await firestore.runTransaction(
    async transaction => {
      const [entitlementSnapshot, vaultSnapshot, privateStateSnapshot, shares] = await Promise.all([
        transaction.get(entitlements.doc(caller.id)),
        transaction.get(vaults.doc(caller.id)),
        transaction.get(privateStates.doc(caller.id)),
        readAccountShares(firestore, transaction, caller),
      ]);
      const entitlement = entitlementSnapshot.data();
      const vault = vaultSnapshot.data();
      if (entitlement === undefined || vault === undefined) {
        throw new AppError('server_error', `User ${caller.id} has no vault or entitlement record`);
      }
      return {
        account: {
          user: caller,
          entitlement,
          ...shares,
          document_bytes: vault.document_bytes,
          server_time: getTime(),
        },
        private_state: privateStateSnapshot.data() ?? null,
      };
    },
    { readOnly: true },
  );
  await updateShareNames(firestore, reply.account);
  return reply;
});
