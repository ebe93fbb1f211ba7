import { createStore } from 'zustand/vanilla';

import type { ServiceDependencies } from '../../appDependencies';
import { deriveAccountAuthKey } from '../../crypto/accountKeys';
import { encodeRecoveryWords } from '../../crypto/recoveryPhrase';
import { getErrorCode } from '../../domain/errors';
import {
  deleteAccountOperation,
  removeDeviceOperation,
} from '../../domain/operations/accountOperations';
import { createMutex } from '../mutex';
import type { AccountService, AccountState, SignedInAccount } from './accountTypes';
import { createBiometricUnlock } from './biometricUnlock';
import { createDeviceRecordStore } from './deviceRecord';
import { removeLocalData, removeOrphanedData } from './localData';
import { createPinLockout } from './pinLockout';
import { createPinUnlock } from './pinUnlock';
import { createSessionController } from './sessionController';
import { createSignInService, getPhraseEntropy } from './signInService';
import { watchLockout } from './watchLockout';

const INITIAL_STATE: AccountState = {
  phase: { name: 'loading' },
  profile: null,
  closeReason: null,
  biometricSensor: null,
  biometricStatus: 'disabled',
  pinFailureCount: 0,
  lockoutEndsAt: 0,
};

/** For steps whose failure loses nothing and must not keep the user out of the vault. */
function ignoreError(): null {
  return null;
}

