import type * as z from 'zod';

import type { ServiceDependencies } from '../../appDependencies';
import { decryptJson, encryptText } from '../../crypto/aead';
import { AppError, getErrorCode } from '../../domain/errors';
import { assertSessionOpen, type EncryptedStorage, type UnlockedAccount } from './sessionContext';
import { serializeStoredJson } from './storedJson';

/** Android cannot read back a stored value above about 2 MB. */
const MAX_STORED_VALUE_LENGTH = 1_000_000;

/** Every storage key of the account starts with this prefix, which also versions the format. */
export function getAccountStoragePrefix(userId: string): string {
  return `cache/v1/${userId}/`;
}

async function accessStorage<Result>(runAccess: () => Promise<Result>): Promise<Result> {
  try {
    return await runAccess();
  } catch (error) {
    throw new AppError('storage_failed', `Device storage access failed: ${String(error)}`);
  }
}

export function createEncryptedStorage(
  { crypto, storage }: Pick<ServiceDependencies, 'crypto' | 'storage'>,
  { userId, keys }: UnlockedAccount,
  closeSignal: AbortSignal,
): EncryptedStorage {
  const keyPrefix = getAccountStoragePrefix(userId);

  async function encryptEntry(name: string, value: unknown): Promise<[string, string]> {
    const json = serializeStoredJson(value);
    const envelope = await encryptText(crypto, keys.cacheKey, json, ['cache', userId, name]);
    if (envelope.length > MAX_STORED_VALUE_LENGTH) {
      throw new AppError('storage_failed', `Value ${name} has ${envelope.length} characters`);
    }
    return [keyPrefix + name, envelope];
  }

  function decryptEntry(name: string, envelope: string): Promise<unknown> {
    return decryptJson(crypto, keys.cacheKey, envelope, ['cache', userId, name]).catch(() => {
      throw new AppError('decryption_failed', `Value ${name} is damaged`);
    });
  }

  return {
    async readValue(name, schema) {
      const key = keyPrefix + name;
      const envelope = (await accessStorage(() => storage.getMany([key])))[key];
      if (envelope === null || envelope === undefined) {
        return null;
      }
      return schema.parse(await decryptEntry(name, envelope));
    },
    async writeValues(entries) {
      const encryptedEntries = await Promise.all(
        Object.entries(entries).map(([name, value]) => encryptEntry(name, value)),
      );
      assertSessionOpen(closeSignal);
      await accessStorage(() => storage.setMany(Object.fromEntries(encryptedEntries)));
    },
    async removeValues(names) {
      assertSessionOpen(closeSignal);
      await accessStorage(() => storage.removeMany(names.map(name => keyPrefix + name)));
    },
    async listNames(prefix) {
      const storageKeys = await accessStorage(() => storage.getAllKeys());
      return storageKeys
        .filter(key => key.startsWith(keyPrefix + prefix))
        .map(key => key.slice(keyPrefix.length));
    },
  };
}

/** Resolves to null for a damaged value, which nothing can recover and which must not block unlocking. */
export async function readIntactValue<Schema extends z.ZodType>(
  encryptedStorage: EncryptedStorage,
  name: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  try {
    return await encryptedStorage.readValue(name, schema);
  } catch (error) {
    if (getErrorCode(error) !== 'decryption_failed') {
      throw error;
    }
    return null;
  }
}
