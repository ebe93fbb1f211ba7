import type { OperationHandler } from '../../functions/src/defineHandler';

/** Operations that only the emulator and the test server serve. */
export const devHandlers: OperationHandler[] = [];
