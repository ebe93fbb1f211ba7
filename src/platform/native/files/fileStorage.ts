import type { FileStorage } from '../../fileTypes';
import { wrapErrors } from '../../wrapErrors';
import { appendBytes, createUniquePath, ensureDirectory, fs } from './fileSystem';
import { readBytes, removePath } from './fileSystem';

export function createNativeFileStorage(): FileStorage {
  const directory = `${fs.dirs.DocumentDir}/ciphertext`;
  const stagingDirectory = `${fs.dirs.CacheDir}/staging`;
  const getPath = (name: string) => `${directory}/${name}`;

  return {
    // The content is renamed into place, so an interrupted write leaves no partial file.
    writeFile: (name, content) =>
      wrapErrors('storage_failed', async () => {
        const stagingPath = await createUniquePath(stagingDirectory);
        try {
          await appendBytes(stagingPath, content);
          await ensureDirectory(directory);
          // On iOS, `mv` rejects if the destination exists.
          await removePath(getPath(name));
          await fs.mv(stagingPath, getPath(name));
        } finally {
          await removePath(stagingPath);
        }
      }),
    readFile: name =>
      wrapErrors('storage_failed', async () =>
        (await fs.exists(getPath(name))) ? readBytes(getPath(name)) : null,
      ),
    listFileNames: () =>
      wrapErrors('storage_failed', async () =>
        (await fs.exists(directory)) ? fs.ls(directory) : [],
      ),
    removeFiles: names =>
      wrapErrors('storage_failed', async () => {
        await Promise.all(names.map(name => removePath(getPath(name))));
      }),
  };
}
