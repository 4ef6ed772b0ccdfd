import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/types/services';
import type { SaveStore } from './saveStore';

export type TakeStore = StoreApi<object>;

export async function openTakeStore(_services: Services, _saves: SaveStore): Promise<TakeStore> {
  return createStore(() => ({}));
}
