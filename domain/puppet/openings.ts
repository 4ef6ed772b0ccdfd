import { FillRule, isPositive, reversePath, union } from 'clipper2-ts';
import { itemsNear, joinBoxes, overlappingPairs } from '@/domain/boxes';
import { boxAround } from '@/domain/points';
import type { Point, Shape } from '@/types/geometry';
import { patchHolds, rimsMeet, toPatch, type Patch } from './patch';
import { decodePath } from './path';

/** A part before any carving. */
export interface Blank extends Patch {
  pivot: Point;
}

export interface Cut extends Patch {
  path: string;
}

/**
 * Cuts that run into one another, and what they take out together. It depends only on which cuts
 * those are, never on their order, so a part reopens exactly as it was left.
 */
export interface Opening extends Patch {
  cuts: Cut[];
  /** Its outer rings, each wound as a hole. Any hide inside one has been cut loose. */
  holes: Patch[];
  /** It crosses the outline or circles the pivot, and so decides where the hide ends. */
  shapesEdge: boolean;
}

/** Most cuts touch nothing, and so are spared Clipper, which is slow without a JIT. */
function merge(rings: Shape): Shape {
  const areApart =
    rings.every(isPositive) &&
    !overlappingPairs(rings.map((ring) => toPatch([ring]))).some(([a, b]) => rimsMeet(a, b));
  return areApart ? rings : union(rings, FillRule.NonZero);
}

function toOpening(blank: Blank, group: Cut[]): Opening {
  const cuts = [...group].sort((a, b) => (a.path < b.path ? -1 : 1));
  const rings = cuts.flatMap((cut) => cut.shape);
  const taken = { shape: merge(rings), box: boxAround(rings.flat()) };
  const holes = taken.shape.filter(isPositive).map((ring) => toPatch([reversePath(ring)]));
  const shapesEdge = rimsMeet(blank, taken) || holes.some((hole) => patchHolds(hole, blank.pivot));
  return { ...taken, cuts, holes, shapesEdge };
}

/** Joins groups wherever a loose cut meets another. A group that gains nothing stays the same array. */
function joinGroups(groups: Cut[][], loose: Set<Cut>): Set<Cut[]> {
  const groupOf = new Map(groups.flatMap((group) => group.map((cut) => [cut, group] as const)));
  for (const [a, b] of overlappingPairs([...groupOf.keys()])) {
    const isSettled = groupOf.get(a) === groupOf.get(b) || !(loose.has(a) || loose.has(b));
    if (isSettled || !rimsMeet(a, b)) continue;
    const joined = [a, b].flatMap((cut) => groupOf.get(cut) ?? []);
    for (const cut of joined) groupOf.set(cut, joined);
  }
  return new Set(groupOf.values());
}

function placeCuts(blank: Blank, openings: Opening[], loose: Cut[]): Opening[] {
  const reach = joinBoxes(loose.map((cut) => cut.box));
  if (!reach) return openings;
  const nearby = itemsNear(openings, reach);
  const settled = new Set(nearby.map((opening) => opening.cuts));
  const groups = joinGroups([...settled, ...loose.map((cut) => [cut])], new Set(loose));
  const grown = new Set(nearby.filter((opening) => !groups.has(opening.cuts)));
  const newGroups = [...groups].filter((group) => !settled.has(group));
  return [
    ...openings.filter((opening) => !grown.has(opening)),
    ...newGroups.map((group) => toOpening(blank, group)),
  ];
}

/** The openings that `cutPaths` make. Of the earlier ones, all that no change touches are kept. */
export function updateOpenings(blank: Blank, earlier: Opening[], cutPaths: string[]): Opening[] {
  const unplaced = new Set(cutPaths);
  const whole: Opening[] = [];
  const loose: Cut[] = [];
  for (const opening of earlier) {
    const kept = opening.cuts.filter((cut) => unplaced.delete(cut.path));
    if (kept.length === opening.cuts.length) whole.push(opening);
    else loose.push(...kept);
  }
  for (const path of unplaced) loose.push({ path, ...toPatch(decodePath(path)) });
  return placeCuts(blank, whole, loose);
}
