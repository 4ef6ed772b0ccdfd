import type { FileStore } from '@/types/services';

export function pathsUnder(paths: Iterable<string>, target: string): string[] {
  return [...paths].filter(
    (path) => target === '' || path === target || path.startsWith(`${target}/`),
  );
}

export function namesIn(paths: Iterable<string>, folder: string): string[] {
  const depth = folder === '' ? 0 : folder.split('/').length;
  return [...new Set(pathsUnder(paths, folder).flatMap((path) => path.split('/')[depth] ?? []))];
}

export interface MemoryFiles extends FileStore {
  contents: Map<string, Uint8Array>;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    async write(path, bytes) {
      contents.set(path, bytes);
    },
    async read(path) {
      const bytes = contents.get(path);
      if (!bytes) throw new Error(`No file at ${path}`);
      return bytes;
    },
    async remove(target) {
      for (const path of pathsUnder(contents.keys(), target)) contents.delete(path);
    },
    list: async (folder) => namesIn(contents.keys(), folder),
    uriOf: (path) => `file:///documents/${path}`,
  };
}
