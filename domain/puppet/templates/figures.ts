import { encodePath } from '@/domain/puppet/path';
import { PARENT_KINDS } from '@/domain/puppet/skeleton';
import { PART_KINDS, type Fill, type PartArt, type PartKind } from '@/types/puppet';
import type { PartPattern, Template } from '@/types/template';

/** A part cut out of plain hide, as a new puppet starts. */
export function barePart(template: Template, kind: PartKind): PartArt {
  const { outline, pivot } = template.parts()[kind];
  return {
    kind,
    outlinePath: encodePath([outline]),
    cutPaths: [],
    fills: [],
    pivotX: pivot.x,
    pivotY: pivot.y,
    parentKind: PARENT_KINDS[kind],
  };
}

export function traditionalFills({ zones }: PartPattern): Fill[] {
  return zones.map((zone) => ({ path: encodePath(zone.shape), color: zone.traditionalDye }));
}

/** A part with every guide cut and every zone in its traditional dye. */
export function traditionalPart(template: Template, kind: PartKind): PartArt {
  const pattern = template.parts()[kind];
  return {
    ...barePart(template, kind),
    cutPaths: pattern.guides().flatMap(({ cuts }) => cuts.map(encodePath)),
    fills: traditionalFills(pattern),
  };
}

export function bareFigure(template: Template): PartArt[] {
  return PART_KINDS.map((kind) => barePart(template, kind));
}

export function traditionalFigure(template: Template): PartArt[] {
  return PART_KINDS.map((kind) => traditionalPart(template, kind));
}
