import type { OperationHandler } from '../../functions/src/defineHandler';
import { advanceAccountClock } from '../billing/advanceAccountClock';
import { setPlanScenario } from '../billing/setPlanScenario';

/** Operations that only the emulator and the test server serve. */
export const devHandlers: OperationHandler[] = [advanceAccountClock, setPlanScenario];
