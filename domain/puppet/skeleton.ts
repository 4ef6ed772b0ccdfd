import type { Point } from '@/types/geometry';
import type { JointAngles, Pose } from '@/types/pose';
import type { PartArt, PartKind } from '@/types/puppet';

/**
 * Figure space is a square of whole numbers, y down. A figure stands on its bottom edge, centred,
 * facing right, with both arms hanging straight down. R is the near arm and L the far one.
 */
export const FIGURE_SIZE = 10_000;

export const MAX_JOINT_DEGREES = 75;

/** The hide within this distance of a pivot holds the rivet, so no cut may enter it. */
export const RIVET_RADIUS = 60;

export const PARENT_KINDS: Record<PartKind, PartKind | null> = {
  head: 'torso',
  torso: null,
  upperArmL: 'torso',
  upperArmR: 'torso',
  forearmL: 'upperArmL',
  forearmR: 'upperArmR',
  legs: 'torso',
};

/** The same part of the other arm. */
export const TWIN_KINDS: Partial<Record<PartKind, PartKind>> = {
  upperArmL: 'upperArmR',
  upperArmR: 'upperArmL',
  forearmL: 'forearmR',
  forearmR: 'forearmL',
};

export const PART_NAMES: Record<PartKind, string> = {
  head: 'Head',
  torso: 'Torso',
  upperArmL: 'Far upper arm',
  upperArmR: 'Near upper arm',
  forearmL: 'Far forearm',
  forearmR: 'Near forearm',
  legs: 'Legs',
};

/** How far each part is turned from figure space at rest: arms apart, so that the chest shows. */
export const REST_TURNS: JointAngles = {
  head: 0,
  torso: 0,
  upperArmL: 34,
  upperArmR: -42,
  forearmL: -16,
  forearmR: -52,
  legs: 0,
};

export const REST_POSE: Pose = {
  x: 0.5,
  y: 1,
  angles: { head: 0, torso: 0, upperArmL: 0, upperArmR: 0, forearmL: 0, forearmR: 0, legs: 0 },
  facing: 1,
  headTurned: false,
};

export function pivotOf(part: Pick<PartArt, 'pivotX' | 'pivotY'>): Point {
  return { x: part.pivotX, y: part.pivotY };
}

/** Where a part is fastened: its own pivot, and the pivot of each part that hangs from it. */
export function jointsOf(kind: PartKind, parts: PartArt[]): Point[] {
  return parts.filter((part) => part.kind === kind || part.parentKind === kind).map(pivotOf);
}
