import {
  boxAbout,
  boxContains,
  boxesOverlap,
  itemsNear,
  joinBoxes,
  overlappingPairs,
} from '@/domain/boxes';
import { changedItems } from '@/domain/lists';
import { boxAround } from '@/domain/points';
import { remember } from '@/domain/remember';
import type { Box, Point, Shape } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';
import { updateOpenings, type Blank, type Opening } from './openings';
import { edgesOf, ringHolds, shapeHolds, toPatch, type Edge, type Patch } from './patch';
import { decodePath } from './path';
import { pieceLeftAt } from './pieces';
import { pivotOf } from './skeleton';

/** The piece on the pivot, once the openings that shape the edge are taken from the blank. */
interface Body {
  edge: Patch;
  holes: Patch[];
}

/** A carved part, kept in a form that a further cut changes only near itself. */
export interface Hide {
  blank: Blank;
  openings: Opening[];
  body: Body;
  /** Every hole, but for those in hide that has fallen away. */
  holes: Patch[];
}

function edgeOpenings(openings: Opening[]): Opening[] {
  return openings.filter((opening) => opening.shapesEdge);
}

function bodyOf(blank: Blank, openings: Opening[]): Body {
  const taken = edgeOpenings(openings)
    .sort((a, b) => (a.cuts[0].path < b.cuts[0].path ? -1 : 1))
    .flatMap((opening) => opening.shape);
  const piece = pieceLeftAt(blank.pivot, blank.shape, taken);
  return { edge: toPatch(piece.slice(0, 1)), holes: piece.slice(1).map((ring) => toPatch([ring])) };
}

function rimOf({ edge, holes }: Body): Edge[] {
  return [edge, ...holes].flatMap(edgesOf);
}

/** The box of each stretch of one body's rim that the other body lacks. */
function rimOnlyIn(body: Body, other: Body): Box[] {
  const keyOf = ([from, to]: Edge): string => `${from.x} ${from.y} ${to.x} ${to.y}`;
  const shared = new Set(rimOf(other).map(keyOf));
  return rimOf(body)
    .filter((edge) => !shared.has(keyOf(edge)))
    .map(boxAround);
}

/** The box outside which two states of one part's hide are alike; null when they are the same. */
export function changedBox(before: Hide, after: Pick<Hide, 'openings' | 'body'>): Box | null {
  const boxes = changedItems(before.openings, after.openings).map((opening) => opening.box);
  if (before.body === after.body) return joinBoxes(boxes);
  return joinBoxes([
    ...boxes,
    ...rimOnlyIn(before.body, after.body),
    ...rimOnlyIn(after.body, before.body),
  ]);
}

// The two rims do not cross, but rounding can push one corner over, so three corners vote.
function liesIn(outer: Patch, { shape: [ring], box }: Patch): boolean {
  if (!boxContains(outer.box, box)) return false;
  const isInside = (third: number): boolean =>
    ringHolds(outer.shape[0], ring[Math.floor((third * ring.length) / 3)]);
  const firstVote = isInside(0);
  return firstVote === isInside(1) ? firstVote : isInside(2);
}

function holesShowingNear(box: Box, body: Body, openings: Opening[]): Patch[] {
  const inner = itemsNear(openings, box).filter((opening) => !opening.shapesEdge);
  const holes = [body, ...inner].flatMap((source) => itemsNear(source.holes, box));
  const fallen = new Set<Patch>();
  for (const [upper, lower] of overlappingPairs(holes)) {
    if (liesIn(upper, lower)) fallen.add(lower);
    else if (liesIn(lower, upper)) fallen.add(upper);
  }
  return holes.filter((hole) => !fallen.has(hole) && liesIn(body.edge, hole));
}

/** The same part with other cuts. Only what the added and removed cuts touch is worked out again. */
function recarve(hide: Hide, cutPaths: string[]): Hide {
  const { blank } = hide;
  const openings = updateOpenings(blank, hide.openings, cutPaths);
  const edgeChanges = changedItems(edgeOpenings(hide.openings), edgeOpenings(openings));
  const body = edgeChanges.length > 0 ? bodyOf(blank, openings) : hide.body;
  const changed = changedBox(hide, { openings, body });
  if (!changed) return hide;
  const holes = [
    ...hide.holes.filter((hole) => !boxesOverlap(hole.box, changed)),
    ...holesShowingNear(changed, body, openings),
  ];
  return { blank, openings, body, holes };
}

function openHide(part: PartArt): Hide {
  const blank = { ...toPatch(decodePath(part.outlinePath)), pivot: pivotOf(part) };
  return recarve({ blank, openings: [], body: bodyOf(blank, []), holes: [] }, part.cutPaths);
}

const knownHides = new WeakMap<string[], Map<string, Hide>>();

function rememberHide({ cutPaths, outlinePath }: PartArt, workOut: () => Hide): Hide {
  const byOutline = remember(knownHides, cutPaths, () => new Map<string, Hide>());
  return remember(byOutline, outlinePath, workOut);
}

/** Worked out once for a part's cuts, and shared by the editor and every picture of the part. */
export function hideOf(part: PartArt): Hide {
  return rememberHide(part, () => openHide(part));
}

/** The part with other cuts. Its hide follows from the one before, which is far quicker. */
export function recut<Part extends PartArt>(part: Part, cutPaths: string[]): Part {
  const changed = { ...part, cutPaths };
  rememberHide(changed, () => recarve(hideOf(part), cutPaths));
  return changed;
}

/** The hide's outer ring and its holes, leaving out holes that lie clear of the box. */
export function hideNear({ body, holes }: Hide, box: Box): Shape {
  return [...body.edge.shape, ...itemsNear(holes, box).flatMap((hole) => hole.shape)];
}

export function hasHideAt(hide: Hide, point: Point): boolean {
  return shapeHolds(hideNear(hide, boxAbout(point, 0)), point);
}

/** The one piece of a carved part that hangs from its pivot: its outer ring, then its holes. */
export function remainingHide(part: PartArt): Shape {
  const hide = hideOf(part);
  return hideNear(hide, hide.blank.box);
}
