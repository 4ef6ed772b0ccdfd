import type { Point, Size } from '@/types/geometry';
import { shareOf } from './span';

/** The part of the frame that a wrist can cover while the fingertips stay in view. */
export const REACH = { x: { from: 0.2, to: 0.8 }, y: { from: 0.4, to: 0.9 } };

/** Stretches the wrist's reach over the whole stage, from 0 to 1 each way. */
export function stagePoint(wrist: Point, frame: Size): Point {
  return {
    x: shareOf(wrist.x / frame.width, REACH.x),
    y: shareOf(wrist.y / frame.height, REACH.y),
  };
}
