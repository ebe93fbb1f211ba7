import type * as z from 'zod';

import type { UserRecord } from '../../src/domain/accountRecords';
import { AppError } from '../../src/domain/errors';
import type { Operation } from '../../src/domain/operations/defineOperation';
import type { CallerContext, ServerDependencies } from './context';
import { getCollections } from './database';

export interface OperationHandler {
  name: string;
  /** `callerId` is null unless the session came from a custom token. */
  handleRequest(
    dependencies: ServerDependencies,
    callerId: string | null,
    input: unknown,
  ): Promise<unknown>;
}

function parseInput<Schema extends z.ZodType>(operation: Operation<Schema>, input: unknown) {
  const result = operation.inputSchema.safeParse(input);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new AppError('invalid_input', `Invalid input for ${operation.name}: ${paths}`);
  }
  return result.data;
}

/** ID tokens outlive a deleted account by up to an hour, so each call checks the record. */
export async function loadCaller(
  dependencies: ServerDependencies,
  callerId: string | null,
): Promise<UserRecord> {
  if (callerId === null) {
    throw new AppError('unauthenticated', 'The request has no custom-token session');
  }
  const caller = (await getCollections(dependencies.firestore).users.doc(callerId).get()).data();
  if (caller === undefined || caller.deleted_at !== null) {
    throw new AppError('account_deleted', `User ${callerId} does not exist`);
  }
  return caller;
}

/** Defines an operation that needs a signed-in caller. */
export function defineHandler<Schema extends z.ZodType, Output>(
  operation: Operation<Schema, Output>,
  runOperation: (context: CallerContext, input: z.output<Schema>) => Promise<NoInfer<Output>>,
): OperationHandler {
  return {
    name: operation.name,
    async handleRequest(dependencies, callerId, input) {
      const caller = await loadCaller(dependencies, callerId);
      return runOperation({ ...dependencies, caller }, parseInput(operation, input));
    },
  };
}

/** Defines an operation that anyone can call, such as a step of signing in. */
export function definePublicHandler<Schema extends z.ZodType, Output>(
  operation: Operation<Schema, Output>,
  runOperation: (context: ServerDependencies, input: z.output<Schema>) => Promise<NoInfer<Output>>,
): OperationHandler {
  return {
    name: operation.name,
    async handleRequest(dependencies, _callerId, input) {
      return runOperation(dependencies, parseInput(operation, input));
    },
  };
}
