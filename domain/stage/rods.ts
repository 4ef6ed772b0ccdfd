import type { Facing, Pose } from '@/types/pose';
import { type Heading, opposite, walkTo } from './heading';
import { mixPoses } from './mixPoses';
import { stepSwing, stillSwing, withSwing } from './swing';

/** Even a hand that appears at the far side takes this long to bring a puppet across the stage. */
const QUICKEST_CROSSING_MS = 400;

/** What lies between a performer and a puppet: told where to go now and then, it moves all the time. */
export interface Rods {
  /** Heads for a pose, to be there when the next is due. The pose's own facing is ignored. */
  aim: (pose: Pose, dueInMs: number) => void;
  face: (facing: Facing) => void;
  /** Turns round on the spot. A bow turns with it. */
  turn: () => void;
  /** The pose that it is heading for. */
  aimed: () => Pose;
  /** Moves on by one display frame, and gives the pose to show. */
  step: (elapsedMs: number) => Pose;
}

export function createRods(start: Pose): Rods {
  let held = start;
  let target = start;
  let leftMs = 0;
  let heading: Heading = { facing: start.facing, furthestX: start.x };
  let swing = stillSwing(start);

  return {
    aim(pose, dueInMs) {
      target = pose;
      leftMs = Math.max(dueInMs, Math.abs(pose.x - held.x) * QUICKEST_CROSSING_MS);
      heading = walkTo(heading, pose.x);
    },

    face(facing) {
      heading = { facing, furthestX: target.x };
    },

    turn() {
      heading = { facing: opposite(heading.facing), furthestX: target.x };
      target = { ...target, angles: { ...target.angles, torso: -target.angles.torso } };
    },
    aimed: () => ({ ...target, facing: heading.facing }),

    step(elapsedMs) {
      const reached = leftMs > elapsedMs ? mixPoses(held, target, elapsedMs / leftMs) : target;
      held = { ...reached, facing: heading.facing };
      leftMs = Math.max(0, leftMs - elapsedMs);
      swing = stepSwing(swing, held, elapsedMs);
      return withSwing(held, swing);
    },
  };
}
