import type { Box, Point, Ring } from '@/types/geometry';
import type { Facing, Pose } from '@/types/pose';
import type { PartArt, PartKind } from '@/types/puppet';
import { boxAround, distance, rotateAbout } from '../points';
import { decodePath } from './path';
import { FIGURE_SIZE, pivotOf, REST_TURNS } from './skeleton';

const HAND_LENGTH_UNITS = 750;
const HAND_REACH_ASIDE_UNITS = 280;
const SHORTEST_FOREARM_UNITS = 1400;

/** The points by which a figure is joined and held. */
export interface Rig {
  pivots: Record<PartKind, Point>;
  nearHand: Point;
  farHand: Point;
}

/** As a transform: translate to `at`, rotate by `degrees`, scale x by `facing`, less `pivot`. */
export interface Placement {
  /** The part's pivot as it was drawn. */
  pivot: Point;
  /** Where that pivot is now. */
  at: Point;
  /** Clockwise on screen. */
  degrees: number;
  facing: Facing;
}

export interface PosedFigure {
  parts: Record<PartKind, Placement>;
  nearHand: Point;
  farHand: Point;
}

function outlineOf(part: PartArt): Ring {
  return decodePath(part.outlinePath).flat();
}

function furthestFrom(origin: Point, points: Point[]): Point {
  return points.reduce(
    (best, point) => (distance(origin, point) > distance(origin, best) ? point : best),
    origin,
  );
}

/** An arm that hangs down ends below its elbow. Whatever sticks out to the side is only held. */
function withoutHeldThings(elbow: Point, outline: Ring): Point[] {
  const inLine = outline.filter(({ x }) => Math.abs(x - elbow.x) <= HAND_REACH_ASIDE_UNITS);
  const hangsDown = inLine.some(({ y }) => y - elbow.y >= SHORTEST_FOREARM_UNITS);
  return hangsDown ? inLine : outline;
}

/** The middle of the end that lies furthest from the elbow. */
function handOf(forearm: PartArt): Point {
  const elbow = pivotOf(forearm);
  const arm = withoutHeldThings(elbow, outlineOf(forearm));
  const tip = furthestFrom(elbow, arm);
  const hand = boxAround([
    tip,
    ...arm.filter((point) => distance(point, tip) <= HAND_LENGTH_UNITS),
  ]);
  return { x: hand.x + hand.width / 2, y: hand.y + hand.height / 2 };
}

/** Takes all seven parts. One that has not been drawn yet counts as its pivot alone. */
export function rigOf(parts: PartArt[]): Rig {
  const pivots = Object.fromEntries(parts.map((part) => [part.kind, pivotOf(part)]));
  const { forearmR, forearmL } = Object.fromEntries(parts.map((part) => [part.kind, part]));
  return { pivots: pivots as Rig['pivots'], nearHand: handOf(forearmR), farHand: handOf(forearmL) };
}

/** Where a point drawn on a part ends up. */
export function placePoint({ pivot, at, degrees, facing }: Placement, point: Point): Point {
  const moved = { x: at.x + (point.x - pivot.x) * facing, y: at.y + point.y - pivot.y };
  return rotateAbout(moved, at, degrees);
}

/** Poses a figure within figure space. Moving it to the pose's x and y is left to the stage. */
export function poseFigure(rig: Rig, { angles, facing, headTurned }: Pose): PosedFigure {
  const hang = (kind: PartKind, parent: Placement): Placement => ({
    pivot: rig.pivots[kind],
    at: placePoint(parent, rig.pivots[kind]),
    degrees: parent.degrees + (REST_TURNS[kind] + angles[kind]) * facing,
    facing,
  });

  // The torso tilts about the waist, so that a figure keeps its feet on the ground when it bows.
  const waist = rig.pivots.legs;
  const at = { x: facing === 1 ? waist.x : FIGURE_SIZE - waist.x, y: waist.y };
  const tilted = { pivot: waist, at, degrees: angles.torso, facing };
  const torso = { ...tilted, pivot: rig.pivots.torso, at: placePoint(tilted, rig.pivots.torso) };
  const head = hang('head', torso);
  if (headTurned) head.facing = facing === 1 ? -1 : 1;
  const upperArmL = hang('upperArmL', torso);
  const upperArmR = hang('upperArmR', torso);
  const forearmL = hang('forearmL', upperArmL);
  const forearmR = hang('forearmR', upperArmR);

  return {
    parts: { head, torso, upperArmL, upperArmR, forearmL, forearmR, legs: hang('legs', torso) },
    nearHand: placePoint(forearmR, rig.nearHand),
    farHand: placePoint(forearmL, rig.farHand),
  };
}

/** The box that a posed figure fills. */
export function posedBox(parts: PartArt[], pose: Pose): Box {
  const placements = poseFigure(rigOf(parts), pose).parts;
  return boxAround(
    parts.flatMap((part) =>
      [pivotOf(part), ...outlineOf(part)].map((point) => placePoint(placements[part.kind], point)),
    ),
  );
}
