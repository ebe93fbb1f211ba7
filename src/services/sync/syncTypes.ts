import type { AccountSnapshot } from '../../domain/accountRecords';
import type { ErrorCode } from '../../domain/errors';
import type { Timestamp } from '../../domain/primitives';
import type { PrivateState } from '../../domain/privateState';
import type { ObservableState } from '../observableState';

export type { AccountSnapshot };

export interface SyncState {
  /** Null until this device's first sync. */
  account: AccountSnapshot | null;
  isSyncing: boolean;
  /** True without a connection, and also while the server is unreachable. */
  isOffline: boolean;
  lastErrorCode: ErrorCode | null;
  /** Consecutive failed passes. */
  failureCount: number;
}

export interface SyncService {
  state: ObservableState<SyncState>;
  /** Resolves after a full pass that started after this call. Rejects if that pass fails. */
  syncNow(): Promise<void>;
  /** Starts a pass in the background. A failure shows in `state` and is retried. */
  requestSync(): void;
  /** The server's clock, estimated from the last sync. */
  getServerTime(): Timestamp;
}

export interface PrivateStateService {
  state: ObservableState<PrivateState>;
  /** Stores the value on the device at once, and on the server at the next sync. Null removes. */
  setValue<Section extends keyof PrivateState>(
    section: Section,
    key: string,
    value: PrivateState[Section][string] | null,
  ): Promise<void>;
}
