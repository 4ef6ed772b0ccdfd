import {
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  pointInPolygon,
  PointInPolygonResult,
  PolyTree64,
  type PolyPath64,
} from 'clipper2-ts';
import type { Point, Shape } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';
import { decodePath } from './path';
import { pivotOf } from './skeleton';

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

function piecesIn(node: PolyPath64): Shape[] {
  return childrenOf(node).flatMap((piece) => {
    const holes = childrenOf(piece);
    return [[piece, ...holes].map(({ poly }) => poly ?? []), ...holes.flatMap(piecesIn)];
  });
}

function holds(piece: Shape, point: Point): boolean {
  const around = piece.filter(
    (ring) => pointInPolygon(point, ring) === PointInPolygonResult.IsInside,
  );
  return around.length === 1;
}

/** The one piece of a carved part that hangs from its pivot: its outer ring, then its holes. */
export function remainingHide(part: PartArt): Shape {
  const tree = new PolyTree64();
  const cuts = part.cutPaths.flatMap(decodePath);
  booleanOpWithPolyTree(
    ClipType.Difference,
    decodePath(part.outlinePath),
    cuts,
    tree,
    FillRule.NonZero,
  );
  return piecesIn(tree).find((piece) => holds(piece, pivotOf(part))) ?? [];
}
