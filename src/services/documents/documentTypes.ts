import type { VaultDocument } from '../../domain/vaultContent';
import type { ObservableState } from '../observableState';

export interface VaultDocuments {
  documents: VaultDocument[];
  deletedDocuments: VaultDocument[];
}

export interface DocumentState {
  /** By vault id, with queued uploads and changes applied. */
  vaults: Record<string, VaultDocuments>;
  unsyncedCount: number;
}

export interface DocumentService {
  state: ObservableState<DocumentState>;
}
