import { randomUUID } from 'node:crypto';
import { RoomError, roomErrorFrom } from '@/api/rooms/roomError';
import type { RoomServer } from '@/api/rooms/roomServer';
import type { RoomSocket } from '@/api/rooms/roomSocket';
import type { ServerEvents } from '@/protocol/rooms';
import { DEFAULT_LIMITS, type ServerLimits } from '@/server/limits';
import { Refused, toRefusal } from '@/server/refusal';
import { createHouse, type Messenger } from '@/server/rooms/house';
import { answerRequest, relayPose } from '@/server/rooms/requests';
import type { Connection } from '@/server/rooms/seat';

interface Line extends Connection {
  listeners?: ServerEvents;
  onDrop?: () => void;
}

async function refusing<Result>(work: () => Result) {
  try {
    return await Promise.resolve().then(work);
  } catch (error) {
    throw roomErrorFrom(toRefusal(error));
  }
}

/** The server's own room rules, with no socket, database or real time. */
export function createInProcessRooms(limits: Partial<ServerLimits> = {}) {
  const lines = new Set<Line>();
  const silentIds = new Set<string>();
  let nowMs = 0;

  const carries = (line: Line) => line.isOpen && !silentIds.has(line.memberId);
  const messenger: Messenger = {
    send: (to: Line[], event, payload) =>
      to.filter(carries).forEach((line) => line.listeners?.[event](payload)),
    hangUp(line: Line) {
      if (line.isOpen) line.onDrop?.();
      line.isOpen = false;
    },
  };
  const house = createHouse(messenger, () => nowMs, { ...DEFAULT_LIMITS, ...limits });

  function connect(memberId: string): RoomSocket {
    const line: Line = {
      id: randomUUID(),
      memberId,
      tokenHash: memberId,
      heardAtMs: nowMs,
      isOpen: true,
    };
    lines.add(line);
    return {
      memberId,
      request: (name, body) => refusing(() => answerRequest(house, line, name, body)),
      sendPose: (pose) => relayPose(house, messenger, line, pose),
      listen: (listeners) => (line.listeners = listeners),
      onDrop: (listener) => (line.onDrop = listener),
      close: () => (line.isOpen = false),
    };
  }

  function addPhone() {
    const memberId = randomUUID();
    function myRoom() {
      const place = house.placeOf({ tokenHash: memberId });
      if (!place) throw new Refused('not_in_room');
      return place.room;
    }
    const server: RoomServer = {
      async connect() {
        if (silentIds.has(memberId)) throw new RoomError('unreachable');
        return connect(memberId);
      },
      putAsset: (_code, id, bytes) =>
        refusing(() => {
          myRoom().art.put(memberId, id, bytes);
          house.announce(myRoom());
        }),
      getAsset: (_code, id) => refusing(() => myRoom().art.get(id)),
    };
    return {
      ...server,
      /** The phone notices at once. The server only stops hearing it. */
      loseNetwork() {
        silentIds.add(memberId);
        lines.forEach((line) => line.memberId === memberId && line.onDrop?.());
      },
      regainNetwork: () => silentIds.delete(memberId),
    };
  }

  return {
    addPhone,
    /** Moves the server's clock on. Each phone that has a network answers its pings meanwhile. */
    pass(durationMs: number) {
      nowMs += durationMs;
      [...lines].filter(carries).forEach((line) => (line.heardAtMs = nowMs));
      house.review();
    },
  };
}
