import type * as z from 'zod';

import type { ServiceDependencies } from '../../appDependencies';
import type { AccountKeys } from '../../crypto/keyTypes';
import { AppError } from '../../domain/errors';

export interface UnlockedAccount {
  /** Also the id of the account's vault. */
  userId: string;
  email: string;
  keys: AccountKeys;
}

/** Versioned JSON values of one account, encrypted under its cache key. */
export interface EncryptedStorage {
  readValue<Schema extends z.ZodType>(
    name: string,
    schema: Schema,
  ): Promise<z.output<Schema> | null>;
  /** Writes all entries atomically. Rejects with `storage_failed`, or `session_closed` after a lock. */
  writeValues(entries: Record<string, unknown>): Promise<void>;
  removeValues(names: string[]): Promise<void>;
  listNames(prefix: string): Promise<string[]>;
}

/** What every service of an unlocked session is built from. */
export interface SessionContext extends UnlockedAccount {
  dependencies: ServiceDependencies;
  encryptedStorage: EncryptedStorage;
  /** Aborts when the app locks or signs out. Services end timers and listeners on it. */
  closeSignal: AbortSignal;
}

/** A closed session must not write: sign-out has erased the data, or another tab owns it. */
export function assertSessionOpen(closeSignal: AbortSignal): void {
  if (closeSignal.aborted) {
    throw new AppError('session_closed', 'The vault session is closed');
  }
}
