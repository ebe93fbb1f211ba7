import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { TemporaryFile, TemporaryFiles } from '../../fileTypes';
import { wrapErrors } from '../../wrapErrors';
import { appendBytes, convertPathToUri, createUniquePath, fs, removePath } from './fileSystem';
import { getPickedFileDirectory } from './pickedFiles';

/** At 4 bytes a character, this and an extension fit the 255 bytes that a file name may have. */
const MAX_STEM_LENGTH = 56;

/** react-native-pdf parses the decoded path as a URI again, so URI delimiters must not be in it. */
function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[/\\:%#?]/g, '_');
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  return Array.from(stem).slice(0, MAX_STEM_LENGTH).join('') + extension;
}

async function createFile(rootDirectory: string, name: string, mime: string) {
  // Each file has a directory of its own, so that it keeps its name when it is shared.
  const directory = await createUniquePath(rootDirectory);
  const path = `${directory}/${sanitizeFileName(name)}`;
  await fs.mkdir(directory);
  await fs.createFile(path, '', 'utf8');

  let isRemoved = false;
  let isInUseByReceiver = false;

  const file: TemporaryFile = {
    appendBytes: content =>
      wrapErrors('storage_failed', async () => {
        // `appendFile` would recreate a file that a lock has removed.
        if (isRemoved || !(await fs.exists(path))) {
          throw new Error('The temporary file was removed');
        }
        await appendBytes(path, content);
      }),
    finishFile: async () => convertPathToUri(path),
    async shareFile() {
      const url = convertPathToUri(path);
      const { success } = await Share.open({ url, type: mime, failOnCancel: false });
      // Android resolves as soon as an app is chosen, and that app reads the file afterwards.
      isInUseByReceiver ||= success && Platform.OS === 'android';
      return success ? 'shared' : 'cancelled';
    },
    async removeFile() {
      isRemoved = true;
      // A file in use stays until `removeAllFiles`, at the next lock or launch.
      if (!isInUseByReceiver) {
        await removePath(directory);
      }
    },
  };
  return file;
}

export function createNativeTemporaryFiles(): TemporaryFiles {
  const rootDirectory = `${fs.dirs.CacheDir}/temporary`;

  return {
    createFile: (name, mime) =>
      wrapErrors('storage_failed', () => createFile(rootDirectory, name, mime)),
    removeAllFiles: () => removePath(rootDirectory),
    removePickedFiles: () => removePath(getPickedFileDirectory()),
  };
}
