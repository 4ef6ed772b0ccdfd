import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServerClient } from '@/api/serverClient';
import type { Services } from '@/types/services';
import type { PuppetStore } from './puppetStore';

export type RoomStore = StoreApi<object>;

export function createRoomStore(
  _services: Services,
  _server: ServerClient,
  _puppets: PuppetStore,
): RoomStore {
  return createStore(() => ({}));
}
