import { inMemoryPersistence } from 'firebase/auth';

import { createReleaseServices, type ReleaseSettings } from '../src/createReleaseServices';
import { createWebPlatform } from '../src/platform/web/createWebPlatform';
import { renderApp } from './renderApp';

const platform = createWebPlatform();

// A stored session would let a copy of the browser's profile call the server without the PIN.
renderApp({
  ...platform,
  ...createReleaseServices(
    import.meta.env as ReleaseSettings,
    inMemoryPersistence,
    platform.connectivity,
  ),
});
