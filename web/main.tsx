import { indexedDBLocalPersistence } from 'firebase/auth';

import { createReleaseServices, type ReleaseSettings } from '../src/createReleaseServices';
import { createWebPlatform } from '../src/platform/web/createWebPlatform';
import { renderApp } from './renderApp';

renderApp({
  ...createWebPlatform(),
  ...createReleaseServices(import.meta.env as ReleaseSettings, indexedDBLocalPersistence),
});
