import { type AccountSecrets, accountSecretsSchema } from '../../crypto/deviceUnlock';
import type { KeyStore } from '../../platform/types';
import type { DeviceRecordStore } from './deviceRecord';
import { KEY_STORE_ENTRIES } from './keyStoreEntries';

const ENTRY_NAME = KEY_STORE_ENTRIES.biometricSecrets;

/** Keeps a second copy of the account's secrets behind the keychain's biometric access control. */
export function createBiometricUnlock(keyStore: KeyStore | null, records: DeviceRecordStore) {
  async function storeSecrets(secrets: AccountSecrets, promptTitle: string): Promise<void> {
    if (await keyStore?.setBiometricValue(ENTRY_NAME, JSON.stringify(secrets), promptTitle)) {
      await records.updateRecord({ biometric_status: 'enabled' });
    }
  }

  async function removeSecrets(): Promise<void> {
    await keyStore?.removeValue(ENTRY_NAME);
    await records.updateRecord({ biometric_status: 'disabled' });
  }

  /** Resolves to null if biometrics are not enabled, were cancelled or have been invalidated. */
  async function readSecrets(promptTitle: string): Promise<AccountSecrets | null> {
    const record = await records.getRecord();
    if (keyStore === null || record.biometric_status !== 'enabled') {
      return null;
    }
    const result = await keyStore.getBiometricValue(ENTRY_NAME, promptTitle);
    if (result.status === 'invalidated') {
      await records.updateRecord({ biometric_status: 'invalidated' });
    }
    return result.status === 'success'
      ? accountSecretsSchema.parse(JSON.parse(result.value))
      : null;
  }

  return { storeSecrets, removeSecrets, readSecrets };
}
