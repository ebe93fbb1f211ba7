import type { AccountSnapshot } from '../../domain/accountRecords';
import type { Timestamp } from '../../domain/primitives';
import type { ShareRecord } from '../../domain/shareRecords';
import type { SessionContext } from '../session/sessionContext';
import { createIdentityCodec, openPagedStore } from './pagedStore';

interface AccountMetadata {
  account: Omit<AccountSnapshot, 'outgoing_shares' | 'incoming_shares'>;
  /** The device's wall clock when `account.server_time` arrived. */
  device_time: Timestamp;
}

export interface AccountCache {
  initialAccount: AccountSnapshot | null;
  storeAccount(account: AccountSnapshot): Promise<void>;
  getServerTime(): Timestamp;
}

/** Shares are paged, because each one can list thousands of record ids. */
export async function openAccountCache(context: SessionContext): Promise<AccountCache> {
  const { clock } = context.dependencies;
  const store = await openPagedStore<AccountMetadata, ShareRecord>(
    context.encryptedStorage,
    'account',
    createIdentityCodec(),
  );
  const metadata = store.initialMetadata;
  const cachedShares = [...store.initialEntries.values()];

  // Once the server has answered, only the monotonic clock advances the estimate.
  const elapsedMs = Math.max(0, clock.getTime() - (metadata?.device_time ?? 0));
  let monotonicOffset = (metadata?.account.server_time ?? 0) + elapsedMs - clock.getMonotonicTime();

  return {
    initialAccount: metadata && {
      ...metadata.account,
      outgoing_shares: cachedShares.filter(share => share.vault_id === context.userId),
      incoming_shares: cachedShares.filter(share => share.vault_id !== context.userId),
    },
    storeAccount({ outgoing_shares, incoming_shares, ...account }) {
      monotonicOffset = account.server_time - clock.getMonotonicTime();
      const shares = [...outgoing_shares, ...incoming_shares];
      return store.writeEntries(
        { account, device_time: clock.getTime() },
        new Map(shares.map(share => [share.id, share])),
      );
    },
    getServerTime: () => Math.round(clock.getMonotonicTime() + monotonicOffset),
  };
}
