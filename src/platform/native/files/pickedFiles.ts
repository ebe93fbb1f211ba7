import { format } from 'date-fns/format';

import type { PickedFile } from '../../fileTypes';
import { convertPathToUri, createUniquePath, fs } from './fileSystem';
import { readAndRemoveFile, removePath } from './fileSystem';

type FileDescription = Pick<PickedFile, 'name' | 'mime'>;

export function getPickedFileDirectory(): string {
  return `${fs.dirs.CacheDir}/picked`;
}

/** Cameras and photo pickers report generated names, such as a UUID, that mean nothing to a user. */
export function createPhotoName(): string {
  return `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}.jpg`;
}

/** Moves a library's copy of a file into the one directory that is cleared at launch. */
export async function importPickedFile(
  sourcePath: string,
  { name, mime }: FileDescription,
): Promise<PickedFile> {
  // React Native's image loader on iOS appends `.png` to a path that has no extension.
  const path = `${await createUniquePath(getPickedFileDirectory())}.bin`;
  await fs.mv(sourcePath, path);
  const { size: sizeBytes } = await fs.stat(path);

  return {
    name,
    mime,
    sizeBytes,
    uri: convertPathToUri(path),
    // react-native-blob-util can read a range only by writing it to another file.
    async readRange(offset, length) {
      const endOffset = Math.min(offset + length, sizeBytes);
      if (endOffset <= offset) {
        return new Uint8Array(0);
      }
      const slicePath = await createUniquePath(getPickedFileDirectory());
      await fs.slice(path, slicePath, offset, endOffset);
      return readAndRemoveFile(slicePath);
    },
    releaseFile: () => removePath(path),
  };
}
