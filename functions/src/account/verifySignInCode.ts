import { AppError } from '../../../src/domain/errors';
import { verifySignInCodeOperation } from '../../../src/domain/operations/accountOperations';
import type { ServerDependencies } from '../context';
import { definePublicHandler } from '../defineHandler';
import { areHashesEqual } from '../hashes';
import { getAddressReference } from './accountLookup';
import {
  assertBelowLimit,
  FAILURE_LIMIT,
  getSignInCodeReference,
  hashSignInCode,
  incrementWindow,
  MAX_ATTEMPTS_PER_CODE,
} from './signInCodes';
import { createSignInTicket } from './signInTicket';

/** Returns a wrong code's refusal instead of throwing it, so that the attempt is committed. */
function consumeCode(
  context: ServerDependencies,
  email: string,
  code: string,
): Promise<AppError | null> {
  const now = context.getTime();
  const reference = getSignInCodeReference(context, email);

  return context.firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data();
    if (record === undefined || record.code_hash === null || record.expires_at <= now) {
      throw new AppError('sign_in_code_expired', 'The address has no current sign-in code');
    }
    assertBelowLimit(record.failures, FAILURE_LIMIT, now);
    if (areHashesEqual(record.code_hash, hashSignInCode(context, email, code))) {
      transaction.update(reference, { code_hash: null });
      return null;
    }

    const attemptCount = record.attempt_count + 1;
    const isExhausted = attemptCount >= MAX_ATTEMPTS_PER_CODE;
    transaction.update(reference, {
      code_hash: isExhausted ? null : record.code_hash,
      attempt_count: attemptCount,
      failures: incrementWindow(record.failures, FAILURE_LIMIT, now),
    });
    return new AppError(
      isExhausted ? 'sign_in_code_exhausted' : 'sign_in_code_incorrect',
      `code is incorrect at attempt ${attemptCount} of ${MAX_ATTEMPTS_PER_CODE}`,
    );
  });
}

export const verifySignInCode = definePublicHandler(
  verifySignInCodeOperation,
  async (context, { email, code }) => {
    const refusal = await consumeCode(context, email, code);
    if (refusal !== null) {
      throw refusal;
    }
    const address = await getAddressReference(context.firestore, email).get();
    return { sign_in_ticket: createSignInTicket(context, email), has_account: address.exists };
  },
);
