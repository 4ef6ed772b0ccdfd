import {
  LOBBY_HOST_SILENCE_MS,
  MIN_MEMBERS,
  ROOM_LIFETIME_MS,
  SHOW_HOST_SILENCE_MS,
} from '@/protocol/limits';
import type { EndReason, RoomState } from '@/protocol/rooms';
import { scenesInOrder, type ScriptSnapshot } from '@/protocol/snapshot';
import { Refused } from '../refusal';
import type { RoomArt } from './roomArt';
import type { Seat } from './seat';

export interface Room {
  code: string;
  script: ScriptSnapshot;
  host: Seat;
  /** By member id, in the order they came in. */
  seats: Map<string, Seat>;
  removedIds: Set<string>;
  art: RoomArt;
  openedAtMs: number;
  isPerforming: boolean;
  currentSceneId: string;
  isCurtainDown: boolean;
}

export function newRoom(
  opening: Pick<Room, 'code' | 'script' | 'host' | 'art' | 'openedAtMs'>,
): Room {
  return {
    ...opening,
    seats: new Map(),
    removedIds: new Set(),
    isPerforming: false,
    currentSceneId: scenesInOrder(opening.script)[0].id,
    isCurtainDown: false,
  };
}

function playerOf(room: Room, roleId: string): Seat | undefined {
  return [...room.seats.values()].find((seat) => seat.roleId === roleId);
}

export function claimRole(
  room: Room,
  seat: Seat,
  roleId: string | null,
  puppetId: string | null,
): void {
  if (roleId) {
    if (!room.script.roles.some(({ id }) => id === roleId)) throw new Refused('bad_request');
    if ((playerOf(room, roleId) ?? seat) !== seat) throw new Refused('role_taken');
  }
  const ownPuppetId = roleId && puppetId;
  if (seat.puppetId && seat.puppetId !== ownPuppetId) {
    room.art.withdraw(seat.connection.memberId, seat.puppetId);
  }
  seat.roleId = roleId;
  seat.puppetId = ownPuppetId;
}

export function startShow(room: Room): void {
  const present = [...room.seats.values()].filter((seat) => seat.isConnected);
  if (present.length < MIN_MEMBERS) throw new Refused('too_few_members');
  room.isPerforming = true;
}

export function changeScene(room: Room, sceneId: string, isCurtainDown: boolean): void {
  if (!room.script.scenes.some(({ id }) => id === sceneId)) throw new Refused('bad_request');
  room.currentSceneId = sceneId;
  room.isCurtainDown = isCurtainDown;
}

export function reasonToEnd(room: Room, nowMs: number): EndReason | null {
  if (nowMs - room.openedAtMs >= ROOM_LIFETIME_MS) return 'expired';
  const patienceMs = room.isPerforming ? SHOW_HOST_SILENCE_MS : LOBBY_HOST_SILENCE_MS;
  return nowMs - room.host.connection.heardAtMs >= patienceMs ? 'host_lost' : null;
}

export function stateOf(room: Room): RoomState {
  const assetVersions = room.art.versions();
  return {
    code: room.code,
    hostId: room.host.connection.memberId,
    state: room.isPerforming ? 'performing' : 'lobby',
    currentSceneId: room.currentSceneId,
    isCurtainDown: room.isCurtainDown,
    members: [...room.seats].map(([memberId, seat]) => ({
      memberId,
      nickname: seat.nickname,
      roleId: seat.roleId,
      connected: seat.isConnected,
      ready: seat.isReady,
    })),
    roles: room.script.roles.map((role) => ({
      ...role,
      puppetId: playerOf(room, role.id)?.puppetId ?? role.puppetId,
    })),
    assetIds: Object.keys(assetVersions),
    assetVersions,
  };
}
