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

export type MotifId =
  'snowflake' | 'fishScale' | 'coin' | 'cloud' | 'plumBlossom' | 'keyFret' | 'wave' | 'pineNeedle';

/** A traditional ornament, cut once with the punch or repeated as a lattice. */
export interface Motif {
  id: MotifId;
  name: string;
  meaning: string;
}

/** A plain hole. */
export interface PunchShape {
  id: 'dot' | 'crescent' | 'leaf' | 'petal' | 'diamond' | 'triangle';
  name: string;
}

export type StampId = MotifId | PunchShape['id'];
