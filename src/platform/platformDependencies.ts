import type { AppDependencies } from '../appDependencies';

/** The part of `AppDependencies` that the device provides. An entry point adds the rest. */
export type PlatformDependencies = Omit<AppDependencies, 'config' | 'api' | 'storeClient'>;
