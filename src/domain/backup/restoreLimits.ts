import { MAX_DOCUMENT_BYTES_PER_VAULT, MAX_ITEMS_PER_VAULT } from '../limits';
import { type Plan, PLAN_LIMITS } from '../plans';
import type { VaultRecord } from '../records';

type VaultUsage = Pick<VaultRecord, 'asset_count' | 'item_count' | 'document_bytes'>;

export interface RestoreLimit {
  counter: keyof VaultUsage;
  /** The counter's value after the restore. */
  required: number;
  maximum: number;
}

export function sumDocumentBytes(documents: { size_bytes: number }[]): number {
  return documents.reduce((sum, document) => sum + document.size_bytes, 0);
}

/** As on the server, only a counter that increases can pass its limit. */
export function findRestoreLimit(
  plan: Plan,
  current: VaultUsage,
  added: VaultUsage,
): RestoreLimit | null {
  const maximums: Omit<RestoreLimit, 'required'>[] = [
    { counter: 'item_count', maximum: MAX_ITEMS_PER_VAULT },
    { counter: 'document_bytes', maximum: MAX_DOCUMENT_BYTES_PER_VAULT },
    // Last, so that nobody upgrades and then reaches a limit that applies to every plan.
    { counter: 'asset_count', maximum: PLAN_LIMITS[plan].assetCount },
  ];
  const exceededLimit = maximums
    .map(limit => ({ ...limit, required: current[limit.counter] + added[limit.counter] }))
    .find(({ counter, required, maximum }) => added[counter] > 0 && required > maximum);
  return exceededLimit ?? null;
}
