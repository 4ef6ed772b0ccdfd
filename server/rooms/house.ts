import { randomInt } from 'node:crypto';
import { MAX_MEMBERS, MAX_SNAPSHOT_BYTES } from '@/protocol/limits';
import { ROOM_CODE_ALPHABET, ROOM_CODE_LENGTH } from '@/protocol/roomCode';
import type { EndReason, ServerEvents } from '@/protocol/rooms';
import { artIdsOf, type ScriptSnapshot } from '@/protocol/snapshot';
import type { Identity } from '../auth/identify';
import type { ServerLimits } from '../limits';
import { Refused } from '../refusal';
import { newRoom, reasonToEnd, stateOf, type Room } from './room';
import { createRoomArt } from './roomArt';
import { isAlive, newSeat, type Connection, type Seat } from './seat';

/** How the rules reach phones. They know nothing else about sockets. */
export interface Messenger {
  send: <Event extends keyof ServerEvents>(
    to: Connection[],
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ) => void;
  hangUp: (connection: Connection) => void;
}

export interface Place {
  room: Room;
  seat: Seat;
}

/** Every live room, and who sits where. A member sits in one room at a time. */
export interface House {
  placeOf: (member: Pick<Identity, 'tokenHash'>) => Place | undefined;
  open: (host: Connection, nickname: string, script: ScriptSnapshot) => Room;
  /** Seats a newcomer, or gives a member their seat back. */
  admit: (connection: Connection, nickname: string, code: string) => Room;
  leave: (member: Identity) => void;
  expel: (room: Room, memberId: string) => void;
  /** Tells every member how the room stands. */
  announce: (room: Room) => void;
  /** Call it several times a second: it notices silence, and ends the rooms that are over. */
  review: () => void;
  close: () => void;
}

function randomCode(): string {
  const pick = (): string => ROOM_CODE_ALPHABET[randomInt(ROOM_CODE_ALPHABET.length)];
  return Array.from({ length: ROOM_CODE_LENGTH }, pick).join('');
}

export function connectionsIn(room: Room): Connection[] {
  return [...room.seats.values()].map((seat) => seat.connection);
}

export function createHouse(messenger: Messenger, now: () => number, limits: ServerLimits): House {
  const rooms = new Map<string, Room>();
  const placesByTokenHash = new Map<string, Place>();
  const artBudget = { freeBytes: limits.artBytes };

  const placeOf: House['placeOf'] = ({ tokenHash }) => placesByTokenHash.get(tokenHash);

  function announce(room: Room): void {
    messenger.send(connectionsIn(room), 'room:state', stateOf(room));
  }

  function end(room: Room, reason: EndReason): void {
    messenger.send(connectionsIn(room), 'room:ended', { code: room.code, reason });
    connectionsIn(room).forEach(({ tokenHash }) => placesByTokenHash.delete(tokenHash));
    room.art.clear();
    rooms.delete(room.code);
  }

  function leave(member: Identity): void {
    const place = placeOf(member);
    if (!place) return;
    const { room, seat } = place;
    if (seat === room.host) return end(room, 'host_left');
    placesByTokenHash.delete(member.tokenHash);
    room.seats.delete(member.memberId);
    room.art.withdraw(member.memberId);
    announce(room);
  }

  function sit(room: Room, seat: Seat): Room {
    room.seats.set(seat.connection.memberId, seat);
    placesByTokenHash.set(seat.connection.tokenHash, { room, seat });
    announce(room);
    return room;
  }

  function open(connection: Connection, nickname: string, script: ScriptSnapshot): Room {
    const isTooLarge = Buffer.byteLength(JSON.stringify(script)) > MAX_SNAPSHOT_BYTES;
    if (isTooLarge) throw new Refused('script_too_large');
    if (rooms.size >= limits.rooms) throw new Refused('server_full');
    leave(connection);

    let code = randomCode();
    while (rooms.has(code)) code = randomCode();
    const host = newSeat(connection, nickname || 'Host');
    const art = createRoomArt(artBudget, connection.memberId, new Set(artIdsOf(script)));
    const room = newRoom({ code, script, host, art, openedAtMs: now() });
    rooms.set(code, room);
    return sit(room, host);
  }

  function admit(connection: Connection, nickname: string, code: string): Room {
    const room = rooms.get(code);
    if (!room) throw new Refused('bad_code');
    const seat = room.seats.get(connection.memberId);
    if (seat) {
      // The newest connection wins: the older one may be half open, and never close by itself.
      if (seat.connection !== connection) messenger.hangUp(seat.connection);
      seat.connection = connection;
      seat.isConnected = true;
      seat.nickname = nickname || seat.nickname;
      return sit(room, seat);
    }
    if (room.removedIds.has(connection.memberId)) throw new Refused('removed');
    if (room.seats.size >= MAX_MEMBERS) throw new Refused('room_full');
    leave(connection);
    return sit(room, newSeat(connection, nickname || 'Guest'));
  }

  function expel(room: Room, memberId: string): void {
    const seat = room.seats.get(memberId);
    if (seat === room.host) throw new Refused('bad_request');
    if (!seat) return;
    room.removedIds.add(memberId);
    messenger.send([seat.connection], 'room:ended', { code: room.code, reason: 'removed' });
    leave(seat.connection);
  }

  function review(room: Room): void {
    const reason = reasonToEnd(room, now());
    if (reason) return end(room, reason);
    for (const seat of room.seats.values()) {
      if (seat.isConnected === isAlive(seat.connection, now())) continue;
      seat.isConnected = !seat.isConnected;
      announce(room);
    }
  }

  return {
    placeOf,
    open,
    admit,
    leave,
    expel,
    announce,
    review: () => rooms.forEach(review),
    close: () => rooms.forEach((room) => end(room, 'server_stopped')),
  };
}
