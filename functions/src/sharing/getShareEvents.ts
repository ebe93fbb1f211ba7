import { getShareEventsOperation } from '../../../src/domain/operations/shareOperations';
import { getShareEventCollection, readQueryRecords } from '../database';
import { defineHandler } from '../defineHandler';
import { readCallerShare } from './shareChange';

const MAX_EVENT_COUNT = 200;

export const getShareEvents = defineHandler(getShareEventsOperation, (context, input) =>
  context.firestore.runTransaction(
    async transaction => {
      await readCallerShare(context, transaction, input.share_id, ['owner', 'grantee']);
      const query = getShareEventCollection(context.firestore, input.share_id)
        .orderBy('created_at', 'desc')
        .limit(MAX_EVENT_COUNT);
      return readQueryRecords(transaction, query);
    },
    { readOnly: true },
  ),
);
