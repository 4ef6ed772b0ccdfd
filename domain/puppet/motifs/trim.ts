import { areaD, areaPathsD, FillRule, intersect, isPositive } from 'clipper2-ts';
import { boxAround } from '@/domain/points';
import type { Ring, Shape } from '@/types/geometry';
import { toWholeNumbers } from './blades';
import { between } from './lines';

type Axis = 'x' | 'y';

/** What trimming leaves of a cut is dropped below this area: no knife could make it. */
const SMALLEST_REMNANT = 500;

function cropSide(ring: Ring, axis: Axis, limit: number, side: 1 | -1): Ring {
  const kept: Ring = [];
  let from = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const to = ring[index];
    const fromDepth = (from[axis] - limit) * side;
    const toDepth = (to[axis] - limit) * side;
    if (fromDepth * toDepth < 0) kept.push(between(from, to, fromDepth / (fromDepth - toDepth)));
    if (toDepth >= 0) kept.push(to);
    from = to;
  }
  return kept;
}

/** The slice of a shape between two values of x or y. */
export function slice(shape: Shape, axis: Axis, from: number, to: number): Shape {
  return shape
    .map((ring) => cropSide(cropSide(ring, axis, from, 1), axis, to, -1))
    .filter((ring) => ring.length > 2);
}

function trimRing(ring: Ring, area: Shape): Shape {
  const pieces = intersect([ring], toWholeNumbers(area), FillRule.NonZero);
  const wouldLeaveAnIsland = !pieces.every(isPositive);
  return wouldLeaveAnIsland ? [] : pieces.filter((piece) => areaD(piece) >= SMALLEST_REMNANT);
}

/**
 * The share of a cut that lies in an area, in figure space. Most cuts are wholly in or out, so
 * Clipper, which is slow without a JIT, sees only those on the edge, and only the edge near them.
 */
export function trimCut(cut: Shape, area: Shape): Shape {
  const { x, y, width, height } = boxAround(cut.flat());
  const nearby = slice(slice(area, 'x', x, x + width), 'y', y, y + height);
  const covered = Math.round(areaPathsD(nearby));
  if (covered === 0) return [];
  if (covered === width * height) return cut;
  if (cut.length === 1) return trimRing(cut[0], nearby);
  return cut.flatMap((ring) => trimCut([ring], nearby));
}
