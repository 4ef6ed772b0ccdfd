// Ornament on the drawing sheet. Each function gives a list of cuts.
import { toDegrees } from '@/domain/numbers';
import { petal, place, slit, spiral } from '@/domain/puppet/motifs/blades';
import { tileArea } from '@/domain/puppet/motifs/lattice';
import {
  arc,
  around,
  between,
  lengthOf,
  spread,
  walkAlong,
  type Line,
} from '@/domain/puppet/motifs/lines';
import { STAMP_SIZE, STAMPS } from '@/domain/puppet/motifs/stamps';
import type { Point, Shape } from '@/types/geometry';
import type { MotifId, StampId } from '@/types/template';
import { circle, evenly, shape, without, type Area } from './areas';
import { curves } from './curves';
import { toFigureLength, toFigureSpace, toSheet } from './space';

/** What a row of cuts follows: the curves of an SVG path, or the edge of a shape. */
export type Track = string | Shape;

const WHEEL_HUB_RADIUS = 8.5;
const WHEEL_SPOKE_WIDTH = 3;

export function linesOf(track: Track): Line[] {
  return typeof track === 'string' ? curves(track) : track.map((ring) => [...ring, ring[0]]);
}

export function headingOf(from: Point, to: Point): number {
  return toDegrees(Math.atan2(to.y - from.y, to.x - from.x));
}

/** Repeats a cut that was drawn round (0, 0) along a track, turning it as the track turns. */
export function repeatAlong(track: Track, cut: Shape, pitch: number): Shape[] {
  return linesOf(track).flatMap((line) => {
    const pointAt = walkAlong(line);
    const count = Math.floor(lengthOf(line) / pitch);
    return Array.from({ length: count }, (_, index) => {
      const heading = headingOf(pointAt(index / count), pointAt((index + 1) / count));
      return place(cut, pointAt((index + 0.5) / count), 1, heading);
    });
  });
}

/** One pointed knife cut along each curve of a path. */
export function slits(path: string, width = 2.4): Shape[] {
  return curves(path).map((line) => [slit(evenly(line), width)]);
}

/** Slits that sweep from the first curve of a path to its second: hair, pleats or a fringe. */
export function strands(path: string, count: number, width = 1.6): Shape[] {
  const [first, last] = curves(path).map(walkAlong);
  return spread(count, (across) => {
    const line = spread(13, (along) => between(first(along), last(along), across));
    return [slit(line, width)];
  });
}

export function beads(track: Track, radius = 2): Shape[] {
  return repeatAlong(track, circle({ x: 0, y: 0 }, radius), radius * 3.3);
}

export function motif(id: StampId, centre: Point, size: number, degrees = 0): Shape[] {
  return [place(STAMPS[id](), centre, size / STAMP_SIZE, degrees)];
}

/** A row of one motif. It stands upright on a track that runs from left to right. */
export function border(id: StampId, track: Track, size: number, pitch = size * 1.15): Shape[] {
  return repeatAlong(track, motif(id, { x: 0, y: 0 }, size)[0], pitch);
}

export function lattice(id: MotifId, area: Area, size: number): Shape[] {
  return tileArea(id, toFigureSpace(shape(area)), toFigureLength(size)).map(toSheet);
}

/** A curl that starts at a bearing and winds in clockwise, or the other way for a `hand` of -1. */
export function scroll(centre: Point, radius: number, bearing: number, hand: 1 | -1 = 1): Shape[] {
  return [[spiral(centre, radius, bearing, 480 * hand)]];
}

/** A ring of open petals between two radii. */
export function rosette(centre: Point, inner: number, outer: number, petals: number): Shape[] {
  const sine = Math.sin(Math.PI / petals);
  const width = Math.min((2 * outer * sine - 2) / (1 + sine), (outer - inner) * 0.7);
  return [
    place(
      around(petals, (bearing) => petal(inner, outer, width, bearing)),
      centre,
    ),
  ];
}

/** The spoked wheel that lets light through a joint. Its hub holds the rivet. */
export function wheel(pivot: Point, radius: number, spokes = 6): Shape[] {
  const edge = (reach: number, bearing: number): Line => {
    const halfOpening = 180 / spokes - toDegrees(WHEEL_SPOKE_WIDTH / 2 / reach);
    return arc(reach, bearing - halfOpening, bearing + halfOpening, pivot);
  };
  return [
    around(spokes, (bearing) => [
      ...edge(radius, bearing),
      ...edge(WHEEL_HUB_RADIUS, bearing).reverse(),
    ]),
  ];
}

/** Cuts an area away but for the lines that are kept, as in an open face. */
export function windows(area: Area, ...kept: Area[]): Shape[] {
  return without(area, ...kept).map((ring) => [ring]);
}
