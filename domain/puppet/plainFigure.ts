import { PART_KINDS, type PartArt, type PartKind } from '@/types/puppet';
import { encodePath } from './path';
import { roundCorners } from './roundCorners';
import { PARENT_KINDS } from './skeleton';

const CORNER_REACH = 130;

/** Each pair is `x,y` in figure space. */
interface PlainPart {
  pivot: string;
  corners: string;
}

const HEAD: PlainPart = {
  pivot: '5000,2800',
  corners: `4800,2980 4810,2400 4480,2120 4360,1550 4600,1050 5100,880 5560,1120 5680,1600
    5900,2000 5700,2060 5720,2300 5520,2540 5200,2480 5200,2980`,
};

const TORSO: PlainPart = {
  pivot: '5000,2800',
  corners: `4780,2620 5220,2620 5240,2950 5580,3350 5700,4000 5600,5100 5880,6300 5000,6600
    4140,6300 4460,5100 4400,3700 4540,3200 4760,2950`,
};

const UPPER_ARM: PlainPart = {
  pivot: '4960,3220',
  corners: '4760,3020 5160,3020 5280,4000 5310,5050 5110,5250 4810,5250 4610,5050 4640,4000',
};

const FOREARM: PlainPart = {
  pivot: '4960,4920',
  corners: `4810,4590 5110,4590 5300,4790 5330,5700 5420,6400 5130,6420 5380,6800 5150,6760
    5080,7200 4880,7160 4830,6440 4150,6460 4540,5650 4620,4790`,
};

const LEGS: PlainPart = {
  pivot: '5000,6220',
  corners: `4230,6100 5000,5850 5790,6100 5960,7800 6480,9250 5850,9350 5850,9680 6420,9680
    6380,10000 5330,10000 5350,9400 4650,9400 4650,9680 5180,9680 5140,10000 4120,10000
    4140,9350 3440,9250 4020,7800`,
};

const PLAIN_PARTS: Record<PartKind, PlainPart> = {
  head: HEAD,
  torso: TORSO,
  upperArmL: UPPER_ARM,
  upperArmR: UPPER_ARM,
  forearmL: FOREARM,
  forearmR: FOREARM,
  legs: LEGS,
};

function toPoint(pair: string): { x: number; y: number } {
  const [x, y] = pair.split(',').map(Number);
  return { x, y };
}

/** A figure with no costume: the guide for a puppet that is drawn from nothing. */
export function plainFigure(): PartArt[] {
  return PART_KINDS.map((kind) => {
    const pivot = toPoint(PLAIN_PARTS[kind].pivot);
    const corners = PLAIN_PARTS[kind].corners.split(/\s+/).map(toPoint);
    return {
      kind,
      outlinePath: encodePath([roundCorners(corners, CORNER_REACH)]),
      cutPaths: [],
      fills: [],
      pivotX: pivot.x,
      pivotY: pivot.y,
      parentKind: PARENT_KINDS[kind],
    };
  });
}
