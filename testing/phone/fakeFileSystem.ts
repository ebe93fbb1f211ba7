/** The native side of react-native-blob-util, with the differences between the two platforms. */
import { Platform } from 'react-native';

import { createNativeError, fakePhone } from './fakePhone';

type Callback = (error: string | null, result?: unknown) => void;

// The space makes a path that is confused with a URI fail.
export const CACHE_DIRECTORY = '/app data/cache';

const getParentPath = (path: string) => path.slice(0, path.lastIndexOf('/'));
const isWithin = (path: string, root: string) => path === root || path.startsWith(`${root}/`);
const hasPath = (path: string) => fakePhone.files.has(path) || fakePhone.directories.has(path);

function createDirectories(path: string) {
  for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
    fakePhone.directories.add(directory);
  }
}

export function writeDeviceFile(path: string, content: Uint8Array) {
  if (fakePhone.isDiskFull) {
    throw createNativeError('EUNSPECIFIED');
  }
  createDirectories(getParentPath(path));
  fakePhone.files.set(path, content);
}

export function readDeviceFile(path: string): Uint8Array {
  const content = fakePhone.files.get(path);
  if (content === undefined) {
    throw createNativeError('ENOENT');
  }
  return content;
}

export const fakeBlobUtilModule = {
  getConstants: () => ({ CacheDir: CACHE_DIRECTORY, DocumentDir: '/app data/files' }),
  addListener() {},
  removeListeners() {},
  // The library warns at import unless these two exist. The app never calls them.
  fetchBlob() {},
  fetchBlobForm() {},

  exists: (path: string, callback: (exists: boolean, isDirectory: boolean) => void) =>
    callback(hasPath(path), fakePhone.directories.has(path)),

  stat: (path: string, callback: Callback) =>
    callback(null, { size: String(readDeviceFile(path).length), lastModified: '0' }),

  async ls(path: string) {
    if (!fakePhone.directories.has(path)) {
      throw createNativeError('ENOENT');
    }
    return [...fakePhone.files.keys(), ...fakePhone.directories]
      .filter(childPath => getParentPath(childPath) === path)
      .map(childPath => childPath.slice(path.length + 1));
  },

  async mkdir(path: string) {
    if (hasPath(path)) {
      throw createNativeError('EEXIST');
    }
    createDirectories(path);
  },

  async createFile(path: string, data: string, encoding: BufferEncoding) {
    if (hasPath(path) || !fakePhone.directories.has(getParentPath(path))) {
      throw createNativeError(hasPath(path) ? 'EEXIST' : 'ENOENT');
    }
    writeDeviceFile(path, Buffer.from(data, encoding));
  },

  async writeFile(
    path: string,
    encoding: BufferEncoding,
    data: string,
    _: boolean,
    append: boolean,
  ) {
    const previousContent = (append && fakePhone.files.get(path)) || new Uint8Array(0);
    writeDeviceFile(path, Buffer.concat([previousContent, Buffer.from(data, encoding)]));
  },

  readFile: async (path: string, encoding: BufferEncoding) =>
    Buffer.from(readDeviceFile(path)).toString(encoding),

  async slice(path: string, destination: string, start: number, end: number) {
    writeDeviceFile(destination, readDeviceFile(path).slice(start, end));
  },

  mv(path: string, destination: string, callback: Callback) {
    if (!fakePhone.files.has(path) || !fakePhone.directories.has(getParentPath(destination))) {
      return callback('The source or the destination directory does not exist');
    }
    if (Platform.OS === 'ios' && hasPath(destination)) {
      return callback('An item with the same name already exists');
    }
    fakePhone.files.set(destination, readDeviceFile(path));
    fakePhone.files.delete(path);
    callback(null);
  },

  unlink(path: string, callback: Callback) {
    if (Platform.OS === 'android' && !hasPath(path)) {
      return callback(`Failed to delete '${path}'`);
    }
    for (const paths of [fakePhone.files, fakePhone.directories]) {
      [...paths.keys()].filter(key => isWithin(key, path)).forEach(key => paths.delete(key));
    }
    callback(null);
  },
};
