import { z } from 'zod';
import { clamp } from '@/domain/numbers';
import { MAX_JOINT_DEGREES } from '@/domain/puppet/skeleton';
import { PART_KINDS } from '@/types/puppet';

const degrees = z.number().min(-360).max(360).optional();
const share = z.number().min(0).max(1);

/** What a player sends. A joint that is left out is at rest. */
export const sentPoseSchema = z.object({
  /** Milliseconds on the sender's own clock. Compare it only with that sender's other poses. */
  t: z.number(),
  x: share,
  y: share,
  angles: z.object({
    head: degrees,
    torso: degrees,
    upperArmL: degrees,
    upperArmR: degrees,
    forearmL: degrees,
    forearmR: degrees,
    legs: degrees,
  }),
  facing: z.literal([1, -1]).optional(),
  headTurned: z.boolean().optional(),
});
export type SentPose = z.infer<typeof sentPoseSchema>;

/** What the others receive. The server, never the sender, says whose pose it is. */
export interface PoseMessage extends SentPose {
  memberId: string;
  roleId: string;
}

const STEPS_A_DEGREE = 10;
const STEPS_ACROSS_STAGE = 10_000;

function roundTo(steps: number, value: number): number {
  return Math.round(value * steps) / steps;
}

/** Holds each joint to its range, and rounds off digits that no screen shows. */
export function roundPose(pose: SentPose): SentPose {
  const angles: SentPose['angles'] = {};
  for (const kind of PART_KINDS) {
    const angle = pose.angles[kind];
    if (angle === undefined) continue;
    angles[kind] = roundTo(STEPS_A_DEGREE, clamp(angle, -MAX_JOINT_DEGREES, MAX_JOINT_DEGREES));
  }
  return {
    t: Math.round(pose.t),
    x: roundTo(STEPS_ACROSS_STAGE, pose.x),
    y: roundTo(STEPS_ACROSS_STAGE, pose.y),
    angles,
    facing: pose.facing,
    headTurned: pose.headTurned,
  };
}
