import type { UserRecord } from '../../domain/accountRecords';
import type { ErrorCode } from '../../domain/errors';
import type { PlanEntitlement } from '../../domain/plans';
import type { Timestamp } from '../../domain/primitives';
import type { PrivateState } from '../../domain/privateState';
import type { ShareRecord } from '../../domain/shareRecords';
import type { ObservableState } from '../observableState';

/** The server's view of the account at the last sync. It is cached for offline use. */
export interface AccountSnapshot {
  user: UserRecord;
  entitlement: PlanEntitlement;
  outgoing_shares: ShareRecord[];
  /** Includes invitations to the address, and shares that await renewal for this account. */
  incoming_shares: ShareRecord[];
  document_bytes: number;
  server_time: Timestamp;
}

export interface SyncState {
  /** Null until this device's first sync. */
  account: AccountSnapshot | null;
  isSyncing: boolean;
  /** True without a connection, and also while the server is unreachable. */
  isOffline: boolean;
  lastErrorCode: ErrorCode | null;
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
