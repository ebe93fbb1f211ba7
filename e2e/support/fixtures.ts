import {
  type BrowserContext,
  type BrowserContextOptions,
  test as baseTest,
  expect,
  type Page,
} from '@playwright/test';

import { getTestEnvironment } from '../../dev/nodeEnvironment';
import type { TestLogin } from '../../dev/testLogins';
import { createRunningClock } from '../../testing/fakes/manualClock';
import { restoreTestAccount } from '../../testing/server/testDevice';
import { createTestServer, type TestServer } from '../../testing/server/testServer';
import { unlockApp } from './appActions';

interface Fixtures {
  /** Sets up data from Node, in the project that the pages reach through the Functions emulator. */
  server: TestServer;
  /** Opens the app for the first time, in a browser context of its own. */
  openNewPage(options?: BrowserContextOptions): Promise<Page>;
  /** Opens the Lock screen of a further device of `login`, whose PIN is `TEST_PIN`. */
  openLockedPage(login: TestLogin, options?: BrowserContextOptions): Promise<Page>;
  /** As `openLockedPage`, then unlocks. */
  openUnlockedPage(login: TestLogin, options?: BrowserContextOptions): Promise<Page>;
  /** Creates a context. An uncaught error on any of its pages fails the test. */
  createContext(options?: BrowserContextOptions): Promise<BrowserContext>;
}

async function openApp(context: BrowserContext, path = '/'): Promise<Page> {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** `dev/web/main.tsx` copies `entries` into the browser's storage, on the first load only. */
export async function openAppWithStorage(
  context: BrowserContext,
  entries: Iterable<[string, string]>,
  path?: string,
): Promise<Page> {
  const remainingEntries = [...entries];
  await context.exposeFunction('takeInitialStorage', () =>
    Object.fromEntries(remainingEntries.splice(0)),
  );
  return openApp(context, path);
}

export const test = baseTest.extend<Fixtures>({
  async server({}, provide) {
    const { projectId } = getTestEnvironment().firebaseConfig;
    const server = createTestServer({ projectId, clock: createRunningClock() });
    await provide(server);
    await server.closeServer();
  },

  async createContext({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors.map(error => error.stack ?? error.message)).toEqual([]);
  },

  async openNewPage({ createContext }, provide) {
    await provide(async options => openApp(await createContext(options)));
  },

  async openLockedPage({ server, createContext }, provide) {
    await provide(async (login, options) => {
      const device = await restoreTestAccount(server, login, { kind: 'browser' });
      device.account.lockApp();
      return openAppWithStorage(await createContext(options), device.platform.storage.values);
    });
  },

  async openUnlockedPage({ openLockedPage }, provide) {
    await provide(async (login, options) => {
      const page = await openLockedPage(login, options);
      await unlockApp(page);
      return page;
    });
  },
});

export { expect };
