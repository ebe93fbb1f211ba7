import type { ErrorCode } from '../../domain/errors';
import type { Timestamp } from '../../domain/primitives';
import type { ItemContent, UnreadableItem, VaultItem } from '../../domain/vaultContent';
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
} & (
  | { cause: 'conflict'; /** Null once purged. */ serverItem: VaultItem | null }
  | { cause: 'refusal'; errorCode: ErrorCode }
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
  deleteItem(itemId: string): Promise<void>;
  restoreItem(itemId: string): Promise<void>;
  /** Queues the change again on top of the server's version ("Overwrite", "Try again"). */
  retryMutation(mutationId: string): Promise<void>;
  /** Drops the change ("Keep theirs", "Discard"). */
  discardMutation(mutationId: string): Promise<void>;
  /** Newest first, starting with the current version. Needs a connection. */
  getItemHistory(itemId: string): Promise<ItemVersion[]>;
}
