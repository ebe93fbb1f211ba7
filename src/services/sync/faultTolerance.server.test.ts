import { createHash } from 'node:crypto';

import { createTestItemContent } from '../../../testing/itemFactory';
import {
  createFaultyDevice,
  type FaultyDevice,
  type StorageFault,
} from '../../../testing/server/faultyDevice';
import {
  getVisibleItem,
  listFailedMutations,
  listVisibleItems,
  queueEdit,
  queueNewItem,
  saveChanges,
  setUpOwner,
} from '../../../testing/server/syncScenarios';
import { createTestAccount, restoreTestAccount } from '../../../testing/server/testDevice';
import type { Interceptor } from '../../../testing/server/testNetwork';
import { setUpTestServer } from '../../../testing/server/testServer';
import { AppError } from '../../domain/errors';
import type { MutationResult } from '../../domain/operations/vaultOperations';
import type { ItemContent } from '../../domain/vaultContent';

const server = setUpTestServer();

const SEED = process.env.SANDOOK_TEST_SEED ?? 'sandook';
const OPERATION_COUNT = 1000;
const STORAGE_FAULTS: StorageFault[] = ['crash_before_write', 'crash_after_write', 'disk_full'];

/** Returns an integer from 0 to `bound - 1`. */
type Random = (bound: number) => number;

function createRandom(seed: string): Random {
  let callCount = 0;
  return bound =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() % bound;
}

/** Each save adds a unique marker to the notes, so a lost save shows as a missing marker. */
function listMarkers({ payload }: ItemContent): string[] {
  return payload.notes.split(' ');
}

/** Applies network faults, and adds the id of each save that the server applied to `appliedIds`. */
function createFaultyNetwork(random: Random, appliedIds: Set<string>): Interceptor {
  return async (sendRequest, { name, input }) => {
    const fault = ['drop_request', 'lose_reply', 'duplicate_request'][random(40)];
    if (fault === 'drop_request') {
      throw new AppError('network_unavailable', fault);
    }
    const reply = await sendRequest();
    if (name === 'saveItem' && (reply as MutationResult).status === 'applied') {
      appliedIds.add((input as { mutation_id: string }).mutation_id);
    }
    if (fault === 'lose_reply') {
      throw new AppError('timeout', fault);
    }
    return fault === 'duplicate_request' ? sendRequest() : reply;
  };
}

/** Resolves to true if the app confirmed a save of `marker`. */
async function runUserOperation(device: FaultyDevice, random: Random, marker: string) {
  const { vault } = device.session;
  const items = listVisibleItems(device).sort((left, right) =>
    left.payload.title.localeCompare(right.payload.title),
  );
  const item = items[random(items.length + 2)];
  if (item === undefined) {
    const payload = { title: marker, notes: marker };
    const content = createTestItemContent({ kind: 'liability', category: 'loan', payload });
    return device.runAction(() => queueNewItem(device, content));
  }
  if (item.deleted_at !== null || random(10) === 0) {
    const changeDeletion = item.deleted_at === null ? vault.deleteItem : vault.restoreItem;
    await device.runAction(() => changeDeletion(item.id));
    return false;
  }
  const notes = `${item.payload.notes} ${marker}`;
  return device.runAction(() => saveChanges(device, item, { notes }));
}

/** Settles each conflict by keeping the markers of both sides. */
async function mergeConflicts(device: FaultyDevice): Promise<void> {
  for (const { mutationId, itemId, action, localContent } of listFailedMutations(device)) {
    await device.runAction(async () => {
      const item = getVisibleItem(device, itemId);
      if (action === 'save') {
        if (item.deleted_at !== null) {
          await device.session.vault.restoreItem(itemId);
        }
        const markers = new Set([...listMarkers(item), ...listMarkers(localContent)]);
        await queueEdit(device, itemId, { notes: [...markers].join(' ') });
      }
      await device.session.vault.discardMutation(mutationId);
    });
  }
}

async function syncUntilSettled(device: FaultyDevice): Promise<void> {
  let isSettled = false;
  while (!isSettled) {
    await mergeConflicts(device);
    isSettled = (await device.runSync()) && listFailedMutations(device).length === 0;
  }
}

it('loses no confirmed save and applies none twice in 1,000 operations with faults', async () => {
  const random = createRandom(SEED);
  const getNextFault = () => STORAGE_FAULTS[random(100)] ?? null;
  const account = await createTestAccount(server);
  const laptop = await createFaultyDevice(
    server,
    await restoreTestAccount(server, account),
    getNextFault,
  );
  const phone = await createFaultyDevice(server, account, getNextFault);
  const appliedIds = new Set<string>();
  phone.network.setInterceptor(createFaultyNetwork(random, appliedIds));
  laptop.network.setInterceptor(createFaultyNetwork(random, appliedIds));
  const confirmedMarkers: string[] = [];

  for (let index = 0; index < OPERATION_COUNT; index += 1) {
    const device = random(2) === 0 ? phone : laptop;
    const marker = `m${index}`;
    if (await runUserOperation(device, random, marker)) {
      confirmedMarkers.push(marker);
    }
    if (random(5) === 0) {
      await device.runSync();
      await mergeConflicts(device);
    }
  }
  for (const device of [phone, laptop, phone]) {
    await syncUntilSettled(device);
  }

  const items = listVisibleItems(phone);
  const storedMarkers = new Set(items.flatMap(listMarkers));
  expect(confirmedMarkers.length).toBeGreaterThan(OPERATION_COUNT / 2);
  expect(confirmedMarkers.filter(marker => !storedMarkers.has(marker))).toEqual([]);
  expect(items.reduce((total, item) => total + item.version, 0)).toBe(appliedIds.size);
  expect(new Set(listVisibleItems(laptop))).toEqual(new Set(items));
}, 600_000);

it.each(STORAGE_FAULTS)('applies two queued edits once after %s at each write', async fault => {
  const { owner, itemId } = await setUpOwner(server);
  let writesBeforeFault = Infinity;
  const device = await createFaultyDevice(server, owner, () =>
    writesBeforeFault-- === 0 ? fault : null,
  );
  let roundCount = 0;

  // The loop ends with the first sync that finishes before it reaches the faulty write.
  for (let hasFailed = true; hasFailed; roundCount += 1) {
    await queueEdit(device, itemId, { notes: `First ${roundCount}` });
    await queueEdit(device, itemId, { branch: `Second ${roundCount}` });
    writesBeforeFault = roundCount;
    hasFailed = !(await device.runSync());
    writesBeforeFault = Infinity;
    await device.runSync();
  }

  expect(roundCount).toBeGreaterThan(5);
  expect(getVisibleItem(device, itemId).version).toBe(1 + 2 * roundCount);
});
