import * as z from 'zod';

import type { BillingStatus } from '../plans';
import { defineOperation } from './defineOperation';

const MAX_RECEIPT_LENGTH = 100_000;

export const getBillingStatusOperation = defineOperation<BillingStatus>()(
  'getBillingStatus',
  z.object({}),
);

export const startTrialOperation = defineOperation<BillingStatus>()('startTrial', z.object({}));

export const verifyPurchaseOperation = defineOperation<BillingStatus>()(
  'verifyPurchase',
  z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
);
