import { seedSampleFamily } from '../../../dev/seed/seedSteps';
import { createTestItemContent, createTestNominee } from '../../../testing/itemFactory';
import { createTestEmail } from '../../../testing/server/accountRecord';
import { createTestAccount } from '../../../testing/server/testDevice';
import type { TestServer } from '../../../testing/server/testServer';

/** The longest title, the largest amount and the most nominees that a record can hold. */
export const EXTREME_ITEM = createTestItemContent({
  payload: {
    title: 'A very long title for the joint family account opened by grandfather in Varanasi',
    identifier: '123456789012345678',
    value_inr: 99_99_99_99_999_99,
    nominees: Array.from({ length: 10 }, (_, index) =>
      createTestNominee({
        name: `Venkatalakshmi Subramaniam ${index + 1}`,
        relation: 'Granddaughter',
        share_pct: 10,
      }),
    ),
  },
});

export function createNamedAccount(server: TestServer, displayName: string) {
  const email = createTestEmail(displayName.split(' ')[0]);
  return createTestAccount(server, { displayName, email });
}

/** The data of `npm run dev`: Meera's vault, part of which Arjun can edit. */
export async function createSampleFamily(server: TestServer) {
  const owner = await createNamedAccount(server, 'Meera Sharma');
  const trustedPerson = await createNamedAccount(server, 'Arjun Sharma');
  return seedSampleFamily(owner, trustedPerson);
}
