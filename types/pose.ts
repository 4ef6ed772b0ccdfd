import type { PartKind } from './puppet';

/** 1 faces right on screen, as figures are drawn; -1 faces left. */
export type Facing = 1 | -1;

/**
 * Degrees away from the rest pose, each measured against the part's parent.
 * The torso's is clockwise on screen whichever way the figure faces. The others are clockwise
 * for a figure that faces right, and mirror with it.
 */
export type JointAngles = Record<PartKind, number>;

export interface Pose {
  /** 0 at the left of the stage, 1 at the right. */
  x: number;
  /** 0 lifted as high as it goes, 1 standing on the ground. */
  y: number;
  angles: JointAngles;
  facing: Facing;
  /** The head is flipped about its pivot, to look behind. */
  headTurned: boolean;
}
