import {
  at,
  band,
  blossoms,
  circle,
  fromPanels,
  garment,
  hips,
  join,
  lace,
  lattice,
  leaves,
  medallion,
  motif,
  peonies,
  put,
  ribbon,
  standingCollar,
  type Panel,
  type PartDrawing,
} from '../kit';

const COLLAR_ROD = at(312, 284);
const NECK = at(300, 280);
const WAIST = at(300, 552);

const BODICE = `M279 282 L321 282 C328 302 346 310 352 334 C364 376 362 420 352 460 C348 480 347 500 350 520
  L352 552 L248 552 L250 520 C256 480 246 430 245 390 C244 362 246 340 251 326 C258 308 274 302 279 282 Z`;

const CAPE = `M236 276 L366 276 L366 384 C352 400 332 394 328 378 C316 392 288 392 276 378
  C270 394 250 400 236 384 Z`;

const SKIRT = `M248 550 L352 550 C360 660 378 800 446 908 C400 940 330 944 276 940
  C216 938 150 930 104 886 C196 836 234 690 248 550 Z`;
const UNDER_ROBE = 'M282 590 C284 720 280 830 268 950 L140 930 C222 830 258 710 282 590 Z';
const BRANCH = `M372 866 C330 826 352 790 330 750 C316 722 330 690 320 650`;

// A boot is drawn from the back of its heel at (0, 0).
const BOOT = `M6 -80 L48 -80 C46 -62 46 -50 52 -43 C62 -34 80 -33 96 -42 C102 -32 98 -20 94 -14 L2 -14
  C-2 -34 8 -50 6 -80 Z`;
const SOLE = 'M1 -17 L70 -17 Q86 -17 97 -22 Q92 -4 78 0 L3 0 Z';

export function torso(): PartDrawing {
  return fromPanels(COLLAR_ROD, [
    ...garment(
      { name: 'Robe', area: join(BODICE, circle(WAIST, 52)), dye: 'green' },
      { name: 'Cape', area: CAPE, dye: 'yellow', edge: 'seam' },
      { name: 'Lapels', area: 'M280 284 L320 284 L300 340 Z', dye: 'white' },
      band('Lapels', 'red', 'beads', 12, 'M322 290 C316 314 308 334 298 350'),
      band('Lapels', 'red', 'beads', 12, 'M278 290 C286 322 298 352 316 378'),
      leaves('Peony', 'yellow', [
        [286, 420, 34, -62],
        [286, 438, 34, -122],
        [318, 438, 34, 122],
        [318, 420, 34, 62],
      ]),
      ...peonies('Peony', 'red', [[302, 428, 33]]),
      band('Belt', 'black', 'coin', 26, 'M244 482 Q300 492 356 482'),
    ),
    ...medallion('Pendant', 'black', 'yellow', WAIST, 40),
    ...standingCollar(NECK, 'red'),
  ]);
}

function plumTree(): Panel[] {
  return [
    { name: 'Plum tree', area: ribbon(BRANCH, 11, 8, 6), dye: 'black', edge: 'seam' },
    leaves('Plum tree', 'yellow', [
      [324, 690, 30, 52],
      [326, 736, 28, -56],
      [342, 784, 36, 62],
      [352, 842, 34, -98],
      [322, 648, 26, 20],
      [380, 836, 30, 128],
      [316, 800, 30, 206],
    ]),
    ...blossoms('Plum tree', 'white', [
      [318, 662, 15],
      [314, 784, 18],
    ]),
    ...blossoms('Plum tree', 'red', [
      [344, 728, 20],
      [366, 822, 23],
    ]),
  ];
}

function robe(): Panel[] {
  return garment(
    { name: 'Robe', area: SKIRT, dye: 'green' },
    {
      name: 'Snowflakes',
      area: UNDER_ROBE,
      dye: 'red',
      cuts: (field) => [lattice('snowflake', field, 23)],
    },
    band('Robe edges', 'black', 'beads', 13, 'M274 586 C252 706 216 826 134 910'),
    band('Robe edges', 'black', 'beads', 13, 'M282 586 C286 720 284 830 276 930'),
    ...plumTree(),
    lace('Waves', 'yellow', 'wave', 34, 'M120 836 C200 890 340 896 440 850 L470 960 L90 960 Z'),
    band(
      'Hem',
      'black',
      'keyFret',
      25,
      'M108 874 C154 918 216 926 276 929 C330 932 398 929 444 895',
    ),
  );
}

export function legs(): PartDrawing {
  const heels = [at(196, 1000), at(326, 1000)];
  return fromPanels(WAIST, [
    {
      name: 'Boots',
      area: heels.flatMap((heel) => put(BOOT, heel)),
      dye: 'black',
      cuts: () => heels.map(({ x }) => motif('cloud', at(x + 28, 964), 28)),
    },
    { name: 'Boots', area: heels.flatMap((heel) => put(SOLE, heel)), dye: 'white', edge: 'seam' },
    ...robe(),
    hips(WAIST, 52, 29),
  ]);
}
