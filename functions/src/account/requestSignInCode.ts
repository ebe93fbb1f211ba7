import { randomInt } from 'node:crypto';

import {
  requestSignInCodeOperation,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/domain/operations/accountOperations';
import { MINUTE_MS } from '../../../src/domain/primitives';
import { definePublicHandler } from '../defineHandler';
import { createSignInCodeMail } from './signInCodeMail';
import {
  assertBelowLimit,
  EMPTY_WINDOW,
  FAILURE_LIMIT,
  getSignInCodeReference,
  hashSignInCode,
  incrementWindow,
  SEND_LIMIT,
} from './signInCodes';

export const requestSignInCode = definePublicHandler(
  requestSignInCodeOperation,
  async (context, { email, language }) => {
    const now = context.getTime();
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const reference = getSignInCodeReference(context, email);

    await context.firestore.runTransaction(async transaction => {
      const previous = (await transaction.get(reference)).data();
      const sends = previous?.sends ?? EMPTY_WINDOW;
      const failures = previous?.failures ?? EMPTY_WINDOW;
      assertBelowLimit(failures, FAILURE_LIMIT, now);
      assertBelowLimit(sends, SEND_LIMIT, now);
      transaction.set(reference, {
        code_hash: hashSignInCode(context, email, code),
        expires_at: now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
        attempt_count: 0,
        sends: incrementWindow(sends, SEND_LIMIT, now),
        failures,
      });
    });

    await context.mailer.sendMail(createSignInCodeMail(email, code, language));
    return null;
  },
);
