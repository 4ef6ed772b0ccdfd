import type { Point, Shape } from './geometry';

export type EditorStep = 'carving' | 'colouring';

/** Where figure space lies on the canvas: a point shows at `point * scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

/** One finger's way from landing to lifting, in figure space. */
export interface Stroke {
  points: Point[];
  /** The viewport's scale at the time, which says how finely the finger could aim. */
  scale: number;
}

/** How the tool in hand shows under a moving finger. */
export type Tip =
  | { kind: 'blade'; width: number }
  | { kind: 'stamp'; shape: Shape }
  | { kind: 'dye'; width: number; color: string }
  | { kind: 'loop' }
  | { kind: 'pointer' };
