import { getServerTimeOperation } from '../../../src/domain/operations/accountOperations';
import { definePublicHandler } from '../defineHandler';

export const getServerTime = definePublicHandler(getServerTimeOperation, context =>
  Promise.resolve({ server_time: context.getTime() }),
);
