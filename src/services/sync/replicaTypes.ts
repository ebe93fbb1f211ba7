import type { RecordKey, WrappingKey } from '../../crypto/keyTypes';
import type { ItemPayload } from '../../domain/items/itemPayload';
import type { DocumentRecord, EncryptedRecord, ItemRecord } from '../../domain/records';
import type { DocumentPayload } from '../../domain/vaultContent';
import type { ObservableState } from '../observableState';
import type { AccountSnapshot } from './syncTypes';

type CiphertextField = 'ciphertext' | 'nonce' | 'wrapped_item_key_owner' | 'wrapped_doc_key_owner';

/** A record as the server holds it, decrypted. Queued changes are not applied to it. */
type ReplicaRecord<Stored extends EncryptedRecord, Payload> = Omit<Stored, CiphertextField> & {
  record_key: RecordKey;
  payload: Payload;
};

export type ReplicaItem = ReplicaRecord<ItemRecord, ItemPayload>;

/** The unencrypted fields of an item. */
export type ItemHeader = Omit<ItemRecord, CiphertextField>;

/** In the own vault, `item_ids` is empty unless `link_proof` authenticated it. */
export type ReplicaDocument = ReplicaRecord<DocumentRecord, DocumentPayload>;

export interface VaultReplica {
  items: ReadonlyMap<string, ReplicaItem>;
  documents: ReadonlyMap<string, ReplicaDocument>;
  unreadableItems: ReadonlyMap<string, ItemHeader>;
  unreadableDocumentIds: ReadonlySet<string>;
}

/** The device's copy of each vault that it can read, kept in the encrypted cache. */
export interface ReplicaService {
  state: ObservableState<{ vaults: Record<string, VaultReplica> }>;
  /** Fetches the own vault's changes since the cursor. Concurrent calls run one after another. */
  pullOwnVault(): Promise<void>;
}

export interface SharedVaultAccess {
  vaultId: string;
  /** Derived from the owner's pinned key. Null when that key changed: the cache stays, unsynced. */
  wrappingKey: WrappingKey | null;
}

/** The part of a sync pass that belongs to sharing. */
export interface ShareSyncSteps {
  /** The other people's vaults that the account may read. The cache of any other is deleted. */
  resolveSharedVaults(account: AccountSnapshot): Promise<SharedVaultAccess[]>;
  /**
   * Rotates keys and delivers missing grants for the own vault. It is idempotent, and makes no call
   * when nothing is missing. Resolves to true if it changed anything on the server.
   */
  reconcileShares(account: AccountSnapshot): Promise<boolean>;
}
