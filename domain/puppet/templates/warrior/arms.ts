import {
  at,
  band,
  beads,
  fist,
  fringe,
  fromPanels,
  garment,
  inset,
  join,
  jointWheel,
  lace,
  motif,
  pompom,
  roundel,
  seam,
  tassel,
  type Panel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(300, 332);
const ELBOW = at(300, 482);
const WRIST = at(300, 610);

const UPPER_SLEEVE =
  'M272 410 L328 410 C332 440 330 462 326 482 L274 482 C270 462 268 440 272 410 Z';
const SHIELD =
  'M281 326 L319 326 C330 350 346 376 350 414 Q300 446 250 414 C254 376 270 350 281 326 Z';
const SHIELD_CAP =
  'M250 300 L350 300 L350 372 Q328 384 318 366 Q300 388 282 366 Q272 384 250 372 Z';
const SLEEVE = 'M326 482 C334 510 330 530 324 546 L276 546 C266 530 266 506 274 482 Z';
const BRACER =
  'M270 524 Q286 536 300 520 Q314 536 330 524 C324 552 319 576 318 600 L282 600 C281 576 276 552 270 524 Z';

const GRIP = 'M262 643 L336 643 L336 655 L262 655 Z';
const GUARD =
  'M330 649 C326 634 330 622 342 618 C340 630 346 638 354 641 L354 657 C346 660 340 668 342 680 C330 676 326 664 330 649 Z';
const BLADE =
  'M346 637 C420 640 490 636 546 618 L552 628 L616 606 C590 654 540 674 480 671 C430 668 390 662 346 661 Z';

export function upperArm(): PartDrawing {
  return fromPanels(SHOULDER, [
    { name: 'Sleeve', area: UPPER_SLEEVE, dye: 'red' },
    ...fringe('Fringe', ['green', 'yellow'], 20, 'M246 421 Q300 456 354 421'),
    ...garment(
      lace('Armour', 'red', 'fishScale', 15, SHIELD),
      {
        name: 'Shoulder',
        area: SHIELD_CAP,
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [beads('M272 358 Q300 364 328 358', 2.4)],
      },
      band('Armour', 'black', 'beads', 13, 'M246 406 Q300 441 354 406'),
    ),
    jointWheel(SHOULDER, 20),
    jointWheel(ELBOW, 26),
  ]);
}

function sleeveWith(...held: Panel[]): PartDrawing {
  return fromPanels(ELBOW, [
    ...held,
    fist(WRIST, 1.08),
    { name: 'Sleeve', area: SLEEVE, dye: 'red' },
    roundel('Elbow', 'red', ELBOW, 26, 6),
    {
      name: 'Arm guard',
      area: BRACER,
      dye: 'black',
      edge: 'seam',
      cuts: () => [motif('cloud', at(300, 552), 34), motif('coin', at(300, 582), 22)],
    },
    band('Cuff', 'yellow', 'beads', 14, 'M277 601 Q300 605 323 601'),
  ]);
}

export function forearm(): PartDrawing {
  return sleeveWith();
}

export function forearmWithSword(): PartDrawing {
  return sleeveWith(
    tassel('Tassel', 'red', at(250, 649), 72, 84),
    { name: 'Sword', area: join(GRIP, BLADE, GUARD), dye: 'black' },
    {
      name: 'Sword',
      area: inset(BLADE, 3.5),
      dye: 'white',
      cuts: () => [
        seam('M362 648 C420 651 460 652 504 648', 3),
        motif('cloud', at(532, 646), 24, 80),
      ],
    },
    { name: 'Sword', area: GUARD, dye: 'yellow', cuts: () => [motif('diamond', at(340, 649), 14)] },
    pompom('Tassel', 'yellow', at(258, 649), 12),
  );
}
