import { isRatingPromptDue } from '../../domain/ratingPolicy';
import type { SessionContext } from '../session/sessionContext';
import type { SharingService } from '../sharing/sharingTypes';
import type { SyncService } from '../sync/syncTypes';
import type { VaultService } from '../vault/vaultTypes';
import { createRatingPromptService, type RatingPromptService } from './ratingPromptService';

interface ObservedServices {
  sync: SyncService;
  vault: VaultService;
  sharing: SharingService;
}

/** Creates a session's rating prompt, and feeds it the results of the session's other services. */
export function connectRatingPrompt(
  { dependencies, closeSignal, userId }: SessionContext,
  { sync, vault, sharing }: ObservedServices,
): RatingPromptService {
  function isDueLocally(): boolean {
    const user = sync.state.getState().account?.user;
    return (
      user !== undefined &&
      isRatingPromptDue({
        now: sync.getServerTime(),
        firstSeenAt: user.first_seen_at,
        lastPromptAt: user.last_rating_prompt_at,
        savedItemCount: vault.state.getState().vaults[userId]?.items.length ?? 0,
      })
    );
  }

  const ratingPrompt = createRatingPromptService({
    ...dependencies,
    closeSignal,
    isDueLocally,
    isOnline: () => !sync.state.getState().isOffline,
    hasUnresolvedError: () =>
      sync.state.getState().lastErrorCode !== null ||
      vault.state.getState().failedMutations.length > 0,
  });

  vault.subscribeToOutcomes(({ isApplied, action, vaultId }) => {
    if (!isApplied) {
      ratingPrompt.recordDisruption();
    } else if (action === 'save' && vaultId === userId) {
      ratingPrompt.recordSuccess();
    }
  });
  sharing.subscribeToCreatedShares(() => ratingPrompt.recordSuccess());
  return ratingPrompt;
}
