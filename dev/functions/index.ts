import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalEnvironment } from '../localEnvironment';
import { devHandlers } from './devHandlers';
import { createDevServerDependencies } from './devServerDependencies';

// `watchDevFunctions` defines PORT_OFFSET when it bundles this file.
const environment = createLocalEnvironment(Number(process.env.PORT_OFFSET));

// The emulator never runs scheduled functions, so they are not exported.
export const { callOperation } = createFunctions(
  createDevServerDependencies(initializeApp(), environment),
  { extraHandlers: devHandlers },
);
