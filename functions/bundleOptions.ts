import type { BuildOptions } from 'esbuild';

import manifest from './package.json';

/** A deployment uploads only `functions/`, so the bundle includes the shared code in `src/domain`. */
export const functionsBundleOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
} satisfies BuildOptions;
