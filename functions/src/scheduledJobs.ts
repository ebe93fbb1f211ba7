import { purgeDocuments } from './documents/purgeDocuments';
import type { ScheduledJobs } from './runScheduledJobs';
import { purgeDeletedItems } from './vault/purgeDeletedItems';
import { purgeMutationResults } from './vault/purgeMutationResults';

export const hourlyJobs: ScheduledJobs = {
  // Sharing
};

export const dailyJobs: ScheduledJobs = {
  // Account
  // Sync
  purgeDeletedItems,
  purgeMutationResults,
  // Documents
  purgeDocuments,
};
