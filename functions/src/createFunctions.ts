import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { AppError } from '../../src/domain/errors';
import { FUNCTIONS_REGION, type OperationFailure } from '../../src/domain/operations/transport';
import type { ServerDependencies } from './context';
import type { OperationHandler } from './defineHandler';
import { handlers } from './handlers';
import { routeOperation } from './routeOperation';
import { runScheduledJobs } from './runScheduledJobs';
import { dailyJobs, hourlyJobs } from './scheduledJobs';

/** Anyone with the public API key can open a password or anonymous session, so neither counts. */
function getCallerId({ auth }: CallableRequest): string | null {
  return auth?.token.firebase.sign_in_provider === 'custom' ? auth.uid : null;
}

function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const failure: OperationFailure = { code: error.code, details: error.details };
    return new HttpsError('failed-precondition', error.message, failure);
  }
  // Only the stack is logged: an error's other properties can hold the request's input.
  logger.error('callOperation failed', { stack: error instanceof Error ? error.stack : null });
  const failure: OperationFailure = { code: 'server_error', details: {} };
  return new HttpsError('internal', 'The operation failed', failure);
}

export interface FunctionsOptions {
  /** The secrets that `dependencies` read while they serve a request. */
  secrets?: GlobalOptions['secrets'];
  /** Served in addition to `handlers`. */
  extraHandlers?: OperationHandler[];
}

export function createFunctions(
  dependencies: ServerDependencies,
  { secrets = [], extraHandlers = [] }: FunctionsOptions,
) {
  const allHandlers = [...handlers, ...extraHandlers];
  const options = { region: FUNCTIONS_REGION, memory: '1GiB', secrets } as const;
  const scheduleOptions = { ...options, timeZone: 'Asia/Kolkata', timeoutSeconds: 1800 };

  return {
    callOperation: onCall(options, async request => {
      try {
        return await routeOperation(allHandlers, dependencies, getCallerId(request), request.data);
      } catch (error) {
        throw convertToHttpsError(error);
      }
    }),
    runHourlyJobs: onSchedule({ ...scheduleOptions, schedule: '0 * * * *' }, () =>
      runScheduledJobs(hourlyJobs, dependencies),
    ),
    runDailyJobs: onSchedule({ ...scheduleOptions, schedule: '30 3 * * *' }, () =>
      runScheduledJobs(dailyJobs, dependencies),
    ),
  };
}
