import type { ServiceDependencies } from '../../appDependencies';
import { deriveAccountKeys } from '../../crypto/accountKeys';
import type { AccountSecrets } from '../../crypto/deviceUnlock';
import { AppError } from '../../domain/errors';
import { createVaultSession, type VaultSession } from '../session/vaultSession';
import type { AccountState, AccountStore } from './accountTypes';
import { startAutoLock } from './autoLock';
import type { DeviceRecordStore } from './deviceRecord';
import { createSessionApi } from './sessionApi';

interface SessionControllerOptions {
  store: AccountStore;
  records: DeviceRecordStore;
  onAccountDeleted(): void;
  onDisplayName(displayName: string): void;
}

/** Opens and closes the one `VaultSession`, together with its instance lock and auto-lock. */
export function createSessionController(
  dependencies: ServiceDependencies,
  { store, records, ...callbacks }: SessionControllerOptions,
) {
  const { api, crypto, instanceLock } = dependencies;
  let closeController: AbortController | null = null;

  function lockApp(closeReason: AccountState['closeReason'] = null): void {
    if (closeController !== null) {
      closeController.abort();
      closeController = null;
      store.setState({ phase: { name: 'locked' }, closeReason });
    }
  }

  function getSession(): VaultSession {
    const { phase } = store.getState();
    if (phase.name !== 'unlocked') {
      throw new AppError('session_closed', `The account phase is ${phase.name}`);
    }
    return phase.session;
  }

  function watchDisplayName(session: VaultSession) {
    return session.sync.state.subscribe(({ account }) => {
      if (account !== null && account.user.display_name !== store.getState().profile?.displayName) {
        callbacks.onDisplayName(account.user.display_name);
      }
    });
  }

  async function startSession(secrets: AccountSecrets, closeSignal: AbortSignal): Promise<void> {
    /** The app can lock during any `await` below. */
    function runOnClose(cleanUp: () => void): void {
      if (closeSignal.aborted) {
        cleanUp();
        throw new AppError('session_closed', 'The app locked while the session was opening');
      }
      closeSignal.addEventListener('abort', cleanUp);
    }

    function handleLockLoss(): void {
      if (!closeSignal.aborted) {
        lockApp('other_tab');
      }
    }

    runOnClose(await instanceLock.acquireLock(handleLockLoss));
    const record = await records.getRecord();
    const entropy = crypto.decodeBase64(secrets.entropy);
    const keys = await deriveAccountKeys(crypto, entropy, secrets.wrapped_private_key);
    const account = { userId: record.user_id, email: record.email, keys };
    const sessionApi = createSessionApi(api, {
      account,
      getDeviceId: async () => (await records.getRecord()).device_id,
      closeSignal,
      onAccountDeleted: () => callbacks.onAccountDeleted(),
    });
    const session = await createVaultSession({ ...dependencies, api: sessionApi }, account);
    runOnClose(() => session.closeSession());
    runOnClose(watchDisplayName(session));
    runOnClose(startAutoLock(dependencies, () => lockApp()));
    store.setState({ phase: { name: 'unlocked', session }, closeReason: null });
  }

  async function openSession(secrets: AccountSecrets): Promise<void> {
    lockApp();
    closeController = new AbortController();
    try {
      await startSession(secrets, closeController.signal);
    } catch (error) {
      lockApp();
      throw error;
    }
  }

  return { openSession, getSession, lockApp };
}
