import { randomUUID } from 'node:crypto';
import type { NetworkState, RecordStorage, SecretStore, Services } from '@/types/services';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';

interface Contents {
  contents: Map<string, string>;
}

/** A phone held in memory, for tests and benchmarks. Its camera is refused. */
export interface MemoryServices extends Services {
  records: RecordStorage & Contents;
  files: MemoryFiles;
  secrets: SecretStore & Contents;
  network: NetworkState & { setOnline: (isOnline: boolean) => void };
  /** Each address or text that was handed to the share sheet. */
  shared: string[];
}

function createMemoryRecords(): MemoryServices['records'] {
  const contents = new Map<string, string>();
  return {
    contents,
    getAllKeys: async () => [...contents.keys()],
    getItem: async (key) => contents.get(key) ?? null,
    setItem: async (key, value) => void contents.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => contents.delete(key)),
  };
}

function createMemorySecrets(): MemoryServices['secrets'] {
  const { contents, getItem, setItem, multiRemove } = createMemoryRecords();
  return { contents, get: getItem, set: setItem, remove: (key) => multiRemove([key]) };
}

function createMemoryNetwork(): MemoryServices['network'] {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    watch(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

// Nothing listens on port 1, so by default the server cannot be reached.
export function createMemoryServices(serverUrl = 'http://127.0.0.1:1'): MemoryServices {
  const shared: string[] = [];
  const share = async (item: string): Promise<void> => void shared.push(item);
  return {
    serverUrl,
    records: createMemoryRecords(),
    files: createMemoryFiles(),
    secrets: createMemorySecrets(),
    network: createMemoryNetwork(),
    camera: {
      getAccess: async () => 'refused',
      requestAccess: async () => 'refused',
      View: () => null,
    },
    sharing: { shareFile: share, shareText: share },
    shared,
    captureView: () => Promise.reject(new Error('A phone in memory has no screen.')),
    openSystemSettings: async () => {},
    createId: randomUUID,
  };
}
