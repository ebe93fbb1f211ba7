import { resolve } from 'node:path';

import { assertReleaseInputs } from './releaseInputs';

test.each(['dev/testLogins.ts', resolve('testing/waitUntil.ts')])('refuses the input %s', path => {
  expect(() => assertReleaseInputs(['src/App.tsx', path])).toThrow('development code');
});

test("accepts a library's own dev directory", () => {
  expect(() => assertReleaseInputs(['node_modules/library/dev/index.js'])).not.toThrow();
});
