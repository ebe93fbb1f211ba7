import { buildSync } from 'esbuild';

import { functionsBundleOptions } from '../functions/bundleOptions';
import { assertReleaseInputs } from './releaseInputs';

const { metafile } = buildSync({
  ...functionsBundleOptions,
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  metafile: true,
  logLevel: 'info',
});
assertReleaseInputs(Object.keys(metafile.inputs));
