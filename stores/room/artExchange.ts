import { RoomError } from '@/api/rooms/roomError';
import type { RoomServer } from '@/api/rooms/roomServer';
import { checkBackdrop } from '@/drawing/backdrop';
import { portraitUri } from '@/drawing/puppetPictures';
import { unpackPuppet } from '@/protocol/puppetAsset';
import type { RoomState } from '@/protocol/rooms';
import type { ScriptSnapshot } from '@/protocol/snapshot';
import type { ArtSource, RoomArt } from '@/types/room';

const DAMAGED = 'A puppet or backdrop is damaged, so it is left out.';

export const NO_ART: RoomArt = {
  puppets: new Map(),
  backdrops: new Map(),
  total: 0,
  failure: null,
};

export function countLoaded({ puppets, backdrops }: RoomArt): number {
  return puppets.size + backdrops.size;
}

/** Sends this phone's art to a room and fetches everyone else's, one piece at a time. */
export interface ArtExchange {
  follow: (room: RoomState) => void;
  retry: () => void;
  stop: () => void;
}

export function createArtExchange(
  server: RoomServer,
  script: ScriptSnapshot,
  ownArt: Map<string, ArtSource>,
  onChange: (art: RoomArt) => void,
): ArtExchange {
  const stopping = new AbortController();
  const puppets: RoomArt['puppets'] = new Map();
  const backdrops: RoomArt['backdrops'] = new Map();
  const failures = new Map<string, string>();
  const triedVersions = new Map<string, number | undefined>();
  let room: RoomState;
  let isWorking = false;

  /** Puppets come first, as the lobby shows them. */
  function neededIds(): Set<string> {
    const scenes = script.scenes.filter(
      ({ id, selectedBackdrop }) =>
        typeof selectedBackdrop === 'number' || room.assetIds.includes(id),
    );
    return new Set([
      ...room.roles.flatMap(({ puppetId }) => puppetId ?? []),
      ...scenes.map(({ id }) => id),
    ]);
  }

  function isDue(id: string): boolean {
    if (ownArt.has(id)) return !triedVersions.has(id);
    return room.assetIds.includes(id) && triedVersions.get(id) !== room.assetVersions[id];
  }

  async function obtain(id: string): Promise<Uint8Array> {
    const bytes = await ownArt.get(id)?.();
    if (!bytes) return server.getAsset(room.code, id, stopping.signal);
    await server.putAsset(room.code, id, bytes, stopping.signal);
    return bytes;
  }

  function keep(id: string, bytes: Uint8Array): void {
    if (script.scenes.some((scene) => scene.id === id)) {
      checkBackdrop(bytes);
      backdrops.set(id, bytes);
    } else {
      const parts = unpackPuppet(bytes);
      puppets.set(id, { parts, portraitUri: portraitUri(parts) });
    }
  }

  function report(): void {
    if (stopping.signal.aborted) return;
    const needed = neededIds();
    for (const byId of [puppets, backdrops, failures, triedVersions]) {
      for (const id of byId.keys()) if (!needed.has(id)) byId.delete(id);
    }
    const [failure = null] = failures.values();
    onChange({
      puppets: new Map(puppets),
      backdrops: new Map(backdrops),
      total: needed.size,
      failure,
    });
  }

  async function loadNext(): Promise<void> {
    report();
    const id = [...neededIds()].find(isDue);
    if (!id || isWorking || stopping.signal.aborted) return;
    isWorking = true;
    triedVersions.set(id, room.assetVersions[id]);
    failures.delete(id);
    try {
      keep(id, await obtain(id));
    } catch (error) {
      failures.set(id, error instanceof RoomError ? error.message : DAMAGED);
    }
    isWorking = false;
    return loadNext();
  }

  return {
    follow(state) {
      room = state;
      void loadNext();
    },
    retry() {
      for (const id of failures.keys()) triedVersions.delete(id);
      failures.clear();
      void loadNext();
    },
    stop: () => stopping.abort(),
  };
}
