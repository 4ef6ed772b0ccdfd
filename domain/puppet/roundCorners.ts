import { mix } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { Point, Ring } from '@/types/geometry';

const ROUNDS = 3;

function stepToward(from: Point, to: Point, reach: number): Point {
  const share = Math.min(1 / 4, reach / distance(from, to));
  return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) };
}

function cutCorners(ring: Ring, reach: number): Ring {
  return ring.flatMap((point, index) => {
    const next = ring[(index + 1) % ring.length];
    return [stepToward(point, next, reach), stepToward(next, point, reach)];
  });
}

/** Chaikin's corner cutting, kept within `reach` of each corner so that a nose stays a nose. */
export function roundCorners(ring: Ring, reach: number): Ring {
  let rounded = ring;
  for (let round = 0; round < ROUNDS; round += 1) rounded = cutCorners(rounded, reach);
  return rounded;
}
