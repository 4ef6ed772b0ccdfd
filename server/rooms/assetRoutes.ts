import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MAX_ASSET_BYTES } from '@/protocol/limits';
import { tidyRoomCode } from '@/protocol/roomCode';
import { assetPath } from '@/protocol/rooms';
import { idSchema } from '@/protocol/snapshot';
import { bearerTokenOf, type Identify, type Identity } from '../auth/identify';
import { Refused } from '../refusal';
import type { House } from './house';
import type { Room } from './room';

interface AssetOptions {
  identify: Identify;
  house: House;
}

interface AssetRoute {
  Params: { code: string; id: string };
}

async function readBody({ raw }: FastifyRequest): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  try {
    for await (const chunk of raw) {
      byteCount += chunk.length;
      // The rest is read and dropped, or the sender would never get to hear the refusal.
      if (byteCount <= MAX_ASSET_BYTES) chunks.push(chunk);
    }
  } catch {
    throw new Refused('bad_request');
  }
  if (byteCount > MAX_ASSET_BYTES) throw new Refused('asset_too_large');
  return Buffer.concat(chunks);
}

export async function assetRoutes(
  app: FastifyInstance,
  { identify, house }: AssetOptions,
): Promise<void> {
  /** A stranger gets the same answer whether or not the room exists. */
  function roomOf(member: Identity, code: string): Room {
    const room = house.placeOf(member)?.room;
    if (room?.code !== tidyRoomCode(code)) throw new Refused('not_in_room');
    return room;
  }

  // An asset is bytes of any type, and none is read until its sender is known and has space.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => undefined);

  app.put<AssetRoute>(assetPath(':code', ':id'), async (request) => {
    const sender = await identify(bearerTokenOf(request));
    const { code, id } = request.params;
    const byteCount = Number(request.headers['content-length'] ?? MAX_ASSET_BYTES);
    const release = roomOf(sender, code).art.expect(sender.memberId, idSchema.parse(id), byteCount);
    const bytes = await readBody(request).finally(release);

    // Asked again, as the room may have ended while the bytes were on their way.
    const room = roomOf(sender, code);
    room.art.put(sender.memberId, id, bytes);
    house.announce(room);
    return {};
  });

  app.get<AssetRoute>(assetPath(':code', ':id'), async (request) => {
    const reader = await identify(bearerTokenOf(request));
    return roomOf(reader, request.params.code).art.get(request.params.id);
  });
}
