import { isPositive, pointInPolygon, PointInPolygonResult } from 'clipper2-ts';
import { boxAbout, boxesOverlap, itemsNear } from '@/domain/boxes';
import { clamp, mix } from '@/domain/numbers';
import { boxAround, distance } from '@/domain/points';
import type { Box, Point, Ring, Shape } from '@/types/geometry';

/** A shape with its box, so that what lies far from it can be passed over quickly. */
export interface Patch {
  shape: Shape;
  box: Box;
}

export type Edge = [from: Point, to: Point];

export function toPatch(shape: Shape): Patch {
  return { shape, box: boxAround(shape.flat()) };
}

export function ringHolds(ring: Ring, point: Point): boolean {
  return pointInPolygon(point, ring) === PointInPolygonResult.IsInside;
}

export function shapeHolds(shape: Shape, point: Point): boolean {
  let winding = 0;
  for (const ring of shape) {
    if (ringHolds(ring, point)) winding += isPositive(ring) ? 1 : -1;
  }
  return winding !== 0;
}

export function patchHolds({ shape, box }: Patch, point: Point): boolean {
  return boxesOverlap(box, boxAbout(point, 0)) && shapeHolds(shape, point);
}

function edgesNear(shape: Shape, { x: left, y: top, width, height }: Box): Edge[] {
  const right = left + width;
  const bottom = top + height;
  const edges: Edge[] = [];
  for (const ring of shape) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      const isClear =
        (from.y < top && to.y < top) ||
        (from.y > bottom && to.y > bottom) ||
        (from.x < left && to.x < left) ||
        (from.x > right && to.x > right);
      if (!isClear) edges.push([from, to]);
      from = to;
    }
  }
  return edges;
}

export function edgesOf({ shape, box }: Patch): Edge[] {
  return edgesNear(shape, box);
}

/** Whether a patch's rim runs through a box. A long slanting edge may count when it only runs by. */
export function rimEnters({ shape }: Patch, box: Box): boolean {
  return edgesNear(shape, box).length > 0;
}

function sideOf(from: Point, to: Point, point: Point): number {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

function spansLineOf(line: Edge, edge: Edge): boolean {
  return sideOf(line[0], line[1], edge[0]) * sideOf(line[0], line[1], edge[1]) <= 0;
}

/** Whether the rims of two patches cross or touch. Exact, since corners are whole numbers. */
export function rimsMeet(a: Patch, b: Patch): boolean {
  const edges = edgesNear(a.shape, b.box);
  if (edges.length === 0) return false;
  return edgesNear(b.shape, a.box).some((other) =>
    edges.some((edge) => spansLineOf(edge, other) && spansLineOf(other, edge)),
  );
}

function distanceToEdge([from, to]: Edge, point: Point): number {
  const along = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const share = clamp(along / (distance(from, to) ** 2 || 1), 0, 1);
  return distance(point, { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) });
}

/** 0 for a point inside the patch. */
export function distanceToPatch(patch: Patch, point: Point): number {
  if (patchHolds(patch, point)) return 0;
  return edgesOf(patch).reduce(
    (nearest, edge) => Math.min(nearest, distanceToEdge(edge, point)),
    Infinity,
  );
}

/** Undefined when none lies within reach. */
export function nearestPatch<Item extends Patch>(
  patches: Item[],
  point: Point,
  reach: number,
): Item | undefined {
  return itemsNear(patches, boxAbout(point, reach))
    .map((patch) => ({ patch, gap: distanceToPatch(patch, point) }))
    .filter(({ gap }) => gap <= reach)
    .sort((a, b) => a.gap - b.gap)
    .at(0)?.patch;
}
