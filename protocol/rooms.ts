import { z } from 'zod';
import { limitedText, TEXT_LIMITS } from '@/domain/text';
import type { PoseMessage } from './pose';
import { tidyRoomCode } from './roomCode';
import { idSchema, scriptSnapshotSchema, type ScriptSnapshot } from './snapshot';

const MAX_TYPED_CODE_LENGTH = 100;

const nicknameSchema = z
  .string()
  .transform((typed) => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .pipe(limitedText(TEXT_LIMITS.nickname))
  .nullish();

/** The body of each event that a client may send and have acknowledged. */
export const REQUEST_SCHEMAS = {
  'room:create': z.object({ scriptSnapshot: scriptSnapshotSchema, nickname: nicknameSchema }),
  'room:join': z.object({
    code: z.string().max(MAX_TYPED_CODE_LENGTH).transform(tidyRoomCode),
    nickname: nicknameSchema,
  }),
  /** A null `roleId` gives the role up. With `puppetId`, the member's own puppet plays it. */
  'room:claimRole': z.object({ roleId: idSchema.nullable(), puppetId: idSchema.nullish() }),
  /** `ready: false` says that the member is loading again, as when new art arrives. */
  'room:ready': z.object({ ready: z.boolean().default(true) }),
  'room:start': z.object({}),
  /** `isCurtainDown` says that the play has reached its end in that scene. The room stays open. */
  'room:scene': z.object({ sceneId: idSchema, isCurtainDown: z.boolean().default(false) }),
  'room:remove': z.object({ memberId: idSchema }),
  'room:leave': z.object({}),
};

export type RequestName = keyof typeof REQUEST_SCHEMAS;
export type RequestBody<Name extends RequestName> = z.input<(typeof REQUEST_SCHEMAS)[Name]>;

interface Answers {
  'room:create': { code: string };
  'room:join': { scriptSnapshot: ScriptSnapshot };
}
export type Answer<Name extends RequestName> = Name extends keyof Answers ? Answers[Name] : object;

export interface RoomMember {
  memberId: string;
  nickname: string;
  roleId: string | null;
  connected: boolean;
  ready: boolean;
}

export interface RoomState {
  code: string;
  hostId: string;
  state: 'lobby' | 'performing' | 'ended';
  currentSceneId: string;
  isCurtainDown: boolean;
  /** In the order they came in, so the host is first. */
  members: RoomMember[];
  /** The script's roles. `puppetId` is the puppet that plays now, which may be its player's own. */
  roles: ScriptSnapshot['roles'];
  assetIds: string[];
  /** By asset id, a number that changes when the asset is replaced. */
  assetVersions: Record<string, number>;
}

export const END_MESSAGES = {
  host_left: 'The host has closed the room.',
  host_lost: 'The host’s phone has lost its connection.',
  removed: 'The host has removed you from the room.',
  expired: 'The room has been open for as long as a room can be.',
  server_stopped: 'The server has stopped. Open a new room in a moment.',
} as const;
export type EndReason = keyof typeof END_MESSAGES;

export interface RoomEnded {
  code: string;
  reason: EndReason;
}

export interface ServerEvents {
  'room:state': (state: RoomState) => void;
  'room:ended': (ended: RoomEnded) => void;
  pose: (pose: PoseMessage) => void;
}

/** Where a puppet's vectors (under its puppet id) or a backdrop (under its scene id) are kept. */
export function assetPath(code: string, assetId: string): string {
  return `/rooms/${code}/assets/${assetId}`;
}
