import { REST_POSE } from '@/domain/puppet/skeleton';
import { remember } from '@/domain/remember';
import { createPoseBuffer, type PoseBuffer } from '@/domain/stage/poseBuffer';
import type { PoseMessage } from '@/protocol/pose';
import type { RoomMember } from '@/protocol/rooms';
import type { PoseReader } from '@/types/stage';

/** How the others' puppets move. It changes many times a second, so it is no React state. */
export interface RemotePoses {
  add: (message: PoseMessage) => void;
  read: PoseReader;
  /** Lets each role rest whose player has gone, fallen silent or taken another. */
  keepPlayers: (members: RoomMember[]) => void;
}

export function createRemotePoses(): RemotePoses {
  const byRoleId = new Map<string, { memberId: string; buffer: PoseBuffer }>();

  return {
    add({ memberId, roleId, t, x, y, angles, facing = 1, headTurned = false }) {
      const player = remember(byRoleId, roleId, () => ({ memberId, buffer: createPoseBuffer() }));
      const pose = { x, y, angles: { ...REST_POSE.angles, ...angles }, facing, headTurned };
      player.buffer.add(pose, t, performance.now());
    },
    read: (roleId, nowMs) => byRoleId.get(roleId)?.buffer.read(nowMs) ?? null,
    keepPlayers(members) {
      for (const [roleId, { memberId }] of byRoleId) {
        const player = members.find((member) => member.roleId === roleId && member.connected);
        if (player?.memberId !== memberId) byRoleId.delete(roleId);
      }
    },
  };
}
