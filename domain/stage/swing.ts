import { clamp } from '@/domain/numbers';
import type { Pose } from '@/types/pose';

// One rule moves the forearms and the skirt. Each is a weight on a spring that chases what it hangs
// from, and its joint bends by however far the weight is behind.

const SPRING_RADIANS_A_SECOND = 10;
/** Under 1, so that a part swings a little past and back. */
const DAMPING = 0.4;
const LONGEST_STEP_MS = 8;

/** Crossing the whole stage pulls on a hanging part like a turn of this size. */
const WALK_DEGREES = 220;
const MAX_TRAIL_DEGREES = 40;
const MAX_SWAY_DEGREES = 8;
/** The share of the torso's tilt that the skirt follows. For the rest, it hangs straight. */
const SKIRT_TILT = 0.25;

interface Weight {
  degrees: number;
  degreesASecond: number;
}

type HangingKind = 'forearmL' | 'forearmR' | 'legs';
export type Swing = Record<HangingKind, Weight>;

/** What each hanging part chases, clockwise on screen. */
function pullsOf({ x, facing, angles }: Pose): Record<HangingKind, number> {
  const walk = -x * WALK_DEGREES;
  return {
    forearmL: walk + angles.torso + angles.upperArmL * facing,
    forearmR: walk + angles.torso + angles.upperArmR * facing,
    legs: walk + angles.torso * SKIRT_TILT,
  };
}

function chase({ degrees, degreesASecond }: Weight, pull: number, elapsedMs: number): Weight {
  for (let leftMs = elapsedMs; leftMs > 0; leftMs -= LONGEST_STEP_MS) {
    const seconds = Math.min(leftMs, LONGEST_STEP_MS) / 1000;
    const force = SPRING_RADIANS_A_SECOND * (pull - degrees) - 2 * DAMPING * degreesASecond;
    degreesASecond += SPRING_RADIANS_A_SECOND * force * seconds;
    degrees += degreesASecond * seconds;
  }
  return { degrees, degreesASecond };
}

export function stillSwing(pose: Pose): Swing {
  const { forearmL, forearmR, legs } = pullsOf(pose);
  const still = (degrees: number): Weight => ({ degrees, degreesASecond: 0 });
  return { forearmL: still(forearmL), forearmR: still(forearmR), legs: still(legs) };
}

export function stepSwing(swing: Swing, pose: Pose, elapsedMs: number): Swing {
  const pulls = pullsOf(pose);
  return {
    forearmL: chase(swing.forearmL, pulls.forearmL, elapsedMs),
    forearmR: chase(swing.forearmR, pulls.forearmR, elapsedMs),
    legs: chase(swing.legs, pulls.legs, elapsedMs),
  };
}

export function withSwing(pose: Pose, swing: Swing): Pose {
  const pulls = pullsOf(pose);
  const lag = (kind: HangingKind, most: number): number =>
    clamp(swing[kind].degrees - pulls[kind], -most, most);
  const hang = -pose.angles.torso * (1 - SKIRT_TILT);
  return {
    ...pose,
    angles: {
      ...pose.angles,
      forearmL: lag('forearmL', MAX_TRAIL_DEGREES) * pose.facing,
      forearmR: lag('forearmR', MAX_TRAIL_DEGREES) * pose.facing,
      legs: (lag('legs', MAX_SWAY_DEGREES) + hang) * pose.facing,
    },
  };
}
