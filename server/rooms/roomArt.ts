import { MAX_ASSET_BYTES, MAX_ROOM_ASSET_BYTES, MAX_ROOM_ASSETS } from '@/protocol/limits';
import { Refused } from '../refusal';

/** The memory that all rooms' art shares. */
export interface ArtBudget {
  freeBytes: number;
}

interface Asset {
  senderId: string;
  bytes: Uint8Array;
  version: number;
}

/** One room's puppets and backdrops, held in memory as the bytes that were sent. */
export interface RoomArt {
  /** Holds space for an upload while it arrives, or refuses it. Returns the way to let go. */
  expect: (senderId: string, assetId: string, byteCount: number) => () => void;
  put: (senderId: string, assetId: string, bytes: Uint8Array) => void;
  get: (assetId: string) => Uint8Array;
  /** Drops what a member brought along, or one piece of it. The script's own art stays. */
  withdraw: (senderId: string, assetId?: string) => void;
  versions: () => Record<string, number>;
  clear: () => void;
}

/** Only the host may send the art that the script names, so no guest can take those ids first. */
export function createRoomArt(
  budget: ArtBudget,
  hostId: string,
  scriptArtIds: Set<string>,
): RoomArt {
  const assets = new Map<string, Asset>();
  let usedBytes = 0;
  let lastVersion = 0;

  const sizeOf = (assetId: string): number => assets.get(assetId)?.bytes.length ?? 0;

  function spend(byteCount: number): void {
    usedBytes += byteCount;
    budget.freeBytes -= byteCount;
  }

  function drop(assetId: string): void {
    spend(-sizeOf(assetId));
    assets.delete(assetId);
  }

  function check(senderId: string, assetId: string, byteCount: number): void {
    const ownerId = scriptArtIds.has(assetId) ? hostId : assets.get(assetId)?.senderId;
    const growth = byteCount - sizeOf(assetId);
    const isOneTooMany = !assets.has(assetId) && assets.size >= MAX_ROOM_ASSETS;
    if (ownerId && ownerId !== senderId) throw new Refused('not_sender');
    if (byteCount > MAX_ASSET_BYTES) throw new Refused('asset_too_large');
    if (isOneTooMany || usedBytes + growth > MAX_ROOM_ASSET_BYTES)
      throw new Refused('room_assets_full');
    if (growth > budget.freeBytes) throw new Refused('server_full');
  }

  return {
    expect(senderId, assetId, byteCount) {
      check(senderId, assetId, byteCount);
      spend(byteCount);
      return () => spend(-byteCount);
    },
    put(senderId, assetId, bytes) {
      check(senderId, assetId, bytes.length);
      spend(bytes.length - sizeOf(assetId));
      assets.set(assetId, { senderId, bytes, version: ++lastVersion });
    },
    get(assetId) {
      const asset = assets.get(assetId);
      if (!asset) throw new Refused('not_found');
      return asset.bytes;
    },
    withdraw(senderId, assetId) {
      for (const id of assetId ? [assetId] : assets.keys()) {
        if (assets.get(id)?.senderId === senderId && !scriptArtIds.has(id)) drop(id);
      }
    },
    versions: () => Object.fromEntries([...assets].map(([id, { version }]) => [id, version])),
    clear: () => [...assets.keys()].forEach(drop),
  };
}
