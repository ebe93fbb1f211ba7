import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { FileStorage } from '../fileTypes';
import type { Bytes, KeyValueStorage } from '../types';
import { wrapErrors } from '../wrapErrors';

const DATABASE_NAME = 'sandook';
const DATABASE_VERSION = 1;

interface Schema extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: Bytes };
}

type StoreName = 'values' | 'files';
type Database = IDBPDatabase<Schema>;

export function createWebStorage(): { storage: KeyValueStorage; fileStorage: FileStorage } {
  let connection: Promise<Database> | null = null;

  async function openDatabase(): Promise<Database> {
    try {
      return await openDB<Schema>(DATABASE_NAME, DATABASE_VERSION, {
        upgrade(database) {
          database.createObjectStore('values');
          database.createObjectStore('files');
        },
        // Safari closes the connection of a suspended tab. The next operation opens a new one.
        terminated() {
          connection = null;
        },
      });
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  function runOperation<Result>(operation: (database: Database) => Promise<Result>) {
    return wrapErrors('storage_failed', async () => {
      connection ??= openDatabase();
      return operation(await connection);
    });
  }

  /** `strict` makes the transaction complete only after the browser has flushed it to disk. */
  function putEntries<Name extends StoreName>(
    storeName: Name,
    entries: [string, Schema[Name]['value']][],
  ) {
    return runOperation(async database => {
      const { store, done } = database.transaction(storeName, 'readwrite', {
        durability: 'strict',
      });
      await Promise.all([done, ...entries.map(([key, value]) => store.put(value, key))]);
    });
  }

  function deleteKeys(storeName: StoreName, keys: string[]) {
    return runOperation(async database => {
      const { store, done } = database.transaction(storeName, 'readwrite');
      await Promise.all([done, ...keys.map(key => store.delete(key))]);
    });
  }

  return {
    storage: {
      getMany: keys =>
        runOperation(async database => {
          const { store } = database.transaction('values');
          const values = await Promise.all(keys.map(key => store.get(key)));
          return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
        }),
      setMany: entries => putEntries('values', Object.entries(entries)),
      removeMany: keys => deleteKeys('values', keys),
      getAllKeys: () => runOperation(database => database.getAllKeys('values')),
    },
    fileStorage: {
      // IndexedDB would store the whole buffer behind a view, so the view is copied first.
      writeFile: (name, content) => putEntries('files', [[name, content.slice()]]),
      readFile: name => runOperation(async database => (await database.get('files', name)) ?? null),
      listFileNames: () => runOperation(database => database.getAllKeys('files')),
      removeFiles: names => deleteKeys('files', names),
    },
  };
}
