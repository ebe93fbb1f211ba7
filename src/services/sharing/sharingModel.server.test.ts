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
  type ModelContext,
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

async function createModelContext(seed: number): Promise<ModelContext> {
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

function listReplicaRecords({ vaultId }: ModelContext, device: SignedInDevice) {
  const vault = device.session.replica.state.getState().vaults[vaultId];
  return [...(vault?.items.values() ?? []), ...(vault?.documents.values() ?? [])];
}

function expectDecryptedRecords(
  context: ModelContext,
  device: SignedInDevice,
  expectedIds: string[],
) {
  const decrypted = listReplicaRecords(context, device)
    .filter(record => record.deleted_at === null)
    .map(({ id, payload }) => [id, 'title' in payload ? payload.title : null]);
  const expected = expectedIds.map(id => [id, context.model.items.get(id)?.title ?? null]);
  expect(Object.fromEntries(decrypted)).toEqual(Object.fromEntries(expected));
}

async function expectFetchableRecords({ model, vaultId }: ModelContext, grantee: SignedInDevice) {
  expect(await fetchRecordIds(server, grantee.userId, vaultId)).toEqual(
    listReadableIds(model, grantee.userId),
  );
}

async function syncAndCheckGrantee(
  context: ModelContext,
  grantee: SignedInDevice,
  seenKeys: SeenKeys,
) {
  await syncDevices(grantee);
  expectDecryptedRecords(context, grantee, listReadableIds(context.model, grantee.userId));
  const keys = listReplicaRecords(context, grantee).map(record => record.record_key);
  seenKeys.set(grantee.userId, new Set([...(seenKeys.get(grantee.userId) ?? []), ...keys]));
}

/** After the owner's sync, nobody has ever held the current key of a record that they lack. */
async function syncAndCheckOwner(context: ModelContext, owner: SignedInDevice, seenKeys: SeenKeys) {
  const { model } = context;
  await runAsOwner(context, () => Promise.resolve(), owner);
  expectDecryptedRecords(context, owner, [...listItemIds(model), ...model.documents.keys()]);
  for (const [userId, keys] of seenKeys) {
    const exposedIds = listReplicaRecords(context, owner)
      .filter(
        ({ id, record_key }) => keys.has(record_key) && !listKeyedIds(model, userId).includes(id),
      )
      .map(({ id }) => id);
    expect(exposedIds).toEqual([]);
  }
}

async function runSequence(context: ModelContext, stepNames: string[]): Promise<void> {
  const { random, grantees, ownerDevices } = context;
  const seenKeys: SeenKeys = new Map();
  for (let index = 0; index < STEP_COUNT; index += 1) {
    const isVaultStep = index < 2 || random.pickOne([true, false, false]);
    const step = random.pickOne(
      isVaultStep ? listVaultSteps(context) : listShareSteps(context, random.pickOne(grantees)),
    );
    stepNames.push(step.name);
    await step.runStep(`Title ${index}`);
    await Promise.all(grantees.map(grantee => expectFetchableRecords(context, grantee)));
    await syncAndCheckGrantee(context, random.pickOne(grantees), seenKeys);
    // Keeps repeated invitations to one address below the daily limit.
    server.clock.advanceTime(DAY_MS / 4);
  }
  for (const owner of ownerDevices) {
    await syncAndCheckOwner(context, owner, seenKeys);
  }
  await Promise.all(grantees.map(grantee => syncAndCheckGrantee(context, grantee, seenKeys)));
}

it.each(Array.from({ length: SEQUENCE_COUNT }, (_value, index) => FIRST_SEED + index))(
  'lets everyone fetch and decrypt exactly what the model allows, with seed %i',
  async seed => {
    const stepNames: string[] = [];
    await runSequence(await createModelContext(seed), stepNames).catch((error: unknown) => {
      throw new Error(`Failed after: ${stepNames.join(', ')}`, { cause: error });
    });
  },
);
