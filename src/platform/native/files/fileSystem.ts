import ReactNativeBlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { randomUUID } from 'react-native-quick-crypto';

import type { Bytes } from '../../types';
import { getNativeErrorCode } from '../nativeErrors';

export const { fs } = ReactNativeBlobUtil;

/** react-native-blob-util takes plain paths. The other libraries take and return encoded URIs. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export async function ensureDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (getNativeErrorCode(error) !== 'EEXIST') {
      throw error;
    }
  }
}

/** Returns an unused path inside `directory`, which it creates if needed. */
export async function createUniquePath(directory: string): Promise<string> {
  await ensureDirectory(directory);
  return `${directory}/${randomUUID()}`;
}

/** Removes a file or a whole directory. On Android, `unlink` rejects if the path is missing. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function readBytes(path: string): Promise<Bytes> {
  return toByteArray((await fs.readFile(path, 'base64')) as string) as Bytes;
}

export async function readAndRemoveFile(path: string): Promise<Bytes> {
  try {
    return await readBytes(path);
  } finally {
    await removePath(path);
  }
}

/** Creates the file if it is missing. */
export async function appendBytes(path: string, content: Bytes): Promise<void> {
  await fs.appendFile(path, fromByteArray(content), 'base64');
}
