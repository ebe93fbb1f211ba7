import { getBillingStatusOperation } from '../../../src/domain/operations/billingOperations';
import { defineHandler } from '../defineHandler';
import { createBillingStatus, readBillingRecords } from './billingRecords';

export const getBillingStatus = defineHandler(getBillingStatusOperation, async context => {
  const records = await context.firestore.runTransaction(
    transaction => readBillingRecords(context, transaction),
    { readOnly: true },
  );
  return createBillingStatus(records, context.getTime());
});
