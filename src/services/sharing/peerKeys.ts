import type { WrappingKey } from '../../crypto/keyTypes';
import { deriveWrappingKey } from '../../crypto/keyWrapping';
import type { Base64 } from '../../domain/primitives';
import type { ShareRecord } from '../../domain/shareRecords';
import type { SessionContext } from '../session/sessionContext';
import type { PrivateStateService } from '../sync/syncTypes';

/** The public key that this account trusts for the other person of each share. */
export interface PeerKeys {
  getPinnedKey(share: ShareRecord): Base64 | null;
  /** Trust on first use: it leaves an existing pin as it is. */
  pinFirstKey(share: ShareRecord, publicKey: Base64): Promise<void>;
  replacePin(share: ShareRecord, publicKey: Base64, isVerified: boolean): Promise<void>;
  isKeyVerified(publicKey: Base64): boolean;
  /** Resolves to null if `publicKey` is not a usable X25519 key. */
  getWrappingKey(publicKey: Base64, ownRole: 'sender' | 'recipient'): Promise<WrappingKey | null>;
}

export function createPeerKeys(
  { dependencies, keys, userId }: SessionContext,
  privateState: PrivateStateService,
): PeerKeys {
  const wrappingKeys = new Map<string, WrappingKey>();
  const getPins = () => privateState.state.getState().pinned_peers;

  /** A grantee is pinned by the address that the owner typed, since the server chooses user ids. */
  function getPinName(share: ShareRecord): string {
    return share.vault_id === userId ? share.grantee_email : share.vault_id;
  }

  return {
    getPinnedKey: share => getPins()[getPinName(share)]?.public_key ?? null,

    async pinFirstKey(share, publicKey) {
      if (getPins()[getPinName(share)] === undefined) {
        const pin = { public_key: publicKey, is_verified: false };
        await privateState.setValue('pinned_peers', getPinName(share), pin);
      }
    },

    async replacePin(share, publicKey, isVerified) {
      // Two people who share with each other have two pins for one key, and one safety code.
      const sameKeyNames = Object.entries(getPins())
        .filter(([, pin]) => pin.public_key === publicKey)
        .map(([name]) => name);
      for (const name of new Set([getPinName(share), ...sameKeyNames])) {
        const pin = { public_key: publicKey, is_verified: isVerified };
        await privateState.setValue('pinned_peers', name, pin);
      }
    },

    isKeyVerified: publicKey =>
      Object.values(getPins()).some(pin => pin.public_key === publicKey && pin.is_verified),

    async getWrappingKey(publicKey, ownRole) {
      const cacheKey = `${ownRole}:${publicKey}`;
      // The peer chose the key, so a malformed one must block their share and not the sync.
      const wrappingKey =
        wrappingKeys.get(cacheKey) ??
        (await deriveWrappingKey(dependencies.crypto, keys, publicKey, ownRole).catch(() => null));
      if (wrappingKey !== null) {
        wrappingKeys.set(cacheKey, wrappingKey);
      }
      return wrappingKey;
    },
  };
}
