import {
  type DocumentPickerResponse,
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { AppError } from '../../../domain/errors';
import type { FilePicker, PickedFile, PickResult } from '../../fileTypes';
import { getNativeErrorCode } from '../nativeErrors';
import { convertUriToPath, createUniquePath, fs, removePath } from './fileSystem';
import { createPhotoName, getPickedFileDirectory, importPickedFile } from './pickedFiles';

/** The picker on iOS holds every selected photo in memory at once. */
const MAX_PHOTO_COUNT = 10;
const COPY_NAME = 'document';

/** Opens the system's photo picker, which needs no permission on current systems. */
async function pickImages(): Promise<PickResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: MAX_PHOTO_COUNT,
  });
  if (response.errorCode === 'permission') {
    return { status: 'permission_denied' };
  }
  if (response.errorCode !== undefined) {
    throw new Error(`launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
  }
  if (response.didCancel) {
    return { status: 'cancelled' };
  }

  const files = (response.assets ?? []).map(async ({ uri, type }) => {
    if (uri === undefined) {
      throw new Error('launchImageLibrary returned an asset without a uri');
    }
    return importPickedFile(convertUriToPath(uri), { name: createPhotoName(), mime: type ?? null });
  });
  return { status: 'picked', files: await Promise.all(files) };
}

/** Android returns a `content://` URI whose grant expires, so each document is copied. */
async function importDocument(response: DocumentPickerResponse): Promise<PickedFile> {
  const description = { name: response.name ?? COPY_NAME, mime: response.type };

  // `keepLocalCopy` fails for an empty file on Android, and the caller must be able to name it.
  if (response.size === 0) {
    const emptyPath = await createUniquePath(getPickedFileDirectory());
    await fs.createFile(emptyPath, '', 'utf8');
    return importPickedFile(emptyPath, description);
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri: response.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('storage_failed', `keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = convertUriToPath(copy.localUri);
  const file = await importPickedFile(copyPath, description);
  // Each call to `keepLocalCopy` creates a directory of its own.
  await removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return file;
}

async function pickFiles(type: string[], allowMultiSelection: boolean): Promise<PickResult> {
  try {
    const responses = await pick({ type, allowMultiSelection });
    return { status: 'picked', files: await Promise.all(responses.map(importDocument)) };
  } catch (error) {
    if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}

export function createNativeFilePicker(): FilePicker {
  return {
    pickImages,
    pickDocuments: () => pickFiles([types.pdf, types.images], true),
    pickBackup: () => pickFiles([types.allFiles], false),
    openSystemSettings: () => Linking.openSettings(),
  };
}
