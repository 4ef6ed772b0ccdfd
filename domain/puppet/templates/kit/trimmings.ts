// Ready-made panels that most costumes use.
import { leaf } from '@/domain/puppet/motifs/blades';
import { around, polar } from '@/domain/puppet/motifs/lines';
import type { Point, Ring } from '@/types/geometry';
import type { MotifId, StampId } from '@/types/template';
import { inset, lobed, put, ribbon, shape, type Area } from './areas';
import { beads, border, lattice, repeatAlong, slits } from './cuts';
import type { Dye, Panel } from './panels';

/** The hide between a band's motifs and its two edges. */
const BAND_MARGINS = 7;
const FRAME_WIDTH = 12;
const THREAD_PITCH = 8;

// A tassel hangs from (0, 0).
const TASSEL_LENGTH = 50;
const TASSEL = 'M0 -2 C9 2 10 26 15 46 Q0 54 -15 46 C-10 26 -9 2 0 -2 Z';
const TASSEL_THREADS = 'M-3.5 16 Q-5 32 -8 45 M0 10 Q0.5 30 0 47 M3.5 16 Q5 32 8 45';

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

/** A seamed area that is filled with one motif. */
export function lace(name: string, dye: Dye, id: MotifId, size: number, area: Area): Panel {
  return { name, area, dye, edge: 'seam', cuts: (field) => [lattice(id, field, size)] };
}

/** Turns the edge of a panel into a beaded frame. */
export function framed(dye: Dye, panel: Panel): Panel[] {
  const { name, area } = panel;
  return [
    { name, area, dye, edge: 'seam', cuts: () => [beads(inset(area, FRAME_WIDTH / 2), 2.3)] },
    { ...panel, area: inset(area, FRAME_WIDTH) },
  ];
}

/** A strip of hanging threads, striped in two dyes. */
export function fringe(name: string, dyes: [Dye, Dye], width: number, path: string): Panel[] {
  const reach = width / 2;
  const half = THREAD_PITCH / 2;
  const thread = shape(
    `M${-half} ${-reach} L${half} ${-reach} L${half} ${reach} L${-half} ${reach} Z`,
  );
  const [gap] = slits(`M${half} ${3.5 - reach} L${half} ${reach - 3.5}`, 2.8);
  const stripes = repeatAlong(path, thread, THREAD_PITCH).filter((_, index) => index % 2 === 1);
  return [
    {
      name,
      area: ribbon(path, width),
      dye: dyes[0],
      cuts: () => [repeatAlong(path, gap, THREAD_PITCH)],
    },
    { name, area: stripes.flat(), dye: dyes[1], edge: 'wash' },
  ];
}

/** A loose ribbon with a row of diamonds. Its width runs through `widths`. */
export function streamer(name: string, dye: Dye, path: string, ...widths: number[]): Panel {
  const size = Math.max(...widths) / 2;
  return { name, area: ribbon(path, ...widths), dye, cuts: () => [border('diamond', path, size)] };
}

export function pompom(name: string, dye: Dye, centre: Point, radius: number): Panel {
  const tufts = Math.round(4 + radius / 2.5);
  const parting = (bearing: number): Ring =>
    leaf(polar(radius * 0.3, bearing, centre), polar(radius - 3.5, bearing, centre), 2);
  return { name, area: lobed(centre, radius, tufts), dye, cuts: () => [[around(tufts, parting)]] };
}

export function tassel(name: string, dye: Dye, knot: Point, length: number, degrees = 0): Panel {
  const scale = length / TASSEL_LENGTH;
  return {
    name,
    area: put(TASSEL, knot, scale, degrees),
    dye,
    cuts: () => [slits(TASSEL_THREADS, 2).map((cut) => put(cut, knot, scale, degrees))],
  };
}
