import { inMemoryPersistence } from 'firebase/auth';

import { createWebPlatform } from '../../src/platform/web/createWebPlatform';
import { renderApp } from '../../web/renderApp';
import { DevControls } from '../controls/DevControls';
import { createDevServices } from '../createDevServices';
import type { LocalEnvironment } from '../localEnvironment';
import { FakeReviewPrompt } from '../rating/FakeReviewPrompt';

// Defined by `vite.config.mts`.
declare const LOCAL_ENVIRONMENT: LocalEnvironment;
declare const SHOWS_DEV_CONTROLS: boolean;

declare global {
  interface Window {
    /** Exposed by a browser test that starts from a device which it set up under Node. */
    takeInitialStorage?(): Promise<Record<string, string>>;
  }
}

async function startApp(): Promise<void> {
  const platform = createWebPlatform();
  if (window.takeInitialStorage !== undefined) {
    await platform.storage.setMany(await window.takeInitialStorage());
  }
  renderApp(
    {
      ...platform,
      ...createDevServices(LOCAL_ENVIRONMENT, inMemoryPersistence, platform.connectivity),
    },
    <>
      {SHOWS_DEV_CONTROLS && <DevControls environment={LOCAL_ENVIRONMENT} />}
      <FakeReviewPrompt />
    </>,
  );
}

void startApp();
