import { createLocalEnvironment, type LocalEnvironment } from './localEnvironment';

const TEST_PORT_OFFSET = 1000;

function readPortOffset(): number {
  const portOffset = Number(process.env.SANDOOK_PORT_OFFSET ?? 0);
  if (!Number.isInteger(portOffset) || portOffset < 0) {
    throw new Error('SANDOOK_PORT_OFFSET must be a non-negative integer');
  }
  return portOffset;
}

/** The servers of `npm run dev`. A physical iPhone needs `SANDOOK_HOST` set to a LAN address. */
export function getDevEnvironment(): LocalEnvironment {
  return createLocalEnvironment(readPortOffset(), process.env.SANDOOK_HOST);
}

/** The servers of the tests, which run beside those of `npm run dev`. */
export function getTestEnvironment(): LocalEnvironment {
  return createLocalEnvironment(readPortOffset() + TEST_PORT_OFFSET);
}
