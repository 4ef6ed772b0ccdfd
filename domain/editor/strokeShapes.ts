import { FillRule, isPositive, scalePath64, union } from 'clipper2-ts';
import { getStroke } from 'perfect-freehand';
import simplify from 'simplify-js';
import { clamp } from '@/domain/numbers';
import { distance } from '@/domain/points';
import { lengthOf } from '@/domain/puppet/motifs/lines';
import type { Stroke } from '@/types/editor';
import type { Point, Ring, Shape } from '@/types/geometry';

const TAP_SLOP_PT = 8;
const CLOSING_GAP_PT = 5;
const TAPER_IN_WIDTHS = 3;
const LEAST_TOLERANCE = 0.8;
const TOLERANCE_PT = 0.15;

export function isTap({ points, scale }: Stroke): boolean {
  return points.every((point) => distance(points[0], point) * scale <= TAP_SLOP_PT);
}

export function endOf({ points }: Stroke): Point {
  return points[points.length - 1];
}

/** Few corners, whole numbers, and no rim that crosses itself. */
function tidy(ring: Ring, tolerance: number): Shape {
  return union([scalePath64(simplify(ring, tolerance, true), 1)], FillRule.NonZero);
}

function outlineOf({ points, scale }: Stroke, width: number, taper: number): Shape {
  const end = { taper, easing: (share: number) => share * (2 - share) };
  const outline = getStroke(points, {
    size: width,
    thinning: 0,
    smoothing: 0.15,
    streamline: 0.25,
    last: true,
    start: end,
    end,
  }).map(([x, y]) => ({ x, y }));
  return tidy(outline, clamp(TOLERANCE_PT / scale, LEAST_TOLERANCE, width / 10));
}

/** A slit, pointed at both ends. One too short to taper is a dot, and a loop is closed. */
export function knifeShape(stroke: Stroke, width: number): Shape {
  const { points, scale } = stroke;
  if (!isTap(stroke) && distance(points[0], endOf(stroke)) * scale <= CLOSING_GAP_PT) {
    return outlineOf({ points: [...points, points[0]], scale }, width, 0);
  }
  const length = lengthOf(points);
  const taper = length < 2 * width ? 0 : Math.min(length / 2, TAPER_IN_WIDTHS * width);
  return outlineOf(stroke, width, taper);
}

export function brushShape(stroke: Stroke, width: number): Shape {
  return outlineOf(stroke, width, 0);
}

/** All that a drawn loop goes round, however it crosses itself. */
export function loopShape({ points, scale }: Stroke): Shape {
  return tidy(points, Math.max(TOLERANCE_PT / scale, LEAST_TOLERANCE)).filter(isPositive);
}
