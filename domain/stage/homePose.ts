import { REST_POSE } from '@/domain/puppet/skeleton';
import type { Pose } from '@/types/pose';

/** A small cast stands this far apart, as a share of the stage; a large one takes all of it. */
const WIDEST_GAP = 0.44;

/** Where a role stands while nobody moves it: in a centred row, facing the middle. */
export function homePose(place: number, castSize: number): Pose {
  const gap = Math.min(WIDEST_GAP, 1 / (castSize - 1));
  const fromMiddle = place - (castSize - 1) / 2;
  return { ...REST_POSE, x: 0.5 + fromMiddle * gap, facing: fromMiddle > 0 ? -1 : 1 };
}
