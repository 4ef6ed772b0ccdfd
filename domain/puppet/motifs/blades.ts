// The few cuts from which every motif is made.
import { isPositiveD } from 'clipper2-ts';
import { mix, toRadians } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { Point, Ring, Shape } from '@/types/geometry';
import { arc, around, between, ORIGIN, polar, spread, type Line } from './lines';

/** Winds a ring the way that lets cuts add up under the non-zero rule. */
export function outerRing(points: Point[]): Ring {
  return isPositiveD(points) ? points : [...points].reverse();
}

/** The strip along a line, whose width may change from its start (0) to its end (1). */
export function strip(line: Line, widthAt: (share: number) => number): Ring {
  const last = line.length - 1;
  const left: Point[] = [];
  const right: Point[] = [];
  line.forEach(({ x, y }, index) => {
    const before = line[Math.max(index - 1, 0)];
    const after = line[Math.min(index + 1, last)];
    const reach = widthAt(index / last) / 2 / distance(before, after);
    const dx = (after.y - before.y) * reach;
    const dy = (before.x - after.x) * reach;
    left.push({ x: x + dx, y: y + dy });
    if (reach > 0) right.push({ x: x - dx, y: y - dy });
  });
  return outerRing([...left, ...right.reverse()]);
}

/** A knife cut: widest in the middle and pointed at both ends. */
export function slit(line: Line, width: number): Ring {
  return strip(line, (share) => width * (4 * share * (1 - share)) ** 0.7);
}

export function dot(radius: number, centre = ORIGIN, corners = 12): Ring {
  return around(corners, (bearing) => polar(radius, bearing, centre));
}

export function leaf(from: Point, to: Point, width: number): Ring {
  const midrib = spread(7, (share) => between(from, to, share));
  return strip(midrib, (share) => width * 4 * share * (1 - share));
}

/** A teardrop that points at the origin and has its round end outwards. */
export function petal(inner: number, outer: number, width: number, bearing: number): Ring {
  const tip = arc(width / 2, bearing - 110, bearing + 110, polar(outer - width / 2, bearing));
  return [polar(inner, bearing), ...tip];
}

/** A slit that winds inwards from a bearing: clockwise, or the other way if `sweep` is negative. */
export function spiral(centre: Point, radius: number, bearing: number, sweep: number): Ring {
  const line = spread(24, (share) =>
    polar(radius * mix(1, 0.2, share), bearing + sweep * share, centre),
  );
  return slit(line, radius * 0.36);
}

/** Scales a shape drawn round the origin, turns it clockwise and moves it to `centre`. */
export function place(shape: Shape, centre: Point, scale = 1, degrees = 0): Shape {
  const cos = scale * Math.cos(toRadians(degrees));
  const sin = scale * Math.sin(toRadians(degrees));
  return shape.map((ring) =>
    ring.map(({ x, y }) => ({ x: centre.x + x * cos - y * sin, y: centre.y + x * sin + y * cos })),
  );
}

export function toWholeNumbers(shape: Shape): Shape {
  return shape.map((ring) => ring.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })));
}
