import { createRunningClock } from '../../testing/fakes/manualClock';
import { restoreTestAccount } from '../../testing/server/testDevice';
import { setUpTestServer } from '../../testing/server/testServer';
import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_ITEMS } from './sampleVault';
import { seedTestLogins } from './seedTestLogins';

const server = setUpTestServer({ clock: createRunningClock() });

beforeAll(() => seedTestLogins(server));

test("the owner's test login opens the sample vault", async () => {
  const { session, userId } = await restoreTestAccount(server, TEST_LOGINS.owner);

  const items = session.vault.state.getState().vaults[userId]?.items;

  expect(items).toHaveLength(Object.keys(SAMPLE_ITEMS).length);
});

test("the trusted person's test login has an active share", async () => {
  const { session } = await restoreTestAccount(server, TEST_LOGINS.trustedPerson);

  expect(session.sharing.state.getState().incomingShares).toMatchObject([{ status: 'active' }]);
});

test('a second run keeps the existing accounts', async () => {
  const listUserIds = async () => (await server.collections.users.get()).docs.map(({ id }) => id);
  const userIds = await listUserIds();

  await seedTestLogins(server);

  expect(await listUserIds()).toEqual(userIds);
});
