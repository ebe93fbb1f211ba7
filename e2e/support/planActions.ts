import { advanceAccountClockOperation } from '../../dev/billing/accountScenarioOperations';
import { createTestItemContent } from '../../testing/itemFactory';
import type { SignedInDevice } from '../../testing/server/testDevice';
import { addItems } from '../../testing/server/vaultScenarios';

/** Saves bank accounts titled "Account 1" to "Account `count`". */
export async function addNumberedAssets(device: SignedInDevice, count: number): Promise<void> {
  await device.session.sync.syncNow();
  const contents = Array.from({ length: count }, (_, index) =>
    createTestItemContent({ payload: { title: `Account ${index + 1}` } }),
  );
  await addItems(device, contents);
}

export async function advanceAccountClock(device: SignedInDevice, dayCount: number): Promise<void> {
  await device.dependencies.api.callOperation(advanceAccountClockOperation, {
    day_count: dayCount,
  });
}
