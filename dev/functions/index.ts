import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import type { LocalEnvironment } from '../localEnvironment';
import { devHandlers } from './devHandlers';
import { createDevServerDependencies } from './devServerDependencies';

/** Defined by `watchDevFunctions` when it bundles this file. */
declare const LOCAL_ENVIRONMENT: LocalEnvironment;

// The emulator never runs scheduled functions, so they are not exported.
export const { callOperation } = createFunctions(
  createDevServerDependencies(initializeApp(), LOCAL_ENVIRONMENT),
  { extraHandlers: devHandlers },
);
