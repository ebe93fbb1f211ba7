import { useStore } from 'zustand';

import { countItems } from '../domain/itemLimits';
import { getEffectivePlan, type Plan, PLAN_LIMITS } from '../domain/plans';
import { isShareOpen } from '../domain/shareRecords';
import type { SyncService, SyncState } from '../services/sync/syncTypes';
import { useVaultSession } from './appContext';

export interface PlanUsage {
  plan: Plan;
  /** Includes the changes that are still queued. */
  assetCount: number;
  assetLimit: number;
  shareCount: number;
  shareLimit: number;
  canAddAsset: boolean;
  canAddShare: boolean;
}

export function useSyncStore<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useVaultSession().sync.state, selector);
}

export function useSyncActions(): Omit<SyncService, 'state'> {
  return useVaultSession().sync;
}

export function usePlanUsage(): PlanUsage {
  const { context, sync, vault } = useVaultSession();
  const plan = useSyncStore(({ account }) =>
    account === null ? 'free' : getEffectivePlan(account.entitlement, sync.getServerTime()),
  );
  const shareCount = useSyncStore(
    ({ account }) => account?.outgoing_shares.filter(isShareOpen).length ?? 0,
  );
  const assetCount = useStore(
    vault.state,
    ({ vaults }) => countItems(vaults[context.userId]?.items ?? []).asset_count,
  );
  const limits = PLAN_LIMITS[plan];
  return {
    plan,
    assetCount,
    assetLimit: limits.assetCount,
    shareCount,
    shareLimit: limits.shareCount,
    canAddAsset: assetCount < limits.assetCount,
    canAddShare: shareCount < limits.shareCount,
  };
}
