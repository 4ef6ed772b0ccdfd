import { mix, toRadians } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { Point } from '@/types/geometry';

/** An open run of points: the path of a knife. */
export type Line = Point[];

export const ORIGIN: Point = { x: 0, y: 0 };

/** Calls `make` at `count` even shares from 0 to 1, both ends included. */
export function spread<T>(count: number, make: (share: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(count > 1 ? index / (count - 1) : 0.5));
}

/** Calls `make` at `count` even bearings round a circle. */
export function around<T>(count: number, make: (bearing: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make((360 * index) / count));
}

export function between(from: Point, to: Point, share: number): Point {
  return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) };
}

/** A bearing is in degrees, clockwise from straight up. */
export function polar(radius: number, bearing: number, centre = ORIGIN): Point {
  const angle = toRadians(bearing);
  return { x: centre.x + radius * Math.sin(angle), y: centre.y - radius * Math.cos(angle) };
}

export function arc(radius: number, fromBearing: number, toBearing: number, centre = ORIGIN): Line {
  const count = 3 + Math.ceil(Math.abs(toBearing - fromBearing) / 24);
  return spread(count, (share) => polar(radius, mix(fromBearing, toBearing, share), centre));
}

export function lengthOf(line: Line): number {
  return line.slice(1).reduce((sum, point, index) => sum + distance(line[index], point), 0);
}

/** Gives a function that finds the point at any share of a line's length. */
export function walkAlong(line: Line): (share: number) => Point {
  const steps = line.slice(1).map((point, index) => distance(line[index], point));
  const length = lengthOf(line);
  return (share) => {
    let remaining = share * length;
    let index = 0;
    while (index < steps.length - 1 && remaining >= steps[index]) remaining -= steps[index++];
    return between(line[index], line[index + 1], remaining / steps[index]);
  };
}
