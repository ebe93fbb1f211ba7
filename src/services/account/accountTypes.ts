import type { VaultSession } from '../session/vaultSession';

/** Decides what the app shows at its root. */
export type AccountPhase =
  | { name: 'loading' }
  /** Covers a first sign-up, a second device and Forgot PIN. */
  | { name: 'onboarding' }
  | { name: 'locked' }
  | { name: 'unlocked'; session: VaultSession };
