import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
};

const TRANSFORM_SCRIPT = `
  const [root] = process.argv.slice(1);
  const babel = require(root + '/node_modules/@babel/core');
  console.log(babel.transformFileSync(root + '/index.js', { cwd: root }).code);
`;

/** Runs in an empty directory, so that a developer's own .env is not read. */
function transformReleaseEntry(settings: Record<string, string>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sandook-'));
  const result = spawnSync(process.execPath, ['--eval', TRANSFORM_SCRIPT, process.cwd()], {
    cwd: directory,
    env: { NODE_ENV: 'production', ...settings },
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

test('a missing Firebase setting stops the phone build with its name', () => {
  const { status, stderr } = transformReleaseEntry({ ...SETTINGS, FIREBASE_PROJECT_ID: '' });

  expect(status).toBe(1);
  expect(stderr).toContain('"FIREBASE_PROJECT_ID" is not defined in .env');
});

test('the phone build needs only the Firebase settings', () => {
  const { stdout } = transformReleaseEntry(SETTINGS);

  expect(stdout).toMatch(/FIREBASE_PROJECT_ID: ?"project"/);
});
