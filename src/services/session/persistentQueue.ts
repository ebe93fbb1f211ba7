import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { createMutex } from '../mutex';
import type { ObservableState } from '../observableState';
import { readIntactValue } from './encryptedStorage';
import type { EncryptedStorage } from './sessionContext';

/** An ordered list that survives a restart. A change shows in `state` only once it is stored. */
export interface PersistentQueue<Entry extends { id: string }> {
  /** `entries` is oldest first. */
  state: ObservableState<{ entries: Entry[] }>;
  /** Atomically appends the entries whose id is new and replaces the others at their index. */
  putEntries(entries: Entry[]): Promise<void>;
  /** Atomically replaces the entry that has `entry.id` and makes it the last one. */
  moveEntryToEnd(entry: Entry): Promise<void>;
  removeEntries(ids: string[]): Promise<void>;
}

/** Each entry is its own stored value, `<queueName>/<id>`, so a long queue stays under the size limit. */
export async function openPersistentQueue<Entry extends { id: string }>(
  encryptedStorage: EncryptedStorage,
  queueName: string,
  entrySchema: z.ZodType<Entry>,
): Promise<PersistentQueue<Entry>> {
  const storedEntrySchema = z.object({ sequence: z.int(), entry: entrySchema });
  const getName = (id: string) => `${queueName}/${id}`;

  const names = await encryptedStorage.listNames(getName(''));
  const storedValues = await Promise.all(
    names.map(name => readIntactValue(encryptedStorage, name, storedEntrySchema)),
  );
  const sortedValues = storedValues
    .filter(value => value !== null)
    .sort((left, right) => left.sequence - right.sequence);

  // A Map iterates in insertion order, and replacing a value keeps its index.
  const valuesById = new Map(sortedValues.map(value => [value.entry.id, value]));
  let lastSequence = sortedValues.at(-1)?.sequence ?? 0;

  const listEntries = () => ({ entries: [...valuesById.values()].map(value => value.entry) });
  const store = createStore(listEntries);
  const mutex = createMutex();

  return {
    state: store,
    putEntries: entries =>
      mutex.runExclusive(async () => {
        const values = entries.map(entry => ({
          sequence: valuesById.get(entry.id)?.sequence ?? ++lastSequence,
          entry,
        }));
        await encryptedStorage.writeValues(
          Object.fromEntries(values.map(value => [getName(value.entry.id), value])),
        );
        values.forEach(value => valuesById.set(value.entry.id, value));
        store.setState(listEntries());
      }),
    moveEntryToEnd: entry =>
      mutex.runExclusive(async () => {
        const value = { sequence: ++lastSequence, entry };
        await encryptedStorage.writeValues({ [getName(entry.id)]: value });
        valuesById.delete(entry.id);
        valuesById.set(entry.id, value);
        store.setState(listEntries());
      }),
    removeEntries: ids =>
      mutex.runExclusive(async () => {
        await encryptedStorage.removeValues(ids.map(getName));
        ids.forEach(id => valuesById.delete(id));
        store.setState(listEntries());
      }),
  };
}
