import { defineConfig, mergeConfig } from 'vite';

import { createBaseConfig } from '../../vite.config.mjs';
import { getDevEnvironment, getTestEnvironment } from '../nodeEnvironment';

// `npm run dev` serves this page. The browser tests build it, for their own emulators.
export default defineConfig(({ command, mode, isPreview }) => {
  const isDevServer = command === 'serve' && !isPreview;
  const environment = isDevServer ? getDevEnvironment() : getTestEnvironment();
  return mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    define: {
      LOCAL_ENVIRONMENT: JSON.stringify(environment),
      SHOWS_DEV_CONTROLS: isDevServer,
    },
    server: { host: environment.host, port: environment.ports.web, strictPort: true },
    build: { reportCompressedSize: false },
  });
});
