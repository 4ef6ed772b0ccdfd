import type { Shape } from '@/types/geometry';
import {
  at,
  band,
  beads,
  blossoms,
  border,
  circle,
  fist,
  fromPanels,
  garment,
  join,
  jointWheel,
  leaves,
  motif,
  openHand,
  put,
  ribbon,
  roundel,
  slits,
  tassel,
  type Area,
  type Panel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(300, 330);
const ELBOW = at(300, 478);
const WRIST = at(302, 628);

const UPPER_SLEEVE =
  'M282 328 L318 328 C326 372 330 430 329 478 L271 482 C256 440 270 376 282 328 Z';
const CAPE = 'M260 300 L340 300 L340 380 Q324 400 310 386 Q298 404 286 386 Q272 400 260 380 Z';
const SLEEVE = `M329 478 C328 524 330 570 337 612 C290 624 232 622 178 604
  C180 574 206 556 232 540 C254 526 269 506 271 478 Z`;
const INNER_CUFF = 'M282 606 L322 606 L325 626 Q302 632 278 626 Z';

// The fan is drawn upright, from its pin at (0, 0).
const FAN_PIN = at(322, 663);
const FAN_RIBS = 'M-5 52 L-6 0 L-40 -36 Q0 -70 40 -36 L6 0 L5 52 Q0 58 -5 52 Z';
const FAN_LEAF = 'M-35 -31 L-78 -68 C-40 -116 40 -116 78 -68 L35 -31 C18 -52 -18 -52 -35 -31 Z';
const FAN_EDGE = 'M-73 -64 C-37 -108 37 -108 73 -64';
const BETWEEN_RIBS =
  'M-9 -10 L-29 -32 M-5 -14 L-17 -39 M0 -15 L0 -42 M5 -14 L17 -39 M9 -10 L29 -32';

export function upperArm(): PartDrawing {
  return fromPanels(SHOULDER, [
    ...garment(
      { name: 'Sleeve', area: UPPER_SLEEVE, dye: 'green' },
      {
        name: 'Cape',
        area: CAPE,
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [motif('cloud', at(298, 369), 30)],
      },
    ),
    leaves('Flower', 'yellow', [
      [304, 426, 22, 110],
      [288, 426, 22, 250],
    ]),
    ...blossoms('Flower', 'red', [[297, 422, 18]]),
    jointWheel(SHOULDER, 18),
    jointWheel(ELBOW, 29),
  ]);
}

function sleeveWith(...hand: Panel[]): PartDrawing {
  return fromPanels(ELBOW, [
    ...hand,
    { name: 'Inner cuff', area: INNER_CUFF, dye: 'red' },
    ...garment(
      {
        name: 'Sleeve',
        area: join(SLEEVE, circle(ELBOW, 29)),
        dye: 'green',
        cuts: () => [slits('M262 530 C246 548 218 554 204 574', 3)],
      },
      band('Cuff', 'yellow', 'beads', 11, 'M176 578 C232 596 290 596 340 584'),
      band('Cuff', 'black', 'keyFret', 22, 'M172 592 C232 612 290 613 342 600'),
    ),
    leaves('Flowers', 'yellow', [
      [298, 538, 28, 36],
      [288, 538, 26, -36],
      [304, 556, 26, 124],
      [250, 566, 26, -98],
    ]),
    ...blossoms('Flowers', 'white', [[259, 562, 14]]),
    ...blossoms('Flowers', 'red', [[293, 551, 20]]),
    roundel('Elbow', 'green', ELBOW, 28, 6),
  ]);
}

export function forearm(): PartDrawing {
  return sleeveWith(openHand(WRIST));
}

function inHand(drawn: Area): Shape {
  return put(drawn, FAN_PIN, 1, 94);
}

export function forearmWithFan(): PartDrawing {
  return sleeveWith(
    tassel('Tassel', 'red', at(272, 660), 44, 88),
    {
      name: 'Fan',
      area: inHand(FAN_RIBS),
      dye: 'black',
      cuts: () => [slits(BETWEEN_RIBS, 4).map(inHand)],
    },
    {
      name: 'Fan',
      area: inHand(FAN_LEAF),
      dye: 'yellow',
      cuts: () => [border('plumBlossom', 'M-50 -49 C-26 -77 26 -77 50 -49', 24, 27).map(inHand)],
    },
    {
      name: 'Fan',
      area: inHand(ribbon(FAN_EDGE, 14)),
      dye: 'red',
      edge: 'seam',
      cuts: () => [beads(FAN_EDGE).map(inHand)],
    },
    fist(WRIST, 0.92),
  );
}
