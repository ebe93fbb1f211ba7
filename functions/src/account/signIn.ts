import { AppError } from '../../../src/domain/errors';
import { signInOperation } from '../../../src/domain/operations/accountOperations';
import { definePublicHandler } from '../defineHandler';
import { findUserByAuthKey, readAddressUsers } from './accountLookup';
import { createSignInReply } from './signInReply';
import { verifySignInTicket } from './signInTicket';

export const signIn = definePublicHandler(signInOperation, async (context, input) => {
  const { firestore } = context;
  const email = verifySignInTicket(context, input.sign_in_ticket);
  const users = await firestore.runTransaction(
    transaction => readAddressUsers(firestore, transaction, email),
    { readOnly: true },
  );
  const user = await findUserByAuthKey(firestore, users, input.account_auth_key);
  if (user === undefined) {
    throw new AppError('recovery_phrase_mismatch', 'No account matches account_auth_key');
  }
  return createSignInReply(context.auth, user);
});
