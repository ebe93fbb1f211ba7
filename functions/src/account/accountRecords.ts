import type { Base64, Timestamp } from '../../../src/domain/primitives';

export interface RateWindow {
  count: number;
  ends_at: Timestamp;
}

/** `signInCodes/{keyed hash of the address}`. */
export interface SignInCodeRecord {
  /** Null once the code was used or its attempts ran out. */
  code_hash: string | null;
  expires_at: Timestamp;
  attempt_count: number;
  sends: RateWindow;
  failures: RateWindow;
}

/** `accountCredentials/{user_id}`. */
export interface AccountCredentialRecord {
  auth_key_hash: string;
}

/** `devices/{id}`. The random id is known only to the device and acts as its credential. */
export interface DeviceRecord {
  user_id: string;
  /** Null for a phone. */
  escrow: { pin_proof_hash: string; device_secret: Base64 } | null;
  failure_count: number;
  locked_until: Timestamp;
  created_at: Timestamp;
}
