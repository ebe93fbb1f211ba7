import type { ServiceDependencies } from '../../appDependencies';
import type { BillingService } from '../billing/billingService';
import { createBillingService } from '../billing/createBillingService';
import { createDocumentService } from '../documents/documentService';
import type { DocumentService } from '../documents/documentTypes';
import {
  createNotificationService,
  type NotificationService,
} from '../notifications/notificationService';
import { connectRatingPrompt } from '../rating/connectRatingPrompt';
import type { RatingPromptService } from '../rating/ratingPromptService';
import { createSharingService } from '../sharing/sharingService';
import type { SharingService } from '../sharing/sharingTypes';
import { createPrivateStateService } from '../sync/privateStateService';
import { createReplicaService } from '../sync/replicaService';
import type { ReplicaService } from '../sync/replicaTypes';
import { runSyncPass } from '../sync/syncPass';
import { createSyncService } from '../sync/syncService';
import type { PrivateStateService, SyncService } from '../sync/syncTypes';
import { createVaultService } from '../vault/vaultService';
import type { VaultService } from '../vault/vaultTypes';
import { createDamagedChangeService, type DamagedChangeService } from './damagedChanges';
import { createEncryptedStorage } from './encryptedStorage';
import type { SessionContext, UnlockedAccount } from './sessionContext';

/** The services of an unlocked account. */
export interface VaultSession {
  context: SessionContext;
  sync: SyncService;
  replica: ReplicaService;
  privateState: PrivateStateService;
  vault: VaultService;
  sharing: SharingService;
  documents: DocumentService;
  notifications: NotificationService;
  damagedChanges: DamagedChangeService;
  billing: BillingService;
  ratingPrompt: RatingPromptService;
  /** Ends timers, listeners and storage writes. */
  closeSession(): void;
}

async function startServices(context: SessionContext): Promise<Omit<VaultSession, 'closeSession'>> {
  const [sync, replica, damagedChanges] = await Promise.all([
    createSyncService(context),
    createReplicaService(context),
    createDamagedChangeService(context.encryptedStorage),
  ]);
  const { requestSync } = sync;
  const privateState = await createPrivateStateService(context, requestSync);
  const [vault, sharing, documents, notifications] = await Promise.all([
    createVaultService(context, { sync, replica }),
    createSharingService(context, { sync, replica, privateState }),
    createDocumentService(context, { replica, requestSync }),
    createNotificationService(context, { sync, replica }),
  ]);
  const services = { sync, replica, privateState, vault, sharing, documents, notifications };
  sync.startSyncing(() => runSyncPass(context, services));
  return {
    context,
    ...services,
    damagedChanges,
    billing: createBillingService(context.dependencies.api, context.dependencies.storeClient),
    ratingPrompt: connectRatingPrompt(context, services),
  };
}

/** Resolves from the device's cache, without the network. The first sync follows by itself. */
export async function createVaultSession(
  dependencies: ServiceDependencies,
  account: UnlockedAccount,
): Promise<VaultSession> {
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const encryptedStorage = createEncryptedStorage(dependencies, account, closeSignal);
  const closeSession = () => closeController.abort();
  try {
    const services = await startServices({
      ...account,
      dependencies,
      encryptedStorage,
      closeSignal,
    });
    return { ...services, closeSession };
  } catch (error) {
    closeSession();
    throw error;
  }
}
