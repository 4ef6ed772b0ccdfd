import type { Shape } from '@/types/geometry';
import {
  at,
  band,
  beads,
  border,
  circle,
  framed,
  fringe,
  fromPanels,
  join,
  jointWheel,
  lace,
  leaves,
  medallion,
  motif,
  peonies,
  put,
  scroll,
  seam,
  standingCollar,
  tassel,
  type Area,
  type Dye,
  type Panel,
  type PartDrawing,
} from '../kit';
import { tigerMask } from './tiger';

const COLLAR_ROD = at(316, 288);
const NECK = at(300, 284);
const WAIST = at(300, 580);

const CHEST = `M270 292 L330 292 C346 310 386 308 396 338 C404 390 386 440 380 490 L380 580 L220 580
  L222 490 C216 440 196 390 204 338 C214 308 254 310 270 292 Z`;
const BREASTPLATE =
  'M264 300 L336 300 C338 360 368 400 376 496 L226 496 C232 400 262 360 264 300 Z';

// A flag is drawn upright, from the foot of its staff at (0, 0).
const FLAG_SOCKET = at(240, 320);
const STAFF = 'M-3 0 L-3 -250 L-8 -256 L0 -280 L8 -256 L3 -250 L3 0 Z';
const FLAG = 'M0 -246 C-24 -238 -48 -234 -72 -238 C-54 -192 -30 -150 0 -120 Z';
const FLAMES = `M0 -232 L-72 -237 L-90 -246 Q-88 -230 -74 -222 L-80 -214 Q-74 -202 -63 -199 L-69 -190
  Q-62 -179 -50 -176 L-56 -166 Q-47 -155 -36 -153 L-41 -142 Q-31 -132 -20 -132 L-22 -118 Q-10 -110 0 -112 Z`;

const BACK_FLAP =
  'M220 578 L296 600 C290 700 274 790 246 866 C170 884 100 864 52 800 C140 780 196 690 220 578 Z';
const FRONT_FLAP =
  'M380 578 L304 600 C310 700 326 790 354 866 C430 884 496 866 542 806 C458 780 404 690 380 578 Z';
const APRON = `M258 610 L342 610 C340 700 344 770 356 830 C350 866 318 872 300 904
  C282 872 250 866 244 830 C256 770 260 700 258 610 Z`;

// A boot is drawn from the back of its heel at (0, 0).
const BOOT =
  'M6 -120 L66 -120 C62 -90 62 -72 68 -62 C80 -52 100 -52 118 -62 C126 -50 122 -36 118 -26 L2 -26 C-2 -50 8 -70 6 -120 Z';
const SOLE = 'M1 -29 L90 -29 Q106 -29 121 -34 Q114 -8 96 0 L6 0 Z';

function flag(dye: Dye, degrees: number): Panel[] {
  const raised = (drawn: Area): Shape => put(drawn, FLAG_SOCKET, 1.14, degrees);
  return [
    { name: 'Flags', area: raised(FLAMES), dye: 'yellow' },
    {
      name: 'Flags',
      area: raised(FLAG),
      dye,
      edge: 'seam',
      cuts: () => [
        motif('cloud', at(-27, -209), 36).map(raised),
        motif('diamond', at(-16, -168), 18).map(raised),
      ],
    },
    { name: 'Flag poles', area: raised(STAFF), dye: 'black' },
  ];
}

export function torso(): PartDrawing {
  return fromPanels(COLLAR_ROD, [
    ...flag('red', -20),
    ...flag('green', -42.5),
    ...flag('red', -65),
    ...flag('green', -87.5),
    {
      name: 'Jacket',
      area: CHEST,
      dye: 'yellow',
      cuts: () => [border('coin', 'M222 372 Q218 400 222 440 M380 372 Q384 400 380 440', 18)],
    },
    ...framed('black', lace('Armour', 'green', 'fishScale', 15, BREASTPLATE)),
    ...medallion('Mirror', 'red', 'yellow', at(300, 420), 38),
    {
      name: 'Belt',
      area: join('M221 496 L380 496 L380 580 L220 580 Z', circle(WAIST, 80)),
      dye: 'black',
      cuts: () => [beads(circle(WAIST, 72), 2.6)],
    },
    band('Belt', 'red', 'keyFret', 26, 'M212 486 Q300 504 390 486'),
    ...tigerMask(WAIST),
    ...standingCollar(NECK, 'yellow', 1.3),
  ]);
}

export function legs(): PartDrawing {
  const heels = [at(130, 1000), at(392, 1000)];
  return fromPanels(WAIST, [
    {
      name: 'Boots',
      area: heels.flatMap((heel) => put(BOOT, heel)),
      dye: 'black',
      cuts: () =>
        heels.flatMap(({ x }) => [
          motif('cloud', at(x + 34, 948), 34),
          scroll(at(x + 100, 958), 9, 250),
        ]),
    },
    {
      name: 'Soles',
      area: heels.flatMap((heel) => put(SOLE, heel)),
      dye: 'white',
      cuts: () => heels.map(({ x }) => seam(`M${x + 8} 985 L${x + 104} 985`)),
    },
    ...fringe(
      'Fringe',
      ['red', 'yellow'],
      32,
      'M40 809 C92 878 168 899 250 880 M350 880 C432 899 504 880 554 815',
    ),
    ...framed('green', lace('Back flap', 'black', 'fishScale', 21, BACK_FLAP)),
    ...framed('green', lace('Front flap', 'black', 'fishScale', 21, FRONT_FLAP)),
    leaves('Flowers', 'green', [
      [160, 812, 56, -94],
      [196, 780, 58, 22],
      [440, 812, 56, 94],
      [404, 780, 58, -22],
    ]),
    ...peonies('Flowers', 'red', [
      [186, 806, 40],
      [414, 806, 40],
    ]),
    tassel('Apron', 'red', at(300, 894), 60),
    ...framed('red', lace('Apron', 'yellow', 'wave', 36, APRON)),
    jointWheel(WAIST, 80, 6),
  ]);
}
