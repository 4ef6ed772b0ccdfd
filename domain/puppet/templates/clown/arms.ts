import {
  at,
  band,
  beads,
  circle,
  fist,
  fromPanels,
  garment,
  jointWheel,
  motif,
  openHand,
  ribbon,
  roundel,
  strands,
  type Panel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(306, 424);
const ELBOW = at(306, 560);
const WRIST = at(306, 690);

const UPPER_SLEEVE =
  'M286 420 L326 420 C340 462 344 516 334 562 L278 562 C266 516 272 462 286 420 Z';
const SHOULDER_PATCH =
  'M260 390 L352 390 L352 470 L334 488 L320 472 L306 490 L292 472 L278 488 L260 470 Z';
const SLEEVE = 'M334 560 C338 590 340 612 342 636 L262 636 C266 612 274 588 278 560 Z';
const BARE_ARM = 'M288 640 L324 640 L317 688 L295 688 Z';

export function upperArm(): PartDrawing {
  return fromPanels(SHOULDER, [
    ...garment(
      {
        name: 'Sleeve',
        area: UPPER_SLEEVE,
        dye: 'green',
        cuts: () => [motif('coin', at(306, 511), 34)],
      },
      {
        name: 'Ruff',
        area: SHOULDER_PATCH,
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [beads('M280 459 L332 459', 3.6)],
      },
    ),
    jointWheel(SHOULDER, 21),
    jointWheel(ELBOW, 28),
  ]);
}

function sleeveWith(...hand: Panel[]): PartDrawing {
  return fromPanels(ELBOW, [
    { name: 'Arm', area: BARE_ARM, dye: 'bare' },
    ...hand,
    {
      name: 'Sleeve',
      area: SLEEVE,
      dye: 'green',
      cuts: () => [strands('M284 592 Q278 606 276 622 M326 592 Q330 606 330 622', 4, 4.5)],
    },
    roundel('Elbow', 'green', ELBOW, 28, 6),
    band('Cuff', 'white', 'triangle', 22, 'M256 634 Q302 646 348 634'),
  ]);
}

export function forearm(): PartDrawing {
  return sleeveWith(openHand(WRIST, 1.1));
}

/** A stick of sugared hawthorn berries. */
export function forearmWithSweets(): PartDrawing {
  const berries = [384, 416, 448, 480].map((x) => at(x, 730));
  return sleeveWith(
    { name: 'Stick', area: ribbon('M262 730 L520 730', 8, 8, 4), dye: 'black' },
    {
      name: 'Sweets',
      area: berries.flatMap((berry) => circle(berry, 18)),
      dye: 'red',
      cuts: () => berries.map(({ x, y }) => motif('crescent', at(x + 3, y + 6), 17, -30)),
    },
    fist(WRIST, 1.1),
  );
}
