// What each motif removes, drawn round the origin. No two cuts touch, so nothing falls out.
import type { Ring, Shape } from '@/types/geometry';
import type { StampId } from '@/types/template';
import { dot, leaf, outerRing, petal, place, slit, spiral } from './blades';
import { arc, around, between, ORIGIN, polar, spread } from './lines';

/** Every stamp is drawn this wide. */
export const STAMP_SIZE = 100;

function polygon(...corners: [x: number, y: number][]): Ring {
  return outerRing(corners.map(([x, y]) => ({ x, y })));
}

function crescent(): Shape {
  const outer = arc(50, 90, 270, { x: 0, y: -25 });
  const inner = arc(70.7, 225, 135, { x: 0, y: -75 });
  return [[...outer, ...inner.slice(1, -1)]];
}

export function hollowDiamond(radius: number): Ring {
  return around(4, (bearing) => [
    polar(radius, bearing),
    polar(radius * 0.66, bearing + 20),
    polar(radius * 0.57, bearing + 45),
    polar(radius * 0.66, bearing + 70),
  ]).flat();
}

/** A triangle with a tooth left in each side. Six round a hub leave a barbed snowflake of hide. */
export function toothedTriangle(radius: number): Ring {
  return around(3, (bearing) => {
    const corner = polar(radius, bearing);
    const next = polar(radius, bearing + 120);
    const tooth = polar(radius * 0.2, bearing + 60);
    return [corner, between(corner, next, 0.4), tooth, between(corner, next, 0.6)];
  }).flat();
}

function snowflake(): Shape {
  const triangle = [toothedTriangle(26)];
  return around(6, (bearing) => place(triangle, polar(33, bearing), 1, bearing + 180)).flat();
}

function fishScale(): Shape {
  const centres = [polar(30, 0), polar(26, 90), polar(30, 180), polar(26, 270)];
  return centres.flatMap((centre) => place(crescent(), centre, 0.46));
}

function coin(): Shape {
  const rim = around(4, (bearing) => leaf(polar(46, bearing + 6), polar(46, bearing + 84), 19));
  return [...rim, hollowDiamond(23)];
}

function cloud(): Shape {
  return [
    spiral({ x: -24, y: 2 }, 28, 140, 480),
    spiral({ x: 24, y: 2 }, 28, 220, -480),
    slit(arc(26, -68, 68, { x: 0, y: -14 }), 11),
    polygon([0, 31], [17, 35], [6, 40], [0, 49], [-6, 40], [-17, 35]),
  ];
}

function plumBlossom(): Shape {
  return [dot(8, ORIGIN, 8), ...around(5, (bearing) => petal(14, 50, 33, bearing))];
}

function keyFret(): Shape {
  // prettier-ignore
  return [polygon(
    [-42, 42], [-42, -42], [42, -42], [42, 42], [-18, 42], [-18, -18], [18, -18], [18, 18],
    [6, 18], [6, -6], [-6, -6], [-6, 30], [30, 30], [30, -30], [-30, -30], [-30, 42],
  )];
}

function wave(): Shape {
  const foot = { x: 0, y: 28 };
  const crests = [52, 37, 22].map((radius) => slit(arc(radius, -54, 54, foot), 8.5));
  return [...crests, ...place([petal(-2, 12, 9, 0)], foot)];
}

function pineNeedle(): Shape {
  const foot = { x: 0, y: 30 };
  return spread(7, (share) => {
    const bearing = 108 * (share - 0.5);
    return leaf(polar(14, bearing, foot), polar(58, bearing, foot), 6.5);
  });
}

export const STAMPS: Record<StampId, () => Shape> = {
  dot: () => [dot(50, ORIGIN, 24)],
  crescent,
  leaf: () => [leaf(polar(50, 180), polar(50, 0), 36)],
  petal: () => [petal(-50, 50, 54, 180)],
  diamond: () => [hollowDiamond(50)],
  triangle: () => [around(3, (bearing) => polar(50, bearing))],
  snowflake,
  fishScale,
  coin,
  cloud,
  plumBlossom,
  keyFret,
  wave,
  pineNeedle,
};
