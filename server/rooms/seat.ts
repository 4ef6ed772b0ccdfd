import { MEMBER_SILENCE_MS, POSES_A_SECOND } from '@/protocol/limits';
import type { Identity } from '../auth/identify';

/** A link that has stalled for a second delivers this many poses at once, through no fault. */
const POSE_BURST = POSES_A_SECOND;

/** One phone's link to the server. Whatever carries it keeps `heardAtMs` up to date. */
export interface Connection extends Identity {
  id: string;
  heardAtMs: number;
  isOpen: boolean;
}

/** A member's place in a room. It outlasts any one connection. */
export interface Seat {
  connection: Connection;
  nickname: string;
  roleId: string | null;
  /** The member's own puppet, when it plays their role. */
  puppetId: string | null;
  /** As the room was last told. */
  isConnected: boolean;
  isReady: boolean;
  /** When the poses that it has sent would all have been due, at the allowed rate. */
  posesDueAtMs: number;
}

export function newSeat(connection: Connection, nickname: string): Seat {
  return {
    connection,
    nickname,
    roleId: null,
    puppetId: null,
    isConnected: true,
    isReady: false,
    posesDueAtMs: 0,
  };
}

export function isAlive({ isOpen, heardAtMs }: Connection, nowMs: number): boolean {
  return isOpen && nowMs - heardAtMs < MEMBER_SILENCE_MS;
}

/** Counts a pose against the seat's rate, unless it is one too many. */
export function admitPose(seat: Seat, nowMs: number): boolean {
  const gapMs = 1000 / POSES_A_SECOND;
  const dueAtMs = Math.max(seat.posesDueAtMs, nowMs);
  if (Math.round((dueAtMs - nowMs) / gapMs) >= POSE_BURST) return false;
  seat.posesDueAtMs = dueAtMs + gapMs;
  return true;
}
