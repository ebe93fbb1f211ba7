import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';
import { wrapErrors } from '../wrapErrors';

export function createNativeStorage(): KeyValueStorage {
  const database = createAsyncStorage('sandook');

  return {
    getMany: keys =>
      wrapErrors('storage_failed', async () => {
        const values = await database.getMany(keys);
        return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
      }),
    setMany: entries => wrapErrors('storage_failed', () => database.setMany(entries)),
    removeMany: keys => wrapErrors('storage_failed', () => database.removeMany(keys)),
    getAllKeys: () => wrapErrors('storage_failed', () => database.getAllKeys()),
  };
}
