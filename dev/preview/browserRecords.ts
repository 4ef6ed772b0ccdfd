import type { RecordStorage, SecretStore } from '@/types/services';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

// AsyncStorage's own web version sits on localStorage, which one dense puppet would fill.
const table = createStore('lamphide-records', 'records');

export const browserRecords: RecordStorage = {
  getAllKeys: () => keys<string>(table),
  getItem: async (key) => (await get<string>(key, table)) ?? null,
  setItem: (key, value) => set(key, value, table),
  multiRemove: (removed) => delMany([...removed], table),
};

// Kept by tab, so that two tabs can join one room as two members.
export const browserSecrets: SecretStore = {
  get: async (key) => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};
