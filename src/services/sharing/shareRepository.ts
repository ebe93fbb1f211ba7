import { createStore } from 'zustand/vanilla';

import type { ShareRecord } from '../../domain/shareRecords';
import { createMutex } from '../mutex';
import type { ObservableState } from '../observableState';
import type { SessionContext } from '../session/sessionContext';
import type { SyncService } from '../sync/syncTypes';
import type { PeerKeys } from './peerKeys';
import { createPolicyVerifier } from './policyVerifier';
import {
  type OutgoingShare,
  type ResolvedShare,
  resolveIncomingShare,
  resolveOutgoingShare,
} from './resolvedShares';
import { openShareReplies } from './shareReplies';
import { createShareView } from './shareView';
import type { SharingState } from './sharingTypes';

interface ResolvedShares {
  outgoing: OutgoingShare[];
  incoming: ResolvedShare[];
}

export interface ShareRepository {
  state: ObservableState<SharingState>;
  /** Checks the newest copy of every share, and publishes the result in `state`. */
  resolveShares(): Promise<ResolvedShares>;
  /** Uses the reply to an operation until a sync delivers a copy that is as new. */
  storeReply(record: ShareRecord): Promise<void>;
}

export async function createShareRepository(
  context: SessionContext,
  sync: SyncService,
  peerKeys: PeerKeys,
): Promise<ShareRepository> {
  const state = createStore<SharingState>(() => ({ outgoingShares: [], incomingShares: [] }));
  const policyVerifier = await createPolicyVerifier(context);
  const mutex = createMutex();
  const replies = await openShareReplies(context.encryptedStorage);

  function resolveShares(): Promise<ResolvedShares> {
    return mutex.runExclusive(async () => {
      const { account } = sync.state.getState();
      const shares: ResolvedShares = { outgoing: [], incoming: [] };
      for (const record of await replies.mergeWithAccount(account)) {
        if (record.vault_id === context.userId) {
          const policy = await policyVerifier.verifyPolicy(record);
          shares.outgoing.push(await resolveOutgoingShare(peerKeys, record, policy));
        } else {
          shares.incoming.push(await resolveIncomingShare(peerKeys, record, context.userId));
        }
      }
      const createView = (share: ResolvedShare) =>
        createShareView(context, peerKeys, share, account?.server_time ?? 0);
      state.setState({
        outgoingShares: await Promise.all(shares.outgoing.map(createView)),
        incomingShares: await Promise.all(shares.incoming.map(createView)),
      });
      return shares;
    });
  }

  return {
    state,
    resolveShares,
    async storeReply(record) {
      await mutex.runExclusive(() => replies.storeReply(record));
      await resolveShares();
    },
  };
}
