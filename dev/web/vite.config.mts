import { defineConfig, mergeConfig } from 'vite';

import { createBaseConfig } from '../../vite.config.mjs';
import { getDevEnvironment, getTestEnvironment } from '../nodeEnvironment';

// `npm run dev` serves this page. The browser tests build it, for their own emulators.
export default defineConfig(({ command, mode }) => {
  const { host, ports, portOffset } =
    command === 'serve' ? getDevEnvironment() : getTestEnvironment();
  return mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    define: {
      PORT_OFFSET: portOffset,
      SHOWS_DEV_CONTROLS: command === 'serve',
    },
    server: { host, port: ports.web, strictPort: true },
    build: { reportCompressedSize: false },
  });
});
