import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the dev entry in production mode and serves it on a free port, so that runs can overlap. */
export default async function serveWebApp() {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'sandook-web-'));
  const config = {
    configFile: join(__dirname, '../../dev/web/vite.config.mts'),
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  process.env.E2E_WEB_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
