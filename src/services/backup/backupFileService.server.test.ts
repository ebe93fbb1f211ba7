import { readFileSync } from 'node:fs';

import { TEST_PIN } from '../../../dev/testLogins';
import {
  BACKUP_FIXTURE_PATH,
  BACKUP_FIXTURE_PHRASE,
  createBackupFile,
} from '../../../testing/backupFiles';
import { exportBackupContent } from '../../../testing/server/backupScenarios';
import { createTestAccount, type SignedInDevice } from '../../../testing/server/testDevice';
import { setUpTestServer } from '../../../testing/server/testServer';
import { waitUntil } from '../../../testing/waitUntil';
import { createBackupFileService } from './backupFileService';

const server = setUpTestServer();
let device: SignedInDevice;
let service: ReturnType<typeof createBackupFileService>;

beforeEach(async () => {
  device = await createTestAccount(server);
  service = createBackupFileService(device.platform, device.account.state);
});

function pickFile(content: Uint8Array = readFileSync(BACKUP_FIXTURE_PATH)): Promise<void> {
  device.platform.filePicker.results.push({ status: 'picked', files: [createBackupFile(content)] });
  return service.pickFile();
}

const getStatus = () => service.state.getState().status;

test("opens the account's own backup without asking for the phrase", async () => {
  await pickFile(await exportBackupContent(device));

  expect(getStatus()).toBe('opened');
});

test('asks again after a wrong phrase', async () => {
  await pickFile();

  await expect(service.submitPhrase(device.recoveryPhrase)).rejects.toMatchObject({
    code: 'backup_phrase_mismatch',
  });
  expect(getStatus()).toBe('needs_phrase');
});

test("opens another account's backup offline and stores nothing", async () => {
  const { connectivity, storage, fileStorage, temporaryFiles } = device.platform;
  connectivity.setOnline(false);
  const storedValues = new Map(storage.values);
  await pickFile();

  await service.submitPhrase(BACKUP_FIXTURE_PHRASE);

  expect(getStatus()).toBe('opened');
  expect(storage.values).toEqual(storedValues);
  expect(fileStorage.files.size + temporaryFiles.files.size).toBe(0);
});

test('drops the decrypted content when the app locks', async () => {
  await pickFile();
  await service.submitPhrase(BACKUP_FIXTURE_PHRASE);

  device.account.lockApp();

  expect(service.state.getState()).toEqual({ status: 'none' });
});

test('keeps a file that was chosen while the app was locked', async () => {
  device.account.lockApp();
  await pickFile();

  await device.account.unlockWithPin(TEST_PIN);

  await waitUntil(() => getStatus() !== 'verifying');
  expect(service.state.getState()).toEqual({ status: 'needs_phrase', fileName: 'Backup.sandook' });
});
