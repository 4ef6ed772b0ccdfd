// Hands hang from a wrist at (0, 0), fingers down and thumb to the front.
import type { Point } from '@/types/geometry';
import { put } from './areas';
import { slits } from './cuts';
import type { Panel } from './panels';

const OPEN = `M-10 -8 L10 -8 C8 4 11 10 16 16 C22 23 22 32 30 39 C31 44 26 45 22 42
  C17 38 15 33 12 31 C12 44 13 58 12 74 C10 79 6 78 5.5 73 L4 48
  C3 60 2 70 -1 81 C-4 85 -7 83 -7 78 L-3.5 48 C-6 58 -9 68 -14 76 C-17 79 -20 77 -19 72
  C-15 63 -12 54 -10.5 45 C-15 52 -19 58 -27 62 C-31 62 -31 59 -29 56 C-21 50 -18 41 -17 30
  C-15 17 -9 8 -10 -8 Z`;
const PALM_CREASE = 'M9 27 Q1 20 2 8';

const ORCHID = `M-8 -8 L8 -8 C6 3 9 9 15 15 C23 22 27 34 29 47 C31 53 27 57 22 58 C14 59 7 55 3 48
  C3 60 4 70 2 83 C0 87 -4 86 -4 82 C-3 70 -4 58 -4.5 47 C-7 58 -9 68 -16 77 C-19 79 -22 77 -20 73
  C-15 63 -12 52 -11 41 C-16 48 -22 54 -32 55 C-35 54 -35 51 -32 49.5 C-23 46 -19 38 -16 28
  C-13 17 -7 8 -8 -8 Z`;
const ORCHID_RING = 'M12 28 C6 35 9 50 22 51.5 C22 42 19 33 12 28 Z';

const FIST = `M-10 -8 L10 -8 C9 2 14 7 19 13 C25 20 27 30 25 42 C24 47 18 48 16 44
  C17 56 8 58 6.5 51 C6 58 -3 58 -3.5 51 C-4 57 -12 56 -12.5 49 C-14 54 -21 52 -21 45
  C-23 30 -19 18 -14 10 C-11 5 -10 0 -10 -8 Z`;
const FIST_CREASES = `M12 16 Q17 28 16 42 M6.5 29 Q7 39 6.5 49 M-3.5 28 Q-3 39 -3.5 49
  M-12.5 30 Q-12 39 -12.5 47 M-16 26 Q-4 20 9 25`;

export function openHand(wrist: Point, scale = 1): Panel {
  return {
    name: 'Hand',
    area: put(OPEN, wrist, scale),
    dye: 'bare',
    cuts: () => [slits(PALM_CREASE, 1.8).map((cut) => put(cut, wrist, scale))],
  };
}

/** The opera's orchid hand. Thumb and finger pinch a stem at (27, 50), and the others fan out. */
export function orchidHand(wrist: Point): Panel {
  return {
    name: 'Hand',
    area: put(ORCHID, wrist),
    dye: 'bare',
    cuts: () => [[put(ORCHID_RING, wrist)]],
  };
}

/** It closes round a level handle that lies 36 below the wrist, at a scale of 1. */
export function fist(wrist: Point, scale = 1): Panel {
  return {
    name: 'Hand',
    area: put(FIST, wrist, scale),
    dye: 'bare',
    cuts: () => [slits(FIST_CREASES, 1.8).map((cut) => put(cut, wrist, scale))],
  };
}
