import { mix } from '@/domain/numbers';
import type { Pose } from '@/types/pose';
import { PART_KINDS } from '@/types/puppet';

/** The pose that lies `share` of the way from one to another. Flips happen at once. */
export function mixPoses(from: Pose, to: Pose, share: number): Pose {
  const angles = { ...to.angles };
  for (const kind of PART_KINDS) angles[kind] = mix(from.angles[kind], to.angles[kind], share);
  return { ...to, x: mix(from.x, to.x, share), y: mix(from.y, to.y, share), angles };
}
