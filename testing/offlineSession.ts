import { createStore } from 'zustand/vanilla';

import type { ServiceDependencies } from '../src/appDependencies';
import { createKeyPair, deriveAccountKeys } from '../src/crypto/accountKeys';
import type { AccountSnapshot } from '../src/domain/accountRecords';
import { AppError } from '../src/domain/errors';
import type { ShareRecord } from '../src/domain/shareRecords';
import { createVaultSession, type VaultSession } from '../src/services/session/vaultSession';
import type { VaultItems } from '../src/services/vault/vaultTypes';
import { createFakePlatform } from './fakes/fakePlatform';

const TEST_EMAIL = 'user@example.com';

export interface OfflineSessionOptions {
  userId: string;
  displayName: string;
  /** By vault id. */
  vaults: Record<string, VaultItems>;
  incomingShares?: ShareRecord[];
}

function createAccountSnapshot(options: OfflineSessionOptions, now: number): AccountSnapshot {
  const { userId, displayName, incomingShares = [] } = options;
  return {
    user: {
      id: userId,
      email: TEST_EMAIL,
      display_name: displayName,
      public_key: '',
      wrapped_private_key: '',
      created_at: now,
      first_seen_at: now,
      last_rating_prompt_at: null,
      superseded_at: null,
      deleted_at: null,
    },
    entitlement: {
      user_id: userId,
      plan: 'free',
      trial_ends_at: null,
      expires_at: null,
      source: 'none',
    },
    outgoing_shares: [],
    incoming_shares: incomingShares,
    document_bytes: 0,
    server_time: now,
  };
}

/** A real session of a new account on `platform`. Every request that it makes fails. */
export async function openOfflineSession(
  platform: Omit<ServiceDependencies, 'api' | 'storeClient'>,
  userId: string,
): Promise<VaultSession> {
  const { crypto } = platform;
  const rejectRequest = () => Promise.reject(new AppError('network_unavailable', 'No test server'));
  const subscribe = () => () => undefined;
  const dependencies = {
    ...platform,
    api: {
      callOperation: rejectRequest,
      getSignedInUserId: rejectRequest,
      subscribeToSyncSignal: subscribe,
      subscribeToNotifications: subscribe,
    },
  } as unknown as ServiceDependencies;
  const entropy = crypto.getRandomBytes(32);
  const keyPair = await createKeyPair(crypto, entropy);
  const keys = await deriveAccountKeys(crypto, entropy, keyPair.wrapped_private_key);
  return createVaultSession(dependencies, { userId, email: TEST_EMAIL, keys });
}

/**
 * A real session on the free plan for screen tests, with no server behind it. The test supplies
 * what would have been synced, and item writes are recorded instead of queued.
 */
export async function createOfflineSession(options: OfflineSessionOptions) {
  const platform = createFakePlatform();
  const { crypto, clock } = platform;
  const snapshot = createAccountSnapshot(options, clock.getTime());
  const session = await openOfflineSession(platform, options.userId);

  return {
    ...session,
    sync: {
      ...session.sync,
      state: createStore(() => ({
        ...session.sync.state.getState(),
        account: snapshot,
        isSyncing: false,
      })),
    },
    vault: {
      ...session.vault,
      state: createStore(() => ({ ...session.vault.state.getState(), vaults: options.vaults })),
      saveItem: jest.fn().mockResolvedValue(crypto.createUuid()),
      restoreItem: jest.fn().mockResolvedValue(undefined),
    },
  };
}
