/**
 * Usage: withTestBackend.ts [command...]
 * Runs the command with the test emulators and inbox, and starts them unless they are running.
 * Without a command, it keeps them running until Ctrl-C.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getTestEnvironment } from '../nodeEnvironment';
import { isResponding, waitForStopSignal } from './childProcesses';
import { runScript } from './runScript';
import { startBackend } from './startBackend';

const environment = getTestEnvironment();
const [command, ...args] = process.argv.slice(2);

async function runCommand(executable: string): Promise<number> {
  const child = spawn(executable, args, { stdio: 'inherit' });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

runScript(async () => {
  if (command !== undefined && (await isResponding(environment.inboxUrl))) {
    return runCommand(command);
  }
  const interrupted = waitForStopSignal().then(() => 130);
  const backend = await startBackend(environment);
  console.log(`Starting the test emulators (log: ${backend.logPath})`);
  const finished = backend.ready.then(() => {
    console.log('The test emulators are ready');
    return command === undefined ? backend.exited.then(() => 1) : runCommand(command);
  });
  try {
    return await Promise.race([finished, interrupted]);
  } finally {
    await backend.stopProcess();
  }
});
