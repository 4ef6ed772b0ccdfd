import { difference, FillRule, intersect } from 'clipper2-ts';
import { hideOf } from '@/domain/puppet/hide';
import { patchHolds, shapeHolds } from '@/domain/puppet/patch';
import type { Stroke } from '@/types/editor';
import type { Point, Shape } from '@/types/geometry';
import { isTap, loopShape } from './strokeShapes';
import { Refusal, type Workpiece } from './workpiece';

/** As much of the zone under a point as shows. Hide that lies in no zone counts as one more. */
function zoneAt({ part, pattern }: Workpiece, point: Point): Shape {
  const { blank } = hideOf(part);
  if (!patchHolds(blank, point)) return [];
  const layers = [blank.shape, ...(pattern?.zones ?? []).map(({ shape }) => shape)];
  const top = layers.findLastIndex((shape) => shapeHolds(shape, point));
  return difference(layers[top], layers.slice(top + 1).flat(), FillRule.NonZero);
}

/** The zone that was tapped, or the share of the part that a loop goes round. */
export function areaChosenBy(piece: Workpiece, stroke: Stroke): Shape {
  const area = isTap(stroke)
    ? zoneAt(piece, stroke.points[0])
    : intersect(loopShape(stroke), hideOf(piece.part).blank.shape, FillRule.NonZero);
  if (area.length === 0) throw new Refusal('Tap on the hide, or draw a loop round some of it.');
  return area;
}
