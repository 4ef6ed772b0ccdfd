import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PuppetSummary } from '@/types/puppet';
import type { Services } from '@/types/services';
import type { SaveStore } from './saveStore';

export interface PuppetState {
  puppets: PuppetSummary[];
}

export type PuppetStore = StoreApi<PuppetState>;

export async function openPuppetStore(
  _services: Services,
  _saves: SaveStore,
): Promise<PuppetStore> {
  return createStore<PuppetState>(() => ({ puppets: [] }));
}
