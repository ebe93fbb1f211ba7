import type { Base64 } from '../domain/primitives';
import type { CryptoProvider } from '../platform/types';

const GROUP_COUNT = 8;
const GROUP_DIGIT_COUNT = 5;
const GROUP_BYTE_LENGTH = 4;

/**
 * The safety code of two people: 8 groups of 5 digits, separated by spaces, and the same in either
 * argument order. It has 132 bits because a server in the middle chooses a key on both sides and
 * needs only a collision.
 */
export async function computeKeyFingerprint(
  crypto: CryptoProvider,
  firstPublicKey: Base64,
  secondPublicKey: Base64,
): Promise<string> {
  const message = ['sandook/v1/fingerprint', ...[firstPublicKey, secondPublicKey].sort()].join(':');
  const digest = new DataView(await crypto.subtle.digest('SHA-256', crypto.encodeUtf8(message)));
  return Array.from({ length: GROUP_COUNT }, (_, index) => {
    const group = digest.getUint32(index * GROUP_BYTE_LENGTH) % 10 ** GROUP_DIGIT_COUNT;
    return String(group).padStart(GROUP_DIGIT_COUNT, '0');
  }).join(' ');
}
