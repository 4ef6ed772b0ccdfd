import type { Ring, Shape } from '@/types/geometry';

const WHOLE_NUMBERS = /-?\d+/g;

function encodeRing(ring: Ring): string {
  const points = ring.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const steps = points
    .slice(1)
    .map(({ x, y }, index) => `${x - points[index].x} ${y - points[index].y}`);
  return `M${points[0].x} ${points[0].y}l${steps.join(' ')}z`.replaceAll(' -', '-');
}

/** Writes a shape as a short SVG path: one `M x y l dx dy … z` a ring, in whole numbers. */
export function encodePath(shape: Shape): string {
  return shape.map(encodeRing).join('');
}

function decodeRing(text: string): Ring {
  const numbers = text.match(WHOLE_NUMBERS) ?? [];
  const ring: Ring = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index + 1 < numbers.length; index += 2) {
    x += Number(numbers[index]);
    y += Number(numbers[index + 1]);
    ring.push({ x, y });
  }
  return ring;
}

/** Reads a path that `encodePath` wrote. */
export function decodePath(path: string): Shape {
  return path.split('z').slice(0, -1).map(decodeRing);
}
