import {
  at,
  band,
  blossoms,
  circle,
  fringe,
  fromPanels,
  garment,
  hips,
  join,
  lace,
  leaves,
  motif,
  peonies,
  put,
  roundel,
  slits,
  standingCollar,
  streamer,
  tassel,
  type Dye,
  type Panel,
  type PartDrawing,
} from '../kit';

const COLLAR_ROD = at(309, 284);
const NECK = at(300, 280);
const WAIST = at(300, 516);

const BODICE = `M283 286 L317 286 C324 302 344 302 349 324 C360 366 360 392 349 420 C340 446 335 466 337 490
  L340 516 L260 516 C263 490 268 466 262 430 C256 396 246 356 251 324 C256 302 276 302 283 286 Z`;
const CAPE = `M240 280 L366 280 L366 374 C354 392 336 388 330 374 C330 392 312 394 302 406
  C292 394 274 392 274 374 C268 388 250 392 240 374 Z`;

const TUNIC = `M260 514 L340 514 C354 580 364 670 402 742 C372 748 330 764 296 796
  C262 766 214 748 168 742 C224 686 246 590 260 514 Z`;
const TUNIC_HEM = 'M170 731 C216 736 264 754 298 784 M294 784 C328 752 372 736 402 731';
const SKIRT = `M214 730 L368 730 C366 820 374 900 404 962 C350 984 280 976 220 982
  C160 988 104 976 60 934 C150 934 204 850 214 730 Z`;
const SKIRT_HEM = 'M62 921 C108 965 162 977 220 971 C280 965 348 973 406 949';

// A shoe is drawn from the back of its heel at (0, 0).
const SHOE = 'M0 -40 L30 -40 C34 -22 50 -18 68 -28 C70 -12 58 0 44 0 L2 0 Z';

export function torso(): PartDrawing {
  return fromPanels(COLLAR_ROD, [
    ...garment(
      lace('Jacket', 'red', 'plumBlossom', 21, join(BODICE, circle(WAIST, 40))),
      { name: 'Cape', area: put(CAPE, at(0, 10)), dye: 'green', edge: 'seam' },
      {
        name: 'Cape',
        area: CAPE,
        dye: 'yellow',
        edge: 'seam',
        cuts: () => [motif('cloud', at(302, 381), 32)],
      },
      band('Necklace', 'green', 'beads', 12, 'M280 292 C280 350 320 350 320 292'),
      ...blossoms('Necklace', 'red', [[300, 344, 16]]),
      { name: 'Sash', area: 'M250 470 L350 470 L350 560 L250 560 Z', dye: 'green' },
      band('Sash', 'black', 'coin', 22, 'M256 462 Q300 472 346 462'),
    ),
    roundel('Sash', 'yellow', WAIST, 30),
    ...standingCollar(NECK, 'green', 0.96),
  ]);
}

function pleatedSkirt(): Panel[] {
  const pleat = (dye: Dye, path: string): Panel => ({
    ...streamer('Pleats', dye, path, 15, 19, 25),
    edge: 'seam',
  });
  return garment(
    {
      name: 'Pleats',
      area: SKIRT,
      dye: 'yellow',
      cuts: () => [
        slits(
          `M246 800 C238 860 214 916 178 954 M280 820 C276 870 266 916 250 952
        M316 810 C318 860 318 910 316 952 M350 790 C350 850 358 900 372 944`,
          5,
        ),
      ],
    },
    pleat('green', 'M232 740 C222 840 190 916 120 960'),
    pleat('red', 'M268 750 C262 840 244 910 206 976'),
    pleat('green', 'M300 760 C300 840 294 910 280 976'),
    pleat('red', 'M332 750 C332 840 338 910 352 976'),
    band('Hem', 'black', 'plumBlossom', 24, SKIRT_HEM),
  );
}

function tunic(): Panel[] {
  return [
    ...fringe(
      'Fringe',
      ['green', 'white'],
      24,
      'M170 752 C214 758 258 776 292 806 M300 806 C334 774 372 759 400 752',
    ),
    ...garment(
      {
        name: 'Tunic',
        area: TUNIC,
        dye: 'red',
        cuts: () => [
          motif('cloud', at(268, 602), 28, 10),
          motif('cloud', at(330, 602), 28, -10),
          motif('cloud', at(299, 578), 28),
          motif('cloud', at(218, 712), 26, 20),
        ],
      },
      band('Tunic hem', 'black', 'coin', 22, TUNIC_HEM),
    ),
    tassel('Tunic hem', 'red', at(296, 802), 46),
    ...blossoms('Tunic hem', 'yellow', [[296, 788, 22]]),
    leaves('Peonies', 'green', [
      [298, 650, 52, 0],
      [282, 662, 44, -48],
      [314, 662, 44, 44],
      [274, 684, 46, -92],
      [322, 684, 44, 92],
      [297, 712, 46, 180],
    ]),
    ...blossoms('Peonies', 'white', [
      [260, 722, 16],
      [338, 720, 16],
    ]),
    ...peonies('Peonies', 'yellow', [[298, 680, 38]]),
  ];
}

function sash(): Panel[] {
  return [
    streamer(
      'Ribbons',
      'green',
      'M344 556 C388 570 392 624 420 654 C442 678 466 684 488 678',
      9,
      14,
      19,
      23,
    ),
    streamer(
      'Ribbons',
      'yellow',
      'M344 560 C368 590 372 650 400 690 C416 712 432 730 456 736',
      9,
      14,
      19,
      23,
    ),
  ];
}

export function legs(): PartDrawing {
  const heels = [at(250, 1000), at(340, 1000)];
  return fromPanels(WAIST, [
    {
      name: 'Shoes',
      area: heels.flatMap((heel) => put(SHOE, heel)),
      dye: 'red',
      cuts: () => heels.map(({ x }) => motif('plumBlossom', at(x + 42, 989), 13)),
    },
    ...sash(),
    ...pleatedSkirt(),
    ...tunic(),
    ...blossoms('Ribbons', 'white', [[352, 564, 16]]),
    hips(WAIST, 40, 31),
  ]);
}
