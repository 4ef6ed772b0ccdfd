import { REACH } from '@/domain/hand/reach';
import { mix } from '@/domain/numbers';
import { rotateAbout } from '@/domain/points';
import type { Point } from '@/types/geometry';

export const FRAME = { width: 640, height: 480 };

export interface HandShape {
  /** The point of the stage that the wrist stands for, from 0 to 1 each way. */
  at?: Point;
  /** Degrees clockwise on screen. */
  tilt?: number;
  /** Degrees that the finger is spread away from the others, beyond relaxed. */
  indexSpread?: number;
  littleSpread?: number;
  grip?: 'open' | 'pinch' | 'fist';
  side?: 'left' | 'right';
  palmPx?: number;
}

// A right hand in a mirror, palm forward, in palm lengths from the wrist.
const DIGITS = [
  { base: { x: -0.3, y: -0.15 }, length: 0.85, degrees: -45 },
  { base: { x: -0.25, y: -0.97 }, length: 0.85, degrees: -5 },
  { base: { x: 0, y: -1 }, length: 0.95, degrees: 0 },
  { base: { x: 0.22, y: -0.94 }, length: 0.88, degrees: 5 },
  { base: { x: 0.42, y: -0.82 }, length: 0.7, degrees: 15 },
];

function digit(base: Point, tip: Point) {
  return [0, 0.45, 0.75, 1].map((share) => ({
    x: mix(base.x, tip.x, share),
    y: mix(base.y, tip.y, share),
  }));
}

function uprightHand({ indexSpread = 0, littleSpread = 0, grip = 'open' }: HandShape) {
  const spreads = [0, -indexSpread, 0, 0, littleSpread];
  const tips = DIGITS.map(({ base, length, degrees }, index) =>
    grip === 'fist'
      ? { x: base.x, y: base.y + 0.3 }
      : rotateAbout({ x: base.x, y: base.y - length }, base, degrees + spreads[index]),
  );
  if (grip === 'pinch') tips[1] = { x: -0.55, y: -1.05 };
  if (grip !== 'open') tips[0] = { x: tips[1].x - 0.05, y: tips[1].y + 0.05 };
  return [{ x: 0, y: 0 }, ...DIGITS.flatMap(({ base }, index) => digit(base, tips[index]))];
}

/** The 21 landmarks of a hand that no camera saw, in the pixels of a mirrored `FRAME`. */
export function madeUpHand(shape: HandShape = {}): Point[] {
  const { at = { x: 0.5, y: 0.5 }, tilt = 0, side = 'right', palmPx = 90 } = shape;
  const wrist = {
    x: mix(REACH.x.from, REACH.x.to, at.x) * FRAME.width,
    y: mix(REACH.y.from, REACH.y.to, at.y) * FRAME.height,
  };
  const across = side === 'right' ? palmPx : -palmPx;
  return uprightHand(shape).map(({ x, y }) =>
    rotateAbout({ x: wrist.x + x * across, y: wrist.y + y * palmPx }, wrist, tilt),
  );
}
