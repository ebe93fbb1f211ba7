import type {
  FilePicker,
  FileStorage,
  PickedFile,
  PickResult,
  TemporaryFiles,
} from '../../src/platform/fileTypes';
import type { Bytes } from '../../src/platform/types';
import { createFaultInjector, type FaultInjector } from './faultInjector';

export interface MemoryFileStorage extends FileStorage {
  files: Map<string, Bytes>;
  writeFaults: FaultInjector;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, Bytes>();
  const writeFaults = createFaultInjector('storage_failed');
  return {
    files,
    writeFaults,
    writeFile: (name, content) =>
      writeFaults.runAction(() => {
        files.set(name, content.slice());
      }),
    readFile: name => Promise.resolve(files.get(name)?.slice() ?? null),
    listFileNames: () => Promise.resolve([...files.keys()]),
    removeFiles: names => writeFaults.runAction(() => names.forEach(name => files.delete(name))),
  };
}

export interface MemoryFile {
  name: string;
  mime: string;
  content: Bytes;
}

export interface MemoryTemporaryFiles extends TemporaryFiles {
  /** The files that have not been removed, by URI. */
  files: Map<string, MemoryFile>;
  /** Everything that `shareFile` offered, oldest first. */
  sharedFiles: MemoryFile[];
}

export function createMemoryTemporaryFiles(): MemoryTemporaryFiles {
  const files = new Map<string, MemoryFile>();
  const sharedFiles: MemoryFile[] = [];
  let createdCount = 0;
  return {
    files,
    sharedFiles,
    createFile(name, mime) {
      createdCount += 1;
      const uri = `memory://${createdCount}/${name}`;
      const file: MemoryFile = { name, mime, content: new Uint8Array() };
      files.set(uri, file);
      return Promise.resolve({
        appendBytes(content) {
          file.content = new Uint8Array(Buffer.concat([file.content, content]));
          return Promise.resolve();
        },
        finishFile: () => Promise.resolve(uri),
        shareFile() {
          sharedFiles.push({ ...file });
          return Promise.resolve('shared');
        },
        removeFile() {
          files.delete(uri);
          return Promise.resolve();
        },
      });
    },
    removeAllFiles: () => Promise.resolve(files.clear()),
    removePickedFiles: () => Promise.resolve(),
  };
}

export function createPickedFile({ name, mime, content }: MemoryFile): PickedFile {
  return {
    name,
    mime,
    sizeBytes: content.length,
    uri: `memory://picked/${name}`,
    readRange: (offset, length) => Promise.resolve(content.slice(offset, offset + length)),
    releaseFile: () => Promise.resolve(),
  };
}

export interface ScriptedFilePicker extends FilePicker {
  /** Each pick takes the first result. With none left, the pick is cancelled. */
  results: PickResult[];
}

export function createScriptedFilePicker(): ScriptedFilePicker {
  const results: PickResult[] = [];
  const takeResult = () => Promise.resolve<PickResult>(results.shift() ?? { status: 'cancelled' });
  return {
    results,
    pickImages: takeResult,
    pickDocuments: takeResult,
    pickBackup: takeResult,
    openSystemSettings: null,
  };
}
