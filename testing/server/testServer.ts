import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import type * as z from 'zod';

import { devHandlers } from '../../dev/functions/devHandlers';
import { createDevServerDependencies } from '../../dev/functions/devServerDependencies';
import type { LocalEnvironment } from '../../dev/localEnvironment';
import { getTestEnvironment } from '../../dev/nodeEnvironment';
import type { MailMessage, ServerDependencies } from '../../functions/src/context';
import { getCollections } from '../../functions/src/database';
import { handlers } from '../../functions/src/handlers';
import { routeOperation } from '../../functions/src/routeOperation';
import type { Operation } from '../../src/domain/operations/defineOperation';
import { convertToJsonValue } from '../../src/domain/operations/transport';
import type { CryptoProvider } from '../../src/platform/types';
import { createWebCryptoProvider } from '../../src/platform/web/cryptoProvider';
import { createFaultInjector, type FaultInjector } from '../fakes/faultInjector';
import { createLowCostCrypto } from '../fakes/lowCostCrypto';
import { createManualClock, type ManualClock } from '../fakes/manualClock';
import { listMissingIndexes } from './queryIndexes';

/** The real handlers, run in this process on the Firestore and Auth emulators. */
export interface TestServer {
  dependencies: ServerDependencies;
  collections: ReturnType<typeof getCollections>;
  clock: ManualClock;
  /** The provider of the devices that connect to this server. */
  deviceCrypto: CryptoProvider;
  /** Oldest first. */
  sentMail: MailMessage[];
  mailFaults: FaultInjector;
  callOperation<Schema extends z.ZodType, Output>(
    callerId: string | null,
    operation: Operation<Schema, Output>,
    input: z.input<Schema>,
  ): Promise<Output>;
  /** Registers work for `closeDevices`, such as ending a session or a listener. */
  addCleanup(cleanup: () => unknown): void;
  /** The composite indexes that the queries so far need and `firestore.indexes.json` lacks. */
  listMissingIndexes(): Promise<string[]>;
  closeDevices(): Promise<void>;
  closeServer(): Promise<void>;
}

export interface TestServerOptions {
  environment?: LocalEnvironment;
  /** By default a new project, whose data no other server sees. */
  projectId?: string;
  clock?: ManualClock;
  deviceCrypto?: CryptoProvider;
}

export function createTestServer({
  environment = getTestEnvironment(),
  projectId = `demo-${randomUUID().slice(0, 18)}`,
  clock = createManualClock(),
  deviceCrypto = createWebCryptoProvider(),
}: TestServerOptions = {}): TestServer {
  // The Admin SDK takes these settings only from the environment.
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${environment.host}:${environment.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${environment.host}:${environment.ports.auth}`;
  const app = initializeApp({ projectId }, randomUUID());

  const sentMail: MailMessage[] = [];
  const mailFaults = createFaultInjector('server_error');
  const dependencies: ServerDependencies = {
    ...createDevServerDependencies(app, environment),
    getTime: () => clock.getTime(),
    mailer: {
      async sendMail(message) {
        await mailFaults.runAction(() => sentMail.push(message));
      },
    },
  };
  const allHandlers = [...handlers, ...devHandlers];
  const cleanups: (() => unknown)[] = [];

  async function closeDevices(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  }

  return {
    dependencies,
    collections: getCollections(dependencies.firestore),
    clock,
    deviceCrypto,
    sentMail,
    mailFaults,
    async callOperation(callerId, operation, input) {
      const request = convertToJsonValue({ name: operation.name, input: input ?? null });
      const reply = await routeOperation(allHandlers, dependencies, callerId, request);
      return reply as Required<typeof operation>['outputType'];
    },
    addCleanup: cleanup => cleanups.push(cleanup),
    listMissingIndexes: () => listMissingIndexes(environment, projectId),
    closeDevices,
    async closeServer() {
      await closeDevices();
      await dependencies.firestore.terminate();
      await deleteApp(app);
    },
  };
}

/**
 * Call at the top of a Jest file. The devices of each test close when the test ends, and the file
 * fails if any of its queries would lack an index in production.
 */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = createTestServer({ deviceCrypto: createLowCostCrypto(), ...options });
  afterEach(() => server.closeDevices());
  afterAll(async () => {
    await server.closeServer();
    expect(await server.listMissingIndexes()).toEqual([]);
  });
  return server;
}
