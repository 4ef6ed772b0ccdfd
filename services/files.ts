import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/types/services';

// A folder of our own, so that deleting everything spares what libraries keep beside it.
const ROOT = 'lamphide';

const fileAt = (path: string): File => new File(Paths.document, ROOT, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, ROOT, path);

export const phoneFiles: FileStore = {
  async write(path, bytes) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  read: (path) => fileAt(path).bytes(),

  async remove(path) {
    // Each kind's `exists` is false for a path of the other kind.
    if (folderAt(path).exists) folderAt(path).delete();
    else if (fileAt(path).exists) fileAt(path).delete();
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  uriOf: (path) => fileAt(path).uri,
};
