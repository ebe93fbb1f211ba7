import type { TemporaryFile, TemporaryFiles } from '../fileTypes';

/** Safari and Firefox read a download's URL some time after the click. */
const DOWNLOAD_URL_LIFETIME_MS = 30_000;

function downloadBlob(blob: Blob, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export function createWebTemporaryFiles(): TemporaryFiles {
  const openFiles = new Set<TemporaryFile>();

  async function createFile(name: string, mime: string): Promise<TemporaryFile> {
    // Each part is its own Blob, which the browser holds outside the JavaScript heap.
    let parts: Blob[] | null = [];
    let uri: string | null = null;

    function getParts(): Blob[] {
      if (parts === null) {
        throw new Error('The temporary file was removed');
      }
      return parts;
    }

    const file: TemporaryFile = {
      async appendBytes(content) {
        getParts().push(new Blob([content]));
      },
      async finishFile() {
        uri ??= URL.createObjectURL(new Blob(getParts(), { type: mime }));
        return uri;
      },
      async shareFile() {
        downloadBlob(new Blob(getParts(), { type: mime }), name);
        return 'shared';
      },
      async removeFile() {
        if (uri !== null) {
          URL.revokeObjectURL(uri);
        }
        parts = null;
        uri = null;
        openFiles.delete(file);
      },
    };
    openFiles.add(file);
    return file;
  }

  return {
    createFile,
    async removeAllFiles() {
      await Promise.all(Array.from(openFiles, file => file.removeFile()));
    },
    // A browser reads a chosen file where it is and makes no copy.
    removePickedFiles: async () => {},
  };
}
