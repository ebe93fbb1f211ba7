import { purgeDeletedAccounts } from './account/purgeDeletedAccounts';
import { purgeSignInCodes } from './account/signInCodes';
import { purgeDocuments } from './documents/purgeDocuments';
import type { ScheduledJobs } from './runScheduledJobs';
import { sendShareReminders } from './sharing/shareReminders';
import { removeAllStaleGrants } from './sharing/staleGrants';
import { purgeDeletedItems } from './vault/purgeDeletedItems';
import { purgeMutationResults } from './vault/purgeMutationResults';

export const hourlyJobs: ScheduledJobs = {
  // Account
  purgeDeletedAccounts,
  // Sharing
  sendShareReminders,
  removeAllStaleGrants,
};

export const dailyJobs: ScheduledJobs = {
  // Account
  purgeSignInCodes,
  // Sync
  purgeDeletedItems,
  purgeMutationResults,
  // Documents
  purgeDocuments,
};
