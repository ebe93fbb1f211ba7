import { AppError } from '../../../src/domain/errors';
import { renewSessionOperation } from '../../../src/domain/operations/accountOperations';
import { getCollections } from '../database';
import { definePublicHandler, loadCaller } from '../defineHandler';
import { isAccountAuthKey } from './accountLookup';
import { createSessionToken } from './signInReply';

/** `device_id` replaces the emailed code, so a recovery phrase alone never signs in. */
export const renewSession = definePublicHandler(renewSessionOperation, async (context, input) => {
  const { firestore } = context;
  const user = await loadCaller(context, input.user_id);
  const device = (await getCollections(firestore).devices.doc(input.device_id).get()).data();
  const hasAuthKey = await isAccountAuthKey(firestore, user.id, input.account_auth_key);
  if (device?.user_id !== user.id || !hasAuthKey) {
    throw new AppError('device_not_registered', 'device_id or account_auth_key does not match');
  }
  return { custom_token: await createSessionToken(context.auth, user) };
});
