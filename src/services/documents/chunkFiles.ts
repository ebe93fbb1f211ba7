import type { FileStorage } from '../../platform/fileTypes';
import type { Bytes } from '../../platform/types';

/** The encrypted chunks on this device: queued uploads and offline copies alike. */
export interface ChunkFiles {
  writeChunk(documentId: string, chunkIndex: number, ciphertext: Bytes): Promise<void>;
  readChunk(documentId: string, chunkIndex: number): Promise<Bytes | null>;
  /** Removes the other documents' files. Resolves to the number of files that each kept document has. */
  retainDocuments(getRetainedIds: () => ReadonlySet<string>): Promise<Map<string, number>>;
}

/** A file is named `chunk-v1.<userId>.<documentId>.<chunkIndex>`. */
export function createChunkFiles(fileStorage: FileStorage, userId: string): ChunkFiles {
  const prefix = `chunk-v1.${userId}.`;
  const getFileName = (documentId: string, chunkIndex: number) =>
    `${prefix}${documentId}.${chunkIndex}`;

  return {
    writeChunk: (documentId, chunkIndex, ciphertext) =>
      fileStorage.writeFile(getFileName(documentId, chunkIndex), ciphertext),

    readChunk: (documentId, chunkIndex) =>
      fileStorage.readFile(getFileName(documentId, chunkIndex)),

    async retainDocuments(getRetainedIds) {
      const names = (await fileStorage.listFileNames()).filter(name => name.startsWith(prefix));
      // Evaluated after the listing, so that it covers a document that was added meanwhile.
      const retainedIds = getRetainedIds();
      const chunkCounts = new Map<string, number>();
      const obsoleteNames: string[] = [];
      for (const name of names) {
        const documentId = name.slice(prefix.length, name.lastIndexOf('.'));
        if (retainedIds.has(documentId)) {
          chunkCounts.set(documentId, (chunkCounts.get(documentId) ?? 0) + 1);
        } else {
          obsoleteNames.push(name);
        }
      }
      await fileStorage.removeFiles(obsoleteNames);
      return chunkCounts;
    },
  };
}
