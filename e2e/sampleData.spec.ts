import { seedSampleFamily } from '../dev/seed/seedSteps';
import { createTestAccount } from '../testing/server/testDevice';
import { expect, test } from './support/fixtures';

test('the seeded vault opens in a browser', async ({ server, openUnlockedPage }) => {
  const owner = await createTestAccount(server);
  await seedSampleFamily(owner, await createTestAccount(server, { displayName: 'Arjun' }));

  const page = await openUnlockedPage(owner);

  await expect(page.getByText('9 / 50 assets')).toBeVisible();
});
