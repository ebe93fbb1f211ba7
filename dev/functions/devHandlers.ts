import type { OperationHandler } from '../../functions/src/defineHandler';
import { advanceAccountClockHandler } from '../billing/advanceAccountClock';
import { setPlanScenarioHandler } from '../billing/setPlanScenario';

/** Operations that only the emulator and the test server serve. */
export const devHandlers: OperationHandler[] = [advanceAccountClockHandler, setPlanScenarioHandler];