/** Starts loading the device's account at once. `state.phase` leaves `loading` when it is done. */
export function createAccountService(dependencies: ServiceDependencies): AccountService {
  const { api, crypto, keyStore } = dependencies;
  const store = createStore<AccountState>(() => INITIAL_STATE);
  const mutex = createMutex();
  const records = createDeviceRecordStore(dependencies.storage, store);
  const lockout = createPinLockout(dependencies, store);
  const pinUnlock = createPinUnlock(dependencies, lockout);
  const biometrics = createBiometricUnlock(keyStore, records);
  const sessions = createSessionController(dependencies, {
    store,
    records,
    onAccountDeleted: () => runInBackground(() => eraseDevice('account_deleted')),
    onDisplayName: name => runInBackground(() => records.updateRecord({ display_name: name })),
  });

  function runInBackground(task: () => Promise<void>): void {
    mutex.runExclusive(task).catch(ignoreError);
  }

  /** Makes calls of `method` run one at a time, so that no two interleave their device writes. */
  function serializeCalls<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Promise<Result>,
  ) {
    return (...parameters: Parameters) => mutex.runExclusive(() => method(...parameters));
  }

  async function loadAccount(): Promise<void> {
    // An unreadable record is not a missing one: the app stays locked and unlocking reports it.
    const hasRecord = await records.findRecord().then(Boolean, () => true);
    await (hasRecord ? lockout.loadLockout() : removeOrphanedData(dependencies)).catch(ignoreError);
    store.setState({
      phase: { name: hasRecord ? 'locked' : 'onboarding' },
      biometricSensor: (await keyStore?.getBiometricSensor().catch(ignoreError)) ?? null,
    });
  }

  async function eraseDevice(closeReason: AccountState['closeReason']): Promise<void> {
    sessions.lockApp();
    store.setState({ ...INITIAL_STATE, closeReason });
    try {
      await removeLocalData(dependencies);
    } finally {
      await loadAccount();
    }
  }

  async function unregisterDevice(deviceId: string): Promise<void> {
    await api.callOperation(removeDeviceOperation, { device_id: deviceId }).catch(ignoreError);
  }

  async function decryptSecrets(pin: string) {
    try {
      return await pinUnlock.decryptSecrets(await records.getRecord(), pin);
    } catch (error) {
      if (getErrorCode(error) === 'account_deleted') {
        await eraseDevice('account_deleted');
      }
      throw error;
    }
  }

  async function setUpDevice(account: SignedInAccount, pin: string, promptTitle?: string) {
    const { userId, secrets } = account;
    const previousRecord = await records.findRecord().catch(ignoreError);
    await records.writeRecord({
      format_version: 1,
      user_id: userId,
      email: account.email,
      display_name: account.displayName,
      biometric_status: 'disabled',
      ...(await pinUnlock.encryptSecrets({ api, userId, secrets, pin })),
    });
    await lockout.resetLockout();
    await biometrics.removeSecrets();
    if (promptTitle !== undefined) {
      await biometrics.storeSecrets(secrets, promptTitle).catch(ignoreError);
    }
    await sessions.openSession(secrets);
    if (previousRecord !== null) {
      await unregisterDevice(previousRecord.device_id);
    }
  }

  async function unlockWithPin(pin: string, promptTitle?: string) {
    if ((await records.findRecord()) === null) {
      // Another tab has signed out.
      return loadAccount();
    }
    const secrets = await decryptSecrets(pin);
    if (promptTitle !== undefined && store.getState().biometricStatus === 'invalidated') {
      await biometrics.storeSecrets(secrets, promptTitle).catch(ignoreError);
    }
    await sessions.openSession(secrets);
  }

  async function unlockWithBiometrics(promptTitle: string) {
    const secrets = await biometrics.readSecrets(promptTitle);
    if (secrets !== null) {
      await lockout.resetLockout();
      await sessions.openSession(secrets);
    }
  }

  async function changePin(currentPin: string, newPin: string) {
    const { context } = sessions.getSession();
    const secrets = await decryptSecrets(currentPin);
    const { device_id: deviceId } = await records.getRecord();
    const pinFields = await pinUnlock.encryptSecrets({
      api: context.dependencies.api,
      userId: context.userId,
      secrets,
      pin: newPin,
      deviceId,
    });
    await records.updateRecord(pinFields);
    if (pinFields.device_id !== deviceId) {
      await unregisterDevice(deviceId);
    }
  }

  async function signOut() {
    const record = await records.findRecord().catch(ignoreError);
    if (record !== null) {
      await unregisterDevice(record.device_id);
    }
    await eraseDevice(null);
  }

  async function deleteAccount(pin: string) {
    const { context } = sessions.getSession();
    await decryptSecrets(pin);
    await context.dependencies.api.callOperation(deleteAccountOperation, {
      account_auth_key: context.keys.accountAuthKey,
    });
    await eraseDevice('account_deleted');
  }

  watchLockout(dependencies, { store, lockout, runInBackground });
  runInBackground(loadAccount);

  return {
    ...createSignInService(dependencies),
    state: store,
    setUpDevice: serializeCalls(setUpDevice),
    unlockWithPin: serializeCalls(unlockWithPin),
    unlockWithBiometrics: serializeCalls(unlockWithBiometrics),
    changePin: serializeCalls(changePin),
    signOut: serializeCalls(signOut),
    deleteAccount: serializeCalls(deleteAccount),
    disableBiometrics: serializeCalls(biometrics.removeSecrets),
    enableBiometrics: serializeCalls(async (pin, promptTitle) =>
      biometrics.storeSecrets(await decryptSecrets(pin), promptTitle),
    ),
    verifyPin: serializeCalls(async pin => {
      await decryptSecrets(pin);
    }),
    verifyBiometrics: serializeCalls(async title => (await biometrics.readSecrets(title)) !== null),
    getRecoveryWords: serializeCalls(async pin => {
      const { entropy } = await decryptSecrets(pin);
      return encodeRecoveryWords(crypto.decodeBase64(entropy));
    }),
    async isOwnRecoveryPhrase(recoveryPhrase) {
      const authKey = await deriveAccountAuthKey(crypto, getPhraseEntropy(recoveryPhrase));
      return authKey === sessions.getSession().context.keys.accountAuthKey;
    },
    lockApp: () => sessions.lockApp(),
    startPinReset() {
      sessions.lockApp();
      store.setState({ phase: { name: 'onboarding' } });
    },
    cancelPinReset: () => store.setState({ phase: { name: 'locked' } }),
  };
}
