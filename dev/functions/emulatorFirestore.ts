import type { App } from 'firebase-admin/app';
import { type Firestore, getFirestore, GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

function convertToAborted(error: unknown): never {
  const isClosed = String(error).includes(CLOSED_TRANSACTION_MESSAGE);
  throw isClosed ? Object.assign(new Error(String(error)), { code: GrpcStatus.ABORTED }) : error;
}

/**
 * After a lock timeout the emulator answers a transaction's reads with INVALID_ARGUMENT, which the
 * SDK does not retry. This reports ABORTED, the documented status for contention, which it retries.
 */
export function getEmulatorFirestore(app: App): Firestore {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (runUpdate, options) =>
    runTransaction(transaction => runUpdate(transaction).catch(convertToAborted), options);
  return firestore;
}
