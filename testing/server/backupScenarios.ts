import { exportBackup } from '../../src/services/backup/exportBackup';
import { openBackupFile } from '../backupFiles';
import type { SignedInDevice } from './testDevice';

/** Exports and shares the device's vault, and resolves to the shared bytes. */
export async function exportBackupContent({ session, platform }: SignedInDevice): Promise<Buffer> {
  const { file } = await exportBackup(session);
  await file.shareFile();
  await file.removeFile();
  return Buffer.from(platform.temporaryFiles.sharedFiles.at(-1)?.content ?? []);
}

export async function exportAndOpenBackup(device: SignedInDevice) {
  return openBackupFile(await exportBackupContent(device), device.recoveryPhrase);
}
