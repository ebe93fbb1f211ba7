import * as logger from 'firebase-functions/logger';

import type { ShareRecord } from '../../../src/domain/shareRecords';

/** Returns a rejection handler for a step whose failure must not undo a stored change. */
export function logFailure(stepName: string, share: ShareRecord): (error: unknown) => void {
  return error => {
    const stack = error instanceof Error ? error.stack : null;
    logger.error(`${stepName} failed for share ${share.id}`, { stack });
  };
}
