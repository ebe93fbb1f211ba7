import { createTestPdf } from '../../../testing/documentFactory';
import { fakePhone } from '../../../testing/phone/fakePhone';
import { deriveBackupKey } from '../../crypto/accountKeys';
import { createNativePlatform } from '../../platform/native/createNativePlatform';
import { createFrameReader, createFrameWriter, FIRST_FRAME_POSITION } from './backupFrames';
import { verifyHeader } from './backupHeader';

test('a file that goes out through the share sheet opens from the file picker', async () => {
  const { crypto, temporaryFiles, filePicker } = createNativePlatform();
  const key = await deriveBackupKey(crypto, crypto.getRandomBytes(32));
  const content = createTestPdf();
  const file = await temporaryFiles.createFile('Backup.sandook', 'application/octet-stream');
  await (await createFrameWriter(crypto, key, file)).writeFrame(content);
  await file.finishFile();
  await file.shareFile();
  fakePhone.selection = fakePhone.sharedFiles.map(shared => ({
    name: 'Backup.sandook',
    mime: null,
    content: shared.content ?? new Uint8Array(),
  }));

  const result = await filePicker.pickBackup();

  const plaintexts = (result.status === 'picked' ? result.files : []).map(async source => {
    const reader = createFrameReader(source, await verifyHeader(crypto, source, key));
    return Buffer.from((await reader.readFrame(FIRST_FRAME_POSITION)).plaintext);
  });
  expect(await Promise.all(plaintexts)).toEqual([Buffer.from(content)]);
});
