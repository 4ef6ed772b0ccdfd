import { createRoomServer } from '@/api/rooms/roomServer';
import { createServerClient } from '@/api/serverClient';
import type { Services } from '@/types/services';
import { createBackdropStore, type BackdropStore } from './backdropStore';
import { openPuppetStore, type PuppetStore } from './puppetStore';
import { createRoomStore, type RoomStore } from './room/roomStore';
import { createSaveStore, type SaveStore } from './saveStore';
import { openScriptStore, type ScriptStore } from './scriptStore';
import { openSettingsStore, type SettingsStore } from './settingsStore';
import { openTakeStore, type TakeStore } from './takeStore';

export interface Stores {
  saves: SaveStore;
  settings: SettingsStore;
  puppets: PuppetStore;
  scripts: ScriptStore;
  backdrops: BackdropStore;
  takes: TakeStore;
  room: RoomStore;
}

/** Reads what is on the phone and builds every store on it. It makes no request. */
export async function openStores(services: Services): Promise<Stores> {
  const saves = createSaveStore();
  const server = createServerClient(services);
  const [settings, puppets, scripts, takes] = await Promise.all([
    openSettingsStore(services, saves),
    openPuppetStore(services, saves),
    openScriptStore(services, saves),
    openTakeStore(services, saves),
  ]);
  const backdrops = createBackdropStore(services, server, scripts);
  const room = createRoomStore(createRoomServer(server), puppets, services.files);
  return { saves, settings, puppets, scripts, backdrops, takes, room };
}
