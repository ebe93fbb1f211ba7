import * as z from 'zod';

import type { Base64 } from '../domain/primitives';
import type { Bytes, CryptoProvider } from '../platform/types';
import { decryptJson, encryptJson, importSymmetricKey, KEY_LENGTH } from './aead';
import { deriveKeyBytes } from './hkdf';

const SALT_LENGTH = 16;

/** Everything from which an account's keys are derived. */
export const accountSecretsSchema = z.object({
  entropy: z.string(),
  wrapped_private_key: z.string(),
});
export type AccountSecrets = z.infer<typeof accountSecretsSchema>;

/** Stored on the device, so that a later release can raise the cost for new PINs. */
export const pinParametersSchema = z.object({
  salt: z.string(),
  memory_kib: z.int(),
  pass_count: z.int(),
});
export type PinParameters = z.infer<typeof pinParametersSchema>;

export interface StretchedPin {
  keyMaterial: Bytes;
  /** Proves the PIN to the server. Without the salt it reveals neither the PIN nor `keyMaterial`. */
  proof: Base64;
}

/** The two factors and the account that a device's ciphertext is bound to. */
export interface UnlockFactors {
  userId: string;
  pin: StretchedPin;
  deviceSecret: Base64;
}

export function createPinParameters(crypto: CryptoProvider): PinParameters {
  const salt = crypto.encodeBase64(crypto.getRandomBytes(SALT_LENGTH));
  return { salt, memory_kib: 19 * 1024, pass_count: 2 };
}

export function createDeviceSecret(crypto: CryptoProvider): Base64 {
  return crypto.encodeBase64(crypto.getRandomBytes(KEY_LENGTH));
}

export async function stretchPin(
  crypto: CryptoProvider,
  pin: string,
  parameters: PinParameters,
): Promise<StretchedPin> {
  const pinHash = await crypto.deriveArgon2id({
    password: crypto.encodeUtf8(pin),
    salt: crypto.decodeBase64(parameters.salt),
    memoryKib: parameters.memory_kib,
    passCount: parameters.pass_count,
    outputLength: KEY_LENGTH,
  });
  return {
    keyMaterial: await deriveKeyBytes(crypto, pinHash, 'pin_key'),
    proof: crypto.encodeBase64(await deriveKeyBytes(crypto, pinHash, 'pin_proof')),
  };
}

async function deriveUnlockKey(crypto: CryptoProvider, { pin, deviceSecret }: UnlockFactors) {
  const secret = new Uint8Array([...pin.keyMaterial, ...crypto.decodeBase64(deviceSecret)]);
  const rawKey = await deriveKeyBytes(crypto, secret, 'device_unlock');
  return importSymmetricKey<'device_unlock'>(crypto, rawKey);
}

export async function encryptAccountSecrets(
  crypto: CryptoProvider,
  secrets: AccountSecrets,
  factors: UnlockFactors,
): Promise<Base64> {
  const key = await deriveUnlockKey(crypto, factors);
  return encryptJson(crypto, key, secrets, ['account_secrets', factors.userId]);
}

/** Rejects with `decryption_failed` if either factor is wrong. */
export async function decryptAccountSecrets(
  crypto: CryptoProvider,
  ciphertext: Base64,
  factors: UnlockFactors,
): Promise<AccountSecrets> {
  const key = await deriveUnlockKey(crypto, factors);
  const value = await decryptJson(crypto, key, ciphertext, ['account_secrets', factors.userId]);
  return accountSecretsSchema.parse(value);
}
