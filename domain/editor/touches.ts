import { distance } from '@/domain/points';
import type { Viewport } from '@/types/editor';
import type { Point } from '@/types/geometry';
import { pinch, toFigure, type Framing } from './viewport';

// A resting finger still reports moves. Passing over them keeps its line short.
const LEAST_MOVE_PT = 1;

/** In canvas points. */
export interface Finger extends Point {
  id: number;
}

/** What the fingers on the canvas are doing: one draws a line, two move the viewport. */
export interface Touches {
  fingers: Finger[];
  /** In figure space. Empty unless one finger has been down alone since it landed. */
  line: Point[];
  viewport: Viewport;
}

export function noTouches(viewport: Viewport): Touches {
  'worklet';
  return { fingers: [], line: [], viewport };
}

/** `down` is every finger on the canvas. A second one drops the line that the first has drawn. */
export function land({ viewport }: Touches, down: Finger[]): Touches {
  'worklet';
  const line = down.length === 1 ? [toFigure(viewport, down[0])] : [];
  return { fingers: down, line, viewport };
}

export function move(touches: Touches, moved: Finger[], framing: Framing): Touches {
  'worklet';
  const { line, viewport } = touches;
  const fingers = touches.fingers.map((was) => moved.find(({ id }) => id === was.id) ?? was);
  if (fingers.length > 1) {
    return { fingers, line, viewport: pinch(viewport, touches.fingers, fingers, framing) };
  }
  if (line.length === 0) return { fingers, line, viewport };
  const point = toFigure(viewport, fingers[0]);
  const hasMoved = distance(line[line.length - 1], point) * viewport.scale >= LEAST_MOVE_PT;
  return { fingers, line: hasMoved ? [...line, point] : line, viewport };
}

export function lift({ fingers, viewport }: Touches, lifted: Finger[]): Touches {
  'worklet';
  const stillDown = fingers.filter((finger) => !lifted.some(({ id }) => id === finger.id));
  return { fingers: stillDown, line: [], viewport };
}
