import type { Base64, Timestamp } from './primitives';

export const ITEM_KINDS = ['asset', 'liability', 'entitlement'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const ITEM_CATEGORIES = [
  'bank_account',
  'fixed_deposit',
  'investment',
  'mutual_fund',
  'insurance_life',
  'insurance_health',
  'insurance_vehicle',
  'property',
  'ppf',
  'epf',
  'nps',
  'loan',
  'credit_card',
  'other',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export type RecordType = 'item' | 'document';

/** `vaults/{id}`. A vault's id is its owner's user id. Only the server writes it. */
export interface VaultRecord {
  id: string;
  owner_id: string;
  created_at: Timestamp;
  /** The last value given to a record's `change_sequence`. */
  change_sequence: number;
  /** Increments when a record is purged, which makes the owner's devices take a snapshot. */
  purge_version: number;
  /** Counts of records that are not deleted. */
  asset_count: number;
  item_count: number;
  document_bytes: number;
}

/** The fields that items and documents have in common. */
export interface EncryptedRecord {
  id: string;
  vault_id: string;
  format_version: 1;
  ciphertext: Base64;
  nonce: Base64;
  /** Starts at 1 and increments with each save. Deletion and key rotation leave it unchanged. */
  version: number;
  /** Starts at 1 and increments with each key rotation. */
  key_version: number;
  /** The shares that have a `ShareGrant` for this record. */
  granted_share_ids: string[];
  /** Set when a grant is removed, and cleared by the owner's next key rotation. */
  needs_key_rotation: boolean;
  /** Unique among the items and documents of a vault. Every write assigns a new value. */
  change_sequence: number;
  updated_by: string;
  created_at: Timestamp;
  updated_at: Timestamp;
  deleted_at: Timestamp | null;
}

/** `items/{id}`. The ciphertext holds an `ItemPayload`. */
export interface ItemRecord extends EncryptedRecord {
  kind: ItemKind;
  category: ItemCategory;
  wrapped_item_key_owner: Base64;
}

/** `itemVersions/{id}_{version}`. It keeps its own wrapped key, so a key rotation leaves it alone. */
export type ItemVersionRecord = Omit<
  ItemRecord,
  'granted_share_ids' | 'needs_key_rotation' | 'change_sequence' | 'created_at' | 'deleted_at'
>;

/** `mutationResults/{user_id}_{mutation_id}`. It makes a repeated request harmless. */
export interface MutationResultRecord {
  user_id: string;
  vault_id: string;
  version: number;
  created_at: Timestamp;
}

export type DocumentMime = 'application/pdf' | 'image/jpeg';

/** `documents/{id}`. The ciphertext holds a `DocumentPayload`. */
export interface DocumentRecord extends EncryptedRecord {
  mime: DocumentMime;
  size_bytes: number;
  blob_ref: string;
  item_ids: string[];
  /** Authenticates `id`, `version` and `item_ids` under a key that only the owner has. */
  link_proof: Base64;
  wrapped_doc_key_owner: Base64;
}
