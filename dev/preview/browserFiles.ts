import type { FileStore } from '@/types/services';
import { createStore, delMany, entries, get, set } from 'idb-keyval';
import { namesIn, pathsUnder } from '@/dev/memory/memoryFiles';

const table = createStore('lamphide-files', 'files');

// The file's name rides in the fragment, so that sharing can name its download.
function addressOf(path: string, bytes: Uint8Array): string {
  const name = encodeURIComponent(path.split('/').at(-1) ?? path);
  return `${URL.createObjectURL(new Blob([bytes.slice()]))}#${name}`;
}

/** Files in IndexedDB, each with a blob address for as long as the page is open. */
export async function openBrowserFiles(): Promise<FileStore> {
  const stored = await entries<string, Uint8Array>(table);
  const addresses = new Map(stored.map(([path, bytes]) => [path, addressOf(path, bytes)]));

  return {
    async write(path, bytes) {
      await set(path, bytes, table);
      addresses.set(path, addressOf(path, bytes));
    },
    async read(path) {
      const bytes = await get<Uint8Array>(path, table);
      if (!bytes) throw new Error(`No file at ${path}`);
      return bytes;
    },
    async remove(target) {
      const paths = pathsUnder(addresses.keys(), target);
      await delMany(paths, table);
      paths.forEach((path) => addresses.delete(path));
    },
    list: async (folder) => namesIn(addresses.keys(), folder),
    uriOf: (path) => addresses.get(path) ?? '',
  };
}
