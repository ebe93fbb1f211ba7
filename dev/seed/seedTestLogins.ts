import { createTestAccount } from '../../testing/server/testDevice';
import type { TestServer } from '../../testing/server/testServer';
import { TEST_LOGINS } from '../testLogins';
import { seedSampleFamily } from './seedSteps';

/** Creates the accounts of `TEST_LOGINS`, unless an earlier run has finished doing so. */
export async function seedTestLogins(server: TestServer): Promise<void> {
  const { firestore } = server.dependencies;
  const completionMarker = firestore.doc('devState/seed');
  if ((await completionMarker.get()).exists) {
    return;
  }
  // Without the marker, any data is from an interrupted seed: the app starts only after this.
  for (const collection of await firestore.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await createTestAccount(server, TEST_LOGINS.newUser);
  await seedSampleFamily(
    await createTestAccount(server, TEST_LOGINS.owner),
    await createTestAccount(server, TEST_LOGINS.trustedPerson),
  );
  await completionMarker.set({ completed_at: server.clock.getTime() });
}
