// Two dyes that overlap go muddy, so at every joint one layer is pale and cut open.
import type { Point } from '@/types/geometry';
import { circle, put } from './areas';
import { beads, rosette, wheel } from './cuts';
import type { Dye, Panel } from './panels';

const WHEEL_RIM = 3.6;
const ROUNDEL_HUB = 8;
const MEDALLION_RIM = 12;

const COLLAR = 'M-22 -17 Q0 -12 22 -15 Q20 0 25 15 Q0 22 -25 14 Q-20 0 -22 -17 Z';
const COLLAR_TRIM = 'M-30 -20 L30 -20 L30 -8 Q0 -3 -30 -10 Z';
const COLLAR_BEADS = 'M-21 9 Q0 15 21 10';

/** The pale side of a joint. */
export function jointWheel(pivot: Point, radius: number, spokes = 6): Panel {
  return {
    name: 'Wheel',
    area: circle(pivot, radius),
    dye: 'white',
    cuts: () => [wheel(pivot, radius - WHEEL_RIM, spokes)],
  };
}

/** The pale, round top of the legs. Its wheel is small, to hide behind the torso's ornament. */
export function hips(waist: Point, radius: number, wheelRadius: number): Panel {
  return { ...jointWheel(waist, wheelRadius, 8), area: circle(waist, radius) };
}

/** The dyed side of a joint: a disc with a ring of open petals. */
export function roundel(name: string, dye: Dye, centre: Point, radius: number, petals = 8): Panel {
  return {
    name,
    area: circle(centre, radius),
    dye,
    edge: 'seam',
    cuts: () => [rosette(centre, ROUNDEL_HUB, radius - WHEEL_RIM, petals)],
  };
}

/** A roundel in a ring of beads, for a large joint. */
export function medallion(
  name: string,
  rim: Dye,
  heart: Dye,
  centre: Point,
  radius: number,
): Panel[] {
  const ring = circle(centre, radius - MEDALLION_RIM / 2);
  return [
    { name, area: circle(centre, radius), dye: rim, edge: 'seam', cuts: () => [beads(ring, 2.2)] },
    roundel(name, heart, centre, radius - MEDALLION_RIM),
  ];
}

/** It is black, so that the round end of the neck does not show through it. */
export function standingCollar(neck: Point, trim: Dye, scale = 1): Panel[] {
  return [
    {
      name: 'Collar',
      area: put(COLLAR, neck, scale),
      dye: 'black',
      cuts: () => [beads(COLLAR_BEADS, 1.8).map((cut) => put(cut, neck, scale))],
    },
    { name: 'Collar', area: put(COLLAR_TRIM, neck, scale), dye: trim, edge: 'wash' },
  ];
}
