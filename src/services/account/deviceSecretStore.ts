import type { ServerApi } from '../../api/serverApi';
import { createDeviceSecret } from '../../crypto/deviceUnlock';
import { AppError } from '../../domain/errors';
import {
  type DeviceSecretReply,
  registerDeviceOperation,
  releaseDeviceSecretOperation,
} from '../../domain/operations/accountOperations';
import type { Base64 } from '../../domain/primitives';
import type { CryptoProvider, KeyStore } from '../../platform/types';
import type { DeviceRecord } from './deviceRecord';
import { KEY_STORE_ENTRIES } from './keyStoreEntries';

interface RegisteredDevice {
  deviceId: string;
  deviceSecret: Base64;
}

/** Holds the second unlock factor, which keeps a copy of storage safe from PIN guessing. */
export interface DeviceSecretStore {
  /** The previous PIN keeps working until the caller replaces the `DeviceRecord`. */
  prepareSecret(api: ServerApi, pinProof: Base64, deviceId?: string): Promise<RegisteredDevice>;
  getSecret(record: DeviceRecord, pinProof: Base64): Promise<DeviceSecretReply>;
}

export function createKeychainSecretStore(
  crypto: CryptoProvider,
  keyStore: KeyStore,
): DeviceSecretStore {
  const entryName = KEY_STORE_ENTRIES.deviceSecret;

  async function storeNewSecret(): Promise<Base64> {
    const deviceSecret = createDeviceSecret(crypto);
    await keyStore.setValue(entryName, deviceSecret);
    return deviceSecret;
  }

  return {
    async prepareSecret(api, _pinProof, deviceId) {
      return {
        deviceSecret: (await keyStore.getValue(entryName)) ?? (await storeNewSecret()),
        deviceId:
          deviceId ??
          (await api.callOperation(registerDeviceOperation, { escrow: null })).device_id,
      };
    },
    async getSecret() {
      const deviceSecret = await keyStore.getValue(entryName);
      if (deviceSecret === null) {
        throw new AppError('device_not_registered', `The keychain has no entry ${entryName}`);
      }
      return { status: 'released', device_secret: deviceSecret };
    },
  };
}

/** For a browser. The page keeps a released secret in memory, so it then unlocks offline. */
export function createServerSecretStore(
  crypto: CryptoProvider,
  publicApi: ServerApi,
): DeviceSecretStore {
  const secretsByDeviceId = new Map<string, Base64>();

  return {
    async prepareSecret(api, pinProof) {
      const deviceSecret = createDeviceSecret(crypto);
      const { device_id: deviceId } = await api.callOperation(registerDeviceOperation, {
        escrow: { pin_proof: pinProof, device_secret: deviceSecret },
      });
      secretsByDeviceId.set(deviceId, deviceSecret);
      return { deviceId, deviceSecret };
    },
    async getSecret({ user_id, device_id }, pinProof) {
      const knownSecret = secretsByDeviceId.get(device_id);
      if (knownSecret !== undefined) {
        return { status: 'released', device_secret: knownSecret };
      }
      const reply = await publicApi.callOperation(releaseDeviceSecretOperation, {
        user_id,
        device_id,
        pin_proof: pinProof,
      });
      if (reply.status === 'released') {
        secretsByDeviceId.set(device_id, reply.device_secret);
      }
      return reply;
    },
  };
}
