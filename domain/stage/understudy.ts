import { clamp } from '@/domain/numbers';
import type { Pose } from '@/types/pose';
import { mixPoses } from './mixPoses';

const HANDOVER_MS = 400;

/** Given a player's pose, or null while they have none, it gives the pose to show. */
export type Understudy = (played: Pose | null, home: Pose, elapsedMs: number) => Pose;

/** Eases someone else's puppet home when they stop playing, and out again when they resume. */
export function createUnderstudy(): Understudy {
  let last: Pose | null = null;
  let presence = 0;
  return (played, home, elapsedMs) => {
    last = played ?? last;
    presence = clamp(presence + (played ? elapsedMs : -elapsedMs) / HANDOVER_MS, 0, 1);
    return last && presence > 0 ? mixPoses(home, last, presence) : home;
  };
}
