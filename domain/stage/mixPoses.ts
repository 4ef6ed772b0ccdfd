import { mix } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { Pose } from '@/types/pose';
import { PART_KINDS } from '@/types/puppet';

const UNSEEN_STAGE_SHARE = 0.0001;
const UNSEEN_DEGREES = 0.05;

/** The pose that lies `share` of the way from one to another. Flips happen at once. */
export function mixPoses(from: Pose, to: Pose, share: number): Pose {
  const angles = { ...to.angles };
  for (const kind of PART_KINDS) angles[kind] = mix(from.angles[kind], to.angles[kind], share);
  return { ...to, x: mix(from.x, to.x, share), y: mix(from.y, to.y, share), angles };
}

/** Whether two poses differ by less than any screen could show. */
export function looksAlike(a: Pose, b: Pose): boolean {
  return (
    a.facing === b.facing &&
    a.headTurned === b.headTurned &&
    distance(a, b) < UNSEEN_STAGE_SHARE &&
    PART_KINDS.every((kind) => Math.abs(a.angles[kind] - b.angles[kind]) < UNSEEN_DEGREES)
  );
}
