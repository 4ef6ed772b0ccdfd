import { bearing } from '@/domain/hand/landmarks';
import { clamp } from '@/domain/numbers';
import { poseFigure, type Rig } from '@/domain/puppet/posing';
import { MAX_JOINT_DEGREES } from '@/domain/puppet/skeleton';
import type { Point, Size } from '@/types/geometry';
import type { Pose } from '@/types/pose';
import { placeOnCloth, type Staging } from './layout';

/** The body comes last, so that its handle lies on top where they crowd. */
export const GRIPS = ['farArm', 'nearArm', 'body'] as const;
export type Grip = (typeof GRIPS)[number];

/** Pulled down against the ground, a figure bows by this much for each point. */
const BOW_DEGREES_A_POINT = 0.6;
const MAX_BOW_DEGREES = 35;

/** Keeps the body's handle off the ornament at the waist, and away from the hands'. */
const BELOW_THE_BELT = 1200;

/** One figure on one cloth. */
export interface Setting {
  rig: Rig;
  cloth: Size;
  staging: Staging;
}

type Marks = Record<Grip | 'nearShoulder' | 'farShoulder', Point>;

/** Where on the cloth a posed figure can be taken hold of, and where its arms turn. */
export function marksOf({ rig, cloth, staging }: Setting, pose: Pose): Marks {
  const { parts, nearHand, farHand } = poseFigure(rig, pose);
  const { x, y, scale } = placeOnCloth(cloth, staging, pose);
  const onCloth = (point: Point): Point => ({ x: x + point.x * scale, y: y + point.y * scale });
  return {
    body: onCloth({ ...parts.legs.at, y: parts.legs.at.y + BELOW_THE_BELT }),
    nearArm: onCloth(nearHand),
    farArm: onCloth(farHand),
    nearShoulder: onCloth(parts.upperArmR.at),
    farShoulder: onCloth(parts.upperArmL.at),
  };
}

function dragBody({ cloth, staging: { middle, feet } }: Setting, start: Pose, moved: Point): Pose {
  const liftPoints = cloth.height * (feet.to - feet.from);
  const belowGround =
    (start.y - 1) * liftPoints + Math.abs(start.angles.torso) / BOW_DEGREES_A_POINT + moved.y;
  const bow = clamp(belowGround * BOW_DEGREES_A_POINT, 0, MAX_BOW_DEGREES);
  return {
    ...start,
    x: clamp(start.x + moved.x / (cloth.width * (middle.to - middle.from)), 0, 1),
    y: clamp(1 + belowGround / liftPoints, 0, 1),
    angles: { ...start.angles, torso: bow * start.facing },
  };
}

/** The pose after a grip has been moved so far from where it was at `start`. */
export function dragPose(setting: Setting, start: Pose, grip: Grip, moved: Point): Pose {
  if (grip === 'body') return dragBody(setting, start, moved);
  const marks = marksOf(setting, start);
  const [arm, shoulder] =
    grip === 'nearArm'
      ? (['upperArmR', marks.nearShoulder] as const)
      : (['upperArmL', marks.farShoulder] as const);
  const hand = marks[grip];
  const turn =
    bearing(shoulder, { x: hand.x + moved.x, y: hand.y + moved.y }) - bearing(shoulder, hand);
  const shortestTurn = ((turn + 540) % 360) - 180;
  const angle = start.angles[arm] + shortestTurn * start.facing;
  return {
    ...start,
    angles: { ...start.angles, [arm]: clamp(angle, -MAX_JOINT_DEGREES, MAX_JOINT_DEGREES) },
  };
}
