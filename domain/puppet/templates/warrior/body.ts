import {
  at,
  band,
  beads,
  circle,
  framed,
  fringe,
  fromPanels,
  join,
  jointWheel,
  lace,
  leaves,
  motif,
  peonies,
  scroll,
  seam,
  slits,
  standingCollar,
  tassel,
  type PartDrawing,
} from '../kit';

const COLLAR_ROD = at(314, 284);
const NECK = at(300, 280);
const WAIST = at(300, 548);

const CHEST = `M276 286 L324 286 C334 304 358 306 366 330 C374 376 362 420 350 460 L350 548 L250 548
  L252 460 C242 420 228 376 234 330 C242 306 266 304 276 286 Z`;
const BREASTPLATE =
  'M300 338 C318 338 328 356 336 376 C346 404 346 440 342 484 L258 484 C254 440 256 404 264 376 C272 356 282 338 300 338 Z';
const SCARF = 'M268 292 L332 292 C330 318 318 336 300 348 C282 336 270 318 268 292 Z';

// He lunges: the front knee is bent and the back leg is straight.
const TROUSERS = `M254 560 L346 560 C400 620 462 690 470 760 C474 800 462 836 448 866 L392 866
  C376 836 370 806 372 780 C350 756 322 736 298 722 C280 780 240 846 194 882 L140 846 C150 770 220 650 254 560 Z`;
const TROUSER_FOLDS = `M392 812 Q396 836 406 850 M420 812 Q422 832 420 850 M452 796 Q448 828 436 850
  M170 818 Q162 830 160 842 M198 826 Q186 840 176 852 M224 828 Q210 850 192 862`;
const BOOTS = `M142 842 L194 876 C180 898 164 920 160 940 C170 956 192 958 214 948 C220 960 216 972 212 980
  L106 980 C100 946 126 900 142 842 Z
  M392 858 L448 858 C444 890 438 920 444 942 C456 958 478 958 500 948 C506 960 502 972 498 980
  L392 980 C388 946 398 910 392 858 Z`;
const SOLES = `M105 977 L186 977 Q202 977 215 972 Q210 994 194 1000 L108 1000 Z
  M391 977 L472 977 Q488 977 501 972 Q496 994 480 1000 L394 1000 Z`;

const FRONT_FLAP =
  'M312 570 L350 546 C392 596 452 640 500 700 C474 746 422 772 366 770 C348 704 326 640 312 570 Z';
const BACK_FLAP =
  'M250 546 L288 570 C282 650 264 724 236 784 C174 790 108 760 72 690 C152 700 220 640 250 546 Z';
const APRON =
  'M274 580 L326 580 C326 660 332 730 340 786 C324 800 310 816 302 836 C294 816 280 800 262 786 C270 730 274 660 274 580 Z';

export function torso(): PartDrawing {
  return fromPanels(COLLAR_ROD, [
    {
      name: 'Jacket',
      area: CHEST,
      dye: 'yellow',
      cuts: () => [beads('M242 358 Q243 384 249 408 M358 358 Q358 384 353 408', 2.6)],
    },
    ...framed('black', lace('Armour', 'red', 'snowflake', 21, BREASTPLATE)),
    leaves('Scarf', 'green', [
      [300, 342, 40, 150],
      [300, 342, 40, 210],
    ]),
    {
      name: 'Scarf',
      area: SCARF,
      dye: 'green',
      edge: 'seam',
      cuts: () => [
        slits(
          'M277 304 Q282 324 293 334 M323 304 Q318 324 307 334 M286 304 Q288 318 295 326 M314 304 Q312 318 305 326',
        ),
      ],
    },
    {
      name: 'Buckle',
      area: join('M250 496 L350 496 L350 548 L250 548 Z', circle(WAIST, 50)),
      dye: 'green',
    },
    ...peonies('Buckle', 'red', [[300, 550, 42]]),
    band('Belt', 'black', 'coin', 32, 'M241 482 Q300 496 359 482'),
    ...standingCollar(NECK, 'red', 1.08),
  ]);
}

export function legs(): PartDrawing {
  return fromPanels(WAIST, [
    { name: 'Trousers', area: TROUSERS, dye: 'green', cuts: () => [slits(TROUSER_FOLDS, 3.4)] },
    {
      name: 'Boots',
      area: BOOTS,
      dye: 'black',
      cuts: () => [
        motif('cloud', at(152, 900), 32, 24),
        motif('cloud', at(419, 902), 32),
        scroll(at(132, 954), 15, 120),
        scroll(at(417, 954), 15, 120),
        slits('M152 960 Q180 972 208 960 M438 960 Q466 972 494 960', 3.4),
      ],
    },
    {
      name: 'Soles',
      area: SOLES,
      dye: 'white',
      cuts: () => [seam('M112 988 L200 988 M398 988 L486 988')],
    },
    band('Boots', 'yellow', 'beads', 15, 'M135 843 L197 882 M387 866 L453 866'),
    ...fringe(
      'Fringe',
      ['red', 'yellow'],
      30,
      'M60 696 C98 772 170 804 236 797 M366 783 C426 786 484 756 511 707',
    ),
    ...framed('black', lace('Back flap', 'red', 'snowflake', 25, BACK_FLAP)),
    ...framed('black', lace('Front flap', 'red', 'snowflake', 25, FRONT_FLAP)),
    tassel('Apron', 'red', at(302, 826), 62),
    ...framed('green', lace('Apron', 'yellow', 'fishScale', 16, APRON)),
    jointWheel(WAIST, 50, 8),
  ]);
}
