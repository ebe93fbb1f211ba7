import type { ReceiptVerifier } from '../../functions/src/context';
import { parseFakeReceipt } from './fakeReceipt';

/** Accepts the receipts that the fake store issues, and no others. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: receipt => Promise.resolve(parseFakeReceipt(receipt)),
};
