import { area } from 'clipper2-ts';
import simplify from 'simplify-js';
import { boxAbout } from '@/domain/boxes';
import { clamp } from '@/domain/numbers';
import { patchHolds, rimEnters, toPatch } from '@/domain/puppet/patch';
import { decodePath, encodePath } from '@/domain/puppet/path';
import { plainFigure } from '@/domain/puppet/plainFigure';
import { roundCorners } from '@/domain/puppet/roundCorners';
import { FIGURE_SIZE, RIVET_RADIUS } from '@/domain/puppet/skeleton';
import { remember } from '@/domain/remember';
import type { Stroke } from '@/types/editor';
import type { Shape } from '@/types/geometry';
import type { PartArt, PartKind } from '@/types/puppet';
import { loopShape } from './strokeShapes';
import { holdsTogether, partOfKind, Refusal, refuseIfFull, type Workpiece } from './workpiece';

const LEAST_AREA = (5 * RIVET_RADIUS) ** 2;
/** A finger shakes by about this much, which smoothing takes out. */
const WOBBLE_PT = 1.2;
const CORNER_REACH_PT = 8;

const plainOutlines = new Map<PartKind, string>();

function plainOutlineOf(kind: PartKind): string {
  return remember(plainOutlines, kind, () => partOfKind(plainFigure(), kind).outlinePath);
}

export function outlineOrGuide(part: PartArt): string {
  return part.outlinePath || plainOutlineOf(part.kind);
}

/** The outline that the maker draws over: the template's, or a plain figure's. */
export function guideOutlineOf({ part, pattern }: Workpiece): Shape {
  return pattern ? [pattern.outline] : decodePath(plainOutlineOf(part.kind));
}

/** Gives a part another outline. Its cuts and dyes stay where they are. */
export function setOutline(piece: Workpiece, outline: Shape): Workpiece {
  const patch = toPatch(outline);
  const holdsEveryJoint = piece.joints.every(
    (joint) => patchHolds(patch, joint) && !rimEnters(patch, boxAbout(joint, RIVET_RADIUS)),
  );
  if (!holdsEveryJoint)
    throw new Refusal('That outline misses a joint. Draw right round every dark dot.');

  const part = { ...piece.part, outlinePath: encodePath(outline) };
  if (part.outlinePath === piece.part.outlinePath) return piece;
  refuseIfFull(part);
  if (!holdsTogether(part, piece.joints)) {
    throw new Refusal('The cuts on this part would split that outline in two. Draw it wider.');
  }
  return { ...piece, part };
}

/** Closes and smooths a drawn line. Of several loops, the largest is the outline. */
export function drawOutline(piece: Workpiece, { points, scale }: Stroke): Workpiece {
  const onSheet = points.map(({ x, y }) => ({
    x: clamp(x, 0, FIGURE_SIZE),
    y: clamp(y, 0, FIGURE_SIZE),
  }));
  const smoothed = roundCorners(
    simplify(onSheet, WOBBLE_PT / scale, true),
    CORNER_REACH_PT / scale,
  );
  const [largest] = loopShape({ points: smoothed, scale }).sort((a, b) => area(b) - area(a));
  if (!largest || area(largest) < LEAST_AREA) {
    throw new Refusal('That is only a dot or a line. Draw right round the part in one go.');
  }
  return setOutline(piece, [largest]);
}

export function followGuideOutline(piece: Workpiece): Workpiece {
  return setOutline(piece, guideOutlineOf(piece));
}
