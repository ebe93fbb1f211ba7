import * as z from 'zod';

/** What a person keeps for their own devices alone. Each section merges key by key. */
export const privateStateSchema = z.object({
  pinned_peers: z.record(
    z.string(),
    z.object({ public_key: z.string(), is_verified: z.boolean() }),
  ),
  dismissed_readiness_checks: z.record(z.string(), z.boolean()),
  completed_claim_steps: z.record(z.string(), z.boolean()),
  /** Epoch milliseconds by event name, such as `recovery_phrase_checked_at`. */
  event_times: z.record(z.string(), z.number()),
});

export type PrivateState = z.infer<typeof privateStateSchema>;
