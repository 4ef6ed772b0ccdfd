import {
  at,
  band,
  circle,
  fromPanels,
  garment,
  join,
  jointWheel,
  lace,
  leaves,
  motif,
  orchidHand,
  peonies,
  put,
  ribbon,
  roundel,
  strands,
  type Panel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(300, 322);
const ELBOW = at(300, 466);
const WRIST = at(303, 600);

const UPPER_SLEEVE =
  'M286 321 L314 321 C322 370 325 420 324 466 L276 470 C266 430 276 372 286 321 Z';
const CAPE = 'M264 300 L336 300 L336 372 Q322 392 310 380 Q298 402 287 380 Q274 392 264 372 Z';
const SLEEVE = `M324 466 C322 510 324 552 330 590 C296 600 256 598 218 584
  C226 556 246 540 258 522 C270 504 275 488 276 466 Z`;

// The long silk cuff that an actress flicks and trails.
const WATER_SLEEVE = `M326 584 L324 604 C292 606 270 612 248 634 C226 658 204 690 168 700
  C150 705 132 704 116 712 C118 696 106 688 108 676 C108 664 98 656 100 644 C124 632 150 646 174 630 C194 617 206 596 222 578 Z`;
const SILK_FOLDS = 'M226 596 C200 618 190 650 136 652 M268 606 C226 628 210 684 146 690';

export function upperArm(): PartDrawing {
  return fromPanels(SHOULDER, [
    ...garment(
      lace('Sleeve', 'red', 'plumBlossom', 21, UPPER_SLEEVE),
      { name: 'Cape', area: put(CAPE, at(0, 9)), dye: 'green', edge: 'seam' },
      {
        name: 'Cape',
        area: CAPE,
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [motif('cloud', at(299, 361), 27)],
      },
    ),
    jointWheel(SHOULDER, 15),
    jointWheel(ELBOW, 24),
  ]);
}

function sleeveWith(...held: Panel[]): PartDrawing {
  return fromPanels(ELBOW, [
    ...held,
    orchidHand(WRIST),
    ...garment(
      {
        name: 'Silk cuff',
        area: WATER_SLEEVE,
        dye: 'white',
        cuts: () => [strands(SILK_FOLDS, 4, 3.6)],
      },
      { name: 'Silk cuff', area: 'M90 630 L116 630 L132 720 L100 720 Z', dye: 'red' },
      band('Silk cuff', 'green', 'diamond', 18, 'M120 632 Q122 672 138 710'),
    ),
    ...garment(
      { name: 'Sleeve', area: join(SLEEVE, circle(ELBOW, 24)), dye: 'red' },
      band('Cuff', 'black', 'plumBlossom', 22, 'M214 572 C256 588 296 590 334 579'),
    ),
    leaves('Peony', 'green', [
      [294, 524, 30, 20],
      [280, 546, 36, -112],
      [302, 548, 24, 136],
    ]),
    ...peonies('Peony', 'yellow', [[291, 538, 25]]),
    roundel('Elbow', 'red', ELBOW, 23, 6),
  ]);
}

export function forearm(): PartDrawing {
  return sleeveWith();
}

export function forearmWithFlower(): PartDrawing {
  return sleeveWith(
    { name: 'Flower', area: ribbon('M328 650 C356 646 380 650 410 664', 5), dye: 'black' },
    leaves('Flower', 'green', [
      [352, 650, 36, 34],
      [362, 648, 38, 146],
      [424, 668, 46, 70],
    ]),
    ...peonies('Flower', 'red', [[418, 668, 29]]),
  );
}
