// The tiger that guards a general's belly. Its right half is drawn, round its nose at (0, 0).
import type { Point, Shape } from '@/types/geometry';
import {
  at,
  beads,
  circle,
  join,
  put,
  ribbon,
  scroll,
  windows,
  withMirrorImage,
  type Area,
  type Panel,
} from '../kit';

const HALF_HEAD = `M-1 -56 C12 -56 24 -54 32 -48 C40 -66 64 -56 60 -38 C59 -32 56 -28 53 -26 C60 -16 62 -6 60 2
  L66 12 L56 16 L58 30 L47 30 C40 52 20 62 -1 62 Z`;
const EYE = 'M10 -10 C14 -26 32 -30 48 -26 C46 -8 28 -2 10 -10 Z';
const HALF_NOSE = 'M-1 -8 C6 -8 8 -2 14 0 C16 8 6 12 -1 16 Z';
const HALF_MOUTH = 'M-1 22 C12 30 28 26 40 14 C42 38 22 53 -1 53 Z';
const TEETH = 'M20 30 L31 26 L25 42 Z M2 28 L8 30 L7 38 L2 38 Z M11 31 L17 31 L16 38 L11 38 Z';
const STRIPES = `M-1 -48 L14 -48 M-1 -39 L11 -39 M-1 -30 L14 -31 M0 -48 L0 -28
  M58 -6 Q46 2 34 2 M56 12 Q48 8 40 9 M0 14 L0 24`;

export function tigerMask(nose: Point): Panel[] {
  const bothSides = (half: Area): Shape => put(withMirrorImage(half), nose);
  return [
    {
      name: 'Tiger',
      area: join(bothSides(HALF_HEAD)),
      dye: 'yellow',
      edge: 'seam',
      cuts: () => [
        scroll(at(47, -43), 9, 220).map(bothSides),
        beads('M10 19 Q22 19 32 9', 1.8).map(bothSides),
      ],
    },
    { name: 'Stripes', area: bothSides(ribbon(STRIPES, 5, 4.5, 2)), dye: 'black', edge: 'wash' },
    { name: 'Nose', area: bothSides(HALF_NOSE), dye: 'red', edge: 'wash' },
    {
      name: 'Tiger',
      area: bothSides(EYE),
      dye: 'black',
      cuts: (eyes) => [windows(eyes, bothSides(circle(at(28, -19), 6.5)))],
    },
    {
      name: 'Tiger',
      area: join(bothSides(HALF_MOUTH)),
      dye: 'red',
      cuts: () => [[bothSides(TEETH)]],
    },
  ];
}
