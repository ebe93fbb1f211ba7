import type { ServerApi } from '../../api/serverApi';
import type { ServiceDependencies } from '../../appDependencies';
import {
  claimRatingPromptOperation,
  releaseRatingPromptOperation,
} from '../../domain/operations/ratingOperations';
import { canRequestReview, type ScreenContext, SETTLE_DELAY_MS } from '../../domain/reviewTiming';
import type { ReviewPrompt } from '../../platform/types';

interface ScreenState {
  screenContext: ScreenContext;
  hasOpenDialog: boolean;
}

/** Decides when to show the store's rating dialog. It shows nothing of its own. */
export interface RatingPromptService {
  /** The owner's own save has synced, or a share was set up. */
  recordSuccess(): void;
  /** An error, a conflict, a limit or a purchase. */
  recordDisruption(): void;
  recordScreenChange(screen: ScreenState): void;
}

export interface RatingPromptInputs extends Pick<
  ServiceDependencies,
  'clock' | 'lifecycle' | 'reviewPrompt'
> {
  api: Pick<ServerApi, 'callOperation'>;
  closeSignal: AbortSignal;
  isOnline: () => boolean;
  hasUnresolvedError: () => boolean;
  /** The rule applied to the cached account. It avoids a request; the server is authoritative. */
  isDueLocally: () => boolean;
}

/** Timers can fire a little before the monotonic clock has advanced by their delay. */
const TIMER_MARGIN_MS = 50;

export function createRatingPromptService(inputs: RatingPromptInputs): RatingPromptService {
  const { api, clock, lifecycle, reviewPrompt, closeSignal } = inputs;
  let screen: ScreenState = { screenContext: 'other', hasOpenDialog: false };
  let screenChangedAt = clock.getMonotonicTime();
  let successAt: number | null = null;
  let disruptionAt: number | null = null;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  function canPromptNow(): boolean {
    const now = clock.getMonotonicTime();
    return canRequestReview({
      ...screen,
      msSinceSuccess: successAt === null ? null : now - successAt,
      msSinceDisruption: disruptionAt === null ? null : now - disruptionAt,
      msSinceScreenChange: now - screenChangedAt,
      isUnlocked: !closeSignal.aborted,
      isOnline: inputs.isOnline(),
      isInForeground: lifecycle.isInForeground(),
      hasUnresolvedError: inputs.hasUnresolvedError(),
    });
  }

  async function attemptPrompt(prompt: ReviewPrompt): Promise<void> {
    if (!canPromptNow() || !inputs.isDueLocally()) {
      return;
    }
    const { claim } = await api.callOperation(claimRatingPromptOperation, {});
    if (claim === null) {
      return;
    }
    if (!canPromptNow()) {
      // The screen changed while the claim was in flight, which must not start the 90-day interval.
      await api.callOperation(releaseRatingPromptOperation, claim);
      return;
    }
    successAt = null;
    await prompt.requestReview();
  }

  function scheduleAttempt(): void {
    clearTimeout(settleTimer);
    if (reviewPrompt === null || successAt === null || closeSignal.aborted) {
      return;
    }
    settleTimer = setTimeout(() => {
      // The user did not ask for a prompt, so no failure of the server or the store is shown.
      attemptPrompt(reviewPrompt).catch(() => undefined);
    }, SETTLE_DELAY_MS + TIMER_MARGIN_MS);
  }

  closeSignal.addEventListener('abort', () => clearTimeout(settleTimer));

  return {
    recordSuccess() {
      successAt = clock.getMonotonicTime();
      scheduleAttempt();
    },
    recordDisruption() {
      disruptionAt = clock.getMonotonicTime();
    },
    recordScreenChange(nextScreen) {
      screen = nextScreen;
      screenChangedAt = clock.getMonotonicTime();
      scheduleAttempt();
    },
  };
}
