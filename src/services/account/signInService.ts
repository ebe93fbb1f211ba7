import type { ServiceDependencies } from '../../appDependencies';
import { createKeyPair, deriveAccountAuthKey } from '../../crypto/accountKeys';
import { createRecoveryWords, parseRecoveryPhrase } from '../../crypto/recoveryPhrase';
import { AppError } from '../../domain/errors';
import {
  registerAccountOperation,
  requestSignInCodeOperation,
  signInOperation,
  type SignInReply,
  verifySignInCodeOperation,
} from '../../domain/operations/accountOperations';
import { emailSchema } from '../../domain/primitives';
import type { Bytes } from '../../platform/types';
import type { SignedInAccount, SignInService, SignInTicket } from './accountTypes';

export function getPhraseEntropy(recoveryPhrase: string): Bytes {
  const result = parseRecoveryPhrase(recoveryPhrase);
  if ('error' in result) {
    throw new AppError('invalid_input', `recoveryPhrase is invalid: ${result.error.code}`);
  }
  return result.entropy;
}

export function createSignInService({ api, crypto }: ServiceDependencies): SignInService {
  async function completeSignIn(
    ticket: SignInTicket,
    entropy: Bytes,
    reply: SignInReply,
  ): Promise<SignedInAccount> {
    await api.signInWithToken(reply.custom_token);
    return {
      userId: reply.user_id,
      email: ticket.email,
      displayName: reply.display_name,
      secrets: {
        entropy: crypto.encodeBase64(entropy),
        wrapped_private_key: reply.wrapped_private_key,
      },
    };
  }

  return {
    async requestCode(email, language) {
      await api.callOperation(requestSignInCodeOperation, { email, language });
    },

    async verifyCode(email, code) {
      const reply = await api.callOperation(verifySignInCodeOperation, { email, code });
      return {
        email: emailSchema.parse(email),
        token: reply.sign_in_ticket,
        hasAccount: reply.has_account,
      };
    },

    createRecoveryWords: () => createRecoveryWords(crypto),

    findPhraseError(recoveryPhrase) {
      const result = parseRecoveryPhrase(recoveryPhrase);
      return 'error' in result ? result.error : null;
    },

    async registerAccount({ ticket, displayName, recoveryPhrase, supersedesAccount }) {
      const entropy = getPhraseEntropy(recoveryPhrase);
      // After a lost reply the server keeps the first key pair, so the reply's pair is the one to use.
      const reply = await api.callOperation(registerAccountOperation, {
        ...(await createKeyPair(crypto, entropy)),
        sign_in_ticket: ticket.token,
        account_auth_key: await deriveAccountAuthKey(crypto, entropy),
        display_name: displayName,
        supersedes_account: supersedesAccount,
      });
      return completeSignIn(ticket, entropy, reply);
    },

    async restoreAccount(ticket, recoveryPhrase) {
      const entropy = getPhraseEntropy(recoveryPhrase);
      const reply = await api.callOperation(signInOperation, {
        sign_in_ticket: ticket.token,
        account_auth_key: await deriveAccountAuthKey(crypto, entropy),
      });
      return completeSignIn(ticket, entropy, reply);
    },
  };
}
