import type { Facing } from '@/types/pose';

/** How far a figure backs away, as a share of the stage, before it turns round. */
const TURN_AFTER = 0.16;

export interface Heading {
  facing: Facing;
  /** The furthest that it has come in the way it faces. */
  furthestX: number;
}

export function opposite(facing: Facing): Facing {
  return facing === 1 ? -1 : 1;
}

export function walkTo(heading: Heading, x: number): Heading {
  const backedAway = (heading.furthestX - x) * heading.facing;
  if (backedAway > TURN_AFTER) return { facing: opposite(heading.facing), furthestX: x };
  return backedAway < 0 ? { ...heading, furthestX: x } : heading;
}
