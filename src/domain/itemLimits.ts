import { AppError } from './errors';
import { MAX_ITEM_BYTES, MAX_ITEMS_PER_VAULT } from './limits';
import { type Plan, PLAN_LIMITS } from './plans';
import type { ItemRecord, VaultRecord } from './records';

export type ItemCounts = Pick<VaultRecord, 'asset_count' | 'item_count'>;
export type CountedItem = Pick<ItemRecord, 'kind' | 'deleted_at'>;

export function countItems(items: CountedItem[]): ItemCounts {
  const liveItems = items.filter(item => item.deleted_at === null);
  return {
    item_count: liveItems.length,
    asset_count: liveItems.filter(item => item.kind === 'asset').length,
  };
}

/** How a vault's counts change when `next` replaces `previous`, which is undefined for a new item. */
export function getCountDeltas(previous: CountedItem | undefined, next: CountedItem): ItemCounts {
  const before = countItems(previous === undefined ? [] : [previous]);
  const after = countItems([next]);
  return {
    item_count: after.item_count - before.item_count,
    asset_count: after.asset_count - before.asset_count,
  };
}

/** Refuses only an increase, so a vault that is over its limit after a downgrade stays editable. */
export function assertWithinItemLimits(counts: ItemCounts, deltas: ItemCounts, plan: Plan): void {
  const assetLimit = PLAN_LIMITS[plan].assetCount;
  if (deltas.asset_count > 0 && counts.asset_count + deltas.asset_count > assetLimit) {
    throw new AppError('asset_limit_reached', `asset_count would exceed ${assetLimit}`, {
      limit: assetLimit,
    });
  }
  if (deltas.item_count > 0 && counts.item_count + deltas.item_count > MAX_ITEMS_PER_VAULT) {
    throw new AppError('item_limit_reached', `item_count would exceed ${MAX_ITEMS_PER_VAULT}`, {
      limit: MAX_ITEMS_PER_VAULT,
    });
  }
}

/** `payloadBytes` is the length of the payload as UTF-8 JSON. */
export function assertItemSize(payloadBytes: number): void {
  if (payloadBytes > MAX_ITEM_BYTES) {
    throw new AppError('item_too_large', `${payloadBytes} bytes exceed ${MAX_ITEM_BYTES}`);
  }
}
