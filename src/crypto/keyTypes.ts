import type { Base64 } from '../domain/primitives';

/** An AES-256-GCM key whose role is part of its type, so that the wrong key does not compile. */
export type SymmetricKey<Role extends string = string> = CryptoKey & { readonly role: Role };

/** The raw key of one item or document. */
export type RecordKey = Base64 & { readonly role: 'record' };

/** Wraps record keys from one sender to one recipient. */
export type WrappingKey = SymmetricKey<'wrapping'>;

/** The keys of an unlocked account. Locking drops them. */
export interface AccountKeys {
  publicKey: Base64;
  privateKey: CryptoKey;
  /** Wraps record keys from the owner to the owner. */
  ownWrappingKey: WrappingKey;
  /** Encrypts what the device stores. */
  cacheKey: SymmetricKey<'cache'>;
  /** Encrypts what the server stores for this account alone: policies, link proofs, private state. */
  ownerDataKey: SymmetricKey<'owner_data'>;
  backupKey: SymmetricKey<'backup'>;
  /** Proves possession of the recovery phrase to the server, which stores only its hash. */
  accountAuthKey: Base64;
}
