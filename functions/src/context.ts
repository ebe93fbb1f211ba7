import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { UserRecord } from '../../src/domain/accountRecords';
import type { Timestamp } from '../../src/domain/primitives';

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. It never holds vault content. */
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface VerifiedPurchase {
  /** Stable across renewals. It binds the subscription to one account. */
  purchase_id: string;
  expires_at: Timestamp;
}

export interface ReceiptVerifier {
  /** Resolves to null if the store does not accept `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** What an entry point hands to `createFunctions`. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  /** Null where no store is connected, which refuses every purchase. */
  receiptVerifier: ReceiptVerifier | null;
  getTime(): Timestamp;
  /** The key for HMACs: sign-in codes and tickets, upload references and the trial marker. */
  getSigningSecret(): string;
  getWebAppUrl(): string;
}

/** The context of a signed-in call. `caller` exists and is not deleted. */
export interface CallerContext extends ServerDependencies {
  caller: UserRecord;
}
