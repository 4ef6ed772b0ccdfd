// Closed areas on the drawing sheet, for outlines and panels.
import {
  difference,
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  JoinType,
  union,
} from 'clipper2-ts';
import { mix, toDegrees, toRadians } from '@/domain/numbers';
import { dot, outerRing, place, strip } from '@/domain/puppet/motifs/blades';
import {
  arc,
  around,
  lengthOf,
  polar,
  spread,
  walkAlong,
  type Line,
} from '@/domain/puppet/motifs/lines';
import type { Point, Shape } from '@/types/geometry';
import { CURVE_TOLERANCE, curves } from './curves';
import { toFigureLength, toFigureSpace, toSheet } from './space';

/** A shape, or a closed SVG path that stands for one. */
export type Area = Shape | string;

/** Each lobe of a scalloped edge is this much wider than one that would just touch the next. */
const LOBE_OVERLAP = 1.12;

export function at(x: number, y: number): Point {
  return { x, y };
}

export function shape(area: Area): Shape {
  return typeof area === 'string' ? curves(area).map(outerRing) : area;
}

// Clipper works in whole numbers, which figure space has.
function forClipper(...areas: Area[]): Shape {
  return toFigureSpace(areas.flatMap(shape));
}

export function join(...areas: Area[]): Shape {
  return toSheet(union(forClipper(...areas), FillRule.NonZero));
}

export function within(area: Area, bounds: Area): Shape {
  return toSheet(intersect(forClipper(area), forClipper(bounds), FillRule.NonZero));
}

export function without(area: Area, ...removed: Area[]): Shape {
  return toSheet(difference(forClipper(area), forClipper(...removed), FillRule.NonZero));
}

/** Shrinks an area all round, or grows it if `margin` is negative. */
export function inset(area: Area, margin: number): Shape {
  const delta = -toFigureLength(margin);
  return toSheet(inflatePaths(forClipper(area), delta, JoinType.Miter, EndType.Polygon));
}

/** Puts an area that was drawn round (0, 0) in its place, scaled and turned clockwise. */
export function put(area: Area, centre: Point, scale = 1, degrees = 0): Shape {
  return place(shape(area), centre, scale, degrees);
}

export function circle(centre: Point, radius: number): Shape {
  const corners = Math.ceil(Math.PI * Math.sqrt(radius / (2 * CURVE_TOLERANCE)));
  return [dot(radius, centre, corners)];
}

/** A disc with a scalloped edge: a flower, a bun or a medallion. */
export function lobed(centre: Point, radius: number, lobes: number, degrees = 0): Shape {
  const halfLobe = 180 / lobes;
  const lobeShare = LOBE_OVERLAP * Math.sin(toRadians(halfLobe));
  const reach = radius / (1 + lobeShare);
  const sweep = halfLobe + toDegrees(Math.asin(1 / LOBE_OVERLAP));
  const scallops = around(lobes, (bearing) => {
    const turn = bearing + degrees;
    return arc(reach * lobeShare, turn - sweep, turn + sweep, polar(reach, turn, centre)).slice(1);
  });
  return [scallops.flat()];
}

/** The same line in even steps, so that a width changes evenly along it. */
export function evenly(line: Line): Line {
  const enoughToTaper = 3 + Math.ceil(1.2 * Math.sqrt(lengthOf(line)));
  return spread(Math.max(enoughToTaper, line.length), walkAlong(line));
}

/** A band along each curve of a path, whose width runs through `widths` from start to end. */
export function ribbon(path: string, ...widths: number[]): Shape {
  const widthAt = (share: number): number => {
    const position = share * (widths.length - 1);
    return mix(widths[Math.floor(position)], widths[Math.ceil(position)], position % 1);
  };
  return curves(path).map((line) => strip(evenly(line), widthAt));
}

/** An area together with its reflection in the line x = 0. */
export function withMirrorImage(area: Area): Shape {
  return shape(area).flatMap((ring) => [ring, ring.map(({ x, y }) => at(-x, y)).reverse()]);
}
