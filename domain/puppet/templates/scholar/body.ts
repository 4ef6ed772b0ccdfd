import {
  at,
  band,
  blossoms,
  circle,
  join,
  jointWheel,
  lattice,
  leaves,
  motif,
  peonies,
  put,
  ribbon,
  rosette,
  within,
  type Panel,
  type PartDrawing,
} from '../kit';

const COLLAR_ROD = at(316, 304);
const NECK = at(300, 280);
const WAIST = at(300, 552);

const BODICE = `M279 282 L321 282 C328 302 346 310 352 334 C364 376 362 420 352 460 C348 480 347 500 350 520
  L354 552 L246 552 L250 520 C256 480 246 430 245 390 C244 362 246 340 251 326 C258 308 274 302 279 282 Z`;

const SKIRT = `M250 548 L350 548 C360 660 378 800 446 908 C400 940 330 944 276 940
  C216 938 150 930 104 886 C196 836 234 690 250 548 Z`;
const UNDER_ROBE = 'M282 590 C284 720 280 830 268 950 L140 930 C222 830 258 710 282 590 Z';
const BRANCH = `M372 866 C330 826 352 790 330 750 C316 722 330 690 320 650`;

// A boot is drawn from the back of its heel at (0, 0).
const BOOT = `M6 -80 L48 -80 C46 -62 46 -50 52 -43 C62 -34 80 -33 96 -42 C102 -32 98 -20 94 -14 L2 -14
  C-2 -34 8 -50 6 -80 Z`;
const SOLE = 'M1 -17 L70 -17 Q86 -17 97 -22 Q92 -4 78 0 L3 0 Z';

export function torso(): PartDrawing {
  const outline = join(BODICE, circle(NECK, 21), circle(WAIST, 54));
  return {
    outline,
    pivot: COLLAR_ROD,
    panels: [
      { name: 'Robe', area: outline, dye: 'green' },
      { name: 'Inner collar', area: 'M270 250 L330 250 L330 296 L302 344 L270 296 Z', dye: 'red' },
      band('Collar', 'white', 'beads', 14, 'M330 290 C322 316 312 334 300 348'),
      band('Collar', 'white', 'beads', 14, 'M270 290 C286 336 316 372 366 392'),
      leaves('Peony', 'yellow', [
        [290, 412, 44, -28],
        [284, 438, 34, -128],
        [316, 438, 36, 126],
        [316, 420, 36, 70],
      ]),
      ...peonies('Peony', 'red', [[300, 426, 32]]),
      band('Belt', 'black', 'coin', 26, 'M244 482 Q300 492 356 482'),
      {
        name: 'Roundel',
        area: circle(WAIST, 46),
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [rosette(WAIST, 11, 40, 12)],
      },
    ],
  };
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

export function legs(): PartDrawing {
  const heels = [at(196, 1000), at(326, 1000)];
  const boots = heels.flatMap((heel) => put(BOOT, heel));
  const soles = heels.flatMap((heel) => put(SOLE, heel));
  return {
    outline: join(SKIRT, boots, soles, circle(WAIST, 50)),
    pivot: WAIST,
    panels: [
      {
        name: 'Boots',
        area: boots,
        dye: 'black',
        cuts: () => heels.map(({ x }) => motif('cloud', at(x + 28, 964), 28)),
      },
      { name: 'Boots', area: soles, dye: 'white', edge: 'seam' },
      { name: 'Robe', area: SKIRT, dye: 'green' },
      {
        name: 'Under-robe',
        area: UNDER_ROBE,
        dye: 'red',
        cuts: (field) => [lattice('snowflake', field, 23)],
      },
      band('Robe edges', 'black', 'beads', 13, 'M274 586 C252 706 216 826 134 910'),
      band('Robe edges', 'black', 'beads', 13, 'M282 586 C286 720 284 830 276 930'),
      ...plumTree(),
      {
        name: 'Waves',
        area: within(SKIRT, 'M120 836 C200 890 340 896 440 850 L470 960 L90 960 Z'),
        dye: 'yellow',
        edge: 'seam',
        cuts: (field) => [lattice('wave', field, 34)],
      },
      band(
        'Hem',
        'black',
        'keyFret',
        25,
        'M108 874 C154 918 216 926 276 929 C330 932 398 929 444 895',
      ),
      jointWheel(WAIST, 50, 12),
    ],
  };
}
