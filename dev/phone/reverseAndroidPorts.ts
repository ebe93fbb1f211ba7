/** Makes the servers of `npm run dev` reachable as 127.0.0.1 from an Android phone on USB. */
import { execFileSync } from 'node:child_process';

import { createLocalEnvironment } from '../localEnvironment';

const { auth, firestore, functions, inbox } = createLocalEnvironment(0).ports;

for (const port of [auth, firestore, functions, inbox]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
