import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ObservableState } from '../observableState';
import { readIntactValue } from './encryptedStorage';
import type { EncryptedStorage } from './sessionContext';

const STORAGE_NAME = 'acknowledged_damaged_changes';

/** The queues whose entries the user was told are saved. */
export const CHANGE_QUEUE_NAMES = {
  items: 'item_queue',
  documentUploads: 'document_uploads',
  documentChanges: 'document_changes',
} as const;

/** Reports the queued changes that no longer decrypt, and so will never reach the server. */
export interface DamagedChangeService {
  /** `count` leaves out the acknowledged changes. */
  state: ObservableState<{ count: number }>;
  /** The entries stay in storage. */
  acknowledgeChanges(): Promise<void>;
}

async function listDamagedNames(storage: EncryptedStorage, queueName: string): Promise<string[]> {
  const names = await storage.listNames(`${queueName}/`);
  const values = await Promise.all(names.map(name => readIntactValue(storage, name, z.unknown())));
  return names.filter((_name, index) => values[index] === null);
}

/** Must resolve before the first sync, which removes queue entries. */
export async function createDamagedChangeService(
  storage: EncryptedStorage,
): Promise<DamagedChangeService> {
  const [acknowledgedNames, ...namesByQueue] = await Promise.all([
    readIntactValue(storage, STORAGE_NAME, z.array(z.string())),
    ...Object.values(CHANGE_QUEUE_NAMES).map(queueName => listDamagedNames(storage, queueName)),
  ]);
  const damagedNames = namesByQueue.flat();
  const store = createStore(() => ({
    count: damagedNames.filter(name => !acknowledgedNames?.includes(name)).length,
  }));

  return {
    state: store,
    async acknowledgeChanges() {
      store.setState({ count: 0 });
      await storage.writeValues({ [STORAGE_NAME]: damagedNames });
    },
  };
}
