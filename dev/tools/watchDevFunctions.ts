import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { context, type OutputFile } from 'esbuild';

import { functionsBundleOptions } from '../../functions/bundleOptions';
import manifest from '../../functions/package.json';
import type { LocalEnvironment } from '../localEnvironment';

/** Each new bundle restarts the emulator's workers, so a burst of edits yields one rebuild. */
const REBUILD_DELAY_MS = Number(process.env.SANDOOK_REBUILD_DELAY_MS ?? 500);

/** Keeps a bundle of `dev/functions` in `outputDirectory`. A compile error keeps the last one. */
export async function watchDevFunctions(environment: LocalEnvironment, outputDirectory: string) {
  const engines = { node: process.versions.node.split('.')[0] };
  mkdirSync(join(outputDirectory, 'lib'), { recursive: true });
  writeFileSync(join(outputDirectory, 'package.json'), JSON.stringify({ ...manifest, engines }));

  let bundleHash = '';
  function writeChangedBundle(bundle: OutputFile | undefined): void {
    if (bundle !== undefined && bundle.hash !== bundleHash) {
      bundleHash = bundle.hash;
      writeFileSync(bundle.path, bundle.contents);
    }
  }

  const buildContext = await context({
    ...functionsBundleOptions,
    entryPoints: ['dev/functions/index.ts'],
    outfile: join(outputDirectory, manifest.main),
    define: { LOCAL_ENVIRONMENT: JSON.stringify(environment) },
    write: false,
    plugins: [
      {
        name: 'write-changed-bundle',
        setup: build => build.onEnd(({ outputFiles }) => writeChangedBundle(outputFiles?.[0])),
      },
    ],
  });
  await buildContext.rebuild();
  await buildContext.watch({ delay: REBUILD_DELAY_MS });
}
