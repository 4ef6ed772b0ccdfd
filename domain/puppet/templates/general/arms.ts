import {
  at,
  band,
  border,
  fist,
  framed,
  fromPanels,
  garment,
  inset,
  jointWheel,
  lace,
  motif,
  openHand,
  pompom,
  ribbon,
  roundel,
  scroll,
  seam,
  tassel,
  type Panel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(300, 340);
const ELBOW = at(300, 488);
const WRIST = at(300, 612);

const UPPER_SLEEVE =
  'M266 420 L334 420 C338 446 336 468 331 488 L269 488 C264 468 262 446 266 420 Z';
const UPPER_PLATE = `M278 332 L322 332 C330 356 336 372 352 378 C344 394 326 396 316 388
  Q300 408 284 388 C274 396 256 394 248 378 C264 372 270 356 278 332 Z`;
const LOWER_PLATE =
  'M268 368 L332 368 C338 398 348 418 368 424 C352 452 322 448 300 462 C278 448 248 452 232 424 C252 418 262 398 268 368 Z';
const SLEEVE = 'M331 488 C332 530 332 570 340 604 Q290 620 236 596 C256 566 268 530 269 488 Z';

const POLE = 'M-40 654 L520 654';
const POLE_FOOT = 'M-30 654 L-46 641 L-92 654 L-46 667 Z';
const BLADE = `M520 642 L566 640 C574 634 576 624 574 612 C590 618 598 628 602 638
  C650 636 700 622 738 590 C730 660 670 704 590 700 C562 698 538 688 520 672 Z`;
const BLADE_BACK = 'M510 600 L738 580 C700 650 640 684 520 664 Z';

export function upperArm(): PartDrawing {
  return fromPanels(SHOULDER, [
    { name: 'Sleeve', area: UPPER_SLEEVE, dye: 'red' },
    ...framed('black', lace('Armour', 'green', 'fishScale', 15, LOWER_PLATE)),
    {
      name: 'Shoulder',
      area: UPPER_PLATE,
      dye: 'yellow',
      edge: 'seam',
      cuts: () => [
        motif('cloud', at(300, 379), 25),
        scroll(at(273, 379), 9, 90),
        scroll(at(327, 379), 9, 270, -1),
      ],
    },
    jointWheel(SHOULDER, 23),
    jointWheel(ELBOW, 31),
  ]);
}

function sleeveWith(...hand: Panel[]): PartDrawing {
  return fromPanels(ELBOW, [
    ...hand,
    ...garment(
      lace('Sleeve', 'green', 'coin', 22, SLEEVE),
      band('Cuff', 'yellow', 'beads', 12, 'M240 570 Q290 590 342 577'),
      band('Cuff', 'black', 'keyFret', 24, 'M232 584 Q290 609 346 593'),
    ),
    roundel('Elbow', 'red', ELBOW, 31, 6),
  ]);
}

export function forearm(): PartDrawing {
  return sleeveWith(openHand(WRIST, 1.15));
}

export function forearmWithGlaive(): PartDrawing {
  return sleeveWith(
    { name: 'Pole', area: ribbon(POLE, 13), dye: 'red', cuts: () => [seam(POLE)] },
    {
      name: 'Pole',
      area: POLE_FOOT,
      dye: 'black',
      cuts: () => [motif('diamond', at(-50, 654), 14)],
    },
    tassel('Tassel', 'red', at(508, 662), 66, 62),
    { name: 'Blade', area: BLADE, dye: 'black' },
    ...garment(
      { name: 'Blade', area: inset(BLADE, 3.5), dye: 'white' },
      {
        name: 'Blade',
        area: BLADE_BACK,
        dye: 'green',
        edge: 'seam',
        cuts: () => [border('cloud', 'M540 655 Q610 660 664 640', 21)],
      },
    ),
    pompom('Tassel', 'yellow', at(514, 656), 21),
    fist(WRIST, 1.18),
  );
}
