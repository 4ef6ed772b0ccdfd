import { encodePath } from '@/domain/puppet/path';
import { PARENT_KINDS } from '@/domain/puppet/skeleton';
import { PART_KINDS, type PartArt, type PartKind } from '@/types/puppet';

export function blockPath(left: number, top: number, right: number, bottom: number) {
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return encodePath([corners]);
}

const UPPER_ARM = { outlinePath: blockPath(4800, 2800, 5200, 5200), pivotX: 5000, pivotY: 3000 };
const FOREARM = { outlinePath: blockPath(4800, 4800, 5200, 7000), pivotX: 5000, pivotY: 5000 };
const BLOCKS = {
  head: { outlinePath: blockPath(4800, 500, 6500, 2500), pivotX: 5000, pivotY: 2300 },
  torso: { outlinePath: blockPath(4000, 2200, 6000, 6500), pivotX: 5200, pivotY: 2600 },
  legs: { outlinePath: blockPath(4000, 5500, 6000, 10_000), pivotX: 5000, pivotY: 6000 },
  upperArmL: UPPER_ARM,
  upperArmR: UPPER_ARM,
  forearmL: FOREARM,
  forearmR: FOREARM,
};

/** A figure of bare rectangles, so that a test knows just where everything is. */
export function blockFigure(changes: Partial<Record<PartKind, Partial<PartArt>>> = {}): PartArt[] {
  return PART_KINDS.map((kind) => ({
    kind,
    parentKind: PARENT_KINDS[kind],
    cutPaths: [],
    fills: [],
    ...BLOCKS[kind],
    ...changes[kind],
  }));
}
