import {
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  PolyTree64,
  type PolyPath64,
} from 'clipper2-ts';
import type { Point, Shape } from '@/types/geometry';
import { shapeHolds } from './patch';

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

function piecesIn(node: PolyPath64): Shape[] {
  return childrenOf(node).flatMap((piece) => {
    const holes = childrenOf(piece);
    return [[piece, ...holes].map(({ poly }) => poly ?? []), ...holes.flatMap(piecesIn)];
  });
}

/** Takes one shape from another, and keeps the piece that holds a point: outer ring, then holes. */
export function pieceLeftAt(point: Point, whole: Shape, taken: Shape): Shape {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, whole, taken, tree, FillRule.NonZero);
  return piecesIn(tree).find((piece) => shapeHolds(piece, point)) ?? [];
}
