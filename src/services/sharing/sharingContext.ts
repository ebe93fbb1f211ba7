import { encryptSharePolicy, type SharePolicy } from '../../crypto/sharePolicy';
import type { PolicyInput } from '../../domain/operations/shareOperations';
import type { ShareRecord } from '../../domain/shareRecords';
import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService } from '../sync/replicaTypes';
import type { SyncService } from '../sync/syncTypes';
import type { PeerKeys } from './peerKeys';
import type { ShareRepository } from './shareRepository';

/** What the parts of the sharing service have in common. */
export interface SharingContext extends SessionContext {
  sync: SyncService;
  replica: ReplicaService;
  peerKeys: PeerKeys;
  repository: ShareRepository;
}

export async function createPolicyInput(
  { dependencies, keys }: SharingContext,
  shareId: string,
  policy: SharePolicy,
): Promise<PolicyInput> {
  return {
    share_id: shareId,
    owner_policy: await encryptSharePolicy(dependencies.crypto, keys.ownerDataKey, shareId, policy),
    policy_version: policy.version,
  };
}

/** Shows the reply to a user's action. It syncs after a failure too, which can be a lost reply. */
export async function applyShareAction(
  { repository, sync }: SharingContext,
  reply: Promise<ShareRecord>,
): Promise<void> {
  try {
    await repository.storeReply(await reply);
  } finally {
    sync.requestSync();
  }
}
