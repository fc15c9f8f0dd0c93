import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

const TEMPORARY_FILE_NAME = 'write.tmp';

/** Files in the system's cache directory, which device backups leave out. */
export function createDeviceFileStore(): FileStore {
  const directory = new Directory(Paths.cache, 'data');

  return {
    async read(name) {
      const file = new File(directory, name);
      return file.exists ? file.text() : null;
    },
    // Synchronous from start to end, so no two writes use the temporary file at once.
    async write(name, text) {
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(text);
      temporaryFile.moveSync(new File(directory, name), { overwrite: true });
    },
    async delete(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    async list() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((file) => file.name !== TEMPORARY_FILE_NAME)
        .map((file) => ({ name: file.name, byteCount: file.size ?? 0 }));
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
