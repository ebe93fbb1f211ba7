import { AppError } from '../../src/domain/errors';
import type { KeyValueStorage } from '../../src/platform/types';
import { createFaultInjector, type FaultInjector } from './faultInjector';

const MAX_VALUE_LENGTH = 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  readFaults: FaultInjector;
  writeFaults: FaultInjector;
}

/** Refuses a value over 1 MB, which a phone could write but not read back. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const readFaults = createFaultInjector('storage_failed');
  const writeFaults = createFaultInjector('storage_failed');

  function setEntries(entries: [string, string][]): void {
    const oversized = entries.find(([, value]) => value.length > MAX_VALUE_LENGTH);
    if (oversized !== undefined) {
      throw new AppError('storage_failed', `The value of ${oversized[0]} exceeds 1 MB`);
    }
    entries.forEach(([key, value]) => values.set(key, value));
  }

  return {
    values,
    readFaults,
    writeFaults,
    getMany: keys =>
      readFaults.runAction(() =>
        Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      ),
    getAllKeys: () => readFaults.runAction(() => [...values.keys()]),
    setMany: entries => writeFaults.runAction(() => setEntries(Object.entries(entries))),
    removeMany: keys => writeFaults.runAction(() => keys.forEach(key => values.delete(key))),
  };
}
