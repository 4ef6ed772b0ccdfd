import {
  at,
  band,
  beads,
  blossoms,
  border,
  circle,
  join,
  jointWheel,
  leaves,
  OPEN_HAND,
  ORCHID_HAND,
  put,
  ribbon,
  rosette,
  slits,
  strands,
  within,
  type Panel,
  type PartDrawing,
} from '../kit';

const SHOULDER = at(300, 330);
const ELBOW = at(300, 478);
const WRIST = at(306, 620);

const UPPER_SLEEVE =
  'M282 328 L318 328 C326 372 330 430 329 478 L271 482 C256 440 270 376 282 328 Z';
const SLEEVE = `M329 478 C328 524 330 570 337 612 C290 624 232 622 178 604
  C180 574 206 556 232 540 C254 526 269 506 271 478 Z`;
const INNER_CUFF = 'M284 606 L326 606 L328 626 Q304 632 280 626 Z';

// The fan is drawn upright, from its pin at (0, 0).
const FAN_RIBS = 'M-5 10 L-4 0 L-42 -34 Q0 -70 42 -34 L4 0 L5 10 Z';
const FAN_LEAF = 'M-35 -28 L-74 -59 C-38 -106 38 -106 74 -59 L35 -28 C18 -50 -18 -50 -35 -28 Z';
const FAN_EDGE = 'M-72 -54 C-36 -100 36 -100 72 -54';

export function upperArm(): PartDrawing {
  const outline = join(UPPER_SLEEVE, circle(SHOULDER, 18), circle(ELBOW, 29));
  return {
    outline,
    pivot: SHOULDER,
    panels: [
      { name: 'Sleeve', area: outline, dye: 'green' },
      leaves('Plum spray', 'yellow', [
        [297, 404, 28, -14],
        [304, 424, 24, 140],
        [288, 424, 24, 222],
      ]),
      ...blossoms('Plum spray', 'red', [[297, 414, 17]]),
      jointWheel(SHOULDER, 18),
      jointWheel(ELBOW, 29),
    ],
  };
}

function sleeveWith(hand: Panel[]): PartDrawing {
  const sleeve = join(SLEEVE, circle(ELBOW, 29));
  return {
    outline: join(sleeve, INNER_CUFF, ...hand.map(({ area }) => area)),
    pivot: ELBOW,
    panels: [
      ...hand,
      { name: 'Inner cuff', area: INNER_CUFF, dye: 'red' },
      {
        name: 'Sleeve',
        area: sleeve,
        dye: 'green',
        cuts: () => [rosette(ELBOW, 9, 23, 6), slits('M262 530 C246 548 218 554 204 574', 3)],
      },
      leaves('Plum spray', 'yellow', [
        [298, 536, 28, 30],
        [288, 536, 26, -36],
        [304, 556, 26, 124],
        [250, 566, 26, -98],
      ]),
      ...blossoms('Plum spray', 'white', [[259, 562, 14]]),
      ...blossoms('Plum spray', 'red', [[293, 549, 20]]),
      { ...band('Cuff', 'yellow', 'beads', 11, 'M176 578 C232 596 290 596 340 584') },
      { ...band('Cuff', 'black', 'keyFret', 22, 'M172 592 C232 612 290 613 342 600') },
    ],
  };
}

export function forearm(): PartDrawing {
  return sleeveWith([
    { name: 'Hand', area: put(OPEN_HAND, at(WRIST.x, WRIST.y + 8)), dye: 'bare' },
  ]);
}

function fan(): Panel[] {
  const pin = at(334, 676);
  const inHand = (drawn: Parameters<typeof put>[0]): ReturnType<typeof put> =>
    put(drawn, pin, 1, 104);
  return [
    {
      name: 'Fan',
      area: inHand(FAN_RIBS),
      dye: 'black',
      cuts: () => [
        strands('M-8 -11 L-30 -31 M8 -11 L30 -31', 2, 3).map(inHand),
        slits('M-4 -13 L-19 -38 M0 -14 L0 -42 M4 -13 L19 -38', 4).map(inHand),
      ],
    },
    {
      name: 'Fan',
      area: inHand(FAN_LEAF),
      dye: 'yellow',
      cuts: () => [border('plumBlossom', 'M-50 -41 C-26 -72 26 -72 50 -41', 21, 22).map(inHand)],
    },
    {
      name: 'Fan',
      area: within(inHand(ribbon(FAN_EDGE, 14)), inHand(FAN_LEAF)),
      dye: 'red',
      edge: 'seam',
      cuts: () => [beads(FAN_EDGE).map(inHand)],
    },
  ];
}

export function forearmWithFan(): PartDrawing {
  return sleeveWith([
    ...fan(),
    { name: 'Hand', area: put(ORCHID_HAND, at(WRIST.x, WRIST.y + 8)), dye: 'bare' },
  ]);
}
