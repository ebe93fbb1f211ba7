import { createFakeStoreClient } from '../../dev/billing/fakeStoreClient';
import { parseSignInCode } from '../../dev/inbox/inboxClient';
import { TEST_PIN, type TestLogin } from '../../dev/testLogins';
import type { ServiceDependencies } from '../../src/appDependencies';
import type { Plan } from '../../src/domain/plans';
import { createAccountService } from '../../src/services/account/createAccountService';
import type { AccountService, SignInTicket } from '../../src/services/account/accountTypes';
import type { VaultSession } from '../../src/services/session/vaultSession';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../fakes/fakePlatform';
import { createTestEmail, setTestPlan } from './accountRecord';
import { createInProcessApi, type InProcessApiOptions } from './inProcessApi';
import type { TestNetwork } from './testNetwork';
import type { TestServer } from './testServer';

export type TestDeviceOptions = FakePlatformOptions &
  Pick<InProcessApiOptions, 'deliversSyncSignals'>;

/** The app's real services on fake adapters, connected to a `TestServer`. */
export interface TestDevice {
  platform: FakePlatform;
  dependencies: ServiceDependencies;
  network: TestNetwork;
  /** Replaced by `restartApp`. */
  account: AccountService;
  /** The current session. Reading it throws while the app is locked. */
  readonly session: VaultSession;
  /** Ends the process and starts a new one on the same storage. The app is then locked. */
  restartApp(): void;
}

export interface SignedInDevice extends TestDevice, TestLogin {
  /** Also the id of the account's vault. */
  userId: string;
}

/** A newly installed app with no account. By default it shares the server's clock. */
export function createTestDevice(server: TestServer, options: TestDeviceOptions = {}): TestDevice {
  const platform = createFakePlatform({
    clock: server.clock,
    crypto: server.deviceCrypto,
    ...options,
  });
  const api = createInProcessApi(server, { ...options, connectivity: platform.connectivity });
  const dependencies = { ...platform, api, storeClient: createFakeStoreClient() };

  const device: TestDevice = {
    platform,
    dependencies,
    network: api.network,
    account: createAccountService(dependencies),
    get session() {
      const { phase } = device.account.state.getState();
      if (phase.name !== 'unlocked') {
        throw new Error(`The device has no session: its phase is ${phase.name}`);
      }
      return phase.session;
    },
    restartApp() {
      device.account.lockApp();
      device.account = createAccountService(dependencies);
    },
  };
  server.addCleanup(() => device.account.lockApp());
  return device;
}

/** Requests a code for `email`, reads it from the server's mail and verifies it. */
export async function obtainSignInTicket(
  server: TestServer,
  { account }: Pick<TestDevice, 'account'>,
  email: string,
): Promise<SignInTicket> {
  await account.requestCode(email, 'en');
  const message = server.sentMail.filter(({ to }) => to === email).at(-1);
  return account.verifyCode(email, (message && parseSignInCode(message)) ?? '');
}

export interface TestAccountOptions extends TestDeviceOptions, Partial<TestLogin> {
  plan?: Plan;
}

/** Signs up on a new device, which is then unlocked and synced. On a used address it starts again. */
export async function createTestAccount(
  server: TestServer,
  options: TestAccountOptions = {},
): Promise<SignedInDevice> {
  const device = createTestDevice(server, options);
  const {
    displayName = 'Meera',
    email = createTestEmail(displayName),
    recoveryPhrase = device.account.createRecoveryWords().join(' '),
    plan = 'free',
  } = options;
  const ticket = await obtainSignInTicket(server, device, email);
  const signedIn = await device.account.registerAccount({
    ticket,
    displayName,
    recoveryPhrase,
    supersedesAccount: ticket.hasAccount,
  });
  if (plan !== 'free') {
    await setTestPlan(server, signedIn.userId, plan);
  }
  await device.account.setUpDevice(signedIn, TEST_PIN);
  await device.session.sync.syncNow();
  return Object.assign(device, { userId: signedIn.userId, email, displayName, recoveryPhrase });
}

/** Signs in to an existing account on a new device, which is then unlocked and synced. */
export async function restoreTestAccount(
  server: TestServer,
  { email, displayName, recoveryPhrase }: TestLogin,
  options: TestDeviceOptions = {},
): Promise<SignedInDevice> {
  const device = createTestDevice(server, options);
  const ticket = await obtainSignInTicket(server, device, email);
  const signedIn = await device.account.restoreAccount(ticket, recoveryPhrase);
  await device.account.setUpDevice(signedIn, TEST_PIN);
  await device.session.sync.syncNow();
  return Object.assign(device, { userId: signedIn.userId, email, displayName, recoveryPhrase });
}
