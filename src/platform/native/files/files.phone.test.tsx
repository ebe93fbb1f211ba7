import { Platform } from 'react-native';

import { type DeviceFile, fakePhone } from '../../../../testing/phone/fakePhone';
import type { PickedFile } from '../../fileTypes';
import { createNativeFilePicker } from './filePicker';
import { createNativeFileStorage } from './fileStorage';
import { createNativeImageProcessor } from './imageProcessor';
import { createNativeTemporaryFiles } from './temporaryFiles';

const fileStorage = createNativeFileStorage();
const filePicker = createNativeFilePicker();
const temporaryFiles = createNativeTemporaryFiles();

const CONTENT = Uint8Array.of(1, 2, 3, 4, 5);

async function pickFile(
  overrides: Partial<DeviceFile> = {},
  openPicker = () => filePicker.pickDocuments(),
): Promise<PickedFile> {
  fakePhone.selection = [
    { name: 'will.pdf', mime: 'application/pdf', content: CONTENT, ...overrides },
  ];
  const result = await openPicker();
  if (result.status !== 'picked' || result.files[0] === undefined) {
    throw new Error(`Expected a picked file, but the status is ${result.status}`);
  }
  return result.files[0];
}

async function createFinishedFile(name = 'will.pdf') {
  const file = await temporaryFiles.createFile(name, 'application/pdf');
  await file.appendBytes(CONTENT.subarray(0, 2));
  await file.appendBytes(CONTENT.subarray(2));
  await file.finishFile();
  return file;
}

describe('fileStorage', () => {
  test('lists nothing before the first write', async () => {
    expect(await fileStorage.listFileNames()).toEqual([]);
  });

  test('replaces an existing file', async () => {
    await fileStorage.writeFile('chunk', Uint8Array.of(9));
    await fileStorage.writeFile('chunk', CONTENT);

    expect(await fileStorage.readFile('chunk')).toEqual(CONTENT);
  });

  test('keeps the previous content when the disk is full', async () => {
    await fileStorage.writeFile('chunk', CONTENT);
    fakePhone.isDiskFull = true;

    await expect(fileStorage.writeFile('chunk', Uint8Array.of(9))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(await fileStorage.readFile('chunk')).toEqual(CONTENT);
  });

  test('removes files, ignoring missing ones', async () => {
    await fileStorage.writeFile('kept', CONTENT);
    await fileStorage.writeFile('removed', CONTENT);

    await fileStorage.removeFiles(['removed', 'missing']);

    expect(await fileStorage.listFileNames()).toEqual(['kept']);
  });
});

describe('filePicker', () => {
  test.each(['pickImages', 'pickDocuments', 'pickBackup'] as const)(
    '%s reports a cancel',
    async method => {
      expect(await filePicker[method]()).toEqual({ status: 'cancelled' });
    },
  );

  test('reports denied photo access', async () => {
    fakePhone.isPhotoAccessDenied = true;

    expect(await filePicker.pickImages()).toEqual({ status: 'permission_denied' });
  });

  test('keeps a Hindi name and a missing MIME type', async () => {
    expect(await pickFile({ name: 'वसीयत 100%.PDF', mime: null })).toMatchObject({
      name: 'वसीयत 100%.PDF',
      mime: null,
      sizeBytes: 5,
    });
  });

  test('returns an empty document, so that the caller can name the cause', async () => {
    expect(await pickFile({ content: new Uint8Array(0) })).toMatchObject({ sizeBytes: 0 });
  });

  test.each([
    [0, 2, [1, 2]],
    [3, 10, [4, 5]],
    [5, 1, []],
  ])('reads from offset %i at most %i bytes', async (offset, length, expectedBytes) => {
    const file = await pickFile();

    expect(Array.from(await file.readRange(offset, length))).toEqual(expectedBytes);
  });

  test('leaves no copy after a file is read and released', async () => {
    const file = await pickFile();
    await file.readRange(0, 5);

    await file.releaseFile();

    expect(fakePhone.files.size).toBe(0);
  });

  test('keeps a picked file through a lock', async () => {
    const file = await pickFile();

    await temporaryFiles.removeAllFiles();

    expect(await file.readRange(0, 5)).toEqual(CONTENT);
  });

  test('removes a picked photo at the next launch', async () => {
    await pickFile({ mime: 'image/jpeg' }, () => filePicker.pickImages());

    await temporaryFiles.removePickedFiles();

    expect(fakePhone.files.size).toBe(0);
  });
});

describe('imageProcessor', () => {
  const convertToJpeg = async () =>
    createNativeImageProcessor().convertToJpeg(await pickFile(), {
      maxDimension: 2400,
      qualityPercent: 80,
    });

  test('asks for a smaller image without metadata', async () => {
    await convertToJpeg();

    expect(fakePhone.resizeRequests).toEqual([
      { width: 2400, onlyScaleDown: true, keepMeta: false },
    ]);
  });

  test('returns the output and leaves only the picked file on disk', async () => {
    expect(await convertToJpeg()).toEqual(CONTENT);
    expect(fakePhone.files.size).toBe(1);
  });
});

describe('temporaryFiles', () => {
  test('shares the appended content', async () => {
    await (await createFinishedFile()).shareFile();

    expect(fakePhone.sharedFiles[0]?.content).toEqual(Buffer.from(CONTENT));
  });

  test.each([
    ['मेरी वसीयत.pdf', 'मेरी वसीयत.pdf'],
    ['../Tax: 100% #1?.pdf', '.._Tax_ 100_ _1_.pdf'],
    [`${'क'.repeat(100)}.pdf`, `${'क'.repeat(56)}.pdf`],
  ])('shares %s under a valid file name', async (name, expectedName) => {
    await (await createFinishedFile(name)).shareFile();

    expect(fakePhone.sharedFiles[0]?.path.split('/').at(-1)).toBe(expectedName);
  });

  test('reports a dismissed share sheet', async () => {
    fakePhone.willCompleteShare = false;

    expect(await (await createFinishedFile()).shareFile()).toBe('cancelled');
  });

  test('removes a file that was only viewed', async () => {
    await (await createFinishedFile()).removeFile();

    expect(fakePhone.files.size).toBe(0);
  });

  test('keeps a shared file for the receiving app on Android only', async () => {
    const file = await createFinishedFile();
    await file.shareFile();

    await file.removeFile();

    expect(fakePhone.files.size).toBe(Platform.OS === 'android' ? 1 : 0);
  });

  test('removes a shared file on lock', async () => {
    await (await createFinishedFile()).shareFile();

    await temporaryFiles.removeAllFiles();

    expect(fakePhone.files.size).toBe(0);
  });

  test('does not recreate a file that a lock removed', async () => {
    const file = await temporaryFiles.createFile('will.pdf', 'application/pdf');
    await temporaryFiles.removeAllFiles();

    await expect(file.appendBytes(CONTENT)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(fakePhone.files.size).toBe(0);
  });
});
