/** `npm run dev`: the emulators, the inbox, the web app and Metro, until Ctrl-C. */
import { createRunningClock } from '../../testing/fakes/manualClock';
import { createTestServer } from '../../testing/server/testServer';
import { waitUntil } from '../../testing/waitUntil';
import { getDevEnvironment } from '../nodeEnvironment';
import { seedTestLogins } from '../seed/seedTestLogins';
import { TEST_LOGINS, TEST_PIN } from '../testLogins';
import {
  type BackgroundProcess,
  isResponding,
  startBackgroundProcess,
  waitForStopSignal,
} from './childProcesses';
import { runScript } from './runScript';
import { type Backend, startBackend } from './startBackend';

const STARTUP_TIMEOUT_MS = 120_000;

const environment = getDevEnvironment();
const { host, ports } = environment;
const dataDirectory = `.dev-data/${environment.firebaseConfig.projectId}`;
const processes: BackgroundProcess[] = [];

function startBundler(name: string, args: string[]): void {
  const bundler = startBackgroundProcess(`node_modules/.bin/${name}`, args, {
    // The Vite config imports TypeScript files, which only its default loader supports.
    VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
  });
  bundler.child.stdout.pipe(process.stdout);
  bundler.child.stderr.pipe(process.stderr);
  processes.push(bundler);
}

async function seedData(): Promise<void> {
  const { projectId } = environment.firebaseConfig;
  const server = createTestServer({ environment, projectId, clock: createRunningClock() });
  await seedTestLogins(server);
  await server.closeServer();
}

async function printSummary(backend: Backend): Promise<void> {
  const metroUrl = `http://${host}:${ports.metro}`;
  await waitUntil(() => isResponding(environment.webUrl), STARTUP_TIMEOUT_MS);
  await waitUntil(() => isResponding(`${metroUrl}/status`), STARTUP_TIMEOUT_MS);
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description, recoveryPhrase }) =>
      `  ${email}: ${description}\n    Recovery phrase: ${recoveryPhrase}`,
  );
  console.log(`
Sandook is running. Press Ctrl-C to stop it.

  Web app     ${environment.webUrl}
  Mail inbox  ${environment.inboxUrl}
  Metro       ${metroUrl}  (then: npm run android, npm run ios)
  Emulators   Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}; log in ${backend.logPath}
  Data        ${dataDirectory}

Sign up with any address: the app shows the mailed code. Or press the DEV tab at the
right edge of the app and pick a test login, whose PIN is then ${TEST_PIN}.

${logins.join('\n')}
`);
}

/** Never resolves. Rejects when a server fails to start or exits. */
async function runServers(backend: Backend): Promise<never> {
  await backend.ready;
  console.log('Preparing the test logins');
  await seedData();
  startBundler('vite', ['--config=dev/web/vite.config.mts', '--logLevel=warn']);
  startBundler('react-native', [
    'start',
    `--host=${host}`,
    `--port=${ports.metro}`,
    '--no-interactive',
  ]);
  const failure = Promise.race(processes.map(({ child, exited }) => exited.then(() => child))).then(
    child => Promise.reject(new Error(`${child.spawnfile} exited with code ${child.exitCode}`)),
  );
  await Promise.race([printSummary(backend), failure]);
  return failure;
}

runScript(async () => {
  const stopRequested = waitForStopSignal();
  console.log('Starting the Firebase emulators, which takes about half a minute');
  const backend = await startBackend(environment, dataDirectory);
  processes.push(backend);
  try {
    await Promise.race([runServers(backend), stopRequested]);
    return 0;
  } finally {
    console.log('\nSaving the data and stopping');
    await Promise.all(processes.map(server => server.stopProcess()));
  }
});
