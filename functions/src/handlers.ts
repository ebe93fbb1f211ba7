import type { OperationHandler } from './defineHandler';
import { savePrivateState } from './sync/savePrivateState';
import { syncAccount } from './sync/syncAccount';
import { syncVault } from './sync/syncVault';
import { deleteItem } from './vault/deleteItem';
import { getItemHistory } from './vault/getItemHistory';
import { restoreItem } from './vault/restoreItem';
import { saveItem } from './vault/saveItem';

/** Every operation that `callOperation` serves. */
export const handlers: OperationHandler[] = [
  // Account
  // Sync
  savePrivateState,
  syncAccount,
  syncVault,
  deleteItem,
  getItemHistory,
  restoreItem,
  saveItem,
  // Sharing
  // Documents
  // Billing
];
