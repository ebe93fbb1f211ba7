/** The native sides of the two pickers, the image resizer and the share sheet. */
import { randomUUID } from 'node:crypto';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { DocumentPickerResponse, KeepLocalCopyOptions } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { ImagePickerResponse } from 'react-native-image-picker';

import { CACHE_DIRECTORY, readDeviceFile, writeDeviceFile } from './fakeFileSystem';
import { createNativeError, fakePhone } from './fakePhone';

export function writeCacheFile(name: string, content: Uint8Array) {
  const path = `${CACHE_DIRECTORY}/${name}`;
  writeDeviceFile(path, content);
  return { path, uri: pathToFileURL(path).href };
}

function createImagePickerResponse(): ImagePickerResponse {
  if (fakePhone.isPhotoAccessDenied) {
    return { errorCode: 'permission' };
  }
  const assets = fakePhone.selection.map(({ mime, content }) => {
    const fileName = `${randomUUID()}.jpg`;
    return { uri: writeCacheFile(fileName, content).uri, fileName, type: mime ?? undefined };
  });
  return assets.length > 0 ? { assets } : { didCancel: true };
}

export const fakeImagePickerModule = {
  launchImageLibrary: (_options: object, callback: (response: ImagePickerResponse) => void) =>
    callback(createImagePickerResponse()),
};

/** The app cannot read these URIs. Only `keepLocalCopy` can. */
const getSourceUri = (index: number) =>
  Platform.OS === 'android' ? `content://documents/${index}` : `file:///Inbox/${index}`;

export const fakeDocumentPickerModule = {
  async pick(): Promise<Partial<DocumentPickerResponse>[]> {
    if (fakePhone.selection.length === 0) {
      throw createNativeError('OPERATION_CANCELED');
    }
    return fakePhone.selection.map(({ name, mime, content }, index) => ({
      uri: getSourceUri(index),
      name,
      type: mime,
      nativeType: mime,
      size: content.length,
    }));
  },

  isKnownType: () => ({ isKnown: false, mimeType: null, preferredFilenameExtension: null }),

  async keepLocalCopy({ files }: KeepLocalCopyOptions) {
    const directoryName = randomUUID();
    return files.map(({ uri: sourceUri, fileName }) => {
      const content = fakePhone.selection.find(
        (_, index) => getSourceUri(index) === sourceUri,
      )?.content;
      const isEmptyOnAndroid = Platform.OS === 'android' && content?.length === 0;
      if (content === undefined || isEmptyOnAndroid || fakePhone.isDiskFull) {
        return { status: 'error', sourceUri, copyError: 'No data was copied' };
      }
      const localUri = writeCacheFile(`${directoryName}/${fileName}`, content).uri;
      return { status: 'success', sourceUri, localUri };
    });
  },
};

type ResizeArguments = [
  uri: string,
  width: number,
  height: number,
  format: string,
  quality: number,
  mode: string,
  onlyScaleDown: boolean,
  rotation: number,
  outputPath: string | null,
  keepMeta: boolean,
];

/** Records the request and returns the image unchanged. */
export const fakeImageResizerModule = {
  async createResizedImage(...[uri, width, , , , , onlyScaleDown, , , keepMeta]: ResizeArguments) {
    fakePhone.resizeRequests.push({ width, onlyScaleDown, keepMeta });
    return writeCacheFile(`${randomUUID()}.JPEG`, readDeviceFile(fileURLToPath(uri)));
  },
};

export const fakeShareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  async open({ url, urls }: { url?: string; urls?: string[] }) {
    if (!fakePhone.willCompleteShare) {
      return { success: false, message: 'CANCELED' };
    }
    const path = fileURLToPath(String(urls?.[0] ?? url));
    fakePhone.sharedFiles.push({ path, content: fakePhone.files.get(path) });
    return { success: true, message: 'OK' };
  },
};
