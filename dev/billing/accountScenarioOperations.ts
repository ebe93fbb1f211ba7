import * as z from 'zod';

import { defineOperation } from '../../src/domain/operations/defineOperation';

export const PLAN_SCENARIOS = ['free', 'trial', 'expired', 'premium'] as const;
export type PlanScenario = (typeof PLAN_SCENARIOS)[number];

export const setPlanScenarioOperation = defineOperation<null>()(
  'setPlanScenario',
  z.object({ scenario: z.enum(PLAN_SCENARIOS) }),
);

export const advanceAccountClockOperation = defineOperation<null>()(
  'advanceAccountClock',
  z.object({ day_count: z.int().positive() }),
);
