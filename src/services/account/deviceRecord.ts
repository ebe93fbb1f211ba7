import * as z from 'zod';

import { pinParametersSchema } from '../../crypto/deviceUnlock';
import { AppError } from '../../domain/errors';
import type { KeyValueStorage } from '../../platform/types';
import type { AccountStore } from './accountTypes';

const STORAGE_KEY = 'account/device';

/** Stored unencrypted. Apart from the salt and `encrypted_secrets`, the server knows all of it. */
const deviceRecordSchema = z.object({
  format_version: z.literal(1),
  user_id: z.string(),
  device_id: z.string(),
  email: z.string(),
  display_name: z.string(),
  pin_parameters: pinParametersSchema,
  encrypted_secrets: z.string(),
  biometric_status: z.enum(['disabled', 'enabled', 'invalidated']),
});

export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

export type DeviceRecordStore = ReturnType<typeof createDeviceRecordStore>;

/** Reads from storage each time, because another browser tab can change the record. */
export function createDeviceRecordStore(storage: KeyValueStorage, store: AccountStore) {
  function publishRecord(record: DeviceRecord | null): void {
    store.setState({
      profile: record && { email: record.email, displayName: record.display_name },
      biometricStatus: record?.biometric_status ?? 'disabled',
    });
  }

  async function findRecord(): Promise<DeviceRecord | null> {
    const json = (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
    const record = json ? deviceRecordSchema.parse(JSON.parse(json)) : null;
    publishRecord(record);
    return record;
  }

  async function getRecord(): Promise<DeviceRecord> {
    const record = await findRecord();
    if (record === null) {
      throw new AppError('device_not_registered', `Storage has no value at ${STORAGE_KEY}`);
    }
    return record;
  }

  async function writeRecord(record: DeviceRecord): Promise<void> {
    await storage.setMany({ [STORAGE_KEY]: JSON.stringify(record) });
    publishRecord(record);
  }

  async function updateRecord(changes: Partial<DeviceRecord>): Promise<void> {
    await writeRecord({ ...(await getRecord()), ...changes });
  }

  return { findRecord, getRecord, writeRecord, updateRecord };
}
