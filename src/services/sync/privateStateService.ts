import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { decryptJson, encryptJson } from '../../crypto/aead';
import type { PrivateStateRecord } from '../../domain/accountRecords';
import { AppError } from '../../domain/errors';
import { savePrivateStateOperation } from '../../domain/operations/syncOperations';
import { type PrivateState, privateStateSchema } from '../../domain/privateState';
import { createMutex } from '../mutex';
import { readIntactValue } from '../session/encryptedStorage';
import type { SessionContext } from '../session/sessionContext';
import { reuseIfEqual } from './reuseIfEqual';
import type { PrivateStateService } from './syncTypes';

const STORAGE_NAME = 'private_state';

const storedStateSchema = z.object({
  version: z.int(),
  server_state: privateStateSchema,
  /** Oldest first. A null value removes the key. */
  changes: z.array(
    z.object({ section: privateStateSchema.keyof(), key: z.string(), value: z.unknown() }),
  ),
});

type StoredState = z.infer<typeof storedStateSchema>;

const INITIAL_STATE: StoredState = {
  version: 0,
  server_state: {
    pinned_peers: {},
    dismissed_readiness_checks: {},
    completed_claim_steps: {},
    event_times: {},
  },
  changes: [],
};

export interface PrivateStateSyncSteps {
  /** Takes the server's record if it is newer than the one this device has. */
  mergePrivateState(record: PrivateStateRecord | null): Promise<void>;
  pushPrivateState(): Promise<void>;
}

function applyChanges({ server_state, changes }: StoredState): PrivateState {
  return changes.reduce<PrivateState>((state, { section, key, value }) => {
    const { [key]: _replacedValue, ...otherValues } = state[section];
    return { ...state, [section]: value === null ? otherValues : { ...otherValues, [key]: value } };
  }, server_state);
}

export async function createPrivateStateService(
  { dependencies: { api, crypto }, encryptedStorage, keys, userId }: SessionContext,
  requestSync: () => void,
): Promise<PrivateStateService & PrivateStateSyncSteps> {
  let stored =
    (await readIntactValue(encryptedStorage, STORAGE_NAME, storedStateSchema)) ?? INITIAL_STATE;
  const store = createStore(() => applyChanges(stored));
  const mutex = createMutex();
  const getAssociatedData = (version: number) => ['private_state', userId, version] as const;

  function updateStoredState(getChangedFields: () => Partial<StoredState>): Promise<void> {
    return mutex.runExclusive(async () => {
      const next = { ...stored, ...getChangedFields() };
      await encryptedStorage.writeValues({ [STORAGE_NAME]: next });
      stored = next;
      store.setState(reuseIfEqual(store.getState(), applyChanges(stored)), true);
    });
  }

  async function acceptRecord(
    { version, ciphertext }: PrivateStateRecord,
    includedChanges: StoredState['changes'],
  ): Promise<void> {
    const value = await decryptJson(
      crypto,
      keys.ownerDataKey,
      ciphertext,
      getAssociatedData(version),
    );
    await updateStoredState(() => ({
      version,
      server_state: privateStateSchema.parse(value),
      changes: stored.changes.filter(change => !includedChanges.includes(change)),
    }));
  }

  async function mergePrivateState(record: PrivateStateRecord | null): Promise<void> {
    if (record !== null && record.version > stored.version) {
      await acceptRecord(record, []);
    }
  }

  return {
    state: store,
    mergePrivateState,
    async setValue(section, key, value) {
      await updateStoredState(() => ({ changes: [...stored.changes, { section, key, value }] }));
      requestSync();
    },
    async pushPrivateState() {
      while (stored.changes.length > 0) {
        const { version, changes } = stored;
        const ciphertext = await encryptJson(
          crypto,
          keys.ownerDataKey,
          applyChanges(stored),
          getAssociatedData(version + 1),
        );
        const record = await api.callOperation(savePrivateStateOperation, {
          base_version: version,
          ciphertext,
        });
        if (record.version <= version) {
          throw new AppError('server_error', `Private state version is not above ${version}`);
        }
        // If another device saved first, the next iteration applies the changes to its record.
        await acceptRecord(record, record.ciphertext === ciphertext ? changes : []);
      }
    },
  };
}
