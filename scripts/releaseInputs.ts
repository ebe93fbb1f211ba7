import { relative, sep } from 'node:path';

const DEV_DIRECTORIES = ['dev', 'testing', 'e2e'];

/** Throws if a release bundle was built from a file of `DEV_DIRECTORIES`. */
export function assertReleaseInputs(inputPaths: Iterable<string>): void {
  const devPaths = [...inputPaths]
    .map(path => relative(process.cwd(), path))
    .filter(path => DEV_DIRECTORIES.some(directory => path.startsWith(directory + sep)));
  if (devPaths.length > 0) {
    throw new Error(`The release bundle includes development code: ${devPaths.join(', ')}`);
  }
}
