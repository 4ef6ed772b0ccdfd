// Ready-made panels that most costumes use.
import type { Point } from '@/types/geometry';
import type { StampId } from '@/types/template';
import { circle, ribbon } from './areas';
import { beads, border, wheel } from './cuts';
import type { Dye, Panel } from './panels';

/** The hide between a band's motifs and its two edges. */
const BAND_MARGINS = 7;
const WHEEL_RIM = 4.5;

/** A seamed strip along a path, with a row of beads or motifs: a hem, cuff, belt or collar. */
export function band(
  name: string,
  dye: Dye,
  ornament: StampId | 'beads',
  width: number,
  path: string,
): Panel {
  const size = width - BAND_MARGINS;
  return {
    name,
    area: ribbon(path, width),
    dye,
    edge: 'seam',
    cuts: () => [ornament === 'beads' ? beads(path, width / 6) : border(ornament, path, size)],
  };
}

/** The side of a joint that is left bare and cut open, so that the overlap stays clear. */
export function jointWheel(pivot: Point, radius: number, spokes = 6): Panel {
  return {
    name: 'Joint wheel',
    area: circle(pivot, radius),
    dye: 'bare',
    cuts: () => [wheel(pivot, radius - WHEEL_RIM, spokes)],
  };
}
