import { clamp, mix } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { Viewport } from '@/types/editor';
import type { Box, Point } from '@/types/geometry';

const MAX_ZOOM = 10;

/** A part's box in figure space, and the box on the canvas that it fills before any zoom. */
export interface Framing {
  part: Box;
  frame: Box;
}

export function toFigure({ x, y, scale }: Viewport, point: Point): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

function centreOf({ x, y, width, height }: Box): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

function midpoint([first, second]: Point[]): Point {
  'worklet';
  return { x: mix(first.x, second.x, 0.5), y: mix(first.y, second.y, 0.5) };
}

function showing(figurePoint: Point, canvasPoint: Point, scale: number): Viewport {
  'worklet';
  return {
    x: canvasPoint.x - figurePoint.x * scale,
    y: canvasPoint.y - figurePoint.y * scale,
    scale,
  };
}

export function fitViewport({ part, frame }: Framing): Viewport {
  'worklet';
  const scale = Math.min(frame.width / part.width, frame.height / part.height);
  return showing(centreOf(part), centreOf(frame), scale);
}

/** Keeps some of the part in the middle of the frame, so that it cannot be lost off screen. */
function keepInSight(viewport: Viewport, { part, frame }: Framing): Viewport {
  'worklet';
  const middle = toFigure(viewport, centreOf(frame));
  const x = clamp(middle.x, part.x, part.x + part.width);
  const y = clamp(middle.y, part.y, part.y + part.height);
  return showing({ x, y }, centreOf(frame), viewport.scale);
}

/** Pans and zooms so that the hide stays under two fingers as they move. */
export function pinch(viewport: Viewport, from: Point[], to: Point[], framing: Framing): Viewport {
  'worklet';
  const leastScale = fitViewport(framing).scale;
  const spread = Math.max(distance(to[0], to[1]), 1) / Math.max(distance(from[0], from[1]), 1);
  const scale = clamp(viewport.scale * spread, leastScale, leastScale * MAX_ZOOM);
  return keepInSight(showing(toFigure(viewport, midpoint(from)), midpoint(to), scale), framing);
}
