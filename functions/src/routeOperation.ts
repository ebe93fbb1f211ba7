import { AppError } from '../../src/domain/errors';
import { convertToJsonValue, operationRequestSchema } from '../../src/domain/operations/transport';
import type { ServerDependencies } from './context';
import type { OperationHandler } from './defineHandler';

/** Runs the handler that `request` names and resolves to its reply as a JSON value. */
export async function routeOperation(
  handlers: OperationHandler[],
  dependencies: ServerDependencies,
  callerId: string | null,
  request: unknown,
): Promise<unknown> {
  const { data } = operationRequestSchema.safeParse(request);
  const handler = handlers.find(({ name }) => name === data?.name);
  if (data === undefined || handler === undefined) {
    throw new AppError('invalid_input', 'The request does not name a known operation');
  }
  return convertToJsonValue(await handler.handleRequest(dependencies, callerId, data.input));
}
