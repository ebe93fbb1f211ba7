/** Builds the release bundle of both platforms and compiles each to Hermes bytecode, as a check. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { assertReleaseInputs } from './releaseInputs';

const PLATFORMS = ['android', 'ios'];

/** These bundles are never shipped, so the check needs no Firebase project. */
const PLACEHOLDER_SETTINGS = {
  FIREBASE_API_KEY: 'bundle-check',
  FIREBASE_PROJECT_ID: 'demo-bundle-check',
  FIREBASE_APP_ID: 'bundle-check',
};

function buildBundle(platform: string, bundlePath: string) {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Metro's default is a single worker on 2 cores.
      `--max-workers=${availableParallelism()}`,
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit', env: { ...process.env, ...PLACEHOLDER_SETTINGS } },
  );
}

function checkBundleSources(bundlePath: string) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(path.resolve('index.js'))) {
    throw new Error(`${bundlePath}.map does not list index.js by its absolute path`);
  }
  assertReleaseInputs(sources);
}

function compileBytecode(bundlePath: string) {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = `node_modules/hermes-compiler/hermesc/${binaryDirectory}/hermesc`;
  // This bytecode never ships, so it skips the optimiser, which takes most of the time.
  const options = ['-O0', '-emit-binary', '-w', '-out', `${bundlePath}.hbc`];
  execFileSync(compilerPath, [...options, bundlePath], { stdio: 'inherit' });
}

mkdirSync('build/phone', { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = `build/phone/${platform}.bundle`;
  buildBundle(platform, bundlePath);
  checkBundleSources(bundlePath);
  compileBytecode(bundlePath);
  console.log(`${platform}: compiled ${bundlePath}.hbc`);
}
