import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { startInbox } from '../inbox/startInbox';
import type { LocalEnvironment } from '../localEnvironment';
import { type BackgroundProcess, startBackgroundProcess } from './childProcesses';
import { watchDevFunctions } from './watchDevFunctions';

export interface Backend extends BackgroundProcess {
  logPath: string;
  /** Rejects if the emulators exit before they are ready. */
  ready: Promise<void>;
}

/** The CLI takes ports only from a file, whose directory it treats as the project's root. */
function writeEmulatorConfig(environment: LocalEnvironment, functionsDirectory: string): string {
  const { host, ports, portOffset } = environment;
  const configPath = `firebase.emulators-${portOffset}.json`;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: functionsDirectory },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Each server test file has a project of its own.
      singleProjectMode: false,
    },
  };
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

function waitUntilReady({ child, exited }: BackgroundProcess, logPath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('All emulators ready')) {
        resolve();
      }
    });
    exited.then(
      () => reject(new Error(`The Firebase emulators exited; see ${logPath}`)),
      (cause: unknown) => reject(new Error('Cannot run `firebase`; is it on PATH?', { cause })),
    );
  });
}

/** Starts the inbox and the emulators. Without `dataDirectory`, their data ends with them. */
export async function startBackend(
  environment: LocalEnvironment,
  dataDirectory?: string,
): Promise<Backend> {
  const outputDirectory = `build/emulators-${environment.portOffset}`;
  const functionsDirectory = `${outputDirectory}/functions`;
  const logPath = `${outputDirectory}/emulators.log`;
  await startInbox(environment);
  await watchDevFunctions(environment, functionsDirectory);

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${environment.firebaseConfig.projectId}`,
    `--config=${writeEmulatorConfig(environment, functionsDirectory)}`,
  ];
  if (dataDirectory !== undefined) {
    mkdirSync(dataDirectory, { recursive: true });
    args.push(`--import=${dataDirectory}`, '--export-on-exit');
  }
  const emulators = startBackgroundProcess('firebase', args, {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    // In seconds. The default of 10 is too short for a busy machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  });
  const log = createWriteStream(logPath);
  emulators.child.stdout.pipe(log, { end: false });
  emulators.child.stderr.pipe(log, { end: false });
  return { ...emulators, logPath, ready: waitUntilReady(emulators, logPath) };
}
