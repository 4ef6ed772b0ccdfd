import { boxAbout, boxesOverlap, growBox, itemsNear } from '@/domain/boxes';
import { boxAround } from '@/domain/points';
import { hasHideAt, hideNear, hideOf, recut, type Hide } from '@/domain/puppet/hide';
import type { Cut } from '@/domain/puppet/openings';
import {
  distanceToPatch,
  nearestPatch,
  patchHolds,
  rimEnters,
  rimsMeet,
  toPatch,
  type Patch,
} from '@/domain/puppet/patch';
import { encodePath } from '@/domain/puppet/path';
import { FIGURE_SIZE, RIVET_RADIUS } from '@/domain/puppet/skeleton';
import type { Point, Ring, Shape } from '@/types/geometry';
import { holdsTogether, Refusal, refuseIfFull, type Workpiece } from './workpiece';

/** The hide left between a pattern and each earlier cut, so that nothing comes loose. */
export const BRIDGE = 15;

export function isClearOf(holes: Patch[], ring: Ring): boolean {
  const room = growBox(boxAround(ring), BRIDGE);
  return !itemsNear(holes, room).some((hole) => rimEnters(hole, room) || patchHolds(hole, ring[0]));
}

function strikesRivet(cut: Patch, joints: Point[]): boolean {
  return joints.some(
    (joint) =>
      boxesOverlap(cut.box, boxAbout(joint, RIVET_RADIUS)) &&
      distanceToPatch(cut, joint) < RIVET_RADIUS,
  );
}

function takesHide(hide: Hide, cut: Patch): boolean {
  return (
    cut.shape.some(([corner]) => hasHideAt(hide, corner)) ||
    rimsMeet({ shape: hideNear(hide, cut.box), box: cut.box }, cut)
  );
}

function withCuts(piece: Workpiece, cuts: Patch[]): Workpiece {
  const cutPaths = [
    ...new Set([...piece.part.cutPaths, ...cuts.map(({ shape }) => encodePath(shape))]),
  ];
  if (cutPaths.length === piece.part.cutPaths.length) return piece;
  refuseIfFull({ ...piece.part, cutPaths });

  const part = recut(piece.part, cutPaths);
  if (!holdsTogether(part, piece.joints)) {
    throw new Refusal('That cut would part two joints, and the puppet would fall apart.');
  }
  return { ...piece, part };
}

/** One cut of the knife or the punch. Whatever it frees falls out. */
export function cut(piece: Workpiece, shape: Shape): Workpiece {
  const patch = toPatch(shape);
  if (strikesRivet(patch, piece.joints)) {
    throw new Refusal('That cut goes through a joint. Leave some hide round each dark dot.');
  }
  return takesHide(hideOf(piece.part), patch) ? withCuts(piece, [patch]) : piece;
}

/** Many cuts at once. Any that would go through a joint is left out. */
export function cutAll(piece: Workpiece, shapes: Shape[]): Workpiece {
  return withCuts(
    piece,
    shapes.map(toPatch).filter((patch) => !strikesRivet(patch, piece.joints)),
  );
}

/** Removes the cut nearest to a tap. Where a piece has fallen out, that may be further than `reach`. */
export function mend(piece: Workpiece, tap: Point, reach: number): Workpiece {
  const hide = hideOf(piece.part);
  const nearCuts = itemsNear(hide.openings, boxAbout(tap, reach)).flatMap(({ cuts }) => cuts);
  const hasFallenOut = patchHolds(hide.blank, tap) && !hasHideAt(hide, tap);
  const freeingCuts = (): Cut[] =>
    hide.openings
      .filter(({ shapesEdge, holes }) => shapesEdge || holes.some((hole) => patchHolds(hole, tap)))
      .flatMap((opening) => opening.cuts);

  const mended =
    nearestPatch(nearCuts, tap, reach) ??
    (hasFallenOut ? nearestPatch(freeingCuts(), tap, FIGURE_SIZE) : undefined);
  if (!mended) throw new Refusal('There is no cut there. Tap the one that you want to close.');
  const cutPaths = piece.part.cutPaths.filter((path) => path !== mended.path);
  return { ...piece, part: recut(piece.part, cutPaths) };
}
