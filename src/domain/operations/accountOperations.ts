import * as z from 'zod';

import { displayNameSchema } from '../displayName';
import { LANGUAGES } from '../language';
import { type Base64, base64Schema, emailSchema, idSchema, type Timestamp } from '../primitives';
import { defineOperation } from './defineOperation';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** 32 bytes. */
const keySchema = base64Schema.length(44);
const ticketSchema = z.string().max(1024);

const signInCodeSchema = z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export interface SignInReply {
  custom_token: string;
  user_id: string;
  display_name: string;
  wrapped_private_key: Base64;
}

/** The reply is the same whether or not the address has an account. */
export const requestSignInCodeOperation = defineOperation<null>()(
  'requestSignInCode',
  z.object({ email: emailSchema, language: z.enum(LANGUAGES) }),
);

export const verifySignInCodeOperation = defineOperation<{
  sign_in_ticket: string;
  has_account: boolean;
}>()('verifySignInCode', z.object({ email: emailSchema, code: signInCodeSchema }));

/** Repeating a registration with the same `account_auth_key` signs in to the account it made. */
export const registerAccountOperation = defineOperation<SignInReply>()(
  'registerAccount',
  z.object({
    sign_in_ticket: ticketSchema,
    account_auth_key: keySchema,
    display_name: displayNameSchema,
    public_key: keySchema,
    wrapped_private_key: base64Schema.min(1).max(256),
    /** Must be true if the address already has an account. That account is kept. */
    supersedes_account: z.boolean(),
  }),
);

export const signInOperation = defineOperation<SignInReply>()(
  'signIn',
  z.object({ sign_in_ticket: ticketSchema, account_auth_key: keySchema }),
);

export const registerDeviceOperation = defineOperation<{ device_id: string }>()(
  'registerDevice',
  z.object({
    /** Null for a phone, which keeps its device secret in the keychain. */
    escrow: z.object({ pin_proof: keySchema, device_secret: keySchema }).nullable(),
  }),
);

export const removeDeviceOperation = defineOperation<null>()(
  'removeDevice',
  z.object({ device_id: idSchema }),
);

export type DeviceSecretReply =
  | { status: 'released'; device_secret: Base64 }
  /** The PIN was wrong, or it was not checked because an earlier wait has not ended. */
  | { status: 'refused'; failure_count: number; wait_ms: number };

export const releaseDeviceSecretOperation = defineOperation<DeviceSecretReply>()(
  'releaseDeviceSecret',
  z.object({ user_id: idSchema, device_id: idSchema, pin_proof: keySchema }),
);

/** Lets a locked device measure a PIN lockout on a clock that its user cannot change. */
export const getServerTimeOperation = defineOperation<{ server_time: Timestamp }>()(
  'getServerTime',
  z.object({}),
);

/** Replaces a lost Firebase session on a registered device that is unlocked. */
export const renewSessionOperation = defineOperation<{ custom_token: string }>()(
  'renewSession',
  z.object({ user_id: idSchema, device_id: idSchema, account_auth_key: keySchema }),
);

export const deleteAccountOperation = defineOperation<null>()(
  'deleteAccount',
  z.object({ account_auth_key: keySchema }),
);
