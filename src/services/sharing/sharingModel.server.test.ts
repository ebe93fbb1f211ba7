import { fetchRecordIds, syncDevices } from '../../../testing/server/shareScenarios';
import {
  createTestAccount,
  restoreTestAccount,
  type SignedInDevice,
} from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import {
  listShareSteps,
  listVaultSteps,
  type ModelWorld,
  runAsOwner,
} from '../../../testing/sharingModel/modelSteps';
import { createSeededRandom } from '../../../testing/sharingModel/seededRandom';
import {
  listItemIds,
  listKeyedIds,
  listReadableIds,
} from '../../../testing/sharingModel/sharingModel';
import { DAY_MS } from '../../domain/primitives';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 20);
const FIRST_SEED = Number(process.env.MODEL_FIRST_SEED ?? 1);
const STEP_COUNT = 20;

const server = setUpTestServer();

/** Every record key that each trusted person's device has held, by user id. */
type SeenKeys = Map<string, Set<string>>;

async function createWorld(seed: number): Promise<ModelWorld> {
  const [owner, ...grantees] = await Promise.all([
    createTestAccount(server, { plan: 'premium' }),
    ...['Arjun', 'Kavya', 'Rohan'].map(displayName => createTestAccount(server, { displayName })),
  ]);
  return {
    model: { items: new Map(), documents: new Map(), shares: new Map() },
    random: createSeededRandom(seed),
    vaultId: owner.userId,
    ownerDevices: [owner, await restoreTestAccount(server, owner)],
    grantees,
  };
}

function listReplicaRecords({ vaultId }: ModelWorld, device: SignedInDevice) {
  const vault = device.session.replica.state.getState().vaults[vaultId];
  return [...(vault?.items.values() ?? []), ...(vault?.documents.values() ?? [])];
}

function expectDecryptedRecords(world: ModelWorld, device: SignedInDevice, expectedIds: string[]) {
  const decrypted = listReplicaRecords(world, device)
    .filter(record => record.deleted_at === null)
    .map(({ id, payload }) => [id, 'title' in payload ? payload.title : null]);
  const expected = expectedIds.map(id => [id, world.model.items.get(id)?.title ?? null]);
  expect(Object.fromEntries(decrypted)).toEqual(Object.fromEntries(expected));
}

async function expectFetchableRecords({ model, vaultId }: ModelWorld, grantee: SignedInDevice) {
  expect(await fetchRecordIds(server, grantee.userId, vaultId)).toEqual(
    listReadableIds(model, grantee.userId),
  );
}

async function syncAndCheckGrantee(world: ModelWorld, grantee: SignedInDevice, seenKeys: SeenKeys) {
  await syncDevices(grantee);
  expectDecryptedRecords(world, grantee, listReadableIds(world.model, grantee.userId));
  const keys = listReplicaRecords(world, grantee).map(record => record.record_key);
  seenKeys.set(grantee.userId, new Set([...(seenKeys.get(grantee.userId) ?? []), ...keys]));
}

/** After the owner's sync, nobody has ever held the current key of a record that they lack. */
async function syncAndCheckOwner(world: ModelWorld, owner: SignedInDevice, seenKeys: SeenKeys) {
  const { model } = world;
  await runAsOwner(world, () => Promise.resolve(), owner);
  expectDecryptedRecords(world, owner, [...listItemIds(model), ...model.documents.keys()]);
  for (const [userId, keys] of seenKeys) {
    const exposedIds = listReplicaRecords(world, owner)
      .filter(
        ({ id, record_key }) => keys.has(record_key) && !listKeyedIds(model, userId).includes(id),
      )
      .map(({ id }) => id);
    expect(exposedIds).toEqual([]);
  }
}

async function runSequence(world: ModelWorld, stepNames: string[]): Promise<void> {
  const { random, grantees, ownerDevices } = world;
  const seenKeys: SeenKeys = new Map();
  for (let index = 0; index < STEP_COUNT; index += 1) {
    const isVaultStep = index < 2 || random.pickOne([true, false, false]);
    const step = random.pickOne(
      isVaultStep ? listVaultSteps(world) : listShareSteps(world, random.pickOne(grantees)),
    );
    stepNames.push(step.name);
    await step.run(`Title ${index}`);
    await Promise.all(grantees.map(grantee => expectFetchableRecords(world, grantee)));
    await syncAndCheckGrantee(world, random.pickOne(grantees), seenKeys);
    // Keeps repeated invitations to one address below the daily limit.
    server.clock.advanceTime(DAY_MS / 4);
  }
  for (const owner of ownerDevices) {
    await syncAndCheckOwner(world, owner, seenKeys);
  }
  await Promise.all(grantees.map(grantee => syncAndCheckGrantee(world, grantee, seenKeys)));
}

it.each(Array.from({ length: SEQUENCE_COUNT }, (_value, index) => FIRST_SEED + index))(
  'lets everyone fetch and decrypt exactly what the model allows, with seed %i',
  async seed => {
    const stepNames: string[] = [];
    await runSequence(await createWorld(seed), stepNames).catch((error: unknown) => {
      throw new Error(`Failed after: ${stepNames.join(', ')}`, { cause: error });
    });
  },
);
