import type { Point, Ring, Shape } from './geometry';
import type { PartKind } from './puppet';

/** A closed area that takes one dye. Where zones overlap, the later one lies on top. */
export interface ColourZone {
  name: string;
  shape: Shape;
  traditionalDye: string;
}

/** Cuts that belong together and are traced with one tap, such as "Face" or "Belt". */
export interface GuideGroup {
  name: string;
  cuts: Shape[];
}

/** The pattern for one part, in figure space. */
export interface PartPattern {
  outline: Ring;
  pivot: Point;
  zones: ColourZone[];
  /** Worked out on the first call, then kept. */
  guides: () => GuideGroup[];
}

export interface Template {
  id: string;
  name: string;
  /** One line on who this figure is on stage. */
  description: string;
  /** Worked out on the first call, then kept. */
  parts: () => Record<PartKind, PartPattern>;
}
