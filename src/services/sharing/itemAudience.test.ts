import { createTestShareView } from '../../../testing/shareFactory';
import { getItemAudience } from './itemAudience';

const ITEM_ID = 'item-1';

it('names the full vault as the reason for a full-vault share', () => {
  const share = createTestShareView();
  expect(getItemAudience([share], ITEM_ID, [share.record.id])).toEqual([
    { share, reason: 'full_vault', canOpenNow: true },
  ]);
});

it('lists a share of the item that has no grant yet as unable to open it', () => {
  const share = createTestShareView({ record: { scope: 'items', item_ids: [ITEM_ID] } });
  expect(getItemAudience([share], ITEM_ID, [])).toEqual([
    { share, reason: 'chosen_item', canOpenNow: false },
  ]);
});

it('lists a closed emergency share as unable to open the item', () => {
  const share = createTestShareView({ record: { access_delay_days: 7 } });
  expect(getItemAudience([share], ITEM_ID, [share.record.id])[0]?.canOpenNow).toBe(false);
});

it('leaves out a share of other items', () => {
  const share = createTestShareView({ record: { scope: 'items', item_ids: ['item-2'] } });
  expect(getItemAudience([share], ITEM_ID, [])).toEqual([]);
});

it('leaves out a revoked share', () => {
  const share = createTestShareView({ record: { state: 'revoked' } });
  expect(getItemAudience([share], ITEM_ID, [])).toEqual([]);
});
