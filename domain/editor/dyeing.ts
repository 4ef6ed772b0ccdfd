import { hideOf } from '@/domain/puppet/hide';
import { patchHolds, rimsMeet, toPatch } from '@/domain/puppet/patch';
import { encodePath } from '@/domain/puppet/path';
import { traditionalFills } from '@/domain/puppet/templates/figures';
import type { Shape } from '@/types/geometry';
import type { Fill } from '@/types/puppet';
import { refuseIfFull, type Workpiece } from './workpiece';

function areAlike(fills: Fill[], others: Fill[]): boolean {
  return (
    fills.length === others.length &&
    fills.every(
      ({ path, color }, index) => path === others[index].path && color === others[index].color,
    )
  );
}

function withFills(piece: Workpiece, fills: Fill[]): Workpiece {
  if (areAlike(fills, piece.part.fills)) return piece;
  const part = { ...piece.part, fills };
  refuseIfFull(part);
  return { ...piece, part };
}

/** Lays dyes over what is there. An earlier dye of the very same area is dropped, being hidden. */
export function layOn(piece: Workpiece, added: Fill[]): Workpiece {
  const covered = new Set(added.map(({ path }) => path));
  return withFills(piece, [...piece.part.fills.filter(({ path }) => !covered.has(path)), ...added]);
}

export function dye(piece: Workpiece, area: Shape, color: string): Workpiece {
  const { blank } = hideOf(piece.part);
  const patch = toPatch(area);
  const isOnPart =
    area.some(([corner]) => patchHolds(blank, corner)) ||
    rimsMeet(blank, patch) ||
    patchHolds(patch, blank.pivot);
  return isOnPart ? layOn(piece, [{ path: encodePath(area), color }]) : piece;
}

export function dyeTraditionally(piece: Workpiece): Workpiece {
  return piece.pattern ? withFills(piece, traditionalFills(piece.pattern)) : piece;
}

export function isDyedTraditionally({ part, pattern }: Workpiece): boolean {
  return (
    pattern?.zones.length === part.fills.length && areAlike(part.fills, traditionalFills(pattern))
  );
}

/** Gives the traditional colours to whatever the maker has not dyed. */
export function dyeBeneath(piece: Workpiece): Workpiece {
  return withFills(piece, layOn(dyeTraditionally(piece), piece.part.fills).part.fills);
}
