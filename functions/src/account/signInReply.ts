import type { Auth } from 'firebase-admin/auth';

import type { UserRecord } from '../../../src/domain/accountRecords';
import type { SignInReply } from '../../../src/domain/operations/accountOperations';

export function createSessionToken(auth: Auth, user: UserRecord): Promise<string> {
  return auth.createCustomToken(user.id, { account_email: user.email });
}

export async function createSignInReply(auth: Auth, user: UserRecord): Promise<SignInReply> {
  return {
    custom_token: await createSessionToken(auth, user),
    user_id: user.id,
    display_name: user.display_name,
    wrapped_private_key: user.wrapped_private_key,
  };
}
