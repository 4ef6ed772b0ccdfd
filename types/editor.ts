import type { Point, Shape } from './geometry';
import type { MotifId, StampId } from './template';

export type ToolId =
  'outline' | 'trace' | 'knife' | 'punch' | 'lattice' | 'mend' | 'fill' | 'brush';

export const TOOL_SIZES = ['fine', 'medium', 'broad'] as const;
export type ToolSize = (typeof TOOL_SIZES)[number];

/** The tool in hand, and all that can be chosen for it. */
export interface Kit {
  tool: ToolId;
  size: ToolSize;
  stamp: StampId;
  lattice: MotifId;
  dye: string;
}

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
  | { kind: 'pencil' };
