import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RoomServer } from '@/api/rooms/roomServer';
import type { Enter } from '@/api/rooms/seat';
import { tidyRoomCode } from '@/protocol/roomCode';
import { artIdsOf } from '@/protocol/snapshot';
import type { Script } from '@/types/script';
import type { FileStore } from '@/types/services';
import type { PuppetStore } from '../puppetStore';
import { prepareToHost, puppetSource } from './hosting';
import { startVisit, type Visit } from './visit';

/** Each action that can be refused rejects with words for the user. */
export interface RoomStoreState {
  /** The room that this phone is in, or has just seen end. */
  visit: Visit | null;
  host: (script: Script, nickname: string) => Promise<void>;
  join: (typedCode: string, nickname: string) => Promise<void>;
  /** Goes back into a room after the link to it was given up. */
  rejoin: () => Promise<void>;
  /** With `ownPuppetId`, that puppet of this phone's plays the role, and is shared. */
  claimRole: (roleId: string | null, ownPuppetId?: string) => Promise<void>;
  leave: () => void;
}

export type RoomStore = StoreApi<RoomStoreState>;

function joining(code: string, nickname?: string): Enter {
  return async (request) => ({
    code,
    script: (await request('room:join', { code, nickname })).scriptSnapshot,
  });
}

export function createRoomStore(
  server: RoomServer,
  puppets: PuppetStore,
  files: FileStore,
): RoomStore {
  let wanted: Promise<Visit> | null = null;

  return createStore<RoomStoreState>((set, get) => {
    async function begin(enter: Enter, ownArt: Visit['ownArt']): Promise<void> {
      const starting = (wanted = startVisit(server, enter, ownArt));
      const visit = await starting;
      // The user may have gone back while the server was answering.
      if (wanted === starting) set({ visit });
      else visit.leave();
    }

    return {
      visit: null,

      host(script, nickname) {
        const { snapshot, art } = prepareToHost(script, puppets, files);
        return begin(async (request) => {
          const { code } = await request('room:create', { scriptSnapshot: snapshot, nickname });
          return { code, script: snapshot };
        }, art);
      },

      join: (typedCode, nickname) => begin(joining(tidyRoomCode(typedCode), nickname), new Map()),

      async rejoin() {
        const { visit } = get();
        if (visit) await begin(joining(visit.code), visit.ownArt);
      },

      async claimRole(roleId, puppetId) {
        const { visit } = get();
        if (!visit) return;
        if (puppetId && !artIdsOf(visit.script).includes(puppetId)) {
          visit.ownArt.set(puppetId, puppetSource(puppets, puppetId));
        }
        await visit.request('room:claimRole', { roleId, puppetId });
      },

      leave() {
        wanted = null;
        get().visit?.leave();
        set({ visit: null });
      },
    };
  });
}
