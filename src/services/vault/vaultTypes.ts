import type { ErrorCode } from '../../domain/errors';
import type { Timestamp } from '../../domain/primitives';
import type { ItemContent, UnreadableItem, VaultItem } from '../../domain/vaultContent';
import type { Unsubscribe } from '../../platform/types';
import type { ObservableState } from '../observableState';

export interface VaultItems {
  items: VaultItem[];
  /** Soft-deleted items. Always empty in another person's vault. */
  deletedItems: VaultItem[];
  unreadableItems: UnreadableItem[];
}

/** A queued change that the server did not apply. It stays until the user settles it. */
export type FailedMutation = {
  mutationId: string;
  vaultId: string;
  itemId: string;
  action: 'save' | 'delete' | 'restore';
  /** What the user typed, or for a deletion or restoration what the user saw. */
  localContent: ItemContent;
  queuedAt: Timestamp;
} & (
  | { cause: 'conflict'; /** Null if purged or unreadable. */ serverItem: VaultItem | null }
  | {
      cause: 'refusal';
      errorCode: ErrorCode;
      /** Access has ended: `localContent` holds only the typed fields, and cannot be sent again. */
      isRedacted: boolean;
    }
);

export interface VaultState {
  /** By vault id: the own vault and each readable shared one. Absent until first loaded. */
  vaults: Record<string, VaultItems>;
  unsyncedCount: number;
  failedMutations: FailedMutation[];
}

export interface SaveItemRequest {
  vaultId: string;
  /** Null creates an item with a random id. */
  itemId: string | null;
  /** The `version` of the `VaultItem` that the edit started from; 0 for a new item. */
  baseVersion: number;
  content: ItemContent;
}

export interface NewItem {
  id: string;
  content: ItemContent;
}

/** The server's answer to one queued change. */
export interface MutationOutcome extends Pick<FailedMutation, 'vaultId' | 'action'> {
  isApplied: boolean;
}

export interface ItemVersion {
  version: number;
  content: ItemContent;
  updated_by: string;
  updated_at: Timestamp;
}

/** Writes resolve once the change is in the encrypted queue. A local limit check can reject. */
export interface VaultService {
  state: ObservableState<VaultState>;
  /** Resolves to the item's id. */
  saveItem(request: SaveItemRequest): Promise<string>;
  /**
   * Queues new items for the own vault in one storage write, or none if they would pass a limit. It
   * skips the ids that the vault has. An id must never have belonged to another or a purged item.
   */
  createItems(items: NewItem[]): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
  restoreItem(itemId: string): Promise<void>;
  /** Queues the change again on top of the server's version ("Overwrite", "Try again"). */
  retryMutation(mutationId: string): Promise<void>;
  /** Drops the change ("Keep theirs", "Discard"). */
  discardMutation(mutationId: string): Promise<void>;
  /** Newest first, starting with the current version. Needs a connection. */
  getItemHistory(itemId: string): Promise<ItemVersion[]>;
  /** Saves `content` as the next version of an own item, even if the current one is unreadable. */
  restoreItemVersion(itemId: string, content: ItemContent): Promise<void>;
  subscribeToOutcomes(listener: (outcome: MutationOutcome) => void): Unsubscribe;
}

/** The part of a sync pass that belongs to items. Each step needs a freshly pulled replica. */
export interface ItemSyncSteps {
  listQueuedVaultIds(): string[];
  /** Reduces the changes to items that the account can no longer read to what was typed. */
  redactRevokedMutations(vaultId: string): Promise<void>;
  /** Sends the vault's changes in order. It stops at the first one that may be retried. */
  flushItemQueue(vaultId: string, actions: FlushActions): Promise<void>;
}

export interface FlushActions {
  pullVault(): Promise<void>;
  /** Rotates the own vault's keys that need it, and pulls the result. */
  rotateKeys(): Promise<void>;
}
