import type { StoreApi } from 'zustand/vanilla';

import type { AccountSecrets } from '../../crypto/deviceUnlock';
import type { Language } from '../../domain/language';
import type { RecoveryPhraseError } from '../../domain/recoveryWords';
import type { BiometricSensor } from '../../platform/types';
import type { ObservableState } from '../observableState';
import type { VaultSession } from '../session/vaultSession';

/** Decides what the app shows at its root. */
type AccountPhase =
  | { name: 'loading' }
  /** Covers a first sign-up, a second device and Forgot PIN. */
  | { name: 'onboarding' }
  | { name: 'locked' }
  | { name: 'unlocked'; session: VaultSession };

/** `invalidated` means that the enrolled biometrics changed. The next PIN unlock enables it again. */
type BiometricStatus = 'disabled' | 'enabled' | 'invalidated';

export interface AccountProfile {
  email: string;
  displayName: string;
}

export interface AccountState {
  phase: AccountPhase;
  /** The account that is set up on this device. During onboarding it is set only for Forgot PIN. */
  profile: AccountProfile | null;
  /** Why the last session ended, when the user has to be told. */
  closeReason: 'other_tab' | 'account_deleted' | null;
  biometricSensor: BiometricSensor | null;
  biometricStatus: BiometricStatus;
  pinFailureCount: number;
  /** The `Clock.getMonotonicTime` at which the next PIN attempt is allowed. */
  lockoutEndsAt: number;
}

export type AccountStore = StoreApi<AccountState>;

/** Proof that the user controls the inbox of `email`. */
export interface SignInTicket {
  email: string;
  token: string;
  hasAccount: boolean;
}

interface RegistrationRequest {
  ticket: SignInTicket;
  displayName: string;
  recoveryPhrase: string;
  /** Must be true to start again on an address that has an account. */
  supersedesAccount: boolean;
}

/** An account that has a Firebase session, but no PIN on this device yet. */
export interface SignedInAccount extends AccountProfile {
  userId: string;
  secrets: AccountSecrets;
}

export interface SignInService {
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInTicket>;
  createRecoveryWords(): string[];
  findPhraseError(recoveryPhrase: string): RecoveryPhraseError | null;
  registerAccount(request: RegistrationRequest): Promise<SignedInAccount>;
  restoreAccount(ticket: SignInTicket, recoveryPhrase: string): Promise<SignedInAccount>;
}

/**
 * Every method that takes a PIN counts toward the lockout and rejects with `pin_incorrect` or
 * `pin_locked`. A `promptTitle` is the translated title of the system's biometric prompt.
 */
export interface AccountService extends SignInService {
  state: ObservableState<AccountState>;
  /** Stores the account under `pin` and unlocks it. With `promptTitle`, also enables biometrics. */
  setUpDevice(account: SignedInAccount, pin: string, promptTitle?: string): Promise<void>;
  /** With `promptTitle`, also enables biometrics again after they were invalidated. */
  unlockWithPin(pin: string, promptTitle?: string): Promise<void>;
  /** Leaves the app locked if the user cancels or the biometrics are invalidated. */
  unlockWithBiometrics(promptTitle: string): Promise<void>;
  lockApp(): void;
  startPinReset(): void;
  cancelPinReset(): void;
  verifyPin(pin: string): Promise<void>;
  verifyBiometrics(promptTitle: string): Promise<boolean>;
  getRecoveryWords(pin: string): Promise<string[]>;
  /** True if `recoveryPhrase` belongs to the unlocked account. */
  isOwnRecoveryPhrase(recoveryPhrase: string): Promise<boolean>;
  changePin(currentPin: string, newPin: string): Promise<void>;
  enableBiometrics(pin: string, promptTitle: string): Promise<void>;
  disableBiometrics(): Promise<void>;
  /** Removes all local data, including changes that have not synced. */
  signOut(): Promise<void>;
  deleteAccount(pin: string): Promise<void>;
}
