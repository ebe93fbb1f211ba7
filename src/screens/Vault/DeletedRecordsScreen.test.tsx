import { screen } from '@testing-library/react-native';

import { TEST_START_TIME } from '../../../testing/fakes/manualClock';
import { createTestItem } from '../../../testing/itemFactory';
import { renderVaultScreen } from '../../../testing/renderVaultScreen';
import { pressButton } from '../../../testing/userActions';
import { DAY_MS } from '../../domain/primitives';

function createDeletedItem(elapsedDayCount: number) {
  return createTestItem({ deleted_at: TEST_START_TIME - elapsedDayCount * DAY_MS });
}

it('says how long an item is still kept', async () => {
  await renderVaultScreen(['DeletedRecords', undefined], { deletedItems: [createDeletedItem(29)] });

  expect(await screen.findByText('1 day left')).toBeOnTheScreen();
});

it('hides an item after 30 days, before the server purges it', async () => {
  await renderVaultScreen(['DeletedRecords', undefined], { deletedItems: [createDeletedItem(30)] });

  expect(await screen.findByText('Nothing was deleted recently')).toBeOnTheScreen();
});

it('opens Plan instead of restoring an asset over the limit', async () => {
  const { vault } = await renderVaultScreen(['DeletedRecords', undefined], {
    items: Array.from({ length: 5 }, () => createTestItem()),
    deletedItems: [createDeletedItem(1)],
  });

  await pressButton('Restore SBI Savings');

  expect(await screen.findByText('Plan, limit: assets')).toBeOnTheScreen();
  expect(vault.restoreItem).not.toHaveBeenCalled();
});
