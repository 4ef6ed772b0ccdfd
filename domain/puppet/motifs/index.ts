import type { Point, Shape } from '@/types/geometry';
import type { Motif, PunchShape, StampId } from '@/types/template';
import { place, toWholeNumbers } from './blades';
import { STAMP_SIZE, STAMPS } from './stamps';

export { fillWithLattice } from './lattice';

export const MOTIFS: Motif[] = [
  { id: 'plumBlossom', name: 'Plum blossom', meaning: 'The flower of robes and hats' },
  { id: 'snowflake', name: 'Snowflake', meaning: 'The lace of the finest robes' },
  { id: 'coin', name: 'Coin', meaning: 'A wish for wealth' },
  { id: 'cloud', name: 'Cloud', meaning: 'A good omen' },
  { id: 'fishScale', name: 'Fish scale', meaning: 'The plates of a fighter’s armour' },
  { id: 'wave', name: 'Wave', meaning: 'The sea at the hem of a ruler’s robe' },
  { id: 'keyFret', name: 'Key fret', meaning: 'A line that keeps returning, for borders' },
  { id: 'pineNeedle', name: 'Pine needle', meaning: 'An evergreen ground for wide panels' },
];

export const PUNCH_SHAPES: PunchShape[] = [
  { id: 'dot', name: 'Dot' },
  { id: 'crescent', name: 'Crescent' },
  { id: 'leaf', name: 'Leaf' },
  { id: 'petal', name: 'Petal' },
  { id: 'diamond', name: 'Diamond' },
  { id: 'triangle', name: 'Triangle' },
];

/** What one blow of a punch `size` wide removes. */
export function stampMotif(id: StampId, centre: Point, size: number): Shape {
  return toWholeNumbers(place(STAMPS[id](), centre, size / STAMP_SIZE));
}
