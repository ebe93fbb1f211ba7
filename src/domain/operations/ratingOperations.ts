import * as z from 'zod';

import type { Timestamp } from '../primitives';
import { defineOperation } from './defineOperation';

/** The right to show one prompt. At most one of an account's devices holds it. */
export interface RatingPromptClaim {
  claimed_at: Timestamp;
  previous_prompt_at: Timestamp | null;
}

export const claimRatingPromptOperation = defineOperation<{ claim: RatingPromptClaim | null }>()(
  'claimRatingPrompt',
  z.object({}),
);

export const releaseRatingPromptOperation = defineOperation<null>()(
  'releaseRatingPrompt',
  z.object({ claimed_at: z.int(), previous_prompt_at: z.int().nullable() }),
);
