import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

export interface BackgroundProcess {
  child: ChildProcessByStdio<null, Readable, Readable>;
  /** Resolves when the process exits. Rejects if it could not start. */
  exited: Promise<unknown>;
  stopProcess(): Promise<void>;
}

/**
 * The child leads its own process group, so Ctrl-C reaches it once, through `stopProcess`.
 * A second SIGINT would make the Firebase CLI quit without exporting its data.
 */
export function startBackgroundProcess(
  command: string,
  args: string[],
  variables: NodeJS.ProcessEnv = {},
): BackgroundProcess {
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...variables },
  });
  const exited = once(child, 'exit');
  return {
    child,
    exited,
    async stopProcess() {
      child.kill('SIGINT');
      await Promise.allSettled([exited]);
    },
  };
}

/** Resolves on the first SIGINT, SIGTERM or SIGHUP. Later ones do not interrupt the shutdown. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
