import type { SignedInDevice } from '../../testing/server/testDevice';
import { addItems, createActiveShare } from '../../testing/server/vaultScenarios';
import { addSampleDocuments } from './sampleDocuments';
import { SAMPLE_ITEMS, type SampleItemName } from './sampleVault';

export interface SampleFamily {
  owner: SignedInDevice;
  trustedPerson: SignedInDevice;
  itemIds: Record<SampleItemName, string>;
}

async function subscribeToPremium({ session }: SignedInDevice): Promise<void> {
  await session.billing.purchaseSubscription();
  await session.sync.syncNow();
}

async function addSampleItems(owner: SignedInDevice): Promise<SampleFamily['itemIds']> {
  const ids = await addItems(owner, Object.values(SAMPLE_ITEMS));
  const entries = Object.keys(SAMPLE_ITEMS).map((name, index) => [name, ids[index]]);
  return Object.fromEntries(entries) as SampleFamily['itemIds'];
}

async function shareItems({ owner, trustedPerson, itemIds }: SampleFamily): Promise<void> {
  const { savingsAccount, termInsurance, flat, homeLoan, employeeInsurance } = itemIds;
  await createActiveShare(owner, trustedPerson, {
    item_ids: [savingsAccount, termInsurance, flat, homeLoan, employeeInsurance],
    permission: 'edit',
  });
}

/** Run in order, once the owner's items exist. */
const SEED_STEPS: ((family: SampleFamily) => Promise<void>)[] = [addSampleDocuments, shareItems];

/** Fills two empty accounts with the sample data, through the app's own services. */
export async function seedSampleFamily(
  owner: SignedInDevice,
  trustedPerson: SignedInDevice,
): Promise<SampleFamily> {
  await subscribeToPremium(owner);
  const family = { owner, trustedPerson, itemIds: await addSampleItems(owner) };
  for (const runStep of SEED_STEPS) {
    await runStep(family);
  }
  return family;
}
