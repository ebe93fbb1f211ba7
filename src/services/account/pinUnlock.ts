import type { ServerApi } from '../../api/serverApi';
import type { ServiceDependencies } from '../../appDependencies';
import {
  type AccountSecrets,
  createPinParameters,
  decryptAccountSecrets,
  encryptAccountSecrets,
  stretchPin,
} from '../../crypto/deviceUnlock';
import { getErrorCode } from '../../domain/errors';
import type { DeviceRecord } from './deviceRecord';
import { createKeychainSecretStore, createServerSecretStore } from './deviceSecretStore';
import type { PinCheck, PinLockout } from './pinLockout';

interface PinRequest {
  /** Must be signed in as `userId`. */
  api: ServerApi;
  userId: string;
  secrets: AccountSecrets;
  pin: string;
  /** The device's registration, if the caller knows that it is valid. */
  deviceId?: string;
}

type PinFields = Pick<DeviceRecord, 'device_id' | 'pin_parameters' | 'encrypted_secrets'>;

export function createPinUnlock(dependencies: ServiceDependencies, lockout: PinLockout) {
  const { crypto, keyStore } = dependencies;
  const secretStore = keyStore
    ? createKeychainSecretStore(crypto, keyStore)
    : createServerSecretStore(crypto, dependencies.api);

  async function encryptSecrets(request: PinRequest): Promise<PinFields> {
    const parameters = createPinParameters(crypto);
    const pin = await stretchPin(crypto, request.pin, parameters);
    const device = await secretStore.prepareSecret(request.api, pin.proof, request.deviceId);
    const factors = { userId: request.userId, pin, deviceSecret: device.deviceSecret };
    return {
      device_id: device.deviceId,
      pin_parameters: parameters,
      encrypted_secrets: await encryptAccountSecrets(crypto, request.secrets, factors),
    };
  }

  async function checkPin(record: DeviceRecord, text: string): Promise<PinCheck<AccountSecrets>> {
    const pin = await stretchPin(crypto, text, record.pin_parameters);
    const reply = await secretStore.getSecret(record, pin.proof);
    if (reply.status === 'refused') {
      return { status: 'refused', serverLockout: reply };
    }
    const factors = { userId: record.user_id, pin, deviceSecret: reply.device_secret };
    try {
      const value = await decryptAccountSecrets(crypto, record.encrypted_secrets, factors);
      return { status: 'accepted', value };
    } catch (error) {
      if (getErrorCode(error) === 'decryption_failed') {
        return { status: 'refused' };
      }
      throw error;
    }
  }

  function decryptSecrets(record: DeviceRecord, pin: string): Promise<AccountSecrets> {
    return lockout.runAttempt(() => checkPin(record, pin));
  }

  return { encryptSecrets, decryptSecrets };
}
