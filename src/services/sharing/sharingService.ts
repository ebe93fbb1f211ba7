import { computeKeyFingerprint } from '../../crypto/keyFingerprint';
import { AppError } from '../../domain/errors';
import {
  acceptInvitationOperation,
  approveEmergencyAccessOperation,
  closeEmergencyAccessOperation,
  declineInvitationOperation,
  getShareEventsOperation,
  leaveShareOperation,
  requestEmergencyAccessOperation,
  resendInvitationOperation,
} from '../../domain/operations/shareOperations';
import type { SessionContext } from '../session/sessionContext';
import type { ReplicaService, ShareSyncSteps } from '../sync/replicaTypes';
import type { PrivateStateService, SyncService } from '../sync/syncTypes';
import { createShare, renewOutgoingShare, revokeShare, updateShare } from './ownerActions';
import { createPeerKeys } from './peerKeys';
import type { ResolvedShare } from './resolvedShares';
import { createShareRepository } from './shareRepository';
import { reconcileShares, resolveSharedVaults } from './shareSyncSteps';
import { applyShareAction, type SharingContext } from './sharingContext';
import type { SharingService } from './sharingTypes';

interface SharingCollaborators {
  sync: SyncService;
  replica: ReplicaService;
  privateState: PrivateStateService;
}

async function getShare(context: SharingContext, shareId: string): Promise<ResolvedShare> {
  const { outgoing, incoming } = await context.repository.resolveShares();
  const share = [...outgoing, ...incoming].find(({ record }) => record.id === shareId);
  if (share === undefined) {
    throw new AppError('not_found', `Share ${shareId} is not in this account`);
  }
  return share;
}

async function acceptInvitation(context: SharingContext, shareId: string): Promise<void> {
  const { record } = await getShare(context, shareId);
  await context.peerKeys.pinFirstKey(record, record.owner_public_key);
  const { api } = context.dependencies;
  await applyShareAction(
    context,
    api.callOperation(acceptInvitationOperation, { share_id: shareId }),
  );
}

async function renewShare(context: SharingContext, shareId: string, comparedFingerprint: string) {
  const { record, status, peerPublicKey } = await getShare(context, shareId);
  const { dependencies, keys } = context;
  if (
    peerPublicKey === null ||
    comparedFingerprint !==
      (await computeKeyFingerprint(dependencies.crypto, keys.publicKey, peerPublicKey))
  ) {
    throw new AppError('share_key_changed', `The fingerprint is not that of share ${shareId}`);
  }
  if (record.vault_id === context.userId && status === 'key_changed') {
    await renewOutgoingShare(context, shareId, peerPublicKey);
  }
  await context.peerKeys.replacePin(record, peerPublicKey, true);
  await context.repository.resolveShares();
  context.sync.requestSync();
}

async function setPeerVerified(context: SharingContext, shareId: string, isVerified: boolean) {
  const { record, status, peerPublicKey } = await getShare(context, shareId);
  if (peerPublicKey === null || status === 'key_changed') {
    throw new AppError('share_key_changed', `Share ${shareId} has no trusted key to verify`);
  }
  await context.peerKeys.replacePin(record, peerPublicKey, isVerified);
  await context.repository.resolveShares();
  context.sync.requestSync();
}

/** Resolves once `state` shows the cached shares. Each sync pass then updates it through the steps. */
export async function createSharingService(
  session: SessionContext,
  { sync, replica, privateState }: SharingCollaborators,
): Promise<SharingService & ShareSyncSteps> {
  const { api } = session.dependencies;
  const peerKeys = createPeerKeys(session, privateState);
  const repository = await createShareRepository(session, sync, peerKeys);
  const context: SharingContext = { ...session, sync, replica, peerKeys, repository };
  const creationListeners = new Set<() => void>();
  await repository.resolveShares();

  function createAction(operation: typeof leaveShareOperation) {
    return (shareId: string) =>
      applyShareAction(context, api.callOperation(operation, { share_id: shareId }));
  }

  return {
    state: repository.state,
    async createShare(granteeEmail, terms) {
      const shareId = await createShare(context, granteeEmail, terms);
      creationListeners.forEach(listener => listener());
      return shareId;
    },
    subscribeToCreatedShares(listener) {
      creationListeners.add(listener);
      return () => creationListeners.delete(listener);
    },
    updateShare: (shareId, terms) => updateShare(context, shareId, terms),
    resendInvitation: createAction(resendInvitationOperation),
    revokeShare: shareId => revokeShare(context, shareId),
    renewShare: (shareId, keyFingerprint) => renewShare(context, shareId, keyFingerprint),
    acceptInvitation: shareId => acceptInvitation(context, shareId),
    declineInvitation: createAction(declineInvitationOperation),
    leaveShare: createAction(leaveShareOperation),
    setPeerVerified: (shareId, isVerified) => setPeerVerified(context, shareId, isVerified),
    getShareEvents: shareId => api.callOperation(getShareEventsOperation, { share_id: shareId }),
    requestEmergencyAccess: createAction(requestEmergencyAccessOperation),
    approveEmergencyAccess: createAction(approveEmergencyAccessOperation),
    closeEmergencyAccess: createAction(closeEmergencyAccessOperation),
    resolveSharedVaults: account => resolveSharedVaults(context, account),
    reconcileShares: () => reconcileShares(context),
  };
}
