import type * as z from 'zod';

import type { NotificationRecord } from '../domain/accountRecords';
import type { Operation } from '../domain/operations/defineOperation';
import type { Unsubscribe } from '../platform/types';

/** How many notifications `subscribeToNotifications` delivers. */
export const MAX_NOTIFICATION_COUNT = 200;

/** Everything that services ask of Firebase. Each method rejects only with an `AppError`. */
export interface ServerApi {
  /** Rejects with `timeout` after `REQUEST_TIMEOUT_MS`; the server may still apply the call. */
  callOperation<Schema extends z.ZodType, Output>(
    operation: Operation<Schema, Output>,
    input: z.input<Schema>,
  ): Promise<Output>;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Resolves once the persisted session has loaded. Works offline. */
  getSignedInUserId(): Promise<string | null>;
  updateDisplayName(userId: string, displayName: string): Promise<void>;
  markNotificationsRead(notificationIds: string[]): Promise<void>;
  /** Calls `listener` whenever the server changes anything that `userId` can see. */
  subscribeToSyncSignal(userId: string, listener: () => void): Unsubscribe;
  /** Delivers the newest notifications, from the server only, newest first. */
  subscribeToNotifications(
    userId: string,
    listener: (notifications: NotificationRecord[]) => void,
  ): Unsubscribe;
}
